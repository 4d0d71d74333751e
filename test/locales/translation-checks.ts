import { difference, flattenObject, isEqual, range, uniq } from 'es-toolkit';

import { hasRightToLeftText } from '@/infrastructure/text/bidi.utils';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
/** An interpolated value, or a nested string. */
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}|\$t\(.*?\)/g;
/** Loanwords, product names and units are the same in many languages. */
const MAX_ENGLISH_RATIO = 0.15;
const MIN_SENTENCE_WORD_COUNT = 4;
const SAMPLE_COUNTS = [...range(200), 1e6, 2e6];

export function flattenStrings(translation: object): Record<string, string> {
  return flattenObject(translation);
}

export function removePluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function getPlaceholders(text: string) {
  return uniq(text.match(PLACEHOLDER_PATTERN) ?? []).sort();
}

function getWords(text: string): string[] {
  return text.replace(PLACEHOLDER_PATTERN, '').match(/\p{L}+/gu) ?? [];
}

/** Returns each key that the language needs, with its English source. */
function listExpectedStrings(english: Record<string, string>, languageTag: string) {
  const pluralRules = new Intl.PluralRules(languageTag);
  const sampleCategories = SAMPLE_COUNTS.map((count) => pluralRules.select(count));

  return uniq(Object.keys(english).map(removePluralSuffix)).flatMap((key) => {
    const pluralSource = english[`${key}_other`];
    if (pluralSource === undefined) return [{ key, source: english[key] ?? '', mayOmitCount: false }];
    return pluralRules.resolvedOptions().pluralCategories.map((category) => {
      // English "one" is only 1, so it can be "a file". Russian's is also 21, and French's also 0.
      const isSingleNumber = sampleCategories.filter((sample) => sample === category).length === 1;
      const source = (isSingleNumber && english[`${key}_${category}`]) || pluralSource;
      return { key: `${key}_${category}`, source, mayOmitCount: isSingleNumber };
    });
  });
}

function findStringProblem(text: string, source: string, mayOmitCount: boolean) {
  if (typeof text !== 'string' || text === '') return 'is empty';
  const [actual, expected] = [text, source].map((string) =>
    getPlaceholders(string).filter((placeholder) => !(mayOmitCount && /^\{\{count\b/.test(placeholder))),
  );
  if (!isEqual(actual, expected)) return `has the placeholders [${actual}] instead of [${expected}]`;
  // The first letter decides a text's direction.
  if (
    hasRightToLeftText(text) &&
    !hasRightToLeftText(getWords(text)[0] ?? text) &&
    !text.startsWith('\u200f')
  ) {
    return 'starts with a left-to-right word: reword it, or start it with \\u200f';
  }
  return undefined;
}

/** Returns the missing and superfluous keys and plural forms of `translation`, and its changed placeholders. */
export function findStructureProblems(translation: object, englishTranslation: object, languageTag: string) {
  const strings = flattenStrings(translation);
  const expectedStrings = listExpectedStrings(flattenStrings(englishTranslation), languageTag);
  const superfluousKeys = difference(
    Object.keys(strings),
    expectedStrings.map(({ key }) => key),
  );
  return [
    ...expectedStrings.flatMap(({ key, source, mayOmitCount }) => {
      const text = strings[key];
      const problem = text === undefined ? 'is missing' : findStringProblem(text, source, mayOmitCount);
      return problem ? [`${key} ${problem}`] : [];
    }),
    ...superfluousKeys.map((key) => `${key} is superfluous`),
  ];
}

/** Returns the sentences that are still English, and a problem when too many of the shorter strings are. */
export function findEnglishText(translation: object, englishTranslation: object) {
  const englishTexts = new Set(Object.values(flattenStrings(englishTranslation)));
  const entries = Object.entries(flattenStrings(translation)).filter(([, text]) => getWords(text).length > 0);
  const englishEntries = entries.filter(([, text]) => englishTexts.has(text));
  if (englishEntries.length > entries.length * MAX_ENGLISH_RATIO) {
    return [`${englishEntries.length} of ${entries.length} strings are English`];
  }
  return englishEntries
    .filter(([, text]) => getWords(text).length >= MIN_SENTENCE_WORD_COUNT)
    .map(([key]) => `${key} is English`);
}
