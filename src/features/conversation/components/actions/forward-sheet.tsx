import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetList } from '@/components/ui/sheet/sheet-list';
import { useToast } from '@/components/ui/toast.provider';
import { EmptySearchResult } from '@/domains/messaging/components/empty-search-result';
import { useRecipientSearch } from '@/domains/messaging/hooks/use-recipient-search.hook';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { createForward } from '@/domains/messaging/outbox/outbox.rules';
import type { Message } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { type Recipient, RecipientRow } from './recipient-row';

interface ForwardSheetProps {
  message: Message;
  onClosed: () => void;
}

export function ForwardSheet({ message, onClosed }: ForwardSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { conversations, outbox } = useMessaging();
  const [query, setQuery] = useState('');
  const [recipients, setRecipients] = useState<Recipient[]>([]);
  const matches = useRecipientSearch(query);

  const forwardMessage = useAction(async () => {
    const destinations = await Promise.all(
      recipients.map(async (recipient) =>
        'membership' in recipient ? recipient : conversations.openDirectChat(recipient.id),
      ),
    );
    for (const { id } of destinations) {
      await outbox.enqueueMessage(createForward(message, id));
    }
    showToast(t('conversation.forward.done', { count: destinations.length }), 'success');
  });

  function renderRecipient(recipient: Recipient): ReactElement {
    const otherRecipients = recipients.filter(({ id }) => id !== recipient.id);
    const isChecked = otherRecipients.length < recipients.length;
    return (
      <RecipientRow
        recipient={recipient}
        isChecked={isChecked}
        onToggle={() => setRecipients(isChecked ? otherRecipients : [...recipients, recipient])}
      />
    );
  }

  return (
    <Sheet title={t('conversation.forward.title')} onClosed={onClosed}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('conversation.forward.search')}
        className="mx-4 my-2"
      />
      <SheetList<Recipient>
        items={[...matches.conversations, ...matches.people]}
        getKey={({ id }) => id}
        renderItem={renderRecipient}
        fallback={
          <EmptySearchResult
            query={query}
            isLoading={matches.isLoading}
            error={matches.error}
            onRetry={matches.refetch}
          />
        }
        hasFixedHeight
      />
      <Button
        label={
          recipients.length === 0
            ? t('conversation.actions.forward')
            : t('conversation.forward.submit', { count: recipients.length })
        }
        isDisabled={recipients.length === 0}
        onPress={() => {
          forwardMessage.run();
          onClosed();
        }}
        className="mx-4 my-2"
      />
    </Sheet>
  );
}
