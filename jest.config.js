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

function createProject(displayName, { watchPlugins, ...preset }) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [
        transformer,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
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
    setupFilesAfterEnv: ['<rootDir>/test/jest.setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // The first screen test of a worker compiles React Native's lazily required modules.
  testTimeout: 60_000,
};
