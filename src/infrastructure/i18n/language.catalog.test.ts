import { LANGUAGE_CODES, LANGUAGES } from './language.catalog';
import { translation as englishTranslation } from './locales/en';

/** Maps each key to its placeholders. `count` is left out, because a plural form may spell the number. */
function collectPlaceholders(strings: object, keyPrefix = ''): [string, string[]][] {
  return Object.entries(strings).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return collectPlaceholders(value, `${keyPrefix}${key}.`);
    return [[keyPrefix + key, [...(value.match(/\{\{(?!count\b)\w+/g) ?? [])].sort()]];
  });
}

it.each(LANGUAGE_CODES.filter((code) => code !== 'en'))(
  'has every English key and placeholder in %s',
  async (code) => {
    const { translation } = await LANGUAGES[code].loadLocale();

    expect(Object.fromEntries(collectPlaceholders(translation))).toMatchObject(
      Object.fromEntries(collectPlaceholders(englishTranslation)),
    );
  },
);
