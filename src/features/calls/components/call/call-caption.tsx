import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';

/** A line of a `CallPortrait`. */
export function CallCaption({ icon, text }: { icon?: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {icon !== undefined && <Icon name={icon} size={15} color="on-primary-muted" />}
      <AppText color="on-primary-muted" className="shrink text-center tabular-nums">
        {text}
      </AppText>
    </View>
  );
}
