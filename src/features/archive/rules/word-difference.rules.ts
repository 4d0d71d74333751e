import { diffArrays } from 'diff';

/** Beyond this many changed words a difference is slow to compute and no longer readable. */
const MAX_CHANGED_WORD_COUNT = 300;

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const CJK_RANGES = '\\u2E80-\\u9FFF\\uFF00-\\uFFEF';
const CLOSING_PUNCTUATION = '[.,;:!?](?:\\s|$)';
/** A word includes the white space before it, and signs such as those in "€1,200.50" and "12%". */
const WORD_PATTERN = new RegExp(`\\s*(?:(?:(?!${CLOSING_PUNCTUATION})[^\\s${CJK_RANGES}])+|\\S|$)`, 'g');

export interface DifferenceSegment {
  change: 'none' | 'removed' | 'added';
  leadingSpace: string;
  text: string;
}

/** The added space makes the first word equal to itself in any other position. */
function splitIntoWords(text: string): string[] {
  return ` ${text}`.match(WORD_PATTERN)?.filter(Boolean) ?? [];
}

function getChange({ added, removed }: { added?: boolean; removed?: boolean }): DifferenceSegment['change'] {
  if (added) return 'added';
  return removed ? 'removed' : 'none';
}

export function findWordDifference(previousText: string, text: string): DifferenceSegment[] {
  const previousWords = splitIntoWords(previousText);
  const words = splitIntoWords(text);
  const runs = diffArrays(previousWords, words, { maxEditLength: MAX_CHANGED_WORD_COUNT }) ?? [
    { removed: true, value: previousWords },
    { added: true, value: words },
  ];
  return runs.map((run, index) => {
    const runText = run.value.join('').slice(index === 0 ? 1 : 0);
    const trimmedText = runText.trimStart();
    const leadingSpace = runText.slice(0, runText.length - trimmedText.length);
    return { change: getChange(run), leadingSpace, text: trimmedText };
  });
}
