import { useEffect, useState } from 'react';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import type { Stream } from '@/infrastructure/media/webrtc.types';

export interface CameraPreview {
  stream: Stream | null;
  /** True when the camera is denied, missing or in use by another app. */
  isUnavailable: boolean;
}

const CLOSED_PREVIEW: CameraPreview = { stream: null, isUnavailable: false };

/** Runs the front camera outside a call while `isEnabled` is true. */
export function useCameraPreview(isEnabled: boolean): CameraPreview {
  const { callMedia, permissions } = useDependencies();
  const [preview, setPreview] = useState(CLOSED_PREVIEW);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    const opening = permissions
      .requestPermission('camera')
      .then((isGranted) => (isGranted ? callMedia.openCamera('user') : null))
      .catch(() => null);
    void opening.then((stream) => isCurrent && setPreview({ stream, isUnavailable: stream === null }));

    return () => {
      isCurrent = false;
      setPreview(CLOSED_PREVIEW);
      void opening.then((stream) => stream && callMedia.closeCapture(stream));
    };
  }, [isEnabled, callMedia, permissions]);

  return preview;
}
