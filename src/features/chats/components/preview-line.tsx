import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorToken } from '@/theme/tokens';

interface PreviewLineProps {
  icon?: ReactNode;
  /** A text of its own, so that a message in the other direction is still cut at its end. */
  label?: string;
  color?: ColorToken;
  children?: ReactNode;
}

export function PreviewLine({
  icon,
  label,
  color = 'foreground-muted',
  children,
}: PreviewLineProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-1">
      {icon}
      {label !== undefined && (
        <AppText variant="secondary" color={color} numberOfLines={1} className="max-w-[60%] shrink-0">
          {label}
        </AppText>
      )}
      <AppText variant="secondary" color={color} numberOfLines={1} className="shrink">
        {children}
      </AppText>
    </View>
  );
}
