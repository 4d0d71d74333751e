/** A search reads this many of the newest messages before it uses the search index. */
export const RECENT_MESSAGE_COUNT = 1000;
/** Looking a term up costs time for each message that has it, so a more frequent term is checked in the rows. */
const MAX_SECOND_TERM_COUNT = RECENT_MESSAGE_COUNT / 10;
/** A rate that comes from a few matches can be too high. */
const RANGE_SAFETY_FACTOR = 2;

export interface TermCount {
  term: string;
  /** The number of recent messages that match the term. */
  messageCount: number;
}

/** Returns the terms to look up in the search index: the rarest, and the next unless it is frequent. */
export function selectIndexTerms(termCounts: TermCount[]): string[] {
  return termCounts
    .toSorted((left, right) => left.messageCount - right.messageCount || right.term.length - left.term.length)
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
