import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { MessageFile } from '@/domains/messaging/attachments/attachment.rules';
import { useAttachmentUrl } from '@/domains/messaging/attachments/use-attachment-url.hook';

import { AttachmentImage } from './attachment-image';
import { VideoBadge } from './video-badge';

interface MediaThumbnailProps {
  file: MessageFile;
  onPress?: () => void;
}

/** A photo's thumbnail or a video's poster. It fills its parent. */
export function MediaThumbnail({ file, onPress }: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { url, handleLoadError } = useAttachmentUrl(file, {
    variant: 'thumbnail',
    isEnabled: Boolean(file.thumbhash),
  });
  const isVideo = file.kind === 'video';
  const hasThumbnail = Boolean(file.thumbhash) || file.localThumbnailUri !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={isVideo ? t('attachments.kinds.video') : t('attachments.kinds.image')}
      disabled={onPress === undefined}
      onPress={onPress}
      className="absolute inset-0 items-center justify-center bg-divider active:opacity-80"
    >
      {!isVideo && <Icon name="image-outline" size={32} />}
      <AttachmentImage url={url} thumbhash={file.thumbhash} onError={handleLoadError} />
      {isVideo && <VideoBadge durationMs={file.durationMs} />}
      {isVideo && !hasThumbnail && (
        <AppText
          variant="caption"
          weight="medium"
          numberOfLines={2}
          className="absolute end-2 start-11 top-1.5"
        >
          {file.fileName}
        </AppText>
      )}
    </Pressable>
  );
}
