import { findPasswordErrorCode } from './password.rules';

it.each([
  [11, 'tooShort'],
  [12, null],
  [256, null],
  [257, 'tooLong'],
])('judges a password of %i code points as %s', (length, expected) => {
  expect(findPasswordErrorCode('🔑'.repeat(length))).toBe(expected);
});
