const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  '(@)?react-native',
  '(@)?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'sonner-native',
  'immer',
  'ky',
  'jose',
  'eventsource-parser',
  '(@)?hono',
  'i18next',
  'fast-check',
  'pure-rand',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createTransform(caller) {
  const transformer = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer };
}

/** Runs the *.test.tsx files, which render components, under a platform's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/support/native-environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-setup.ts'],
    transform: createTransform({
      name: 'metro',
      bundler: 'jest',
      platform,
      supportsReactCompiler: true,
    }),
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  // The limit includes uncollected garbage, and each restart of a worker costs several seconds.
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: createTransform({
        name: 'metro',
        bundler: 'jest',
        platform: 'web',
        isServer: true,
      }),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
