import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { startForegroundService } from './foreground.service';
import { RING_VIBRATION_PATTERN_MS } from './media.constants';
import type { CallAudio } from './media.types';

/** Selects assets/sounds/incallmanager_*.mp3, which app.config.js links into the native projects. */
const BUNDLED_TONE = '_BUNDLE_';
const LOOP_UNTIL_STOPPED = -1;

/** The package's types omit the documented `null`, which returns to the headset or the earpiece. */
const speakerControl: { setForceSpeakerphoneOn(isOn: boolean | null): void } = InCallManager;

export const callAudio: CallAudio = {
  startRingtone() {
    // React Native's patterns start with a pause. The "default" category follows the iPhone's silent switch.
    InCallManager.startRingtone(
      BUNDLED_TONE,
      [0, ...RING_VIBRATION_PATTERN_MS],
      'default',
      LOOP_UNTIL_STOPPED,
    );
    return () => InCallManager.stopRingtone();
  },

  startRingback() {
    InCallManager.startRingback(BUNDLED_TONE);
    return () => InCallManager.stopRingback();
  },

  startSession({ hasVideo, notification }) {
    // Takes the audio focus, prefers a headset, keeps the screen awake and turns it off at the ear.
    InCallManager.start({ media: hasVideo ? 'video' : 'audio' });
    const stopForegroundService =
      Platform.OS === 'android' ? startForegroundService(notification) : undefined;
    // The speaker is a video call's default route, so only forcing the earpiece turns it off.
    const speakerOffValue = hasVideo ? false : null;
    return {
      routing: {
        type: 'speaker',
        setSpeakerOn(isOn) {
          speakerControl.setForceSpeakerphoneOn(isOn || speakerOffValue);
          // Android ties the sensor to the earpiece by itself.
          if (Platform.OS !== 'ios') return;
          if (isOn) InCallManager.stopProximitySensor();
          else InCallManager.startProximitySensor();
        },
      },
      stop() {
        stopForegroundService?.();
        InCallManager.stop();
      },
    };
  },
};
