import { formatLanguage } from './value-format.rules';

it.each([
  ['de', 'Deutsch'],
  ['de-AT', 'Deutsch'],
  ['sw', 'sw'],
])('formats the language tag %s as %s', (languageTag, expected) => {
  expect(formatLanguage(languageTag)).toBe(expected);
});
