import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Chats: undefined;
  Calls: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParamList;

export type RootStackParamList = {
  Server: undefined;
  SignIn: undefined;
  OneTimeCode: undefined;
  SetPassword: undefined;

  Home: NavigatorScreenParams<TabParamList> | undefined;

  NewChat: undefined;
  NewGroup: undefined;
  /** `sequence` opens the conversation at that message. */
  Conversation: { conversationId: string; sequence?: number };
  ConversationInfo: { conversationId: string };
  ConversationSearch: { conversationId: string };
  SharedFiles: { conversationId: string };
  AddMembers: { conversationId: string };
  LocationPicker: { conversationId: string };
  LocationMap: undefined;

  DialPad: undefined;

  ContactProfile: { userId: string };

  Language: undefined;
  Appearance: undefined;
  Security: undefined;
  ChangePassword: undefined;
};
