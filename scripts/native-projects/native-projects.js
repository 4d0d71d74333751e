const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
/** Prebuild rewrites package.json, and app.config.js finds its assets from its own directory. */
const COPIED_FILES = ['app.config.js', 'package.json'];
const LINKED_DIRECTORIES = ['assets', 'config-plugins', 'node_modules', 'scripts'];
/** The source sets that Gradle merges into a release build. */
const RELEASE_SOURCE_SETS = ['main', 'release'];

/** Passes on none of the caller's build settings, so that the result is that of the defaults. */
function runExpoTool(toolName, toolArguments, workingDirectory) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${toolName}`), ...toolArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: {
      HOME: process.env.HOME,
      PATH: process.env.PATH,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    stdio: 'pipe',
  });
}

/** Writes ios/ and android/ into the empty `outputDirectory`. It needs no phone SDK and no network. */
function generateNativeProjects(outputDirectory) {
  for (const name of COPIED_FILES) {
    fs.copyFileSync(path.join(REPOSITORY_ROOT, name), path.join(outputDirectory, name));
  }
  for (const name of LINKED_DIRECTORIES) {
    fs.symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(outputDirectory, name), 'junction');
  }
  runExpoTool('cli', ['prebuild', '--no-install'], outputDirectory);
}

function queryAutolinking(command) {
  return JSON.parse(
    runExpoTool('autolinking', [command, '--platform', 'android', '--json'], REPOSITORY_ROOT),
  );
}

/** Returns the Gradle project directories of the Expo modules and React Native libraries that are linked. */
function listAndroidLibraryDirectories() {
  const expoProjects = queryAutolinking('resolve').modules.flatMap(({ projects = [] }) => projects);
  const reactNativeProjects = Object.values(queryAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}

/** Resolves with the `<manifest>` elements that the projects in `directories` contribute to a release build. */
function readReleaseManifests(directories) {
  const manifestFiles = directories
    .flatMap((directory) =>
      RELEASE_SOURCE_SETS.map((name) => path.join(directory, 'src', name, 'AndroidManifest.xml')),
    )
    .filter((file) => fs.existsSync(file));
  return Promise.all(manifestFiles.map(async (file) => (await XML.readXMLAsync({ path: file })).manifest));
}

module.exports = { generateNativeProjects, listAndroidLibraryDirectories, readReleaseManifests };
