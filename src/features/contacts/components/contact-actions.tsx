import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useOpenDirectChat } from '@/domains/messaging/hooks/use-open-direct-chat.hook';
import type { User } from '@/infrastructure/api/api.generated';

export function ContactActions({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat();
  return (
    <Button
      icon="chatbubble"
      label={t('contacts.chat')}
      isLoading={openDirectChat.isRunning}
      onPress={() => openDirectChat.run(user.id)}
    />
  );
}
