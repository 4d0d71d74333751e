import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

export function LabelledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="px-4 py-1.5">
      <AppText variant="caption" color="foreground-muted">
        {label}
      </AppText>
      <AppText selectable variant="secondary">
        {value}
      </AppText>
    </View>
  );
}
