import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Checkmark } from '@/components/ui/checkmark';
import { PressableRow } from '@/components/ui/pressable-row';
import { UserAvatar } from '@/domains/directory/components/user-avatar';
import { ConversationAvatar } from '@/domains/messaging/components/conversation-avatar';
import { useConversationTitle } from '@/domains/messaging/hooks/use-conversation-title.hook';
import type { Conversation, User } from '@/infrastructure/api/api.generated';

/** A conversation, or a member with whom there is no direct chat yet. */
export type Recipient = Conversation | User;

interface RecipientRowProps {
  recipient: Recipient;
  isChecked: boolean;
  onToggle: () => void;
}

export function RecipientRow({ recipient, isChecked, onToggle }: RecipientRowProps): ReactElement {
  const isConversation = 'membership' in recipient;
  const conversationTitle = useConversationTitle(isConversation ? recipient : undefined);
  const name = isConversation ? conversationTitle : recipient.displayName;
  return (
    <PressableRow
      role="checkbox"
      aria-checked={isChecked}
      aria-label={name}
      onPress={onToggle}
      className="min-h-[60px] py-2"
    >
      {isConversation ? (
        <ConversationAvatar conversation={recipient} size={42} />
      ) : (
        <UserAvatar user={recipient} size={42} hasPresence />
      )}
      <AppText weight="semibold" numberOfLines={1} className="flex-1">
        {name}
      </AppText>
      <Checkmark isChecked={isChecked} />
    </PressableRow>
  );
}
