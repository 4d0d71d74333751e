import { normaliseDialledNumber, normaliseTypedNumber, parseNumberQuery } from './dialled-number.rules';

it.each([
  ['+1 (202) 555-0143', '+12025550143'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(020) 7946/0958', '02079460958'],
  ['Tel. ＋４４ ２０', '+4420'],
  ['30+01', '3001'],
  ['٢١٤٠', '2140'],
  ['۲۱۴۰', '2140'],
])('dials %s as %s', (text, expectedNumber) => {
  expect(normaliseDialledNumber(text, true)).toBe(expectedNumber);
});

it.each(['+44 (0)20 7946 0958', '+1 (202) 555-0143', '(020) 7946/0958'])(
  'gives %s the same result typed as pasted',
  (text) => {
    const typedNumber = [...text].reduce((fieldText, key) => normaliseTypedNumber(fieldText + key, true), '');

    expect(typedNumber).toBe(normaliseDialledNumber(text, true));
  },
);

it('drops the plus sign without a phone exchange', () => {
  expect(normaliseDialledNumber('+2140', false)).toBe('2140');
});

it.each(['', '+', 'Guest 12'])('finds no number in the query "%s"', (query) => {
  expect(parseNumberQuery(query)).toBeNull();
});
