import { expect, it } from 'vitest';
import { matchesNumberPattern } from './number-patterns.js';

it.each([
  ['3XXX', '3001'],
  ['+44!', '+442079460958'],
  ['*97', '*97'],
  ['3XX#', '301#'],
])('pattern %s matches %s', (pattern, phoneNumber) => {
  expect(matchesNumberPattern(phoneNumber, pattern)).toBe(true);
});

it.each([
  ['3XXX', '300'],
  ['3XXX', '30011'],
  ['3XXX', '03001'],
  ['3XXX', '3*72'],
  ['+44!', '+44'],
  ['+44!', '4420'],
  ['!', '+1900'],
  ['0!', '0#900'],
])('pattern %s does not match %s', (pattern, phoneNumber) => {
  expect(matchesNumberPattern(phoneNumber, pattern)).toBe(false);
});
