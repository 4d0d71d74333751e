import { type ReactElement, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, type PointerEvent, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { playGestureHaptic } from '@/infrastructure/feedback/haptics';
import { useDirectionSign } from '@/theme/direction.context';
import { MOTION_DURATION_MS, shadows } from '@/theme/tokens';

const MAX_TAP_DURATION_MS = 400;
const CANCEL_DISTANCE_PX = 100;
const LOCK_DISTANCE_PX = 70;
const HELD_SCALE = 1.35;

export type HoldOutcome = 'tapped' | 'released' | 'cancelled' | 'locked' | 'interrupted';

export type RecordButtonMode = 'record' | 'held' | 'send' | 'busy';

interface RecordButtonProps {
  ref: Ref<View>;
  mode: RecordButtonMode;
  onHoldStart: () => void;
  onHoldEnd: (outcome: HoldOutcome) => void;
  /** A press in `send` mode, or activation by a keyboard or a screen reader, which cannot hold. */
  onActivate: () => void;
}

/**
 * A mouse press moves the focus after the hold has started, and React Native for Web terminates a responder
 * whose ancestor loses the focus. A touch leaves the focus in the message field, so the keyboard stays open.
 */
function focusBeforeMouseHold({ nativeEvent, currentTarget }: PointerEvent): void {
  if (nativeEvent.pointerType === 'mouse') currentTarget.focus();
}

/**
 * Records while held. Sliding towards the message field cancels, and sliding up locks. It is the same element
 * in every mode, so that it keeps the touch and the keyboard focus.
 */
export function RecordButton({
  ref,
  mode,
  onHoldStart,
  onHoldEnd,
  onActivate,
}: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const isHeld = mode === 'held';
  const canHold = isHeld || mode === 'record';
  const cancelDirectionSign = -useDirectionSign();
  const holdRef = useRef<{ pageX: number; pageY: number; startTimeMs: number }>(null);
  const releaseTimeMsRef = useRef(0);
  const offset = useSharedValue({ x: 0, y: 0 });
  const buttonStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: withTiming(isHeld ? HELD_SCALE : 1, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  function startHold({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    holdRef.current = { pageX, pageY, startTimeMs: Date.now() };
    playGestureHaptic();
    onHoldStart();
  }

  function endHold(outcome: HoldOutcome): void {
    if (holdRef.current === null) return;
    holdRef.current = null;
    offset.set({ x: 0, y: 0 });
    // The time limit or an interruption can end the recording before the finger lifts.
    if (!canHold) return;
    if (outcome === 'cancelled' || outcome === 'locked') playGestureHaptic();
    onHoldEnd(outcome);
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (holdRef.current === null) return;
    const cancelDistancePx = Math.max(0, (pageX - holdRef.current.pageX) * cancelDirectionSign);
    const lockDistancePx = Math.max(0, holdRef.current.pageY - pageY);
    if (lockDistancePx >= LOCK_DISTANCE_PX) endHold('locked');
    else if (cancelDistancePx >= CANCEL_DISTANCE_PX) endHold('cancelled');
    else if (cancelDistancePx > lockDistancePx)
      offset.set({ x: cancelDistancePx * cancelDirectionSign, y: 0 });
    else offset.set({ x: 0, y: -lockDistancePx });
  }

  function handleRelease(): void {
    releaseTimeMsRef.current = Date.now();
    if (holdRef.current === null) return;
    endHold(Date.now() - holdRef.current.startTimeMs < MAX_TAP_DURATION_MS ? 'tapped' : 'released');
  }

  function handlePress(): void {
    // A browser follows a release with a click, which is part of the same gesture.
    if (Date.now() - releaseTimeMsRef.current > MAX_TAP_DURATION_MS) onActivate();
  }

  return (
    <View
      testID="record-gesture"
      className="touch-none select-none items-center"
      onStartShouldSetResponderCapture={() => canHold}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startHold}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => endHold('interrupted')}
    >
      {isHeld && (
        <View
          className="pointer-events-none absolute bottom-[72px] w-10 items-center gap-1 rounded-full bg-surface-elevated py-3"
          style={{ boxShadow: shadows.floating }}
        >
          <Icon name="lock-closed" size={18} color="accent" />
          <Icon name="chevron-up" size={16} />
        </View>
      )}
      <Animated.View style={buttonStyle}>
        <Pressable
          ref={ref}
          role="button"
          aria-label={canHold ? t('voice.record') : t('voice.send')}
          aria-busy={mode === 'busy'}
          onPointerDown={focusBeforeMouseHold}
          onPress={handlePress}
          onAccessibilityTap={onActivate}
          className="h-11 w-11 items-center justify-center rounded-full bg-primary hover:bg-primary/90 active:opacity-80 web:focus-visible:outline-offset-2"
        >
          {mode === 'busy' ? (
            <Spinner color="on-primary" />
          ) : (
            <Icon name={canHold ? 'mic' : 'arrow-up'} color="on-primary" />
          )}
        </Pressable>
      </Animated.View>
    </View>
  );
}
