/** The code point of zero in the Arabic, Persian, Devanagari, Bengali, Tamil, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0xff10];

const ASCII_BY_CHARACTER = new Map<string, string>([
  ...ZERO_CODE_POINTS.flatMap((zero) =>
    Array.from({ length: 10 }, (_, digit) => [String.fromCodePoint(zero + digit), String(digit)] as const),
  ),
  // The Arabic decimal and thousands separators.
  ['\u066b', '.'],
  ['\u066c', ','],
]);

/** Returns `text` with the digits of every interface language written as 0 to 9. */
export function normaliseDigits(text: string): string {
  return Array.from(text, (character) => ASCII_BY_CHARACTER.get(character) ?? character).join('');
}
