import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { type AnchorPoint, getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

export function NewConversationButton(): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const [menu, setMenu] = useState<{ anchor?: AnchorPoint } | null>(null);

  return (
    <>
      <Button
        size="compact"
        icon="add"
        label={t('chats.new')}
        onPress={(event) => setMenu({ anchor: getAnchorPoint(event) })}
      />
      {menu !== null && (
        <Sheet title={t('chats.startChat')} anchor={menu.anchor} onClosed={() => setMenu(null)}>
          <SheetAction
            icon="chatbubble-outline"
            label={t('chats.newChat')}
            onSelect={() => openDetail('Chats', 'NewChat')}
          />
          <SheetAction
            icon="people-outline"
            label={t('chats.newGroup')}
            onSelect={() => openDetail('Chats', 'NewGroup')}
          />
        </Sheet>
      )}
    </>
  );
}
