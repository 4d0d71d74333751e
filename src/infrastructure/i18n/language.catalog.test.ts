import { findLanguage } from './language.catalog';

it.each([
  ['de-AT', 'de'],
  ['gsw-CH', 'de'],
  ['en-DE', 'en'],
  ['ar-EG', 'ar'],
  ['zh-Hant-HK', 'zh-TW'],
  ['zh-HK', 'zh-TW'],
  ['zh-Hans', 'zh-CN'],
  ['zh-Hans-HK', 'zh-CN'],
  ['pt-PT', 'pt'],
  ['pt-AO', 'pt'],
  ['pt-BR', 'pt-BR'],
  ['pt-br', 'pt-BR'],
  ['no', 'nb'],
  ['nn-NO', 'nb'],
  ['iw-IL', 'he'],
  ['in', 'id'],
  ['sr-Latn', 'sr'],
  ['es-419', 'es'],
])('matches %s to %s', (languageTag, expected) => {
  expect(findLanguage([languageTag])).toBe(expected);
});

it.each(['gd-GB', 'sw', 'tlh', 'en_US@posix', ''])(
  'skips %j and matches the next preference',
  (languageTag) => {
    expect(findLanguage([languageTag, 'de'])).toBe('de');
  },
);
