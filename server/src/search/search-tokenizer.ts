import type { TextRange } from '../messages/messages.schemas.js';

interface Token {
  /** The folded form that the index stores. */
  value: string;
  /** The text as written, and its offset. */
  source: string;
  start: number;
  /** Whether this is one of the shortened n-grams at the end of a longer run. */
  isTrailing: boolean;
}

const NGRAM_LENGTH = 3;
/** Keeps a token far below the 2,046-byte limit of a PostgreSQL lexeme. */
const MAX_TOKEN_LENGTH = 64;

/** Scripts without spaces between words. Hangul is one of them here, because its compounds have none. */
const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
/** U+30FC and U+FF70, the kana length marks, belong to no script. */
const UNSPACED = `[${UNSPACED_SCRIPTS.map((script) => `\\p{Script=${script}}`).join('')}\\u30FC\\uFF70]`;
/** Combining marks, the vowels and finals of decomposed Hangul, and half-width voicing marks. */
const COMBINING = '[\\p{M}\\u1160-\\u11FF\\uFF9E\\uFF9F]';
const UNSPACED_RUN = `(?:(?!\\p{P})${UNSPACED}${COMBINING}*)+`;
/** The soft hyphen and the joiners, which are invisible and do not end a word. */
const JOINING = '[\\u00AD\\u200D\\u2060]';
const WORD = `(?:(?!${UNSPACED})[\\p{L}\\p{N}\\p{M}]${JOINING}*)+`;
/** Flags, emoji, currency and other signs are searchable. The remaining punctuation only separates words. */
const SYMBOL = '\\p{Regional_Indicator}{2}|[\\p{S}%％‰_&*#@§\\\\]';

const SEGMENT_PATTERN = new RegExp(`${WORD}|(${UNSPACED_RUN})|${SYMBOL}`, 'gu');
const CHARACTER_PATTERN = new RegExp(`.${COMBINING}*`, 'gu');
const ASCII_PATTERN = /^\p{ASCII}*$/u;
/** Accents and vowel points that writers omit. In other scripts a mark changes the word. */
const OPTIONAL_MARKS_PATTERN =
  /([\p{Script=Latin}\p{Script=Greek}\p{Script=Arabic}\p{Script=Hebrew}е])\p{M}+/gu;
const IGNORED_PATTERN = /[\s\u0640\p{Default_Ignorable_Code_Point}]/gu;

/** Letter variants that Unicode normalisation leaves distinct. */
const LETTER_FOLDINGS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ς: 'σ',
  '\u06CC': '\u064A', // Persian and Arabic yeh
  '\u06A9': '\u0643', // Persian and Arabic kaf
};

function foldText(text: string): string {
  if (ASCII_PATTERN.test(text)) {
    return text.slice(0, MAX_TOKEN_LENGTH).toLowerCase();
  }
  // The round trip through upper case maps ß to ss and ı to i.
  const lowerCaseText = text.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  const bareText = lowerCaseText.replace(IGNORED_PATTERN, '').replace(OPTIONAL_MARKS_PATTERN, '$1');
  return Array.from(bareText.normalize('NFC'), (letter) => LETTER_FOLDINGS[letter] ?? letter)
    .slice(0, MAX_TOKEN_LENGTH)
    .join('');
}

function createToken(source: string, start: number, isTrailing = false): Token {
  return { value: foldText(source), source, start, isTrailing };
}

/**
 * Returns the n-gram that starts at each character of `run`, so that any substring can be found. A dictionary
 * would split a word differently in a query than in a sentence.
 */
function splitIntoNgrams(run: string, runStart: number): Token[] {
  const offsets = Array.from(run.matchAll(CHARACTER_PATTERN), (match) => match.index);
  return offsets.map((offset, index) => {
    const isTrailing = index > 0 && index + NGRAM_LENGTH > offsets.length;
    return createToken(run.slice(offset, offsets[index + NGRAM_LENGTH]), runStart + offset, isTrailing);
  });
}

function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(SEGMENT_PATTERN)) {
    const [segment, unspacedRun] = match;
    if (unspacedRun) {
      tokens.push(...splitIntoNgrams(unspacedRun, match.index));
    } else {
      tokens.push(createToken(segment, match.index));
    }
  }
  return tokens.filter((token) => token.value !== '');
}

/** Returns the lexemes under which `text` is indexed. None contains white space. */
export function getIndexTokens(text: string): string[] {
  return tokenizeText(text).map((token) => token.value);
}

/** Returns the terms of `query`. A text matches when each term is a prefix of one of its index tokens. */
export function getQueryTerms(query: string): string[] {
  const tokens = tokenizeText(query).filter((token) => !token.isTrailing);
  return [...new Set(tokens.map((token) => token.value))];
}

/** Returns a `tsquery` literal in which every term is quoted, so that none acts as an operator. */
export function formatTsQuery(terms: string[]): string {
  return terms.map((term) => `'${term.replace(/['\\]/g, '\\$&')}':*`).join(' & ');
}

/** Returns the `tsquery` that filters a list, or null for no filter. A `query` without a term matches nothing. */
export function formatListFilter(query: string | undefined): string | null {
  return query ? formatTsQuery(getQueryTerms(query)) : null;
}

/** Returns the length of the shortest prefix of `source` that covers `term` and splits no letter from its marks. */
function getMatchedLength(source: string, term: string): number {
  let prefix = '';
  for (const [character] of source.matchAll(CHARACTER_PATTERN)) {
    prefix += character;
    if (foldText(prefix).startsWith(term)) {
      break;
    }
  }
  return prefix.length;
}

/** Returns the ascending, disjoint ranges of `text` that `terms` match. */
export function findHighlights(text: string, terms: string[]): TextRange[] {
  const termsByLength = terms.toSorted((left, right) => right.length - left.length);
  const highlights: TextRange[] = [];
  for (const token of tokenizeText(text)) {
    const term = termsByLength.find((candidate) => token.value.startsWith(candidate));
    if (term === undefined) {
      continue;
    }
    const length = term === token.value ? token.source.length : getMatchedLength(token.source, term);
    const previous = highlights.at(-1);
    if (previous && token.start <= previous.start + previous.length) {
      previous.length = Math.max(previous.length, token.start + length - previous.start);
    } else {
      highlights.push({ start: token.start, length });
    }
  }
  return highlights;
}
