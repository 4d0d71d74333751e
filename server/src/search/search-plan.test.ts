import { describe, expect, it } from 'vitest';
import { extrapolateRangeStart, selectHistoryIndexTerms, selectRangeIndexTerms } from './search-plan.js';

function toTermCounts(counts: Record<string, number>) {
  return Object.entries(counts).map(([term, messageCount]) => ({ term, messageCount }));
}

describe('selectRangeIndexTerms', () => {
  it.each([
    [{ report: 40, draft: 90 }, 3, ['report']],
    [{ re: 150, dr: 200 }, 1, ['re']],
    [{ re: 150, dr: 200 }, 20, []],
  ])('given the counts %j and %i matches selects %j', (counts, matchCount, expectedTerms) => {
    expect(selectRangeIndexTerms(toTermCounts(counts), matchCount)).toEqual(expectedTerms);
  });
});

describe('selectHistoryIndexTerms', () => {
  it.each([
    [{ to: 600, q4: 2 }, ['q4']],
    [{ report: 40, draft: 90, atlas: 3 }, ['atlas', 'report']],
    [{ the: 700, that: 300 }, ['that']],
    [{ z: 0, zeppelin: 0, hangar: 0 }, ['zeppelin', 'hangar']],
  ])('given the counts %j selects %j', (counts, expectedTerms) => {
    expect(selectHistoryIndexTerms(toTermCounts(counts))).toEqual(expectedTerms);
  });
});

describe('extrapolateRangeStart', () => {
  const start = new Date('2026-03-21');

  it('allows twice the time that the matches so far suggest', () => {
    expect(extrapolateRangeStart(start, new Date('2026-03-22'), 10, 50)).toEqual(new Date('2026-03-11'));
  });

  it.each([
    ['without a match', '2026-03-22', 0],
    ['after the clock stepped back', '2026-03-20', 10],
    ['instead of a time before 1970', '9999-01-01', 1],
  ])('selects the whole history %s', (_description, end, matchCount) => {
    expect(extrapolateRangeStart(start, new Date(end), matchCount, 50)).toBeNull();
  });
});
