import { millisecondsInSecond } from 'date-fns/constants';

import type { AudioPlayer, Playback, PlaybackOptions } from './audio.types';

/** Uses an audio element directly: expo-audio's web player does not report a `play()` that the browser refuses. */
function startPlayback({ uri, positionMs, rate, onProgress, onEnd }: PlaybackOptions): Playback {
  const audio = new Audio(uri);
  const controller = new AbortController();
  const { signal } = controller;
  audio.addEventListener('timeupdate', () => onProgress(audio.currentTime * millisecondsInSecond), {
    signal,
  });
  audio.addEventListener('pause', () => onEnd(audio.ended ? 'finished' : 'interrupted'), { signal });
  audio.addEventListener('error', () => onEnd('failed'), { signal });

  function seekTo(targetMs: number): void {
    audio.currentTime = targetMs / millisecondsInSecond;
  }

  function setRate(newRate: number): void {
    audio.playbackRate = newRate;
  }

  seekTo(positionMs);
  setRate(rate);
  audio.play().catch(() => {
    if (!signal.aborted) onEnd('failed');
  });

  return {
    seekTo,
    setRate,
    stop: () => {
      controller.abort();
      // Loading without a source ends the playback and its download.
      audio.removeAttribute('src');
      audio.load();
    },
  };
}

export const audioPlayer: AudioPlayer = { startPlayback };
