import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { useToast } from '@/components/ui/toast.provider';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { OutboxEntry } from '@/domains/messaging/outbox/outbox.rules';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useCopyText } from '@/infrastructure/feedback/use-copy-text.hook';

interface UnsentActionSheetProps {
  entry: OutboxEntry;
  anchor?: AnchorPoint;
  onClosed: () => void;
}

export function UnsentActionSheet({ entry, anchor, onClosed }: UnsentActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useMessaging();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const copyText = useCopyText();

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('conversation.discard.title'),
      message: t('conversation.discard.message'),
      confirmLabel: t('conversation.actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed && !(await outbox.discardMessage(entry.clientId)))
      showToast(t('conversation.discard.tooLate'), 'warning');
  }

  const discardMessage = useAction(() => {
    const resumeSending = outbox.pauseMessage(entry.clientId);
    return confirmAndDiscard().finally(resumeSending);
  });

  return (
    <Sheet title={t('conversation.actions.title')} isTitleHidden anchor={anchor} onClosed={onClosed}>
      {entry.body !== '' && (
        <SheetAction icon="copy-outline" label={t('ui.copy')} onSelect={() => copyText(entry.body)} />
      )}
      <SheetAction
        icon="trash-outline"
        label={t('conversation.actions.discard')}
        isDestructive
        onSelect={() => discardMessage.run()}
      />
    </Sheet>
  );
}
