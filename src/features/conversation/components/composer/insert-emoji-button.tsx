import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { type AnchorPoint, getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { EmojiPicker } from '@/features/emoji/components/emoji-picker';

interface InsertEmojiButtonProps {
  onSelect: (emoji: string) => void;
  /** Called once the sheet has unmounted and no longer traps the focus. */
  onClosed: () => void;
}

export function InsertEmojiButton({ onSelect, onClosed }: InsertEmojiButtonProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ anchor?: AnchorPoint } | null>(null);

  function handleClosed(): void {
    setSheet(null);
    requestAnimationFrame(() => onClosed());
  }

  return (
    <>
      <IconButton
        icon="happy-outline"
        label={t('conversation.emoji.insert')}
        onPress={(event) => setSheet({ anchor: getAnchorPoint(event) })}
      />
      {sheet !== null && (
        <Sheet title={t('conversation.emoji.insert')} anchor={sheet.anchor} onClosed={handleClosed}>
          <EmojiPicker onSelect={onSelect} />
        </Sheet>
      )}
    </>
  );
}
