import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ui/action-tile';
import { useStartCall } from '@/domains/calling/hooks/use-start-call.hook';
import { useOpenDirectChat } from '@/domains/messaging/hooks/use-open-direct-chat.hook';
import type { User } from '@/infrastructure/api/api.generated';

export function ContactActions({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat();
  const startCall = useStartCall();
  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon="chatbubble"
        label={t('contacts.chat')}
        isLoading={openDirectChat.isRunning}
        onPress={() => openDirectChat.run(user.id)}
      />
      <ActionTile
        icon="call"
        label={t('calls.call')}
        onPress={() => startCall.run({ kind: 'voice', userId: user.id })}
      />
      <ActionTile
        icon="videocam"
        label={t('calls.video')}
        onPress={() => startCall.run({ kind: 'video', userId: user.id })}
      />
    </View>
  );
}
