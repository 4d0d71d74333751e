import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/theme.provider';

const RINGS = [
  { radiusRatio: 0.21, opacity: 0.55 },
  { radiusRatio: 0.35, opacity: 0.32 },
  { radiusRatio: 0.49, opacity: 0.16 },
];

/** Concentric rings that overlap the top end corner of the brand panel. */
export function BrandRings({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <View className="absolute" style={{ top: size * -0.24, end: size * -0.35 }}>
        <Svg width={size} height={size} fill="none" stroke={colors.highlight}>
          {RINGS.map(({ radiusRatio, opacity }) => (
            <Circle key={radiusRatio} cx={size / 2} cy={size / 2} r={size * radiusRatio} opacity={opacity} />
          ))}
        </Svg>
      </View>
    </View>
  );
}
