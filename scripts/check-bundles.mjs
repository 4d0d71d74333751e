// Fails when an exported production bundle contains a development, test or server module, or when the web app
// loads too much before its first screen.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const EXPORT_DIRECTORY = '.expo/bundles';
const PLATFORMS = ['android', 'ios', 'web'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|test)\//;
/** Proves that the source maps name modules in the form that FORBIDDEN_SOURCE_PATTERN expects. */
const REQUIRED_SOURCE = '/src/register-app.tsx';

const MAX_INITIAL_GZIP_SIZE_BYTES = 900_000;
const ON_DEMAND_SOURCE_PATTERNS = {
  Admin: /^\/src\/features\/admin\//,
  // Admin shares one of Archive's rules, which is therefore in the common chunk.
  Archive: /^\/src\/features\/archive\/(?!rules\/restore-text)/,
  maps: /\/node_modules\/(leaflet|topojson-client|world-atlas)\/.*\.js(on)?$/,
  calendars: /\/node_modules\/react-native-calendars\//,
  encoders: /\/node_modules\/@?mediabunny\//,
  emoji: /\/node_modules\/emojibase-data\//,
  locales: /\/i18n\/locales\/(?!en\/)|\/date-fns\/locale\/(?!en-|_lib\/)/,
};

function readSources(scriptPaths) {
  return scriptPaths.flatMap((scriptPath) => JSON.parse(readFileSync(`${scriptPath}.map`, 'utf8')).sources);
}

function findScripts(platform) {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => path.join(directory, path.basename(fileName, '.map')));
}

/** These include the common chunk, into which Expo moves each module that two lazy chunks share. */
function findInitialWebScripts() {
  const html = readFileSync(path.join(EXPORT_DIRECTORY, 'index.html'), 'utf8');
  return findScripts('web').filter((scriptPath) => html.includes(path.basename(scriptPath)));
}

function checkShippedSources(platform) {
  const sources = readSources(findScripts(platform));
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source maps do not list ${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/, server/ or test/`);
}

function checkOnDemandSources() {
  const sources = readSources(findScripts('web'));
  const initialSources = readSources(findInitialWebScripts());
  if (!initialSources.includes(REQUIRED_SOURCE)) {
    throw new Error(`No script of index.html contains ${REQUIRED_SOURCE}`);
  }
  for (const [name, pattern] of Object.entries(ON_DEMAND_SOURCE_PATTERNS)) {
    if (!sources.some((source) => pattern.test(source))) {
      throw new Error(`No module of the web build matches the pattern for ${name}, ${pattern}`);
    }
    const eagerSources = initialSources.filter((source) => pattern.test(source));
    if (eagerSources.length > 0) {
      throw new Error(`${name} must load on demand, but index.html loads ${eagerSources.join(', ')}`);
    }
  }
  console.log(`web: loads ${Object.keys(ON_DEMAND_SOURCE_PATTERNS).join(', ')} on demand`);
}

function checkInitialSize() {
  const sizeBytes = findInitialWebScripts()
    .map((scriptPath) => gzipSync(readFileSync(scriptPath)).length)
    .reduce((sum, scriptSizeBytes) => sum + scriptSizeBytes);
  const summary = `index.html loads ${sizeBytes} bytes of gzipped JavaScript`;
  if (sizeBytes > MAX_INITIAL_GZIP_SIZE_BYTES) {
    throw new Error(`${summary}, which exceeds limit ${MAX_INITIAL_GZIP_SIZE_BYTES}`);
  }
  console.log(`web: ${summary}`);
}

PLATFORMS.forEach(checkShippedSources);
checkOnDemandSources();
checkInitialSize();
