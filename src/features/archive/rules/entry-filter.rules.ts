import type { ArchivePerson } from '@/infrastructure/api/api.generated';
import { type DayRange, toTimeBounds } from '@/infrastructure/dates/day-range.rules';

import type { ExportSelection } from '../archive.types';

export interface EntryFilter {
  query?: string;
  dayRange?: DayRange;
  sender?: ArchivePerson;
}

export function toFilterParameters({
  query,
  dayRange,
  sender,
}: EntryFilter): Omit<ExportSelection, 'scope' | 'id'> {
  return {
    query: query?.trim() || undefined,
    ...(dayRange && toTimeBounds(dayRange)),
    senderId: sender?.id,
  };
}
