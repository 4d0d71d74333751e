import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { useUser } from '@/domains/directory/use-user.hook';
import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { isMessageDeleted } from '@/domains/messaging/messaging.selectors';
import type { Conversation, Message } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { useThreadJump } from '../../hooks/use-thread-jump.hook';
import { useUnreadBoundary } from '../../hooks/use-unread-boundary.hook';
import { type ThreadActions, ThreadActionsContext, type ThreadSheet } from '../../thread.context';
import { ActiveSheet } from '../actions/active-sheet';
import { Composer, type ComposerHandle } from '../composer/composer';
import { Timeline } from './timeline';

interface ThreadProps {
  conversation: Conversation;
  initialSequence: number | undefined;
}

/** Connects a conversation's timeline, its composer and the sheets that open from its rows. */
export function Thread({ conversation, initialSequence }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const { messages } = useMessaging();
  const peer = useUser(conversation.peerId);
  const composerRef = useRef<ComposerHandle>(null);
  const [sheet, setSheet] = useState<ThreadSheet | null>(null);
  const { unreadBoundary, clearUnreadBoundary } = useUnreadBoundary(conversation);
  const { target, isOpening, jumpToSequence, jumpToDay, jumpToLatest } = useThreadJump(
    conversation.id,
    initialSequence,
  );
  const toggleReaction = useAction(({ message, emoji }: { message: Message; emoji: string }) =>
    messages.toggleReaction(message, emoji),
  ).run;

  // A sheet holds a copy of its message. Only the media viewer follows the timeline itself.
  const isSheetMessageDeleted = useMessagingState(
    (state) =>
      sheet !== null &&
      'message' in sheet &&
      sheet.type !== 'media' &&
      isMessageDeleted(state, sheet.message),
  );
  if (isSheetMessageDeleted) setSheet(null);

  const actions = useMemo<ThreadActions>(
    () => ({
      openSheet: (nextSheet) => {
        Keyboard.dismiss();
        setSheet(nextSheet);
      },
      startReply: (message) => composerRef.current?.startReply(message),
      startEdit: (message) => composerRef.current?.startEdit(message),
      jumpToSequence,
      toggleReaction,
    }),
    [jumpToSequence, toggleReaction],
  );

  const handleSent = useCallback(() => {
    clearUnreadBoundary();
    jumpToLatest();
  }, [clearUnreadBoundary, jumpToLatest]);

  return (
    <ThreadActionsContext value={actions}>
      <View className="flex-1 bg-surface">
        <Timeline
          conversation={conversation}
          unreadBoundary={unreadBoundary}
          target={target}
          isOpening={isOpening}
          onJumpToLatest={jumpToLatest}
        />
      </View>
      {peer?.active === false ? (
        <View className="border-t border-divider p-3">
          <InlineAlert
            tone="foreground-muted"
            message={t('conversation.inactivePeer', { name: peer.displayName })}
          />
        </View>
      ) : (
        <Composer
          ref={composerRef}
          conversationId={conversation.id}
          isGroup={conversation.type === 'group'}
          onSent={handleSent}
        />
      )}
      {sheet !== null && (
        <ActiveSheet
          sheet={sheet}
          conversation={conversation}
          onSelectDay={jumpToDay}
          onClosed={() => setSheet(null)}
        />
      )}
    </ThreadActionsContext>
  );
}
