import { formatMeetingCode, parseMeetingCode } from './meeting-code.rules';

it.each([
  '482913067',
  ' 482 913 067 ',
  '482-913-067',
  '4829 13067',
  '٤٨٢٩١٣٠٦٧',
  '４８２９１３０６７',
  formatMeetingCode('482913067'),
  'https://chat.bank.example:8443/app/meetings/join/482913067',
  'Q3 review\n8 January 2027 at 10:00\nSotto meeting code: 482 913 067',
])('reads the code from %j', (text) => {
  expect(parseMeetingCode(text)).toBe('482913067');
});

it('keeps a digit too many, so that the code is refused', () => {
  expect(parseMeetingCode('482 913 067 1')).toBe('4829130671');
});
