import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { DeliveryIcon } from '@/domains/messaging/components/delivery-icon';
import { MessageSummary } from '@/domains/messaging/components/message-summary';
import { useDraft } from '@/domains/messaging/hooks/use-draft.hook';
import { useTypingLabel } from '@/domains/messaging/hooks/use-typing-label.hook';
import type { OutboxEntry } from '@/domains/messaging/outbox/outbox.rules';
import type { Conversation } from '@/infrastructure/api/api.generated';

import { LastMessagePreview } from './last-message-preview';
import { PreviewLine } from './preview-line';

interface ChatPreviewProps {
  conversation: Conversation;
  unsentEntry: OutboxEntry | undefined;
  /** An open conversation shows its draft in the composer. */
  isOpen: boolean;
}

/** The second line of a chat row: who is typing, else the draft, else the newest message. */
export function ChatPreview({ conversation, unsentEntry, isOpen }: ChatPreviewProps): ReactElement {
  const { t } = useTranslation();
  const typingLabel = useTypingLabel(conversation);
  const draft = useDraft(conversation.id);

  if (typingLabel !== null) return <PreviewLine color="accent">{typingLabel}</PreviewLine>;
  if (draft !== undefined && draft.body.trim() !== '' && !isOpen) {
    return (
      <PreviewLine>
        <AppText variant="secondary" color="danger">
          {t('chats.draft')}
        </AppText>{' '}
        <MessageSummary content={draft} />
      </PreviewLine>
    );
  }
  if (unsentEntry !== undefined) {
    return (
      <PreviewLine icon={<DeliveryIcon state={unsentEntry.state} />}>
        <MessageSummary content={unsentEntry} />
      </PreviewLine>
    );
  }
  if (conversation.lastMessage === null) return <PreviewLine />;
  return <LastMessagePreview conversation={conversation} message={conversation.lastMessage} />;
}
