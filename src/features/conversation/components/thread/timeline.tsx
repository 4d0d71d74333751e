import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useOutboxEntries } from '@/domains/messaging/hooks/use-outbox-entries.hook';
import { useTimeline } from '@/domains/messaging/hooks/use-timeline.hook';
import { useSession } from '@/domains/session/session.provider';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import type { ScrollTarget } from '../../hooks/use-thread-jump.hook';
import { buildThreadRows, type UnreadBoundary } from '../../rules/thread-rows.rules';
import { MessageList } from './message-list';
import { TimelineSkeleton } from './timeline-skeleton';

interface TimelineProps {
  conversation: Conversation;
  unreadBoundary: UnreadBoundary | null;
  target: ScrollTarget | null;
  isOpening: boolean;
  onJumpToLatest: () => void;
}

/** Loads a conversation's messages and shows the list, or the state that takes its position. */
export function Timeline({
  conversation,
  unreadBoundary,
  target,
  isOpening,
  onJumpToLatest,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const ownUserId = useSession().user.id;
  const { messages, hasOlder, hasNewer, status, error, retry } = useTimeline(conversation.id);
  const outboxEntries = useOutboxEntries(conversation.id);
  const { deliveredSequence, readSequence } = conversation;

  const rows = useMemo(
    () =>
      buildThreadRows({
        messages,
        unsentEntries: hasNewer ? [] : outboxEntries,
        ownUserId,
        watermarks: { deliveredSequence, readSequence },
        unreadBoundary,
      }),
    [messages, hasNewer, outboxEntries, ownUserId, deliveredSequence, readSequence, unreadBoundary],
  );

  if (status === 'loading' || isOpening) return <TimelineSkeleton />;
  if (rows.length === 0 && status === 'error')
    return <ErrorState message={getErrorMessage(t, error)} onRetry={retry} />;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('conversation.empty.title')}
        description={t('conversation.empty.description')}
      />
    );
  }
  return (
    <MessageList
      conversation={conversation}
      rows={rows}
      hasOlder={hasOlder}
      hasNewer={hasNewer}
      target={target}
      onJumpToLatest={onJumpToLatest}
    />
  );
}
