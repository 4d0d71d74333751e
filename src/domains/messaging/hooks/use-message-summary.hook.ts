import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/infrastructure/api/api.generated';
import { formatDuration } from '@/infrastructure/dates/format-duration';

import type { MessageFile } from '../attachments/attachment.rules';

export interface SummarisedContent extends Partial<Pick<Message, 'kind' | 'placeLabel' | 'deletedAt'>> {
  body: string | null;
  attachment?: MessageFile | null;
}

function describeKind(t: TFunction, { kind, attachment, placeLabel }: SummarisedContent): string {
  switch (kind) {
    case 'image':
    case 'video':
      return t(`attachments.kinds.${kind}`);
    case 'voice':
      return t('attachments.voiceSummary', { duration: formatDuration(attachment?.durationMs ?? 0) });
    case 'location':
      return placeLabel || t('attachments.kinds.location');
    default:
      return attachment?.fileName ?? '';
  }
}

/** Reduces a message, quote or draft to one line. */
export function getMessageSummary(t: TFunction, content: SummarisedContent): string {
  if (content.deletedAt) return t('conversation.messageDeleted');
  return content.body?.replace(/\s+/g, ' ').trim() || describeKind(t, content);
}

export function useMessageSummary(): (content: SummarisedContent) => string {
  const { t } = useTranslation();
  return (content) => getMessageSummary(t, content);
}
