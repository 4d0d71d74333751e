import { readdirSync, readFileSync } from 'node:fs';

import { escapeRegExp } from 'es-toolkit';

import { translation } from '@/infrastructure/i18n/locales/en';

import { flattenStrings, removePluralSuffix } from './translation-checks';

const STRING_LITERAL_PATTERN = /(?<=['"])[\w.-]+(?=['"])/g;
/** A template literal that starts like a key, such as `errors.${code}` or `${keyPrefix}.title`. */
const KEY_TEMPLATE_PATTERN = /(?<=`)(\w+\.[\w.]*\$\{|\$\{\w+\}\.\w)[^`]*(?=`)/g;

function readSource(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(`${directory}/${filePath}`, 'utf8'))
    .join('\n');
}

/** Returns a pattern with one group for each expression of `template`. */
function createKeyPattern(template: string) {
  return new RegExp(
    `^${template
      .split(/\$\{.*?\}/)
      .map(escapeRegExp)
      .join('([\\w.-]+)')}$`,
  );
}

it('uses every string of the app', () => {
  const source = readSource('src');
  const literals = new Set(source.match(STRING_LITERAL_PATTERN));
  const words = new Set(source.match(/\w+/g));
  const keyPatterns = (source.match(KEY_TEMPLATE_PATTERN) ?? []).map(createKeyPattern);
  // app.config.js reads the prompts.
  const { permissionPrompts, ...interfaceStrings } = translation;

  function isUsed(key: string) {
    const isKnownValue = (value: string) => literals.has(value) || words.has(value);
    return (
      literals.has(key) || keyPatterns.some((pattern) => pattern.exec(key)?.slice(1).every(isKnownValue))
    );
  }

  expect(
    Object.keys(flattenStrings(interfaceStrings)).filter((key) => !isUsed(removePluralSuffix(key))),
  ).toEqual([]);
});

it('uses every string of the server', () => {
  const json = readFileSync('server/src/mail/locales/en.json', 'utf8');
  const nestedKeys = json.match(/\$t\(\w+/g);
  const words = new Set(
    [readSource('server/src/mail'), readSource('server/src/push'), nestedKeys].join().match(/\w+/g),
  );
  const keys = Object.keys(flattenStrings(JSON.parse(json)));

  expect(keys.filter((key) => !key.split('.').every((segment) => words.has(segment)))).toEqual([]);
});
