import { findExcerptStart, splitByRanges, type TextRange } from './text-range.utils';

function splitTexts(text: string, ranges: TextRange[], fromIndex?: number) {
  return splitByRanges(text, ranges, fromIndex).map((segment) => segment.text);
}

describe('splitByRanges', () => {
  it('attaches a range only to the segment that it covers', () => {
    const range = { start: 4, length: 3 };

    expect(splitByRanges('the cap is', [range])).toEqual([
      { start: 0, text: 'the ' },
      { start: 4, text: 'cap', range },
      { start: 7, text: ' is' },
    ]);
  });

  it('accepts ranges in any order', () => {
    expect(
      splitTexts('abc', [
        { start: 2, length: 1 },
        { start: 0, length: 1 },
      ]),
    ).toEqual(['a', 'b', 'c']);
  });

  it('keeps the earlier of two overlapping ranges', () => {
    expect(
      splitTexts('abcdef', [
        { start: 0, length: 3 },
        { start: 2, length: 2 },
      ]),
    ).toEqual(['abc', 'def']);
  });

  it('omits the text before fromIndex', () => {
    expect(splitTexts('abcdef', [{ start: 4, length: 2 }], 2)).toEqual(['cd', 'ef']);
  });
});

describe('findExcerptStart', () => {
  it('starts at the beginning for an early match', () => {
    expect(findExcerptStart('Agreed on the cap', 14)).toBe(0);
  });

  it('starts at a word shortly before a late match', () => {
    const text = 'Their counsel came back on the indemnity cap';

    expect(text.slice(findExcerptStart(text, text.indexOf('cap')))).toBe('back on the indemnity cap');
  });

  it('starts at the match in a script without spaces', () => {
    expect(findExcerptStart(`${'文'.repeat(40)}合同`, 40)).toBe(40);
  });
});
