import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';

import type { ConversationIdentity } from '../messaging.types';

/** Returns a group's title or the name of a direct chat's other member. */
export function useConversationTitle(conversation: ConversationIdentity | undefined): string {
  const getUserName = useUserName();
  const peer = useUser(conversation?.peerId ?? null);
  return conversation?.title ?? getUserName(peer);
}
