import { AudioModule } from 'expo-audio';

import { SAMPLE_RATE_HZ } from '@/infrastructure/audio/audio.constants';

import { microphoneMeter } from './microphone.meter';

const mockStream = { addListener: jest.fn(), start: jest.fn(), stop: jest.fn(), release: jest.fn() };

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn(() => mockStream) } }));

it('passes on each buffer as samples', async () => {
  const listener = jest.fn();
  const samples = Float32Array.of(0.5, -0.25);
  await microphoneMeter.startSampling(listener);

  mockStream.addListener.mock.lastCall[1]({ data: samples.buffer });

  expect(listener).toHaveBeenCalledWith(samples);
});

it('requests the sample rate of voice notes', async () => {
  await microphoneMeter.startSampling(jest.fn());

  expect(AudioModule.AudioStream).toHaveBeenLastCalledWith(
    expect.objectContaining({ sampleRate: SAMPLE_RATE_HZ }),
  );
});

it('closes the microphone', async () => {
  const stopSampling = await microphoneMeter.startSampling(jest.fn());

  stopSampling();

  expect(mockStream.stop).toHaveBeenCalled();
  expect(mockStream.release).toHaveBeenCalled();
});
