import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DirectionContext } from '@/theme/direction.context';

import type { DirectionViewProps } from './direction-view';

/** react-native-web resolves start and end styles from the `dir` prop, which React Native's types lack. */
export function DirectionView({ direction, ...viewProps }: DirectionViewProps): ReactElement {
  const webProps = { ...viewProps, dir: direction };
  return (
    <DirectionContext value={direction}>
      <View {...webProps} />
    </DirectionContext>
  );
}
