import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmation } from '@/components/ui/confirm.provider';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import type { Device, Platform } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { useDeviceSignOut } from '../hooks/use-devices.hook';

const ICONS: Record<Platform, IconName> = {
  ios: 'logo-apple',
  android: 'logo-android',
  web: 'desktop-outline',
};

export function DeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const requestConfirmation = useConfirmation();
  const signOutDevice = useDeviceSignOut();
  // A browser reports its operating system as its name; a phone reports its model.
  const name =
    device.platform === 'web' && device.name
      ? t('settings.devices.browserOn', { system: device.name })
      : (device.name ?? t(`settings.devices.${device.platform}`));

  const signOut = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.devices.signOutTitle', { name }),
      message: t('settings.devices.signOutMessage'),
      confirmLabel: t('settings.devices.signOutConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await signOutDevice(device.id);
  });

  if (device.isCurrent) {
    return <ListRow icon={ICONS[device.platform]} label={name} description={t('settings.devices.current')} />;
  }
  const time = formatDistanceToNow(device.lastSeen, { addSuffix: true, locale: dateLocale });
  return (
    <ListRow
      icon={ICONS[device.platform]}
      label={name}
      description={t('settings.devices.lastActive', { time })}
      accessory={
        <View className="-mx-2.5">
          <IconButton
            icon="log-out-outline"
            iconColor="danger"
            label={t('settings.devices.signOutLabel', { name })}
            isDisabled={signOut.isRunning}
            onPress={() => signOut.run()}
          />
        </View>
      }
    />
  );
}
