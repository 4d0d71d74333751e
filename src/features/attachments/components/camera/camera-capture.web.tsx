import { CameraType, launchCameraAsync } from 'expo-image-picker';
import { useEffect } from 'react';

import { hasHoverPointer } from '@/infrastructure/feedback/pointer.web';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { toLocalFiles } from '@/infrastructure/files/file.picker';
import type { LocalFile } from '@/infrastructure/files/files.types';

import type { CameraCaptureProps } from './camera.types';

/** A desktop browser would show its file dialog instead. */
export const IS_CAMERA_OFFERED = !hasHoverPointer();

/** Opens the camera app of a phone's browser. */
export function CameraCapture({ onFinish }: CameraCaptureProps): null {
  const captureMedia = useAction(async () => {
    let files: LocalFile[] = [];
    try {
      files = await toLocalFiles(
        await launchCameraAsync({ mediaTypes: ['images', 'videos'], cameraType: CameraType.back }),
      );
    } finally {
      onFinish(files);
    }
  }).run;
  useEffect(() => captureMedia(), [captureMedia]);
  return null;
}
