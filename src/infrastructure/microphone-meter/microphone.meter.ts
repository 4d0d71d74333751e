import { AudioModule } from 'expo-audio';

import { SAMPLE_RATE_HZ } from '@/infrastructure/audio/audio.constants';

import type { MicrophoneMeter } from './microphone-meter.types';

export const microphoneMeter: MicrophoneMeter = {
  async startSampling(listener) {
    // iOS keeps this as the audio session's preferred rate, also for later voice notes.
    const stream = new AudioModule.AudioStream({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      encoding: 'float32',
    });
    stream.addListener('audioStreamBuffer', ({ data }) => listener(new Float32Array(data)));
    await stream.start();
    return () => {
      stream.stop();
      stream.release();
    };
  },
};
