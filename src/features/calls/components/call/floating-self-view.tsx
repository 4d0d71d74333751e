import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useDirectionSign } from '@/theme/direction.context';
import { MOTION_DURATION_MS, radiiPx, shadows } from '@/theme/tokens';

import type { Size, Tile } from '../../rules/call-layout.rules';
import { ParticipantTile } from './participant-tile';

const MARGIN_PX = 10;
const MAX_HEIGHT_PX = 144;
const SHAPES = {
  landscape: { heightRatio: 0.36, aspectRatio: 16 / 10 },
  portrait: { heightRatio: 0.23, aspectRatio: 3 / 4 },
};
const FRAME_STYLE = {
  position: 'absolute',
  end: MARGIN_PX,
  bottom: MARGIN_PX,
  borderRadius: radiiPx.lg,
  boxShadow: shadows.floating,
} as const;

/** The user's own picture above the stage. Dragging moves it to another corner. */
export function FloatingSelfView({ tile, area }: { tile: Tile; area: Size }): ReactElement {
  const { heightRatio, aspectRatio } = SHAPES[area.width > area.height ? 'landscape' : 'portrait'];
  const height = Math.min(MAX_HEIGHT_PX, area.height * heightRatio);
  const width = height * aspectRatio;
  const rangeX = (area.width - width - 2 * MARGIN_PX) * useDirectionSign();
  const rangeY = area.height - height - 2 * MARGIN_PX;
  // Fractions of the range from the bottom end corner, so the view keeps its corner when the phone turns.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -offsetX.get() * rangeX }, { translateY: -offsetY.get() * rangeY }],
  }));

  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clamp(offsetX.get() - changeX / rangeX, 0, 1));
      offsetY.set(clamp(offsetY.get() - changeY / rangeY, 0, 1));
    })
    .onFinalize(() => {
      offsetX.set(withTiming(Math.round(offsetX.get()), { duration: MOTION_DURATION_MS }));
      offsetY.set(withTiming(Math.round(offsetY.get()), { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[FRAME_STYLE, positionStyle]}>
        <ParticipantTile tile={tile} size={{ width, height }} isFloating />
      </Animated.View>
    </GestureDetector>
  );
}
