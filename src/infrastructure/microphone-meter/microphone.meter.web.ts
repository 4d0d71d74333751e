import type { MicrophoneMeter } from './microphone-meter.types';

const SAMPLING_INTERVAL_MS = 80;

export const microphoneMeter: MicrophoneMeter = {
  async startSampling(listener) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    const samples = new Float32Array(analyser.fftSize);
    context.createMediaStreamSource(stream).connect(analyser);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      listener(samples);
    }, SAMPLING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stream.getTracks().forEach((track) => track.stop());
      void context.close();
    };
  },
};
