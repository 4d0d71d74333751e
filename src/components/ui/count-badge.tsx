import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

const MAX_DISPLAYED_COUNT = 999;

interface CountBadgeProps {
  count: number;
  /** What a screen reader announces, such as "3 unread messages". */
  label: string;
  isMuted?: boolean;
}

export function CountBadge({ count, label, isMuted = false }: CountBadgeProps): ReactElement {
  return (
    <View
      role="img"
      aria-label={label}
      className={clsx(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        isMuted ? 'bg-foreground-muted' : 'bg-primary',
      )}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isMuted ? 'background' : 'on-primary'}
        maxFontSizeMultiplier={1.4}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
