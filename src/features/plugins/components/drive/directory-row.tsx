import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';

export function DirectoryRow({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  return (
    <PressableRow aria-label={name} onPress={onPress} className="min-h-16 py-2.5">
      <View className="h-11 w-11 items-center justify-center rounded-sm bg-accent-tint">
        <Icon name="folder" color="accent" />
      </View>
      <AppText weight="medium" numberOfLines={2} className="flex-1">
        {name}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </PressableRow>
  );
}
