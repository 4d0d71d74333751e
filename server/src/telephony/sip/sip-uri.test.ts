import { expect, it } from 'vitest';
import { formatSipUri, parsePhoneNumber } from './sip-uri.js';

it.each([
  ['sip:3001@pbx.example', '3001'],
  ['sips:%2B44-20-7946;npdi@pbx.example;user=phone', '+44207946'],
  ['tel:+12025550143', '+12025550143'],
  ['sip:anonymous@anonymous.invalid', null],
  ['sip:Amara%20Okafor@pbx.example', null],
  ['sip:%3Cb%3E1%00%@pbx.example', null],
])('reads the number of %s as %s', (uri, expectedNumber) => {
  expect(parsePhoneNumber(uri)).toBe(expectedNumber);
});

it('escapes # in a dialled number', () => {
  expect(formatSipUri('*21#', 'pbx.example')).toBe('sip:*21%23@pbx.example');
});
