import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import { KeyboardAvoidingView } from '../keyboard/keyboard-controller';
import type { PanelProps } from './panel.types';

const DISMISS_DISTANCE_PX = 80;
const DISMISS_VELOCITY_PX_PER_SECOND = 800;
const TOP_CLEARANCE_PX = 24;

export function BottomPanel({ progress, heading, onDismiss, children }: PanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE_PX || event.velocityY > DISMISS_VELOCITY_PX_PER_SECOND) {
        scheduleOnRN(onDismiss);
      } else {
        dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_CLEARANCE_PX }}
    >
      <Animated.View
        style={[{ flexShrink: 1 }, slideStyle]}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
      >
        <View
          className="shrink rounded-t-xl bg-background"
          style={{ paddingBottom: Math.max(insets.bottom, 8) }}
        >
          {/* The heading takes the initial focus, so that no action is one key press away by accident. */}
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} tabIndex={-1} className="web:focus-visible:outline-none">
              <View className="my-2.5 h-1 w-9 self-center rounded-full bg-outline/40" />
              {heading}
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
