import type { ArchivePerson } from '@/infrastructure/api/api.generated';
import { type DayRange, toTimeBounds } from '@/infrastructure/dates/day-range.rules';

import type { ExportSelection } from '../archive.types';

const CONTEXT_ENTRY_COUNT = 2;

export interface EntryFilter {
  query?: string;
  dayRange?: DayRange;
  sender?: ArchivePerson;
  fromEntryNumber?: number;
}

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function toFilterParameters({
  query,
  dayRange,
  sender,
  fromEntryNumber,
}: EntryFilter): Omit<ExportSelection, 'scope' | 'id'> {
  return {
    query: query?.trim() || undefined,
    ...(dayRange && toTimeBounds(dayRange)),
    senderId: sender?.id,
    fromEntryNumber,
  };
}

/** Returns the filter that shows `entryNumber` among its neighbours. */
export function createContextFilter(entryNumber: number): EntryFilter {
  return { fromEntryNumber: Math.max(1, entryNumber - CONTEXT_ENTRY_COUNT) };
}
