import { adjustMentions, findMentionQuery, insertMention, trimBody } from './mention.rules';

const mention = { userId: 'user-2', start: 3, length: 9 };
const text = 'Hi @Ada Berg please';

describe('findMentionQuery', () => {
  it.each([
    ['@', ''],
    ['Hi @ad', 'ad'],
    ['Hi @Ada Be', 'Ada Be'],
    ['请@王', '王'],
  ])('finds the query at the end of %j', (input, expected) => {
    expect(findMentionQuery(input, input.length)?.query).toBe(expected);
  });

  it.each(['Hi', 'ada@example', '5 @ 10', '@Ada\nBerg', '@Ada Berg please'])(
    'finds no query in %j',
    (input) => {
      expect(findMentionQuery(input, input.length)).toBeNull();
    },
  );

  it('ignores the text after the cursor', () => {
    expect(findMentionQuery('Hi @ad please', 6)).toEqual({ query: 'ad', start: 3, end: 6 });
  });

  it('finds no query in a completed mention', () => {
    expect(findMentionQuery(text, 12, [mention])).toBeNull();
  });
});

describe('insertMention', () => {
  it('replaces the query and moves the later mentions', () => {
    const draft = { body: '@b @Ada Berg', mentions: [mention] };

    const result = insertMention(
      draft,
      { query: 'b', start: 0, end: 2 },
      { id: 'user-3', displayName: 'Bo Li' },
    );

    expect(result).toEqual({
      body: '@Bo Li @Ada Berg',
      mentions: [
        { userId: 'user-3', start: 0, length: 6 },
        { ...mention, start: 7 },
      ],
      cursorIndex: 7,
    });
  });
});

describe('adjustMentions', () => {
  it.each([
    ['Hello @Ada Berg please', 6],
    ['@Ada Berg please', 0],
    ['Hi @Ada Berg, please', 3],
    ['Hi @@Ada Berg please', 4],
    ['Hi \u{1F600}@Ada Berg please', 5],
  ])('keeps the mention in %j at index %i', (nextText, start) => {
    expect(adjustMentions(text, nextText, [mention])).toEqual([{ ...mention, start }]);
  });

  it.each(['Hi @Ada Ber please', 'Hi Ada Berg please', 'Hi @Adda Berg please', ''])(
    'drops the mention in %j',
    (nextText) => {
      expect(adjustMentions(text, nextText, [mention])).toEqual([]);
    },
  );
});

describe('trimBody', () => {
  it('moves the mentions by the leading whitespace', () => {
    expect(trimBody({ body: ` \n${text} `, mentions: [{ ...mention, start: 5 }] })).toEqual({
      body: text,
      mentions: [mention],
    });
  });
});
