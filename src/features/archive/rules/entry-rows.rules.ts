import { isSameDay } from 'date-fns';
import { sortBy, uniqBy } from 'es-toolkit/array';

import type { ArchiveEntry, ArchiveGap } from '@/infrastructure/api/api.generated';

export type EntryListRow = { key: string } & (
  | { type: 'day'; timestamp: string }
  | { type: 'gap'; gap: ArchiveGap }
  | { type: 'entry'; entry: ArchiveEntry }
);

/** Returns `entries` in chain order, with a heading for each day and a marker where archiving was off. */
export function buildEntryRows(entries: ArchiveEntry[]): EntryListRow[] {
  const rows: EntryListRow[] = [];
  let previous: ArchiveEntry | undefined;
  // The page that starts at entry 1 can overlap the page after it.
  const distinctEntries = uniqBy(entries, (entry) => entry.id);
  for (const entry of sortBy(distinctEntries, ['entryNumber'])) {
    const { id, recordedAt, details } = entry;
    if (details.offSince !== undefined) {
      rows.push({ key: `gap:${id}`, type: 'gap', gap: { from: details.offSince, until: recordedAt } });
    }
    if (previous === undefined || !isSameDay(previous.recordedAt, recordedAt)) {
      rows.push({ key: `day:${id}`, type: 'day', timestamp: recordedAt });
    }
    rows.push({ key: `entry:${id}`, type: 'entry', entry });
    previous = entry;
  }
  return rows;
}
