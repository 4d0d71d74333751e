import type { TFunction } from 'i18next';

import type { ArchiveEntry } from '@/infrastructure/api/api.generated';

/** Returns the name as it was recorded, marked when the account has since been deactivated. */
export function formatSenderName(t: TFunction, { senderName, isSenderActive }: ArchiveEntry): string {
  return isSenderActive ? senderName : t('contacts.inactiveName', { name: senderName });
}
