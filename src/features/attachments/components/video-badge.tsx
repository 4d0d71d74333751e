import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { formatDuration } from '@/infrastructure/dates/format-duration';

import { OverlayPill } from './overlay-pill';

/** Marks a poster as a video. */
export function VideoBadge({ durationMs }: { durationMs: number | null }): ReactElement {
  return (
    <OverlayPill className="start-1.5 top-1.5">
      <Icon name="videocam" size={12} color="on-primary" />
      {durationMs !== null && (
        <AppText variant="caption" color="on-primary">
          {formatDuration(durationMs)}
        </AppText>
      )}
    </OverlayPill>
  );
}
