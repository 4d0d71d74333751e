import type { LocalFile } from '@/infrastructure/files/files.types';

export interface CameraCaptureProps {
  /** Called once: with the photo or video, or with no file when the user cancels. */
  onFinish: (files: LocalFile[]) => void;
}
