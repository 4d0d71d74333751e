import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import type { ArchiveDiscontinuity, ArchiveRestore } from '@/infrastructure/api/api.generated';
import type { DateFormat } from '@/infrastructure/dates/date-format';

/** A restore from a backup, as it affected the whole archive or one folder. */
export type RestoreRecord = ArchiveRestore | ArchiveDiscontinuity;

export function describeRestorePeriod(
  t: TFunction,
  dateFormat: DateFormat,
  { from, until }: RestoreRecord,
): string {
  return t('archive.restores.period', {
    from: dateFormat.formatDateTime(from),
    until: dateFormat.formatDateTime(until),
  });
}

/** Returns one line for each kind of loss that `record` has. */
export function describeRestoreLosses(t: TFunction, record: RestoreRecord): string[] {
  const { lostEntryCount, lostFileCount } = record;
  const lostFiles = lostFileCount > 0 && t('archive.restores.lostFiles', { count: lostFileCount });
  if ('lostFolders' in record) {
    return compact([
      lostEntryCount > 0 && t('archive.restores.lostTotal', { count: lostEntryCount }),
      lostFiles,
      ...record.lostFolders.map(({ name }) => t('archive.restores.lostFolder', { name })),
    ]);
  }
  const { unconfirmedEntryCount, lastKeptEntryNumber: entryNumber } = record;
  return compact([
    lostEntryCount > 0 && t('archive.restores.lostEntries', { count: lostEntryCount, entryNumber }),
    unconfirmedEntryCount > 0 &&
      t('archive.restores.unconfirmedEntries', { count: unconfirmedEntryCount, entryNumber }),
    lostFiles,
  ]);
}
