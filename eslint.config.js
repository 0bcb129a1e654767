const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** The layers of src/ that each layer may import. */
const ALLOWED_LAYERS = {
  app: ['features', 'components', 'ui'],
  features: ['components', 'state', 'register', 'platform', 'ui', 'i18n', 'domain'],
  components: ['state', 'register', 'platform', 'ui', 'i18n', 'domain'],
  state: ['register', 'platform', 'domain'],
  register: ['domain'],
  platform: ['domain'],
  ui: ['i18n', 'domain'],
  i18n: ['domain'],
  domain: [],
};

const NO_FRAMEWORK = {
  regex: '^(react|expo|@expo|node:)',
  message: 'This layer runs in plain Node and performs no I/O of its own.',
};

const EXTRA_PATTERNS = {
  state: [
    NO_FRAMEWORK,
    { regex: '^@/platform/', allowTypeImports: true, message: 'Import only types from platform.' },
  ],
  register: [NO_FRAMEWORK],
  domain: [NO_FRAMEWORK],
};

const NO_DEV = { regex: '^@(dev|tests)/|/dev/', message: 'src/ never imports dev/ or tests/.' };

const NO_TOOLKIT_BARREL = {
  regex: '^es-toolkit(/[^/]+)?$',
  message: 'Metro bundles every export. Import one function, such as es-toolkit/array/uniq.',
};

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

/** `directory` is a layer or one feature. It may import itself and `allowedLayers`. */
function restrictDirectory(directory, allowedLayers) {
  const importablePaths = [directory, ...allowedLayers];
  return restrictImports(
    [`src/${directory}/**/*.{ts,tsx}`],
    [
      NO_DEV,
      { regex: '^\\.\\./', message: 'Use the @/ alias outside this directory.' },
      {
        regex: `^@/(?!(${importablePaths.join('|')})/)`,
        message: `${directory} may import only: ${importablePaths.join(', ')}.`,
      },
      ...(EXTRA_PATTERNS[directory] ?? []),
    ],
  );
}

function restrictLayer([layer, allowedLayers]) {
  const directories =
    layer === 'features' ? readdirSync('src/features').map((name) => `features/${name}`) : [layer];
  return directories.map((directory) => restrictDirectory(directory, allowedLayers));
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results'] },
  expoConfig,
  {
    // TypeScript checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,mts,tsx}'], extends: [typescriptEslint.configs.strict] },
  { rules: { curly: ['error', 'multi-line'] } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  // Immer recipes remove record entries with delete.
  { files: ['src/state/**'], rules: { '@typescript-eslint/no-dynamic-delete': 'off' } },
  {
    files: ['src/**', 'dev/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  // React Compiler silently skips a component whose syntax it does not support.
  { files: ['src/**'], rules: { 'react-hooks/todo': 'error' } },
  {
    files: ['index.tsx', 'src/**', 'dev/fake-register/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLKIT_BARREL] }] },
  },
  restrictImports(['src/*.tsx'], [NO_DEV]),
  ...Object.entries(ALLOWED_LAYERS).flatMap(restrictLayer),
  {
    // import/no-cycle ignores type imports, and StoreContext includes the types of this directory.
    files: ['src/state/storage/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: 'src/state/storage', from: 'src/state/store-context.ts' }] },
      ],
    },
  },
  restrictImports(
    ['index.tsx'],
    [{ regex: 'dev/(?!fake-register/)', message: 'Only dev/fake-register ships in a release.' }],
  ),
]);
