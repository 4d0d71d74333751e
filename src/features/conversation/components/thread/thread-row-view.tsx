import type { ReactElement } from 'react';

import { SystemEventText } from '@/domains/messaging/components/system-event-text';

import type { ThreadRow } from '../../rules/thread-rows.rules';
import { MessageItem } from '../bubble/message-item';
import { UnsentItem } from '../bubble/unsent-item';
import { DatePill } from './date-pill';
import { ThreadNotice } from './thread-notice';
import { UnreadMarker } from './unread-marker';

interface ThreadRowViewProps {
  row: ThreadRow;
  isGroup: boolean;
  highlightedSequence: number | null;
}

export function ThreadRowView({ row, isGroup, highlightedSequence }: ThreadRowViewProps): ReactElement {
  switch (row.type) {
    case 'date':
      return <DatePill date={row.createdAt} />;
    case 'unread':
      return <UnreadMarker count={row.unreadCount} />;
    case 'system':
      return (
        <ThreadNotice>
          <SystemEventText actorId={row.message.senderId} event={row.event} />
        </ThreadNotice>
      );
    case 'message':
      return (
        <MessageItem
          message={row.message}
          deliveryState={row.deliveryState}
          isGroup={isGroup}
          isHighlighted={row.message.sequence === highlightedSequence}
          startsCluster={row.startsCluster}
          endsCluster={row.endsCluster}
        />
      );
    case 'unsent':
      return <UnsentItem entry={row.entry} startsCluster={row.startsCluster} />;
  }
}
