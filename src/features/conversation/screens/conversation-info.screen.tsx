import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { useConversation } from '@/domains/messaging/hooks/use-conversation.hook';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { ConversationInfo } from '../components/info/conversation-info';
import { MissingConversation } from '../components/missing-conversation';

export function ConversationInfoScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const conversation = useConversation(route.params.conversationId);
  if (conversation === undefined) return <MissingConversation />;

  return (
    <Screen>
      <DetailHeader title={t(`conversation.info.${conversation.type}`)} onBack={goBack} />
      <View className="w-full max-w-content flex-1 self-center">
        <ConversationInfo conversation={conversation} />
      </View>
    </Screen>
  );
}
