import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration } from '@/infrastructure/dates/format-duration';

import type { NotePlayback } from '../hooks/use-note-playback.hook';
import { resampleLevels } from '../rules/waveform.rules';
import { getBarCount, Waveform } from './waveform';

/** Less than the distance that starts swipe to reply, so a drag on the waveform seeks. */
const DRAG_ACTIVATION_PX = 6;
const STEP_MS = 5000;
/** By screen reader action and by key. */
const SEEK_OFFSETS_MS: Record<string, number> = {
  increment: STEP_MS,
  decrement: -STEP_MS,
  ArrowRight: STEP_MS,
  ArrowLeft: -STEP_MS,
};

interface SeekBarProps {
  playback: NotePlayback;
  waveform: number[];
  durationMs: number;
  isOnPrimary?: boolean;
}

/** A waveform that shows the progress from left to right, and seeks on a tap or a drag. */
export function SeekBar({ playback, waveform, durationMs, isOnPrimary = false }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const [widthPx, setWidthPx] = useState(0);
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
  const positionMs = Math.min(draggedPositionMs ?? playback.positionMs, durationMs);
  const levels = resampleLevels(waveform, getBarCount(widthPx));

  function getPositionMs({ x }: { x: number }): number {
    return clamp(x / widthPx, 0, 1) * durationMs;
  }

  function seekByCommand(command: string): void {
    const offsetMs = SEEK_OFFSETS_MS[command];
    if (offsetMs !== undefined) playback.seekTo(clamp(positionMs + offsetMs, 0, durationMs));
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_ACTIVATION_PX)
    .onStart((event) => playback.seekTo(getPositionMs(event)));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_PX, DRAG_ACTIVATION_PX])
    .failOffsetY([-2 * DRAG_ACTIVATION_PX, 2 * DRAG_ACTIVATION_PX])
    .onUpdate((event) => setDraggedPositionMs(getPositionMs(event)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) playback.seekTo(getPositionMs(event));
      setDraggedPositionMs(null);
    });
  // Only browsers send key events to a view, so React Native's types lack the prop.
  const keyboardProps = { onKeyDown: ({ key }: { key: string }): void => seekByCommand(key) };

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        {...keyboardProps}
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={Math.round(positionMs)}
        aria-valuetext={t('voice.progress', {
          position: formatDuration(positionMs),
          duration: formatDuration(durationMs),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => seekByCommand(event.nativeEvent.actionName)}
        onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}
        className="h-11 flex-1 cursor-pointer justify-center"
      >
        <Waveform
          levels={levels}
          highlightedCount={Math.ceil((levels.length * positionMs) / durationMs)}
          highlightColor={isOnPrimary ? 'on-primary' : 'accent'}
          color={isOnPrimary ? 'on-primary-muted' : 'foreground-muted'}
        />
      </View>
    </GestureDetector>
  );
}
