import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import type { User } from '@/infrastructure/api/api.generated';

import type { CallTarget } from '../rules/call-target.rules';

export interface CallSubject {
  avatar: { id: string; name: string; shape: 'circle' | 'square' };
  title: string;
  peer: User | undefined;
}

/** Returns whom a call is with: its group or meeting, or else the other person. */
export function useCallSubject({ id, title, conversationId, meetingId, peerId }: CallTarget): CallSubject {
  const peer = useUser(peerId);
  const getUserName = useUserName();
  if (title !== null) {
    return { avatar: { id: conversationId ?? meetingId ?? id, name: title, shape: 'square' }, title, peer };
  }
  return {
    avatar: { id: peerId ?? id, name: peer?.displayName ?? '', shape: 'circle' },
    title: getUserName(peer),
    peer,
  };
}
