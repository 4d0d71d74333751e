import { type ReactElement, type SyntheticEvent, useRef } from 'react';

import type { VideoPlayerProps } from './video-player.types';

type VideoEvent = SyntheticEvent<HTMLVideoElement>;

export default function VideoPlayer({ url, onError }: VideoPlayerProps): ReactElement {
  const positionSecondsRef = useRef(0);

  function handleError({ currentTarget: video }: VideoEvent): void {
    positionSecondsRef.current = video.currentTime;
    onError();
  }

  function restorePosition({ currentTarget: video }: VideoEvent): void {
    video.currentTime = positionSecondsRef.current;
  }

  return (
    <video
      src={url}
      controls
      autoPlay
      playsInline
      onError={handleError}
      onLoadedMetadata={restorePosition}
      className="absolute inset-0 h-full w-full"
    />
  );
}
