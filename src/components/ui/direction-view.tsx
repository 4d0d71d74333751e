import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { type Direction, DirectionContext } from '@/theme/direction.context';

export interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** A view that lays out its subtree, and its own start and end styles, in `direction`. */
export function DirectionView({ direction, style, ...viewProps }: DirectionViewProps): ReactElement {
  return (
    <DirectionContext value={direction}>
      <View style={[{ direction }, style]} {...viewProps} />
    </DirectionContext>
  );
}
