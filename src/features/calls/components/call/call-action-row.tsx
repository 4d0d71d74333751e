import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const BOTTOM_MARGIN_WINDOW_RATIO = 0.05;

/** The row of large buttons below a portrait. It keeps its height when it is empty. */
export function CallActionRow({ children }: PropsWithChildren): ReactElement {
  const marginBottom = useWindowDimensions().height * BOTTOM_MARGIN_WINDOW_RATIO;
  return (
    <View className="min-h-24 w-full max-w-md flex-row justify-evenly self-center" style={{ marginBottom }}>
      {children}
    </View>
  );
}
