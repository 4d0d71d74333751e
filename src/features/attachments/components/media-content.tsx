import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageFile } from '@/domains/messaging/attachments/attachment.rules';

import { getBubbleMediaSize } from '../file-message.rules';
import { MediaThumbnail } from './media-thumbnail';
import { OverlayPill } from './overlay-pill';
import { PlayBadge } from './play-badge';
import { type Transfer, TransferButton } from './transfer-button';

interface MediaContentProps {
  file: MessageFile;
  upload?: Transfer;
  /** The time and the delivery state, shown over the image when there is no caption. */
  footer?: ReactNode;
  onOpen?: () => void;
}

/** A photo or video in a bubble. */
export function MediaContent({ file, upload, footer, onOpen }: MediaContentProps): ReactElement {
  const { width, height } = getBubbleMediaSize(file);
  return (
    <View
      className="w-full items-center justify-center overflow-hidden rounded-[13px]"
      style={{ aspectRatio: width / height }}
    >
      <MediaThumbnail file={file} onPress={onOpen} />
      {upload ? <TransferButton {...upload} /> : file.kind === 'video' && <PlayBadge />}
      {footer !== undefined && <OverlayPill className="bottom-1.5 end-1.5">{footer}</OverlayPill>}
    </View>
  );
}
