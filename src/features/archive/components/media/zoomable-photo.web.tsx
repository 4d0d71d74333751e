import type { ReactElement } from 'react';

import type { ZoomablePhotoProps } from './zoomable-photo.types';

/** The browser's own pinch zoom enlarges the photo. */
export function ZoomablePhoto({ url, label, onError }: ZoomablePhotoProps): ReactElement {
  return (
    <img src={url} alt={label} onError={onError} className="absolute inset-0 h-full w-full object-contain" />
  );
}
