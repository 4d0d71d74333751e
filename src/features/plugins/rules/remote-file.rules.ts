import type { TFunction } from 'i18next';

import { MAX_SIZE_MEGABYTES, MEGABYTE_BYTES } from '@/domains/messaging/attachments/attachment.rules';
import type { RemoteFile } from '@/infrastructure/api/api.generated';

/** Returns why `file` cannot be attached, or undefined when it can. */
export function findRefusalMessage(t: TFunction, { kind, sizeBytes }: RemoteFile): string | undefined {
  if (sizeBytes === 0) return t('attachments.refusal.empty');
  const limitedKind = kind === 'video' ? kind : 'document';
  const limit = MAX_SIZE_MEGABYTES[limitedKind];
  return sizeBytes > limit * MEGABYTE_BYTES ? t(`attachments.refusal.${limitedKind}`, { limit }) : undefined;
}
