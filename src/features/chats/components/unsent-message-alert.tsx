import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useMessageSummary } from '@/domains/messaging/hooks/use-message-summary.hook';
import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import { findEntryWithoutConversation } from '@/domains/messaging/outbox/outbox.rules';
import { UnsentActionSheet } from '@/features/conversation/components/actions/unsent-action-sheet';

const LONG_SUMMARY_PATTERN = /^(.{80}).+$/u;

/** Reports a message that failed because the user is no longer in its group. */
export function UnsentMessageAlert(): ReactElement | null {
  const { t } = useTranslation();
  const getSummary = useMessageSummary();
  const entry = useMessagingState(findEntryWithoutConversation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (entry === undefined) return null;

  const summary = getSummary(entry).replace(LONG_SUMMARY_PATTERN, '$1…');
  return (
    <>
      <InlineAlert
        shape="banner"
        message={t('chats.unsentWithoutChat', { summary })}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            iconColor="danger"
            label={t('conversation.actions.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && <UnsentActionSheet entry={entry} onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}
