import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from './media.types';

export function VideoView({
  stream,
  fit,
  isMirrored = false,
  isFloating = false,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isFloating ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
