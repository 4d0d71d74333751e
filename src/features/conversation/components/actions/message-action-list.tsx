import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { Icon } from '@/components/ui/icon';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { canDeleteMessage, canEditMessage } from '@/domains/messaging/message.rules';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { getServerTimeMs, getStoredMessage } from '@/domains/messaging/messaging.selectors';
import { useSession } from '@/domains/session/session.provider';
import { FileExportActions } from '@/features/attachments/components/file-export-actions';
import { useExportActions } from '@/features/plugins/hooks/use-export-actions.hook';
import type { Conversation, Message } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useCopyText } from '@/infrastructure/feedback/use-copy-text.hook';

import { useThreadActions } from '../../thread.context';

interface MessageActionListProps {
  message: Message;
  conversation: Conversation;
}

export function MessageActionList({ message, conversation }: MessageActionListProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, startEdit, startReply } = useThreadActions();
  const { messages, store } = useMessaging();
  const exportActions = useExportActions(message);
  const requestConfirmation = useConfirmation();
  const copyText = useCopyText();
  const ownUserId = useSession().user.id;
  const [openedAt] = useState(() => getServerTimeMs(store.getState()));
  const { body } = message;

  const deleteMessage = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('conversation.deletion.title'),
      message: t('conversation.deletion.message'),
      confirmLabel: t('conversation.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await messages.deleteMessage(message.id);
  });

  return (
    <>
      <SheetAction
        icon="arrow-undo-outline"
        label={t('conversation.actions.reply')}
        onSelect={() => startReply(message)}
      />
      {body !== null && (
        <SheetAction icon="copy-outline" label={t('ui.copy')} onSelect={() => copyText(body)} />
      )}
      {canEditMessage(message, ownUserId, openedAt) && (
        <SheetAction
          icon="create-outline"
          label={t('conversation.actions.edit')}
          onSelect={() => startEdit(message)}
        />
      )}
      <SheetAction
        icon="arrow-redo-outline"
        label={t('conversation.actions.forward')}
        onSelect={() => openSheet({ type: 'forward', message: getStoredMessage(store.getState(), message) })}
      />
      {message.attachment !== null && <FileExportActions attachment={message.attachment} />}
      {exportActions.map(({ type, icon, label }) => (
        <SheetAction key={type} icon={icon} label={label} onSelect={() => openSheet({ type, message })} />
      ))}
      {message.reactions.length > 0 && (
        <SheetAction
          icon="happy-outline"
          label={t('conversation.reactions.title')}
          onSelect={() => openSheet({ type: 'reactions', message })}
        />
      )}
      {message.senderId === ownUserId && conversation.memberCount > 1 && (
        <SheetAction
          icon="information-circle-outline"
          label={t('conversation.receipts.title')}
          onSelect={() => openSheet({ type: 'receipts', message })}
        />
      )}
      {canDeleteMessage(message, conversation, ownUserId, openedAt) && (
        <SheetAction
          icon="trash-outline"
          label={t('conversation.actions.delete')}
          isDestructive
          onSelect={() => deleteMessage.run()}
        />
      )}
      {conversation.archived && message.senderId === ownUserId && (
        <View className="mx-4 mt-1 flex-row items-center gap-2 border-t border-divider pb-1 pt-3">
          <Icon name="lock-closed" size={12} />
          <AppText variant="caption" color="foreground-muted" className="flex-1">
            {t('conversation.archive.noDeletion')}
          </AppText>
        </View>
      )}
    </>
  );
}
