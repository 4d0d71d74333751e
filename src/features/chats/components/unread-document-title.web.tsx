import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadChatCount } from '@/domains/messaging/hooks/use-unread-chat-count.hook';

/** React inserts this element before the page's own title, which applies again once it unmounts. */
export function UnreadDocumentTitle(): ReactElement | null {
  const { t } = useTranslation();
  const unreadCount = useUnreadChatCount();
  if (unreadCount === 0) return null;
  return <title>{t('navigation.unreadTitle', { unreadCount, appName: t('common.appName') })}</title>;
}
