import { memoize } from 'es-toolkit';

import { foldText } from './text-match.utils';

/** Returns the collator under which two letters are equal when `language` files them together. */
export const getCollator = memoize(
  (language: string) => new Intl.Collator(language, { sensitivity: 'base' }),
);

/** Returns the letter that `name` is listed under: "Östberg" is under O in German and under Ö in Swedish. */
export function getIndexLetter(name: string, language: string): string {
  const [letter = ''] = name.normalize('NFC').toLocaleUpperCase(language);
  const baseLetter = foldText(letter).toUpperCase().normalize('NFC');
  return getCollator(language).compare(letter, baseLetter) === 0 ? baseLetter : letter;
}
