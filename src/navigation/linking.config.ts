import type { LinkingOptions } from '@react-navigation/native';

import { archivePaths } from './archive.routes';
import { authPaths } from './auth.routes';
import { callPaths } from './call.routes';
import { chatPaths } from './chat.routes';
import { contactPaths } from './contact.routes';
import { locationPaths } from './location.routes';
import { meetingPaths } from './meeting.routes';
import { pagePaths } from './pages.config';
import type { RootStackParamList } from './routes.types';
import { settingsPaths } from './settings.routes';

const PREFIXES = ['sotto://'];
/** The server hosts the web build under /app/. */
const BASE_PATH = 'app';

export const signedOutLinking: LinkingOptions<RootStackParamList> = {
  prefixes: PREFIXES,
  config: { path: BASE_PATH, screens: authPaths },
};

export function getSignedInLinking(isMember: boolean): LinkingOptions<RootStackParamList> {
  return {
    prefixes: PREFIXES,
    config: {
      path: BASE_PATH,
      initialRouteName: 'Home',
      screens: {
        Home: {
          screens: {
            Chats: 'chats',
            Calls: 'calls',
            Contacts: 'contacts',
            Settings: 'settings',
            ...(!isMember && pagePaths),
          },
        },
        ...(isMember && pagePaths),
        ...chatPaths,
        ...callPaths,
        ...meetingPaths,
        ...locationPaths,
        ...contactPaths,
        ...archivePaths,
        ...settingsPaths,
      },
    },
  };
}
