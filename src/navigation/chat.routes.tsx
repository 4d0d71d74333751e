import type { PathConfigMap } from '@react-navigation/native';

import { SharedFilesScreen } from '@/features/attachments/screens/shared-files.screen';
import { NewChatScreen } from '@/features/chats/screens/new-chat.screen';
import { NewGroupScreen } from '@/features/chats/screens/new-group.screen';
import { AddMembersScreen } from '@/features/conversation/screens/add-members.screen';
import { ConversationScreen } from '@/features/conversation/screens/conversation.screen';
import { ConversationInfoScreen } from '@/features/conversation/screens/conversation-info.screen';
import { ConversationSearchScreen } from '@/features/conversation/screens/conversation-search.screen';

import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const chatPaths: PathConfigMap<RootStackParamList> = {
  NewChat: 'chats/new',
  NewGroup: 'chats/new-group',
  Conversation: { path: 'chats/:conversationId', parse: { sequence: Number } },
  ConversationInfo: 'chats/:conversationId/info',
  ConversationSearch: 'chats/:conversationId/search',
  SharedFiles: 'chats/:conversationId/files',
  AddMembers: 'chats/:conversationId/add-members',
};

export const chatScreens = (
  <RootStack.Group>
    <RootStack.Screen name="NewChat" component={NewChatScreen} />
    <RootStack.Screen name="NewGroup" component={NewGroupScreen} />
    {/* From iOS 26 a swipe anywhere goes back by default, which would conflict with swipe to reply. */}
    <RootStack.Screen
      name="Conversation"
      component={ConversationScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <RootStack.Screen name="ConversationInfo" component={ConversationInfoScreen} />
    <RootStack.Screen name="ConversationSearch" component={ConversationSearchScreen} />
    <RootStack.Screen name="SharedFiles" component={SharedFilesScreen} />
    <RootStack.Screen name="AddMembers" component={AddMembersScreen} />
  </RootStack.Group>
);
