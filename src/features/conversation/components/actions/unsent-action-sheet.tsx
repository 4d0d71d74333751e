import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { OutboxEntry } from '@/domains/messaging/outbox/outbox.rules';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useCopyText } from '@/infrastructure/feedback/use-copy-text.hook';

interface UnsentActionSheetProps {
  entry: OutboxEntry;
  anchor: AnchorPoint | undefined;
  onClosed: () => void;
}

export function UnsentActionSheet({ entry, anchor, onClosed }: UnsentActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useMessaging();
  const requestConfirmation = useConfirmation();
  const copyText = useCopyText();

  const discardMessage = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('conversation.discard.title'),
      message: t('conversation.discard.message'),
      confirmLabel: t('conversation.actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardMessage(entry.clientId);
  });

  return (
    <Sheet title={t('conversation.actions.title')} isTitleHidden anchor={anchor} onClosed={onClosed}>
      <SheetAction icon="copy-outline" label={t('ui.copy')} onSelect={() => copyText(entry.body)} />
      <SheetAction
        icon="trash-outline"
        label={t('conversation.actions.discard')}
        isDestructive
        onSelect={() => discardMessage.run()}
      />
    </Sheet>
  );
}
