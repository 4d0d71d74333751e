import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import type { CallParticipant, User } from '@/infrastructure/api/api.generated';
import type { Direction } from '@/theme/direction.context';

export interface Party {
  avatar: { id: string; name: string; icon?: IconName };
  name: string;
  /** Set for a phone number, which reads left to right in every language. */
  nameDirection?: Direction;
  /** Undefined for a phone, and while the member loads. */
  user: User | undefined;
}

/** Returns how to show a member or, without `userId`, a phone. */
export function useParty({ userId, phoneNumber }: Pick<CallParticipant, 'userId' | 'phoneNumber'>): Party {
  const { t } = useTranslation();
  const user = useUser(userId);
  const getUserName = useUserName();
  if (userId !== null) {
    return { avatar: { id: userId, name: user?.displayName ?? '' }, name: getUserName(user), user };
  }
  const name = phoneNumber ?? t('telephony.unknownNumber');
  const nameDirection = phoneNumber === null ? undefined : 'ltr';
  // Every phone gets the same colour: a red one would look like the button that ends the call.
  return { avatar: { id: 'phone', name, icon: 'call' }, name, nameDirection, user };
}
