import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { type AnchorPoint, getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { EmojiPicker } from '@/features/emoji/components/emoji-picker';

interface InsertEmojiButtonProps {
  onSelect: (emoji: string) => void;
  /** Called before the sheet opens. On close, the sheet restores focus to the element that this focused. */
  onOpen: () => void;
}

export function InsertEmojiButton({ onSelect, onOpen }: InsertEmojiButtonProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ anchor?: AnchorPoint } | null>(null);

  function openSheet(event: GestureResponderEvent): void {
    onOpen();
    setSheet({ anchor: getAnchorPoint(event) });
  }

  return (
    <>
      <IconButton icon="happy-outline" label={t('conversation.emoji.insert')} onPress={openSheet} />
      {sheet !== null && (
        <Sheet title={t('conversation.emoji.insert')} anchor={sheet.anchor} onClosed={() => setSheet(null)}>
          <EmojiPicker onSelect={onSelect} />
        </Sheet>
      )}
    </>
  );
}
