import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/domains/directory/components/user-avatar';
import { useUser } from '@/domains/directory/use-user.hook';
import { useOptimisticMessage } from '@/domains/messaging/hooks/use-optimistic-message.hook';
import type { DeliveryState, Message } from '@/infrastructure/api/api.generated';

import type { ClusterPosition } from '../../rules/thread-rows.rules';
import { useThreadActions } from '../../thread.context';
import { Bubble } from './bubble';
import { BubbleRow } from './bubble-row';
import { ReactionBar } from './reaction-bar';
import { SenderName } from './sender-name';

const AVATAR_SIZE_PX = 28;

interface MessageItemProps extends ClusterPosition {
  message: Message;
  /** Null for another member's message. */
  deliveryState: DeliveryState | null;
  isGroup: boolean;
  isHighlighted: boolean;
}

export const MessageItem = memo(function MessageItem({
  message: storedMessage,
  deliveryState,
  isGroup,
  isHighlighted,
  startsCluster,
  endsCluster,
}: MessageItemProps): ReactElement {
  const message = useOptimisticMessage(storedMessage);
  const { openSheet, startReply } = useThreadActions();
  const isOwn = deliveryState !== null;
  const showsSender = isGroup && !isOwn;
  const sender = useUser(showsSender ? message.senderId : null);

  return (
    <BubbleRow
      isOwn={isOwn}
      isHighlighted={isHighlighted}
      startsCluster={startsCluster}
      hasActions={message.deletedAt === null}
      onOpenActions={(anchor) => openSheet({ type: 'actions', message, anchor })}
      onReply={() => startReply(message)}
      avatar={
        showsSender && (
          <View style={{ width: AVATAR_SIZE_PX }}>
            {endsCluster && <UserAvatar user={sender} size={AVATAR_SIZE_PX} />}
          </View>
        )
      }
    >
      <Bubble
        content={message}
        deliveryState={deliveryState}
        senderName={showsSender && startsCluster ? <SenderName sender={sender} /> : undefined}
        startsCluster={startsCluster}
        onOpenMedia={() => openSheet({ type: 'media', message })}
      />
      {message.reactions.length > 0 && <ReactionBar message={message} />}
    </BubbleRow>
  );
});
