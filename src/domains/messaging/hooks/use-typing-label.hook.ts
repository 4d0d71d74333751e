import { useTranslation } from 'react-i18next';

import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';

import type { ConversationIdentity } from '../messaging.types';
import { useTypingUserIds } from './use-typing-user-ids.hook';

/** Returns "typing…", with the name or the number of people in a group, or null when nobody is typing. */
export function useTypingLabel(conversation: ConversationIdentity): string | null {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const userIds = useTypingUserIds(conversation.id);
  const firstUser = useUser(userIds[0] ?? null);

  if (userIds.length === 0) return null;
  if (conversation.type === 'direct') return t('conversation.typing.direct');
  return userIds.length === 1
    ? t('conversation.typing.named', { name: getUserName(firstUser) })
    : t('conversation.typing.several', { count: userIds.length });
}
