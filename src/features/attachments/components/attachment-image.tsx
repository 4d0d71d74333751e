import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface AttachmentImageProps {
  url: string | null;
  thumbhash?: string | null;
  contentFit?: ImageContentFit;
  onError?: () => void;
}

/** Fills its parent, which has the accessible name. The decrypted image is cached in memory only. */
export function AttachmentImage({
  url,
  thumbhash,
  contentFit = 'cover',
  onError,
}: AttachmentImageProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={url === null ? null : { uri: url }}
      placeholder={thumbhash ? { thumbhash } : null}
      contentFit={contentFit}
      placeholderContentFit="fill"
      cachePolicy="memory"
      onError={onError}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
