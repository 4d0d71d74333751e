import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { UserAvatar } from '@/domains/directory/components/user-avatar';
import { useUser } from '@/domains/directory/use-user.hook';

import type { ConversationIdentity } from '../messaging.types';

interface ConversationAvatarProps {
  conversation: ConversationIdentity;
  size?: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactElement {
  const peer = useUser(conversation.peerId);
  if (conversation.type === 'direct') return <UserAvatar user={peer} size={size} hasPresence />;
  return <Avatar id={conversation.id} name={conversation.title ?? ''} size={size} shape="square" />;
}
