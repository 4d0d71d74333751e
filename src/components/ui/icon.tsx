import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { useLayoutDirection } from '@/theme/direction.context';
import { useTheme } from '@/theme/theme.provider';
import type { ColorToken } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons that point along the reading direction. Playback controls, clocks and ticks never mirror. */
const DIRECTIONAL_ICON_PATTERN =
  /^((arrow|chevron)-(back|forward|redo|undo)|backspace|enter|exit|list|log-in|log-out|open|paper-plane|send)\b/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'foreground-muted',
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  const glyphProps = { name, size, color: colors[color], style: isMirrored ? MIRRORED_STYLE : undefined };
  if (label === undefined) return <Ionicons {...glyphProps} aria-hidden />;
  return <Ionicons {...glyphProps} role="img" aria-label={label} />;
});
