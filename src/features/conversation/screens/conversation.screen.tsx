import type { StaticScreenProps } from '@react-navigation/native';
import { pick } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen } from '@/components/ui/screen';
import { RunningCallBanner } from '@/domains/calling/components/running-call-banner';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { useConversation } from '@/domains/messaging/hooks/use-conversation.hook';

import { ConversationHeader } from '../components/conversation-header';
import { ConversationInfo } from '../components/info/conversation-info';
import { MissingConversation } from '../components/missing-conversation';
import { Thread } from '../components/thread/thread';
import { useInfoPanel } from '../hooks/use-info-panel.hook';

type ConversationScreenProps = StaticScreenProps<{ conversationId: string; sequence?: number }>;

export function ConversationScreen({ route }: ConversationScreenProps): ReactElement {
  const { conversationId, sequence } = route.params;
  const conversation = useConversation(conversationId);
  const infoPanel = useInfoPanel();
  if (conversation === undefined) return <MissingConversation />;

  return (
    <View key={conversationId} className="flex-1 flex-row">
      <Screen>
        <ConversationHeader
          {...pick(conversation, ['id', 'type', 'title', 'peerId', 'archived', 'memberCount'])}
        />
        <ConnectionBanner />
        <RunningCallBanner conversationId={conversationId} />
        <Thread conversation={conversation} initialSequence={sequence} />
        <KeyboardSpacer />
      </Screen>
      {infoPanel.isOpen && (
        <View role="complementary" className="w-info border-divider" style={{ borderStartWidth: 1 }}>
          <Screen>
            <ConversationInfo conversation={conversation} />
          </Screen>
        </View>
      )}
    </View>
  );
}
