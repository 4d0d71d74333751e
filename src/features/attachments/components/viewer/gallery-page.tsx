import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  type AttachmentUrlState,
  useAttachmentUrl,
} from '@/domains/messaging/attachments/use-attachment-url.hook';
import type { Attachment } from '@/infrastructure/api/api.generated';
import type { Dimensions } from '@/infrastructure/files/files.types';

import { fitWithin, getAspectRatio } from '../../file-message.rules';
import { AttachmentImage } from '../attachment-image';

interface GalleryPageProps {
  file: Attachment;
  bounds: Dimensions;
  /** The full-size photo, which only the visible page loads. */
  photo?: AttachmentUrlState;
}

export function GalleryPage({ file, bounds, photo }: GalleryPageProps): ReactElement {
  const thumbnail = useAttachmentUrl(file, { variant: 'thumbnail', isEnabled: file.thumbhash !== null });
  return (
    <View role="img" aria-label={file.fileName} style={fitWithin(bounds, getAspectRatio(file))}>
      <AttachmentImage url={thumbnail.url} thumbhash={file.thumbhash} onError={thumbnail.handleLoadError} />
      {photo && <AttachmentImage url={photo.url} onError={photo.handleLoadError} />}
    </View>
  );
}
