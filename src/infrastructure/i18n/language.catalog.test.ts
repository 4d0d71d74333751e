import { findLanguage } from './language.catalog';

it.each([
  ['de-AT', 'de'],
  ['gsw-CH', 'de'],
  ['en-DE', 'en'],
  ['ar-EG', 'ar'],
])('matches %s to %s', (languageTag, expected) => {
  expect(findLanguage([languageTag])).toBe(expected);
});

it.each(['gd-GB', 'sw', 'tlh', 'en_US@posix', ''])(
  'passes over %j for the next preference',
  (languageTag) => {
    expect(findLanguage([languageTag, 'de'])).toBe('de');
  },
);
