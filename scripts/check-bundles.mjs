// Fails when an exported production bundle contains a development, test or server module.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = '.expo/bundles';
const PLATFORMS = ['android', 'ios', 'web'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|test)\//;
/** Proves that the source maps name modules in the form that FORBIDDEN_SOURCE_PATTERN expects. */
const REQUIRED_SOURCE = '/src/register-app.tsx';

function readBundledSources(platform) {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = readBundledSources(platform);
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source maps do not list ${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/, server/ or test/`);
}
