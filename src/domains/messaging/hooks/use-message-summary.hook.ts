import { useTranslation } from 'react-i18next';

export interface SummarisedContent {
  body: string | null;
  deletedAt?: string | null;
}

/** Returns a function that reduces a message, quote or draft to one line. */
export function useMessageSummary(): (content: SummarisedContent) => string {
  const { t } = useTranslation();
  return ({ body, deletedAt = null }) =>
    deletedAt === null ? (body ?? '').replace(/\s+/g, ' ').trim() : t('conversation.messageDeleted');
}
