import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { mapColors } from '@/theme/tokens';

import { PIN_DOT_PATH, PIN_HEIGHT_PX, PIN_PATH, PIN_WIDTH_PX } from './pin.constants';

export function MapPin(): ReactElement {
  return (
    <Svg width={PIN_WIDTH_PX} height={PIN_HEIGHT_PX}>
      <Path d={PIN_PATH} fill={mapColors.pin} stroke={mapColors.halo} strokeWidth={1.5} />
      <Path d={PIN_DOT_PATH} fill={mapColors.halo} />
    </Svg>
  );
}
