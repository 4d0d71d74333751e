import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface AttachmentImageProps {
  url: string | null;
  thumbhash?: string | null;
  contentFit?: ImageContentFit;
  /** Lets a phone decode the image at the view's size. */
  allowsDownscaling?: boolean;
  onError?: () => void;
}

/** Fills its parent, which has the accessible name. The decrypted image is cached in memory only. */
export function AttachmentImage({
  url,
  thumbhash,
  contentFit = 'cover',
  allowsDownscaling = true,
  onError,
}: AttachmentImageProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={url === null ? null : { uri: url }}
      placeholder={thumbhash ? { thumbhash } : null}
      contentFit={contentFit}
      placeholderContentFit="fill"
      allowDownscaling={allowsDownscaling}
      cachePolicy="memory"
      onError={onError}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
