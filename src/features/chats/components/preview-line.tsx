import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorToken } from '@/theme/tokens';

interface PreviewLineProps {
  icon?: ReactNode;
  color?: ColorToken;
  children?: ReactNode;
}

export function PreviewLine({ icon, color = 'foreground-muted', children }: PreviewLineProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-1">
      {icon}
      <AppText variant="secondary" color={color} numberOfLines={1} className="shrink">
        {children}
      </AppText>
    </View>
  );
}
