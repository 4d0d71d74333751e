import type { ReactElement } from 'react';

import type { Conversation } from '@/infrastructure/api/api.generated';

import { DirectChatInfo } from './direct-chat-info';
import { GroupInfo } from './group-info';

export function ConversationInfo({ conversation }: { conversation: Conversation }): ReactElement {
  if (conversation.peerId === null) return <GroupInfo group={conversation} />;
  return <DirectChatInfo conversation={conversation} peerId={conversation.peerId} />;
}
