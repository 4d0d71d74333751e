import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { DeliveryIcon } from '@/domains/messaging/components/delivery-icon';
import { MessageSummary } from '@/domains/messaging/components/message-summary';
import { SystemEventText } from '@/domains/messaging/components/system-event-text';
import { useOptimisticMessage } from '@/domains/messaging/hooks/use-optimistic-message.hook';
import { getDeliveryState } from '@/domains/messaging/message.rules';
import { useSession } from '@/domains/session/session.provider';
import type { Conversation, Message } from '@/infrastructure/api/api.generated';

import { PreviewLine } from './preview-line';

interface LastMessagePreviewProps {
  conversation: Conversation;
  message: Message;
}

export function LastMessagePreview({ conversation, message }: LastMessagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const ownUserId = useSession().user.id;
  const sender = useUser(message.senderId);
  const content = useOptimisticMessage(message);

  if (message.systemEvent !== null) {
    return (
      <PreviewLine>
        <SystemEventText actorId={message.senderId} event={message.systemEvent} />
      </PreviewLine>
    );
  }

  const summary = <MessageSummary content={content} />;
  if (message.senderId === ownUserId) {
    const icon = message.deletedAt === null && (
      <DeliveryIcon state={getDeliveryState(message, conversation)} />
    );
    return <PreviewLine icon={icon}>{summary}</PreviewLine>;
  }
  if (conversation.type === 'direct') return <PreviewLine>{summary}</PreviewLine>;

  const senderName = getUserName(sender);
  const shortName = sender?.active === true ? senderName.replace(/ .*/, '') : senderName;
  return <PreviewLine label={t('chats.senderPrefix', { sender: shortName })}>{summary}</PreviewLine>;
}
