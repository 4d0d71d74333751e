import { AudioModule } from 'expo-audio';

import type { MicrophoneMeter } from './microphone-meter.types';

export const microphoneMeter: MicrophoneMeter = {
  async startSampling(listener) {
    const stream = new AudioModule.AudioStream({ sampleRate: 16_000, channels: 1, encoding: 'float32' });
    stream.addListener('audioStreamBuffer', ({ data }) => listener(new Float32Array(data)));
    await stream.start();
    return () => {
      stream.stop();
      stream.release();
    };
  },
};
