import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { playGestureHaptic } from '@/infrastructure/feedback/haptics';
import { useDirectionSign } from '@/theme/direction.context';
import { MOTION_DURATION_MS } from '@/theme/tokens';

import type { MessageInteractionsProps } from './message-interactions.types';

const LONG_PRESS_DURATION_MS = 350;
const SWIPE_ACTIVATION_PX = 14;
const REPLY_DISTANCE_PX = 56;
const MAX_SWIPE_DISTANCE_PX = 80;
/** Left to the system's swipe-back gesture. */
const SCREEN_EDGE_PX = 16;

function ReplyIcon({ swipeDistance }: { swipeDistance: SharedValue<number> }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: swipeDistance.get() / REPLY_DISTANCE_PX }));
  return (
    <Animated.View style={[{ position: 'absolute', start: 8 }, fadeStyle]}>
      <Icon name="arrow-undo" size={20} color="accent" />
    </Animated.View>
  );
}

/** Long-press opens a message's actions, and a swipe in the reading direction replies to it. */
export function TouchInteractions({
  isOwn,
  hasActions,
  onOpenActions,
  onReply,
  children,
}: MessageInteractionsProps): ReactElement {
  const { t } = useTranslation();
  const directionSign = useDirectionSign();
  const swipeDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: swipeDistance.get() * directionSign }],
  }));
  // Most bubbles are never swiped, so they mount without the icon.
  const [hasReplyIcon, setHasReplyIcon] = useState(false);

  const longPressGesture = Gesture.LongPress()
    .enabled(hasActions)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart((event) => {
      scheduleOnRN(playGestureHaptic);
      scheduleOnRN(onOpenActions, { x: event.absoluteX, y: event.absoluteY });
    });

  const swipeGesture = Gesture.Pan()
    .enabled(hasActions && onReply !== undefined)
    .hitSlop({ horizontal: -SCREEN_EDGE_PX })
    .activeOffsetX(SWIPE_ACTIVATION_PX * directionSign)
    .failOffsetY([-SWIPE_ACTIVATION_PX, SWIPE_ACTIVATION_PX])
    .onStart(() => {
      scheduleOnRN(setHasReplyIcon, true);
    })
    .onUpdate((event) => {
      const distance = clamp(event.translationX * directionSign, 0, MAX_SWIPE_DISTANCE_PX);
      if (distance >= REPLY_DISTANCE_PX && swipeDistance.get() < REPLY_DISTANCE_PX)
        scheduleOnRN(playGestureHaptic);
      swipeDistance.set(distance);
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && onReply !== undefined && swipeDistance.get() >= REPLY_DISTANCE_PX)
        scheduleOnRN(onReply);
      swipeDistance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipeGesture, longPressGesture)} touchAction="pan-y">
      <View collapsable={false} className="justify-center">
        {hasReplyIcon && <ReplyIcon swipeDistance={swipeDistance} />}
        <Animated.View style={[{ flexDirection: isOwn ? 'row-reverse' : 'row' }, slideStyle]}>
          {children}
        </Animated.View>
        {/* The alternative to both gestures for screen readers and keyboards. */}
        {hasActions && (
          <Pressable
            role="button"
            aria-label={t('conversation.actions.title')}
            onPress={() => onOpenActions()}
            className="absolute bottom-0 end-0 h-px w-px"
          />
        )}
      </View>
    </GestureDetector>
  );
}
