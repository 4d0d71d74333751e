import type { PathConfigMap } from '@react-navigation/native';

import { EditMeetingScreen } from '@/features/meetings/screens/edit-meeting.screen';
import { JoinMeetingScreen } from '@/features/meetings/screens/join-meeting.screen';
import { MeetingScreen } from '@/features/meetings/screens/meeting.screen';
import { MeetingListScreen } from '@/features/meetings/screens/meeting-list.screen';
import { MeetingLobbyScreen } from '@/features/meetings/screens/meeting-lobby.screen';
import { NewMeetingScreen } from '@/features/meetings/screens/new-meeting.screen';

import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const meetingPaths: PathConfigMap<RootStackParamList> = {
  MeetingList: 'meetings',
  NewMeeting: 'meetings/new',
  JoinMeeting: 'meetings/join',
  MeetingLobby: 'meetings/join/:code',
  Meeting: 'meetings/:meetingId',
  EditMeeting: 'meetings/:meetingId/edit',
};

export const meetingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MeetingList" component={MeetingListScreen} />
    <RootStack.Screen name="NewMeeting" component={NewMeetingScreen} />
    <RootStack.Screen name="JoinMeeting" component={JoinMeetingScreen} />
    <RootStack.Screen name="MeetingLobby" component={MeetingLobbyScreen} />
    <RootStack.Screen name="Meeting" component={MeetingScreen} />
    <RootStack.Screen name="EditMeeting" component={EditMeetingScreen} />
  </RootStack.Group>
);
