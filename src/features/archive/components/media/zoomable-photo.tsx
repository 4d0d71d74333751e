import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { AttachmentImage } from '@/features/attachments/components/attachment-image';

import type { ZoomablePhotoProps } from './zoomable-photo.types';

/** Fills its parent. */
export function ZoomablePhoto({ url, label, onError }: ZoomablePhotoProps): ReactElement {
  const [{ width, height }, setBounds] = useState({ width: 0, height: 0 });
  return (
    <View className="absolute inset-0" onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      <ResumableZoom>
        <View accessible role="img" aria-label={label} style={{ width, height }}>
          <AttachmentImage url={url} contentFit="contain" onError={onError} />
        </View>
      </ResumableZoom>
    </View>
  );
}
