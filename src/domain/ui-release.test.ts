import {
  isRuntimeCompatible,
  isUpdateOffered,
  isValidUiVersion,
  uiReleaseSchema,
} from './ui-release';

test.each([
  ['offers a new version', '2027.2', null, true],
  ['offers an older version, so that a register can roll back', '2026.9', null, true],
  ['offers a version that follows a dismissed one', '2027.3', '2027.2', true],
  ['does not offer the running version', '2027.1', null, false],
  ['does not offer a dismissed version', '2027.2', '2027.2', false],
  ['offers nothing after the register withdraws its release', null, '2027.2', false],
])('%s', (_title, availableVersion, dismissedVersion, expected) => {
  expect(isUpdateOffered({ currentVersion: '2027.1', availableVersion, dismissedVersion })).toBe(
    expected,
  );
});

test.each(['2027.1', '1.2.0-beta.1+7', '42'])('accepts the version %j', (version) => {
  expect(isValidUiVersion(version)).toBe(true);
});

test.each(['', '.', '..', '1/2', '1\\2', '1?a', '1#a', '%2e%2e', '1 2', '1\n', '1'.repeat(65)])(
  'rejects the version %j',
  (version) => {
    expect(isValidUiVersion(version)).toBe(false);
  },
);

test.each([
  [undefined, true],
  ['1.0.0', true],
  ['2.0.0', false],
])('rates runtimeVersion %s against the runtime 1.0.0 as %s', (runtimeVersion, expected) => {
  expect(isRuntimeCompatible({ version: '2027.2', runtimeVersion }, '1.0.0')).toBe(expected);
});

test('parses an offer whose version is not loadable', () => {
  expect(uiReleaseSchema.parse({ version: 'Spring release' })).toEqual({
    version: 'Spring release',
  });
});
