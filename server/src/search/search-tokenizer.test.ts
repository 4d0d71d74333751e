import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findHighlights, formatTsQuery, getIndexTokens, getQueryTerms } from './search-tokenizer.js';

function getHighlightedTexts(text: string, query: string) {
  return findHighlights(text, getQueryTerms(query)).map(({ start, length }) =>
    text.slice(start, start + length),
  );
}

describe('getIndexTokens', () => {
  it.each([
    ['Résumé, DÉJÀ-vu', ['resume', 'deja', 'vu']],
    ['Straße', ['strasse']],
    ['Vertrags\u00ADentwurf', ['vertragsentwurf']],
    ['ශ්\u200Dරී', ['ශ්රී']],
    ['Łódź Tromsø', ['lodz', 'tromso']],
    ['İSTANBUL ısı', ['istanbul', 'isi']],
    ['Hợp đồng', ['hop', 'dong']],
    ['ΟΔΟΣ οδός', ['οδοσ', 'οδοσ']],
    ['Отчёт мой', ['отчет', 'мой']],
    ['ＡＢＣ１', ['abc1']],
    ['€15m or 5%', ['€', '15m', 'or', '5', '%']],
    ['v2合同文件', ['v2', '合同文', '同文件', '文件', '件']],
  ])('splits and folds %s', (text, expectedTokens) => {
    expect(getIndexTokens(text)).toEqual(expectedTokens);
  });

  it('returns only tokens that PostgreSQL accepts as lexemes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 600, size: 'max' }), (text) =>
        getIndexTokens(text).every(
          (token) => /^\S+$/.test(token) && token.isWellFormed() && Buffer.byteLength(token) < 2046,
        ),
      ),
      { seed: 1 },
    );
  });
});

describe('getQueryTerms', () => {
  it('matches any substring of a text without spaces', () => {
    const hanText = fc.string({ unit: fc.constantFrom('合', '同', '文', '件', '𠮷', 'ー', 'が') });
    fc.assert(
      fc.property(hanText, hanText, hanText, (prefix, query, suffix) => {
        const tokens = getIndexTokens(prefix + query + suffix);
        return getQueryTerms(query).every((term) => tokens.some((token) => token.startsWith(term)));
      }),
      { seed: 1 },
    );
  });

  it('gives decomposed and half-width text the terms of its usual form', () => {
    expect(getQueryTerms(`${'계약서를 café'.normalize('NFD')} ﾃﾞｰﾀﾍﾞｰｽ`)).toEqual(
      getQueryTerms('계약서를 café データベース'),
    );
  });
});

describe('formatTsQuery', () => {
  it('escapes a backslash and a quote', () => {
    expect(formatTsQuery(['\\', "'"])).toBe(String.raw`'\\':* & '\'':*`);
  });
});

describe('findHighlights', () => {
  it.each([
    ['The indemnity cap', 'cap indem', ['indem', 'cap']],
    ['escape the cap', 'cap', ['cap']],
    ['😀 Résumé', 'resu', ['Résu']],
    ['cafe\u0301s', 'cafe', ['cafe\u0301']],
    ['Straßenbahn', 'strasse', ['Straße']],
    ['请明天签署合同文件', '合同', ['合同']],
    ['请明天签署合同文件', '签署合同文', ['签署合同文']],
  ])('in %s highlights the query %s', (text, query, expectedTexts) => {
    expect(getHighlightedTexts(text, query)).toEqual(expectedTexts);
  });
});
