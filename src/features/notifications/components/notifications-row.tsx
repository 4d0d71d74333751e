import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/list-row';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useSelectedRouteName } from '@/infrastructure/navigation/use-selected-route.hook';

import { useNotificationSettings } from '../notification-settings.context';

/** The row in Settings. */
export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const isSelected = useSelectedRouteName() === 'Notifications';
  const { permission, preferences } = useStore(useNotificationSettings().state);
  return (
    <ListRow
      icon="notifications"
      label={t('notifications.title')}
      value={t(permission === 'granted' && preferences.isEnabled ? 'notifications.on' : 'notifications.off')}
      hasChevron
      isSelected={isSelected}
      onPress={() => openDetail('Settings', 'Notifications')}
    />
  );
}
