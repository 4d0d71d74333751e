import type { User } from '@/infrastructure/api/api.generated';

import type { CallTarget } from '../rules/call-target.rules';
import { type Party, useParty } from './use-party.hook';

export interface CallSubject {
  avatar: Party['avatar'] & { shape: 'circle' | 'square' };
  title: string;
  titleDirection?: Party['nameDirection'];
  peer: User | undefined;
}

/** Returns whom a call is with: its group or meeting, or else the other person or phone. */
export function useCallSubject(target: CallTarget): CallSubject {
  const { id, title, conversationId, meetingId, peerId, phoneNumbers } = target;
  const {
    avatar,
    name,
    nameDirection,
    user: peer,
  } = useParty({ userId: peerId, phoneNumber: phoneNumbers[0] ?? null });
  if (title !== null) {
    return { avatar: { id: conversationId ?? meetingId ?? id, name: title, shape: 'square' }, title, peer };
  }
  return { avatar: { ...avatar, shape: 'circle' }, title: name, titleDirection: nameDirection, peer };
}
