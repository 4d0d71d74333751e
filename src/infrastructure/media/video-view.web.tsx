import { type ReactElement, useEffect, useRef } from 'react';

import type { VideoViewProps } from './media.types';

export function VideoView({ stream, fit, isMirrored = false }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current !== null && stream instanceof MediaStream) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
