import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';

/** The tinted icon at the start of a card. */
export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-md bg-accent-tint">
      <Icon name={icon} color="accent" />
    </View>
  );
}
