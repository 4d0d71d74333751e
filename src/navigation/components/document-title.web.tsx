import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasMemberRole } from '@/domains/directory/user.utils';
import { useUnreadChatCount } from '@/domains/messaging/hooks/use-unread-chat-count.hook';
import { useSession } from '@/domains/session/session.provider';

import type { DocumentTitleProps } from './document-title';

/**
 * Names the open tab, and never a chat or a person: the browser's history keeps titles after sign-out. React
 * inserts the element before the page's own title, which applies again once it unmounts.
 */
export function DocumentTitle({ tabName }: DocumentTitleProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const title = `${t(`navigation.tabs.${tabName}`)} · ${t('common.appName')}`;
  return hasMemberRole(user) ? <UnreadCountTitle title={title} /> : <title>{title}</title>;
}

function UnreadCountTitle({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadChatCount();
  return <title>{unreadCount === 0 ? title : t('navigation.unreadTitle', { unreadCount, title })}</title>;
}
