import {
  checkBytecodeSize,
  findDevelopmentSources,
  measureBytecodeBytes,
} from '../../scripts/app-export';
import { writeFixtureExport } from './release-fixtures';

test('finds bundled sources from dev/ and tests/', () => {
  const sources = ['/index.tsx', '/dev/fakes/a.ts', '/dev/fake-register-tools.ts', '/tests/a.ts'];
  expect(findDevelopmentSources(writeFixtureExport({ sources }), 'ios')).toEqual([
    '/dev/fakes/a.ts',
    '/dev/fake-register-tools.ts',
    '/tests/a.ts',
  ]);
});

test.each(['/dev/fake-register/demo-client.ts', '/node_modules/library/dev/a.js'])(
  'allows %s in a bundle',
  (source) => {
    const exportDirectory = writeFixtureExport({ sources: ['/index.tsx', source] });
    expect(findDevelopmentSources(exportDirectory, 'ios')).toEqual([]);
  },
);

test('rejects a source map whose path format would hide dev/ sources', () => {
  const exportDirectory = writeFixtureExport({ sources: ['/app/index.tsx', '/app/dev/a.ts'] });
  expect(() => findDevelopmentSources(exportDirectory, 'ios')).toThrow(
    'relative to the project root',
  );
});

test("measures the platform's bundle", () => {
  expect(measureBytecodeBytes(writeFixtureExport(), 'android')).toBe(16);
});

test('accepts bytecode of exactly 6.0 MB', () => {
  expect(() => checkBytecodeSize('ios', 6_000_000)).not.toThrow();
});

test('rejects bytecode above 6.0 MB', () => {
  expect(() => checkBytecodeSize('ios', 6_000_001)).toThrow('6000000 bytes, received 6000001');
});
