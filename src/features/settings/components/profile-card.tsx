import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { PressableRow } from '@/components/ui/pressable-row';
import { useSession } from '@/domains/session/session.provider';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useSelectedRouteName } from '@/infrastructure/navigation/use-selected-route.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { user, realtime } = useSession();
  const isConnected = useStore(realtime.status) === 'connected';
  const openDetail = useOpenDetail();
  const isSelected = useSelectedRouteName() === 'ContactProfile';
  const details = joinDetails([
    user.title,
    user.extension && t('settings.extension', { extension: user.extension }),
  ]);

  return (
    <ListGroup>
      <PressableRow
        className="py-3.5"
        isSelected={isSelected}
        onPress={() => openDetail('Settings', 'ContactProfile', { userId: user.id })}
      >
        <Avatar
          id={user.id}
          name={user.displayName}
          size={56}
          presence={isConnected ? 'online' : undefined}
        />
        <View className="flex-1">
          <AppText variant="subtitle" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="secondary" color="foreground-muted" numberOfLines={2}>
            {details}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} />
      </PressableRow>
    </ListGroup>
  );
}
