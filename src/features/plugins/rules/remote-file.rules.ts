import type { TFunction } from 'i18next';

import { findRefusalReason, getRefusalMessage } from '@/domains/messaging/attachments/attachment.rules';
import type { RemoteFile } from '@/infrastructure/api/api.generated';

/** Returns why `file` cannot be attached, or undefined when it can. */
export function findRefusalMessage(t: TFunction, file: RemoteFile): string | undefined {
  const reason = findRefusalReason(file);
  return reason && getRefusalMessage(t, reason);
}
