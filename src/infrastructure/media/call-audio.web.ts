import { Asset } from 'expo-asset';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { RING_VIBRATION_PATTERN_MS } from './media.constants';
import type { AudioOutput, CallAudio, StopPlayback } from './media.types';

const RINGTONE = Asset.fromModule(require('../../../assets/sounds/incallmanager_ringtone.mp3'));
const RINGBACK = Asset.fromModule(require('../../../assets/sounds/incallmanager_ringback.mp3'));

const playingElements = new Set<HTMLAudioElement>();
/** Null selects the system's default output. */
let selectedOutputId: string | null = null;

function playElement(element: HTMLAudioElement): StopPlayback {
  playingElements.add(element);
  if (selectedOutputId !== null) element.setSinkId(selectedOutputId).catch(logBackgroundError);
  // Unlike `play()`, this is no error on a page that the user has not touched yet, which stays silent.
  element.autoplay = true;
  return () => {
    element.pause();
    playingElements.delete(element);
  };
}

function playTone({ uri }: Asset): StopPlayback {
  return playElement(Object.assign(new Audio(uri), { loop: true }));
}

function playVibration(patternMs: number[]): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(patternMs);
}

async function listOutputs(): Promise<AudioOutput[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(({ kind }) => kind === 'audiooutput')
    .map(({ deviceId, label }, index) => ({
      id: deviceId,
      label,
      // Browsers list the default output first.
      isSelected: selectedOutputId === null ? index === 0 : deviceId === selectedOutputId,
    }));
}

async function selectOutput(id: string): Promise<void> {
  await Promise.all([...playingElements].map((element) => element.setSinkId(id)));
  selectedOutputId = id;
}

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

export const callAudio: CallAudio = {
  startRingtone() {
    const stopTone = playTone(RINGTONE);
    playVibration(RING_VIBRATION_PATTERN_MS);
    return () => {
      stopTone();
      playVibration([]);
    };
  },

  startRingback: () => playTone(RINGBACK),

  startSession() {
    window.addEventListener('beforeunload', confirmUnload);
    return {
      routing: { type: 'outputs', listOutputs, selectOutput },
      stop() {
        window.removeEventListener('beforeunload', confirmUnload);
        // The next call must ring on the default output, not in a headset on the desk.
        selectedOutputId = null;
      },
    };
  },

  playStream: (stream) => playElement(Object.assign(new Audio(), { srcObject: stream })),
};
