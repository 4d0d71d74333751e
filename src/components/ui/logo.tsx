import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/theme.provider';

/** The Sotto mark. On a `bg-brand` panel its square has the colour of the background. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.brand} />
      <Path
        d="M32 13c-11 0-19.5 7.8-19.5 17.8 0 4.7 1.9 8.9 5 12L15.5 51l9.3-3.6c2.2.8 4.7 1.2 7.2 1.2 11 0 19.5-7.8 19.5-17.8S43 13 32 13z"
        fill={colors['on-primary']}
      />
      <Circle cx={32} cy={27.5} r={5} fill={colors.brand} />
      <Path d="M29.7 30h4.6l1.5 9.5h-7.6z" fill={colors.brand} />
    </Svg>
  );
}
