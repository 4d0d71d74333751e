import { createFakeDependencies, type FakeDependencies } from '@test/fake-dependencies';

import { DeviceCache } from '@/infrastructure/storage/device.cache';

import { VoiceRecorder } from './voice.recorder';

const sendVoiceNote = jest.fn();
let dependencies: FakeDependencies & { cache: DeviceCache };
let recorder: VoiceRecorder;

beforeEach(() => {
  jest.useFakeTimers();
  sendVoiceNote.mockReset();
  const fakes = createFakeDependencies();
  dependencies = { ...fakes, cache: new DeviceCache(fakes.keyValueStorage, 'test:') };
  recorder = new VoiceRecorder('conversation-1', dependencies);
});

function reportProgress(progress: Partial<FakeDependencies['audioRecorder']['progress']>) {
  Object.assign(dependencies.audioRecorder.progress, progress);
  jest.advanceTimersByTime(100);
}

async function recordFor(durationMs: number) {
  await recorder.startRecording({ isLocked: false });
  reportProgress({ durationMs });
  await jest.advanceTimersByTimeAsync(0);
}

function silenceNextWarning() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
}

describe('sending', () => {
  it('sends an M4A file with its duration and waveform', async () => {
    await recordFor(5000);

    await recorder.sendRecording(sendVoiceNote);

    expect(sendVoiceNote).toHaveBeenCalledWith({
      kind: 'voice',
      uri: 'file:///cache/export-1.m4a',
      fileName: 'voice-message.m4a',
      mime: 'audio/mp4',
      sizeBytes: 40_000,
      durationMs: 5000,
      waveform: Array(64).fill(100),
    });
  });

  it('releases the microphone and deletes the recording', async () => {
    await recordFor(5000);

    await recorder.sendRecording(sendVoiceNote);

    expect(dependencies.audioRecorder.isMicrophoneOpen).toBe(false);
    expect(dependencies.audioRecorder.recordingUris.size).toBe(0);
  });

  it('sends once when Send is pressed twice', async () => {
    await recordFor(5000);

    await Promise.all([recorder.sendRecording(sendVoiceNote), recorder.sendRecording(sendVoiceNote)]);

    expect(sendVoiceNote).toHaveBeenCalledTimes(1);
  });

  it('shows the hint in place of sending less than half a second', async () => {
    await recordFor(300);

    await recorder.sendRecording(sendVoiceNote);

    expect(sendVoiceNote).not.toHaveBeenCalled();
    expect(recorder.state.getState()).toMatchObject({ phase: 'idle', notice: 'hint' });
  });
});

describe('a recording is kept for review', () => {
  it('when it reaches 10 minutes', async () => {
    await recordFor(600_080);

    expect(recorder.state.getState()).toMatchObject({
      phase: 'review',
      notice: 'limit',
      draft: { durationMs: 600_000 },
    });
    expect(dependencies.audioRecorder.isMicrophoneOpen).toBe(false);
  });

  it('when the system takes the microphone and resets its duration', async () => {
    await recordFor(42_000);

    reportProgress({ durationMs: 0, isInterrupted: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(recorder.state.getState()).toMatchObject({
      phase: 'review',
      notice: 'interruption',
      draft: { durationMs: 42_000 },
    });
  });

  it('when the outbox refuses it', async () => {
    silenceNextWarning();
    sendVoiceNote.mockRejectedValue(new Error('disk is full'));
    await recordFor(5000);

    await recorder.sendRecording(sendVoiceNote);

    expect(recorder.state.getState()).toMatchObject({ phase: 'review', notice: 'sendingFailed' });
    expect(dependencies.audioRecorder.recordingUris.size).toBe(1);
  });

  it('after a restart', async () => {
    await recordFor(5000);
    await recorder.stopRecording();

    const restartedRecorder = new VoiceRecorder('conversation-1', dependencies);
    await restartedRecorder.restoreDraft();

    expect(restartedRecorder.state.getState()).toMatchObject({
      phase: 'review',
      draft: { durationMs: 5000 },
    });
  });

  it('unless the system has deleted its file', async () => {
    await recordFor(5000);
    await recorder.stopRecording();
    dependencies.audioRecorder.recordingUris.clear();

    const restartedRecorder = new VoiceRecorder('conversation-1', dependencies);
    await restartedRecorder.restoreDraft();

    expect(restartedRecorder.state.getState().phase).toBe('idle');
  });
});

describe('starting', () => {
  it('does not open the microphone when the button is released during the permission prompt', async () => {
    const startRecording = jest.spyOn(dependencies.audioRecorder, 'startRecording');

    await Promise.all([recorder.startRecording({ isLocked: false }), recorder.sendRecording(sendVoiceNote)]);

    expect(startRecording).not.toHaveBeenCalled();
    expect(recorder.state.getState()).toMatchObject({ phase: 'idle', notice: 'hint' });
  });

  it('closes a microphone that opens after the button was released', async () => {
    const recording = await dependencies.audioRecorder.startRecording();
    jest.spyOn(dependencies.audioRecorder, 'startRecording').mockImplementation(async () => {
      await recorder.sendRecording(sendVoiceNote);
      return recording;
    });

    await recorder.startRecording({ isLocked: false });

    expect(dependencies.audioRecorder.isMicrophoneOpen).toBe(false);
  });

  it('reports a microphone that is missing or busy', async () => {
    silenceNextWarning();
    jest.spyOn(dependencies.audioRecorder, 'startRecording').mockRejectedValue(new Error('device is busy'));

    await recorder.startRecording({ isLocked: true });

    expect(recorder.state.getState()).toMatchObject({ phase: 'idle', notice: 'recordingFailed' });
  });
});
