import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/detail-header';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StatusBadge } from '@/components/ui/status-badge';
import { DirectoryList } from '@/domains/directory/components/directory-list';
import { UserRow } from '@/domains/directory/components/user-row';
import { useOpenDirectChat } from '@/domains/messaging/hooks/use-open-direct-chat.hook';
import { useSession } from '@/domains/session/session.provider';
import type { User } from '@/infrastructure/api/api.generated';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const ownUserId = useSession().user.id;
  const openDirectChat = useOpenDirectChat();
  const [query, setQuery] = useState('');

  function renderUser(user: User): ReactElement {
    if (user.id === ownUserId) {
      return (
        <UserRow user={user} accessory={<StatusBadge label={t('contacts.you')} tone="foreground-muted" />} />
      );
    }
    return (
      <UserRow user={user} disabled={openDirectChat.isRunning} onPress={() => openDirectChat.run(user.id)} />
    );
  }

  return (
    <Screen>
      <DetailHeader title={t('chats.newChat')} onBack={goBack} />
      <View className="w-full max-w-content flex-1 self-center">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('contacts.search')}
          autoFocus
          className="mx-4 mb-2 mt-3"
        />
        <DirectoryList query={query} renderUser={renderUser} />
      </View>
      <KeyboardSpacer />
    </Screen>
  );
}
