import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/theme.provider';
import type { ColorToken } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'foreground-muted', label }: IconProps): ReactElement {
  const { colors } = useTheme();
  if (label === undefined) {
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
  }
  return <Ionicons name={name} size={size} color={colors[color]} role="img" aria-label={label} />;
}
