import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { formatDuration } from '@/infrastructure/dates/format-duration';

import { MAX_DURATION_MS, type VoiceRecorder } from '../services/voice.recorder';
import { getBarCount, Waveform } from './waveform';

const COUNTDOWN_DURATION_MS = 30_000;

/** The timer and the live input level of a running recording. */
export function RecordingStatus({ recorder }: { recorder: VoiceRecorder }): ReactElement {
  const { t } = useTranslation();
  const { durationMs, levels, isLocked } = useStore(recorder.state);
  const [barCount, setBarCount] = useState(0);
  const latestLevels = range(barCount).map((index) => levels[levels.length - barCount + index] ?? 0);
  const remainingMs = MAX_DURATION_MS - durationMs;
  const isNearLimit = remainingMs <= COUNTDOWN_DURATION_MS;

  return (
    <View className="min-h-11 flex-1 flex-row items-center gap-2 rounded-xl bg-input-background px-3">
      <View role="img" aria-label={t('voice.recording')} className="h-2.5 w-2.5 rounded-full bg-danger" />
      <AppText
        role="timer"
        weight="medium"
        color={isNearLimit ? 'danger' : 'foreground'}
        className="select-none"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {isNearLimit
          ? t('voice.remainingTime', { time: formatDuration(remainingMs) })
          : formatDuration(durationMs)}
      </AppText>
      <View
        className="h-11 min-w-6 flex-1 justify-center"
        onLayout={(event) => setBarCount(getBarCount(event.nativeEvent.layout.width))}
      >
        <Waveform
          levels={latestLevels}
          highlightedCount={barCount}
          highlightColor="accent"
          color="foreground-muted"
        />
      </View>
      {!isLocked && (
        <View className="shrink flex-row items-center">
          <Icon name="chevron-back" size={16} />
          <AppText
            variant="secondary"
            color="foreground-muted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            className="shrink select-none"
          >
            {t('voice.slideToCancel')}
          </AppText>
        </View>
      )}
    </View>
  );
}
