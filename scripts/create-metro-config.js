const path = require('node:path');

const escapeStringRegexp = require('escape-string-regexp');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const UNBUNDLED_DIRECTORIES = ['dist', 'screenshots', 'server', 'test-results', 'tools'];

/** Returns Metro's configuration for the Expo project in `projectRoot`: the repository, or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...UNBUNDLED_DIRECTORIES.map(
      (directory) => new RegExp(`^${escapeStringRegexp(path.join(REPOSITORY_ROOT, directory, path.sep))}`),
    ),
  ];

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
