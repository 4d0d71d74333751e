/** A search reads this many of the newest messages before it uses the search index. */
export const RECENT_MESSAGE_COUNT = 1000;
/** Looking a term up costs time for each message that has it, so a more frequent term is checked in the rows. */
const MAX_SECOND_TERM_COUNT = RECENT_MESSAGE_COUNT / 10;
/** A rate that comes from a few matches can be too high. */
const RANGE_SAFETY_FACTOR = 2;
/**
 * A range shrinks with the number of recent matches, and a lookup grows with the term's count. From this product
 * of the two, reading the range is faster. It was measured with 1,000,000 messages.
 */
const MIN_COUNT_PRODUCT_FOR_SCAN = 600;

export interface TermCount {
  term: string;
  /** The number of recent messages that match the term. */
  messageCount: number;
}

function sortByRarity(termCounts: TermCount[]): TermCount[] {
  return termCounts.toSorted(
    (left, right) => left.messageCount - right.messageCount || right.term.length - left.term.length,
  );
}

/**
 * Returns the terms to look up in the search index for the range extrapolated from `matchCount` recent matches:
 * the rarest, unless it is too frequent. The range has too few rows to repay a second lookup.
 */
export function selectRangeIndexTerms(termCounts: TermCount[], matchCount: number): string[] {
  return sortByRarity(termCounts)
    .slice(0, 1)
    .filter(({ messageCount }) => messageCount * matchCount < MIN_COUNT_PRODUCT_FOR_SCAN)
    .map(({ term }) => term);
}

/** Returns the terms to look up for the whole history: the rarest, and the next unless it is frequent. */
export function selectHistoryIndexTerms(termCounts: TermCount[]): string[] {
  return sortByRarity(termCounts)
    .slice(0, 2)
    .filter(({ messageCount }, index) => index === 0 || messageCount <= MAX_SECOND_TERM_COUNT)
    .map(({ term }) => term);
}

/**
 * Returns the start of a range that should hold `limit` matches, given `matchCount` between `start` and `end`.
 * Null means the whole history.
 */
export function extrapolateRangeStart(
  start: Date,
  end: Date,
  matchCount: number,
  limit: number,
): Date | null {
  const durationMs = end.getTime() - start.getTime();
  if (matchCount === 0 || durationMs <= 0) {
    return null;
  }
  const startMs = start.getTime() - (durationMs * limit * RANGE_SAFETY_FACTOR) / matchCount;
  return startMs > 0 ? new Date(startMs) : null;
}
