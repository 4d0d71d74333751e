import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useLayoutDirection } from '@/theme/direction.context';
import { shadows } from '@/theme/tokens';

import type { PanelProps } from './panel.types';

const POPOVER_WIDTH_PX = 320;
const WINDOW_MARGIN_PX = 12;

export interface AnchorPoint {
  x: number;
  y: number;
}

/** Returns undefined for a press by keyboard or screen reader, which has no pointer position. */
export function getAnchorPoint({ nativeEvent }: GestureResponderEvent): AnchorPoint | undefined {
  return nativeEvent.pageX > 0 ? { x: nativeEvent.pageX, y: nativeEvent.pageY } : undefined;
}

interface PopoverPanelProps extends Pick<PanelProps, 'progress' | 'children'> {
  anchor: AnchorPoint;
}

export function PopoverPanel({ progress, anchor, children }: PopoverPanelProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const preferredLeft = useLayoutDirection() === 'rtl' ? anchor.x - POPOVER_WIDTH_PX : anchor.x;
  const frameStyle = {
    position: 'absolute',
    width: POPOVER_WIDTH_PX,
    maxHeight: windowSize.height - 2 * WINDOW_MARGIN_PX,
    left: clamp(preferredLeft, WINDOW_MARGIN_PX, windowSize.width - POPOVER_WIDTH_PX - WINDOW_MARGIN_PX),
    top: clamp(anchor.y, WINDOW_MARGIN_PX, windowSize.height - height - WINDOW_MARGIN_PX),
  } as const;

  return (
    <Animated.View
      style={[frameStyle, fadeStyle]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View
        className="shrink rounded-lg border border-divider bg-background py-2"
        style={{ boxShadow: shadows.overlay }}
      >
        {children}
      </View>
    </Animated.View>
  );
}
