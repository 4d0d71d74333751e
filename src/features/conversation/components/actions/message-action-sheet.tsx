import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { MessageSummary } from '@/domains/messaging/components/message-summary';
import { EmojiPicker } from '@/features/emoji/components/emoji-picker';
import type { Conversation, Message } from '@/infrastructure/api/api.generated';

import { useThreadActions } from '../../thread.context';
import { MessageActionList } from './message-action-list';
import { QuickReactions } from './quick-reactions';

interface MessageActionSheetProps {
  message: Message;
  conversation: Conversation;
  anchor: AnchorPoint | undefined;
  onClosed: () => void;
}

export function MessageActionSheet({
  message,
  conversation,
  anchor,
  onClosed,
}: MessageActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { toggleReaction } = useThreadActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectEmoji(emoji: string): void {
    toggleReaction({ message, emoji });
  }

  return (
    <Sheet title={t('conversation.actions.title')} isTitleHidden anchor={anchor} onClosed={onClosed}>
      {isPickerOpen ? (
        <EmojiPicker onSelect={selectEmoji} />
      ) : (
        <ScrollView className="grow-0">
          {/* A bottom sheet may cover the bubble that it belongs to. */}
          <AppText
            variant="secondary"
            color="foreground-muted"
            numberOfLines={1}
            className="px-6 pb-1.5 text-center medium:hidden"
          >
            <MessageSummary content={message} />
          </AppText>
          <QuickReactions message={message} onSelect={selectEmoji} onShowAll={() => setIsPickerOpen(true)} />
          <MessageActionList message={message} conversation={conversation} />
        </ScrollView>
      )}
    </Sheet>
  );
}
