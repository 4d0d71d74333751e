import type { NavigatorScreenParams } from '@react-navigation/native';

/** Routes of the root stack for a member, and tabs for any other account. */
export type PageParamList = {
  Archive: undefined;
  AuditLog: undefined;
  Admin: { section?: string } | undefined;
};

export type TabParamList = PageParamList & {
  Chats: undefined;
  Calls: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParamList;

export type RootStackParamList = PageParamList & {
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

  MeetingList: undefined;
  NewMeeting: undefined;
  JoinMeeting: undefined;
  MeetingLobby: { code: string };
  Meeting: { meetingId: string };
  EditMeeting: { meetingId: string };

  ContactProfile: { userId: string };

  /** `entryNumber` opens the folder at that entry. */
  ArchiveFolder: { folderId: string; entryNumber?: number };

  Language: undefined;
  Notifications: undefined;
  Appearance: undefined;
  LinkedAccounts: undefined;
  Security: undefined;
  ChangePassword: undefined;
};
