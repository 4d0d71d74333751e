import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { type CameraOutput, type Recorder, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';

import { MAX_SIZE_MEGABYTES, MEGABYTE_BYTES } from '@/domains/messaging/attachments/attachment.rules';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { createTemporaryFile, createTemporaryPath } from '@/infrastructure/files/cache-directory';
import type { LocalFile } from '@/infrastructure/files/files.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

/** About five minutes fit the size limit. */
const VIDEO_BITS_PER_SECOND = 5_000_000;
/** Leaves room for the index that the recorder writes after it has stopped. */
const MAX_RECORDING_SIZE_BYTES = (MAX_SIZE_MEGABYTES.video - 5) * MEGABYTE_BYTES;
const TIMER_INTERVAL_MS = 250;
const FORMATS = {
  image: { extension: 'jpg', mime: 'image/jpeg' },
  video: { extension: 'mp4', mime: 'video/mp4' },
};

export type CaptureMode = keyof typeof FORMATS;

interface CaptureOptions {
  mode: CaptureMode;
  usesFlash: boolean;
  hasAudio: boolean;
  onCaptured: (file: LocalFile) => void;
}

interface CaptureState {
  output: CameraOutput;
  /** Null unless a video is being recorded. */
  recordedMs: number | null;
  isCapturing: boolean;
  hasFailed: boolean;
  startCapture: () => void;
  stopRecording: () => void;
}

export function useCameraCapture({ mode, usesFlash, hasAudio, onCaptured }: CaptureOptions): CaptureState {
  const { fileStore } = useDependencies();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const videoOutput = useVideoOutput({
    fileType: 'mp4',
    enableAudio: hasAudio,
    targetBitRate: VIDEO_BITS_PER_SECOND,
  });
  const recorderRef = useRef<Recorder>(null);
  const isMountedRef = useRef(false);
  const [recordedMs, setRecordedMs] = useState<number | null>(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      // `cancelRecording` calls neither callback of `startRecording`, so `recordVideo` would never settle.
      if (recorderRef.current?.isRecording) recorderRef.current.stopRecording().catch(logBackgroundError);
    };
  }, []);

  async function takePhoto(): Promise<string> {
    const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: usesFlash ? 'on' : 'off' }, {});
    // iOS writes it to tmp/, where sign-out would not delete it.
    const file = createTemporaryFile(FORMATS.image.extension);
    await new File(`file://${filePath}`).move(file);
    return file.uri;
  }

  async function recordVideo(): Promise<string> {
    // iPhones default to HEVC, which not every browser plays.
    if (Platform.OS === 'ios') await videoOutput.setOutputSettings({ codec: 'h264' });
    const recorder = await videoOutput.createRecorder({
      // The default on iOS is outside the cache directory, where sign-out would not delete it.
      filePath: createTemporaryPath(FORMATS.video.extension),
      maxFileSize: MAX_RECORDING_SIZE_BYTES,
    });
    recorderRef.current = recorder;
    // iOS can report NaN until the first frame is written.
    const timer = setInterval(
      () => setRecordedMs((recorder.recordedDuration || 0) * 1000),
      TIMER_INTERVAL_MS,
    );
    try {
      const filePath = await new Promise<string>((resolve, reject) => {
        recorder.startRecording(resolve, reject).catch(reject);
      });
      return `file://${filePath}`;
    } finally {
      clearInterval(timer);
      setRecordedMs(null);
    }
  }

  async function captureFile(): Promise<LocalFile> {
    const uri = await (mode === 'image' ? takePhoto() : recordVideo());
    const { extension, mime } = FORMATS[mode];
    const fileName = `${format(Date.now(), 'yyyy-MM-dd HH.mm.ss')}.${extension}`;
    return { uri, fileName, mime, sizeBytes: await fileStore.getSize(uri) };
  }

  const capture = useMutation({
    mutationFn: captureFile,
    onSuccess: (file) => (isMountedRef.current ? onCaptured(file) : fileStore.releaseFile(file.uri)),
  });
  const recordingStop = useMutation({ mutationFn: async () => recorderRef.current?.stopRecording() });

  return {
    output: mode === 'image' ? photoOutput : videoOutput,
    recordedMs,
    isCapturing: capture.isPending,
    hasFailed: capture.isError || recordingStop.isError,
    startCapture: () => capture.mutate(),
    stopRecording: () => recordingStop.mutate(),
  };
}
