import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** As the last child of a `Screen`, grows with the keyboard so that everything above it stays visible. */
export function KeyboardSpacer(): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  // The library reports the height as a negative translation.
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const heightStyle = useAnimatedStyle(() => ({ height: Math.max(0, -keyboardOffset.value - bottomInset) }));
  return <Animated.View style={heightStyle} />;
}
