import { type ReactElement, type SyntheticEvent, useEffect, useRef } from 'react';

import type { VideoPlayerProps } from './video-player.types';

type VideoEvent = SyntheticEvent<HTMLVideoElement>;

export default function VideoPlayer({ url, onError }: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const positionSecondsRef = useRef(0);

  // As a prop, `src` would load before Suspense commits the element, and React drops an error from that time.
  useEffect(() => {
    videoRef.current?.setAttribute('src', url);
  }, [url]);

  function handleError({ currentTarget: video }: VideoEvent): void {
    positionSecondsRef.current = video.currentTime;
    onError();
  }

  function restorePosition({ currentTarget: video }: VideoEvent): void {
    video.currentTime = positionSecondsRef.current;
  }

  return (
    <video
      ref={videoRef}
      controls
      autoPlay
      playsInline
      onError={handleError}
      onLoadedMetadata={restorePosition}
      className="absolute inset-0 h-full w-full"
    />
  );
}
