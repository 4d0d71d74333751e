import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetList } from '@/components/ui/sheet/sheet-list';
import { StatusBadge } from '@/components/ui/status-badge';
import { UserRow } from '@/domains/directory/components/user-row';
import { DELIVERY_STATE_STYLES } from '@/domains/messaging/components/delivery-icon';
import { useMessageReceipts } from '@/domains/messaging/hooks/use-message-receipts.hook';
import type { Receipt } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

const STATE_ORDER: Receipt['state'][] = ['read', 'delivered', 'sent'];

interface ReceiptSheetProps {
  messageId: string;
  onClosed: () => void;
}

export function ReceiptSheet({ messageId, onClosed }: ReceiptSheetProps): ReactElement {
  const { t } = useTranslation();
  const receiptsQuery = useMessageReceipts(messageId);
  const receipts = receiptsQuery.data ?? [];

  return (
    <Sheet title={t('conversation.receipts.title')} onClosed={onClosed}>
      <SheetList
        items={STATE_ORDER.flatMap((state) => receipts.filter((receipt) => receipt.state === state))}
        getKey={({ user }) => user.id}
        fallback={<QueryFallback query={receiptsQuery} />}
        renderItem={({ user, state }) => (
          <UserRow
            user={user}
            accessory={
              <StatusBadge
                label={t(`conversation.delivery.${state}`)}
                icon={DELIVERY_STATE_STYLES[state].icon}
                tone={state === 'read' ? 'accent' : 'foreground-muted'}
              />
            }
          />
        )}
      />
    </Sheet>
  );
}
