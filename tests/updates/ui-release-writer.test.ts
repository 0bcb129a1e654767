import { generateKeyPairSync } from 'node:crypto';
import path from 'node:path';
import { listUiReleases } from '@dev/simulator/ui-releases';
import { writeUiRelease } from '../../scripts/ui-release-writer';
import {
  createTemporaryDirectory,
  generateSigningIdentity,
  writeFixtureExport,
} from './release-fixtures';

const identity = generateSigningIdentity();
let releaseDirectory;

beforeEach(() => {
  releaseDirectory = path.join(createTemporaryDirectory(), 'releases');
});

function writeRelease(uiVersion, options = {}) {
  const exportDirectory = writeFixtureExport({ uiVersion });
  return writeUiRelease({ ...identity, exportDirectory, releaseDirectory, ...options });
}

test('lists written releases in version order', () => {
  writeRelease('2027.10');
  writeRelease('2027.2');
  expect(listUiReleases(releaseDirectory)).toEqual([
    { version: '2027.2', runtimeVersion: '1.0.0' },
    { version: '2027.10', runtimeVersion: '1.0.0' },
  ]);
});

test('lists no release for a missing directory', () => {
  expect(listUiReleases(releaseDirectory)).toEqual([]);
});

test('refuses to replace a release', () => {
  writeRelease('2027.2');
  expect(() => writeRelease('2027.2')).toThrow('raise UI_VERSION');
});

test('refuses a version that is not one path segment', () => {
  expect(() => writeRelease('2027/2')).toThrow('received "2027/2"');
});

test('refuses a private key that does not match the certificate', () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  expect(() => writeRelease('2027.2', { privateKey })).toThrow('does not match the certificate');
});

test('refuses a missing export', () => {
  const exportDirectory = createTemporaryDirectory();
  expect(() => writeRelease('2027.2', { exportDirectory })).toThrow('run npm run build');
});
