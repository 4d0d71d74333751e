import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAttachmentUrl } from '@/domains/messaging/attachments/use-attachment-url.hook';
import type { Attachment } from '@/infrastructure/api/api.generated';
import type { Dimensions } from '@/infrastructure/files/files.types';

import { getViewerMediaSize } from '../../file-message.rules';
import { AttachmentImage } from '../attachment-image';
import { type Photo, PhotoImage } from './photo-image';

interface GalleryPageProps {
  file: Attachment;
  bounds: Dimensions;
  /** The full-size photo, which only the visible page loads. */
  photo?: Photo;
  onPhotoError: () => void;
}

export function GalleryPage({ file, bounds, photo, onPhotoError }: GalleryPageProps): ReactElement {
  const thumbnail = useAttachmentUrl(file, { variant: 'thumbnail', isEnabled: file.thumbhash !== null });
  return (
    <View accessible role="img" aria-label={file.fileName} style={getViewerMediaSize(file, bounds)}>
      <AttachmentImage url={thumbnail.url} thumbhash={file.thumbhash} onError={thumbnail.handleLoadError} />
      {photo && <PhotoImage {...photo} onError={onPhotoError} />}
    </View>
  );
}
