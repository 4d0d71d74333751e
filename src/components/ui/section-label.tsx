import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <View className="px-4 pb-1.5 pt-4">
      <AppText role="heading" aria-level={2} variant="secondary" weight="semibold" color="foreground-muted">
        {label}
      </AppText>
    </View>
  );
}
