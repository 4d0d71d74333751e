import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output, Quality } from 'mediabunny';

import { BIT_RATE_BPS, SAMPLE_RATE_HZ } from './audio.constants';

registerAacEncoder();

/** Decodes with Web Audio, which reads whatever the same browser recorded. */
async function decodeToMono(recording: Blob): Promise<AudioBuffer> {
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE_HZ });
  const buffer = await decoder.decodeAudioData(await recording.arrayBuffer());
  if (buffer.numberOfChannels === 1) return buffer;

  const mixer = new OfflineAudioContext({
    numberOfChannels: 1,
    length: buffer.length,
    sampleRate: SAMPLE_RATE_HZ,
  });
  const source = new AudioBufferSourceNode(mixer, { buffer });
  source.connect(mixer.destination);
  source.start();
  return mixer.startRendering();
}

/** Converts a browser's recording, usually Opus, to the mono AAC in M4A that every phone plays. */
export async function encodeAac(recording: Blob): Promise<Blob> {
  const samples = await decodeToMono(recording);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new AudioBufferSource({ codec: 'aac', quality: new Quality({ bitrate: BIT_RATE_BPS }) });
  output.addAudioTrack(source);
  await output.start();
  await source.add(samples);
  await output.finalize();
  if (target.buffer === null)
    throw new Error('The AAC encoder finished without output: target.buffer is null');
  return new Blob([target.buffer], { type: 'audio/mp4' });
}
