/** The collation of the name columns and of their indexes. */
const ROOT_COLLATION = 'und-x-icu';

/** The interface languages whose alphabetical order differs from ICU's root order. */
const TAILORED_LANGUAGES =
  'ar bg bn cs da el es et fa fi he hi hr hu is ja ko lt lv nb pl ro ru sk sl sr sv ta th tr uk vi'.split(
    ' ',
  );

const COLLATIONS = new Map([
  ...TAILORED_LANGUAGES.map((language) => [language, `${language}-x-icu`] as const),
  ['zh-CN', 'zh-Hans-x-icu'],
  ['zh-TW', 'zh-Hant-x-icu'],
]);

/** Returns the PostgreSQL collation that sorts names for `language`. It is a constant, so SQL may embed it. */
export function getNameCollation(language = 'en'): string {
  return COLLATIONS.get(language) ?? ROOT_COLLATION;
}
