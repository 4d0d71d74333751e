import type { ReactElement } from 'react';

import { canDecodeAtFullSize, type MediaSize } from '../../file-message.rules';
import { AttachmentImage } from '../attachment-image';

export interface Photo {
  url: string;
  size: MediaSize;
}

/** A photo that stays sharp when it is zoomed. It fills its parent. */
export function PhotoImage({ url, size, onError }: Photo & { onError?: () => void }): ReactElement {
  return (
    <AttachmentImage
      url={url}
      contentFit="contain"
      allowsDownscaling={!canDecodeAtFullSize(size)}
      onError={onError}
    />
  );
}
