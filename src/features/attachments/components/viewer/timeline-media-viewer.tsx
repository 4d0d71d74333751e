import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isVisualMedia } from '@/domains/messaging/attachments/attachment.rules';
import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import type { Message } from '@/infrastructure/api/api.generated';

import { hasAttachment } from '../../file-message.rules';
import { MediaViewer } from './media-viewer';

interface TimelineMediaViewerProps {
  message: Message;
  onClose: () => void;
}

/** Opens `message` among the photos and videos of the loaded timeline. */
export function TimelineMediaViewer({ message, onClose }: TimelineMediaViewerProps): ReactElement {
  const messages = useMessagingState(
    useShallow(({ timelines }) =>
      (timelines[message.conversationId]?.messages ?? []).filter(isVisualMedia).filter(hasAttachment),
    ),
  );
  return <MediaViewer messages={messages} initialMessageId={message.id} onClose={onClose} />;
}
