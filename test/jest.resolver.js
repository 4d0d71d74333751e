const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

/** Jest takes one resolver, and React Native and react-native-worklets each supply their own. */
module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNativeModule(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
