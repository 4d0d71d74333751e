import { readdirSync, readFileSync } from 'node:fs';

import { format, formatDistance } from 'date-fns';
import { range } from 'es-toolkit';

import type { DateLocale } from '@/infrastructure/dates/date-locale';
import { getNumberLocale, LANGUAGE_CODES, LANGUAGES } from '@/infrastructure/i18n/language.catalog';
import { translation as englishTranslation } from '@/infrastructure/i18n/locales/en';

import { findMissingCharacters, getFontPath } from './font-coverage';
import { findEnglishText, findStructureProblems, flattenStrings } from './translation-checks';

const NAME_FONTS_DIRECTORY = 'assets/fonts/language-names';
const TRANSLATED_CODES = LANGUAGE_CODES.filter((code) => code !== 'en');

function readServerTranslation(code: string): object {
  return JSON.parse(readFileSync(`server/src/mail/locales/${code}.json`, 'utf8'));
}

/** Returns every month and weekday in every pattern, and distances from a minute to years. */
function formatSampleDates(locale: DateLocale) {
  const texts = range(12).flatMap((monthIndex) => {
    const date = new Date(2027, monthIndex, 1, monthIndex * 2);
    return [
      ...[...Object.values(locale.patterns), 'PPPp'].map((pattern) => format(date, pattern, { locale })),
      formatDistance(0, 60_000 * 4 ** monthIndex, { locale, addSuffix: true }),
    ];
  });
  return texts.join(' ');
}

it('offers the 44 supported languages', () => {
  const expectedCodes =
    `ar bg bn ca cs da de el en es et fa fi fr he hi hr hu id is it ja ko lt lv ms nb nl pl pt
    pt-BR ro ru sk sl sr sv ta th tr uk vi zh-CN zh-TW`.split(/\s+/);

  expect([...LANGUAGE_CODES].sort()).toEqual(expectedCodes);
});

describe.each(LANGUAGE_CODES)('%s', (code) => {
  it("has the app's keys, plural forms and placeholders", async () => {
    const { translation } = await LANGUAGES[code].loadLocale();

    expect(findStructureProblems(translation, englishTranslation, getNumberLocale(code))).toEqual([]);
  });

  it("has the server's keys and placeholders", () => {
    expect(
      findStructureProblems(readServerTranslation(code), readServerTranslation('en'), getNumberLocale(code)),
    ).toEqual([]);
  });

  it('has a glyph for every character of its strings and dates', async () => {
    const { translation, dateLocale, font } = await LANGUAGES[code].loadLocale();
    const text = [
      ...Object.values(flattenStrings(translation)),
      LANGUAGES[code].nativeName,
      formatSampleDates(dateLocale),
    ].join('');

    expect(findMissingCharacters(text, font ? [getFontPath(font.name)] : [])).toEqual([]);
  });

  it('writes dates with the digits 0 to 9', async () => {
    const { dateLocale } = await LANGUAGES[code].loadLocale();

    expect(formatSampleDates(dateLocale)).not.toMatch(/(?!\d)\p{Nd}/u);
  });
});

it.each(TRANSLATED_CODES)("translates the app's strings into %s", async (code) => {
  const { translation } = await LANGUAGES[code].loadLocale();

  expect(findEnglishText(translation, englishTranslation)).toEqual([]);
});

it.each(TRANSLATED_CODES)('translates the mails and notifications into %s', (code) => {
  expect(findEnglishText(readServerTranslation(code), readServerTranslation('en'))).toEqual([]);
});

it("has a glyph for every language's name in the picker", () => {
  const names = LANGUAGE_CODES.map((code) => LANGUAGES[code].nativeName).join('');
  const fontPaths = readdirSync(NAME_FONTS_DIRECTORY).map(
    (fileName) => `${NAME_FONTS_DIRECTORY}/${fileName}`,
  );

  expect(findMissingCharacters(names, fontPaths)).toEqual([]);
});
