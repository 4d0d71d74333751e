import { findPasswordErrorCode } from './password.rules';

it.each([
  [11, 'tooShort'],
  [12, null],
  [256, null],
  [257, 'tooLong'],
])('maps a password of %i code points to the error code %s', (length, expected) => {
  expect(findPasswordErrorCode('🔑'.repeat(length))).toBe(expected);
});
