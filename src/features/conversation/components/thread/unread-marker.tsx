import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

export function UnreadMarker({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-3 pb-1 pt-3">
      <View className="h-px flex-1 bg-accent/40" />
      <AppText variant="caption" weight="semibold" color="accent" className="shrink text-center">
        {t('conversation.unreadMessages', { count })}
      </AppText>
      <View className="h-px flex-1 bg-accent/40" />
    </View>
  );
}
