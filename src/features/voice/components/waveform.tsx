import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme.provider';
import type { ColorToken } from '@/theme/tokens';

import { MAX_LEVEL } from '../rules/waveform.rules';

const BAR_WIDTH_PX = 3;
const BAR_STEP_PX = 5;
const HEIGHT_PX = 26;

interface WaveformProps {
  /** One level for each bar. */
  levels: number[];
  highlightedCount: number;
  highlightColor: ColorToken;
  color: ColorToken;
}

export function getBarCount(widthPx: number): number {
  return Math.floor(widthPx / BAR_STEP_PX);
}

function createBarPath(level: number, index: number): string {
  // Round caps add the bar's width to its length, and some renderers skip a line of length 0.
  const lengthPx = Math.max(0.1, (level / MAX_LEVEL) * (HEIGHT_PX - BAR_WIDTH_PX));
  return `M${(index + 0.5) * BAR_STEP_PX} ${(HEIGHT_PX - lengthPx) / 2}v${lengthPx}`;
}

/** Positioned absolutely, so that the width of its parent decides the number of bars and not the reverse. */
export function Waveform({ levels, highlightedCount, highlightColor, color }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const bars = levels.map(createBarPath);
  const strokeProps = { strokeWidth: BAR_WIDTH_PX, strokeLinecap: 'round' } as const;
  return (
    <Svg
      width={levels.length * BAR_STEP_PX}
      height={HEIGHT_PX}
      style={{ position: 'absolute', alignSelf: 'center', pointerEvents: 'none' }}
    >
      <Path {...strokeProps} d={bars.slice(0, highlightedCount).join('')} stroke={colors[highlightColor]} />
      <Path
        {...strokeProps}
        d={bars.slice(highlightedCount).join('')}
        stroke={colors[color]}
        strokeOpacity={0.55}
      />
    </Svg>
  );
}
