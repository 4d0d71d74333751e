import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@/components/ui/count-badge';
import { useUnreadChatCount } from '@/domains/messaging/hooks/use-unread-chat-count.hook';

export function UnreadChatsBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnreadChatCount();
  return count === 0 ? null : <CountBadge count={count} label={t('chats.unreadChats', { count })} />;
}
