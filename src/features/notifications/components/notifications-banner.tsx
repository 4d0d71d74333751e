import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { useNotificationSettings } from '../notification-settings.context';

/** Shown in Chats while this device may not display notifications. */
export function NotificationsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const { openSettings } = useDependencies().permissions;
  const settings = useNotificationSettings();
  const { permission, preferences } = useStore(settings.state);
  const dismissal = useAction(() => settings.updatePreferences({ dismissedPermission: permission }));
  const activation = useAction(async () => {
    if (permission === 'prompt') return settings.requestPermission();
    return openSettings ? openSettings() : openDetail('Settings', 'Notifications');
  });

  const needsPermission = permission === 'prompt' || permission === 'denied';
  if (!needsPermission || !preferences.isEnabled || preferences.dismissedPermission === permission)
    return null;
  return (
    <View className="mx-4 my-1.5 flex-row items-center rounded-md bg-warning-tint pe-1">
      <Pressable
        role="link"
        onPress={() => activation.run()}
        className="flex-1 flex-row items-center gap-3 rounded-md py-2.5 ps-3 hover:opacity-80 active:opacity-60"
      >
        <Icon name="notifications-off" size={20} color="warning" />
        <View className="flex-1">
          <AppText variant="secondary" weight="semibold">
            {t('notifications.banner.title')}
          </AppText>
          <AppText variant="secondary" color="warning" className="underline">
            {t('notifications.banner.action')}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        iconSize={20}
        iconColor="warning"
        label={t('notifications.banner.hide')}
        onPress={() => dismissal.run()}
      />
    </View>
  );
}
