const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that are published as ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@legendapp',
  '@react-native',
  '@react-navigation',
  'expo',
  'nativewind',
  'react-native',
  'standard-navigation',
];

/** Tests of logic that has no platform branch. They run under the iOS preset only. */
const PLATFORM_INDEPENDENT_TESTS = [
  '\\.(rules|utils)\\.test\\.ts$',
  '<rootDir>/src/domains/.*\\.test\\.ts$',
  '<rootDir>/src/infrastructure/(api|dates|realtime)/',
  '<rootDir>/test/locales/',
];

const COMPONENT_TESTS = '\\.test\\.tsx$';
const MODULE_TESTS = '\\.test\\.ts$';

function createProject(displayName, { watchPlugins, ...preset }, ignoredTests = []) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns: [...preset.testPathIgnorePatterns, ...ignoredTests],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [
        transformer,
        {
          ...babelOptions,
          // As in the phone bundles, classes and async functions then stay untransformed.
          caller: { ...babelOptions.caller, engine: 'hermes' },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    resolver: '<rootDir>/test/jest.resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Jest has no XMLHttpRequest, so requests reach the stub server through axios's Node build.
      '^axios$': require.resolve('axios'),
    },
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/jest.setup.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios', iosPreset),
    createProject('android', androidPreset, [...PLATFORM_INDEPENDENT_TESTS, COMPONENT_TESTS]),
    // Repeats the slowest tests of `ios`, so `npm test` leaves it to `npm run test:android-screens`.
    createProject('android-screens', androidPreset, [...PLATFORM_INDEPENDENT_TESTS, MODULE_TESTS]),
  ],
  // The default is one worker on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // The first screen test of a worker compiles React Native's lazily required modules.
  testTimeout: 120_000,
};
