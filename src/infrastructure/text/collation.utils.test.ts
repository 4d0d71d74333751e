import { getIndexLetter } from './collation.utils';

it.each([
  ['Östberg', 'de', 'O'],
  ['Östberg', 'sv', 'Ö'],
  ['émile', 'fr', 'E'],
  ['ipek', 'tr', 'İ'],
])('lists %s in %s under %s', (name, language, expected) => {
  expect(getIndexLetter(name, language)).toBe(expected);
});
