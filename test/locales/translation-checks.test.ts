import { findEnglishText, findStructureProblems } from './translation-checks';

const ENGLISH = { greeting: 'Hello {{name}}', files_one: 'A file', files_other: '{{count}} files' };
const GERMAN = { greeting: 'Hallo {{name}}', files_one: 'Eine Datei', files_other: '{{count}} Dateien' };

describe('findStructureProblems', () => {
  it.each([
    ['a missing key', 'de', { ...GERMAN, greeting: undefined }, 'greeting is missing'],
    ['an unknown key', 'de', { ...GERMAN, farewell: 'Tschüss' }, 'farewell is superfluous'],
    [
      'a changed placeholder',
      'de',
      { ...GERMAN, greeting: 'Hallo {{Name}}' },
      'greeting has the placeholders',
    ],
    ['a missing plural form', 'ro', GERMAN, 'files_few is missing'],
    ['a superfluous plural form', 'ja', GERMAN, 'files_one is superfluous'],
    ['a form for several numbers without its count', 'hi', GERMAN, 'files_one has the placeholders'],
    [
      'Arabic that starts with a Latin word',
      'de',
      { ...GERMAN, greeting: 'Sotto يحيي {{name}}' },
      'greeting starts',
    ],
  ])('reports %s', (_description, languageTag, translation, expected) => {
    expect(findStructureProblems(translation, ENGLISH, languageTag)).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});

describe('findEnglishText', () => {
  it('reports a translation that is largely English', () => {
    expect(findEnglishText({ ...ENGLISH, greeting: GERMAN.greeting }, ENGLISH)).toEqual([
      '2 of 3 strings are English',
    ]);
  });
});
