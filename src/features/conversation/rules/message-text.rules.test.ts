import { getTextDirection, isEmojiOnly, splitMessageText } from './message-text.rules';

function findUrls(body: string) {
  return splitMessageText(body, []).flatMap(({ range }) => (range && 'url' in range ? range.url : []));
}

describe('splitMessageText', () => {
  it.each([
    ['See https://example.com/a_b.', 'https://example.com/a_b'],
    ['(http://example.com)', 'http://example.com'],
    ['www.example.com', 'https://www.example.com'],
    ['Write to legal@example.com', 'mailto:legal@example.com'],
    ['mailto:legal@example.com', 'mailto:legal@example.com'],
    ['Call tel:+358401234567', 'tel:+358401234567'],
  ])('links %s to %s', (body, expectedUrl) => {
    expect(findUrls(body)).toEqual([expectedUrl]);
  });

  it.each(['javascript:alert(1)', 'file:///reports/q4', 'ftp://example.com'])('leaves %s as text', (body) => {
    expect(findUrls(body)).toEqual([]);
  });

  it('separates a mention and a link that follow an emoji', () => {
    const segments = splitMessageText('😀 @Mei example.com', [{ userId: 'mei', start: 3, length: 4 }]);

    expect(segments.map(({ text }) => text)).toEqual(['😀 ', '@Mei', ' ', 'example.com']);
  });
});

describe('getTextDirection', () => {
  it('is right to left for a Persian sentence that starts with a Latin mention', () => {
    const segments = splitMessageText('@Mei قرارداد آماده است', [{ userId: 'mei', start: 0, length: 4 }]);

    expect(getTextDirection(segments)).toBe('rtl');
  });

  it.each([
    ['15% שלום', 'rtl'],
    ['example.com مرحبا', 'rtl'],
    ['Hello שלום', 'ltr'],
    ['契約書', 'ltr'],
    ['👍', 'ltr'],
  ])('follows the first letter of %s', (body, expectedDirection) => {
    expect(getTextDirection(splitMessageText(body, []))).toBe(expectedDirection);
  });
});

describe('isEmojiOnly', () => {
  it.each(['👍', '👍🏽❤️🇫🇮', '👩‍⚖️'])('accepts %s', (body) => {
    expect(isEmojiOnly(body)).toBe(true);
  });

  it.each(['', '100', 'Done 👍', '🎉🎉🎉🎉'])('rejects "%s"', (body) => {
    expect(isEmojiOnly(body)).toBe(false);
  });
});
