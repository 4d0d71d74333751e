import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer as Player, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { VideoPlayerProps } from './video-player.types';

const POSITION_INTERVAL_SECONDS = 0.5;
/** On iOS, the viewer's modal cannot be dismissed while the player's own full-screen view is above it. */
const FULLSCREEN_OPTIONS = { enable: Platform.OS !== 'ios' };

function enablePositionEvents(player: Player): void {
  player.timeUpdateEventInterval = POSITION_INTERVAL_SECONDS;
}

async function startPlayback(player: Player, url: string, positionSeconds: number): Promise<void> {
  await player.replaceAsync(url);
  player.currentTime = positionSeconds;
  player.play();
}

export default function VideoPlayer({ url, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(null, enablePositionEvents);
  const positionSecondsRef = useRef(0);
  const reportError = useEffectEvent(onError);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.status === 'readyToPlay') positionSecondsRef.current = currentTime;
  });
  useEffect(() => {
    startPlayback(player, url, positionSecondsRef.current).catch(() => reportError());
  }, [player, url]);

  return <VideoView player={player} fullscreenOptions={FULLSCREEN_OPTIONS} style={StyleSheet.absoluteFill} />;
}
