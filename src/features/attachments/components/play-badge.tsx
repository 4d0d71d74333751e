import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

export function PlayBadge(): ReactElement {
  return (
    <View className="pointer-events-none h-14 w-14 items-center justify-center rounded-full bg-scrim/60 pl-1">
      <Icon name="play" size={28} color="on-primary" />
    </View>
  );
}
