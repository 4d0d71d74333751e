import { millisecondsInSecond } from 'date-fns/constants';
import { type AudioStatus, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import type { AudioPlayer, Playback, PlaybackOptions } from './audio.types';
import { preventScreenLock } from './screen-lock';

const PROGRESS_INTERVAL_MS = 100;

function startPlayback({ uri, positionMs, rate, onProgress, onEnd }: PlaybackOptions): Playback {
  // By default iOS deactivates the audio session 100 ms after a pause, which would cut off a recording or call.
  const player = createAudioPlayer(uri, {
    updateInterval: PROGRESS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  const allowScreenLock = preventScreenLock(player.id);
  let hasStarted = false;
  let isStopped = false;

  function handleStatus(status: AudioStatus): void {
    hasStarted ||= status.playing;
    if (status.error) onEnd('failed');
    else if (status.didJustFinish) onEnd('finished');
    else if (status.playing) onProgress(status.currentTime * millisecondsInSecond);
    else if (hasStarted && !status.isBuffering) onEnd('interrupted');
  }

  function seekTo(targetMs: number): Promise<void> {
    return player.seekTo(targetMs / millisecondsInSecond, 0, 0);
  }

  async function startPlayer(): Promise<void> {
    // Before the seek, which can wait for the network: a late change of mode would cut off a call's microphone.
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    if (!isStopped && positionMs > 0) await seekTo(positionMs);
    if (!isStopped) player.play();
  }

  player.setPlaybackRate(rate, 'high');
  startPlayer().catch(() => {
    if (!isStopped) onEnd('failed');
  });

  return {
    seekTo: (targetMs) => void seekTo(targetMs).catch(logBackgroundError),
    setRate: (newRate) => player.setPlaybackRate(newRate, 'high'),
    stop: () => {
      isStopped = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      allowScreenLock();
    },
  };
}

async function releaseAudioSession(): Promise<void> {
  // On Android, this call would disable every later playback.
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false);
}

export const audioPlayer: AudioPlayer = { startPlayback, releaseAudioSession };
