import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { CallingProvider } from '@/domains/calling/calling.provider';
import { DirectoryProvider } from '@/domains/directory/directory.provider';
import { hasMemberRole } from '@/domains/directory/user.utils';
import { OfflineTiles } from '@/domains/maps/components/offline-tiles';
import { MessagingProvider } from '@/domains/messaging/messaging.provider';
import { useSession } from '@/domains/session/session.provider';
import { CallLayer } from '@/features/calls/components/call-layer';
import { NotificationsProvider } from '@/features/notifications/notifications.provider';
import { VoiceProvider } from '@/features/voice/voice.provider';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { ARCHIVE_ROLES, archiveScreens } from './archive.routes';
import { callScreens } from './call.routes';
import { chatScreens } from './chat.routes';
import { PaneLayout } from './components/pane-layout';
import { renderScreenLayout } from './components/render-screen-layout';
import { contactScreens } from './contact.routes';
import { HomeNavigator } from './home.navigator';
import { locationScreens } from './location.routes';
import { meetingScreens } from './meeting.routes';
import { RootStack } from './root-stack';
import { memberSettingsScreens, settingsScreens } from './settings.routes';
import { getStackedPages } from './tabs.config';

/**
 * In a browser, a screen below a card gets `display: none`. A virtual list in it then measures each row as 0 px
 * and renders all of them. A screen below a transparent one keeps its layout, and ScreenFocusScope hides it.
 */
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function SignedInNavigator(): ReactElement {
  const isWide = useBreakpoint('medium');
  const { user } = useSession();
  const canReadArchive = user.roles.some((role) => ARCHIVE_ROLES.includes(role));
  const isMember = hasMemberRole(user);

  const stack = (
    <RootStack.Navigator
      screenOptions={{
        headerShown: false,
        presentation: PRESENTATION,
        animation: isWide ? 'none' : 'default',
      }}
      screenLayout={renderScreenLayout}
      layout={({ state, children }) => <PaneLayout routes={state.routes}>{children}</PaneLayout>}
    >
      <RootStack.Screen name="Home" component={HomeNavigator} />
      {isMember && chatScreens}
      {isMember && callScreens}
      {isMember && meetingScreens}
      {isMember && memberSettingsScreens}
      {isMember && locationScreens}
      {contactScreens}
      {canReadArchive && archiveScreens}
      {settingsScreens}
      {getStackedPages(user.roles).map(({ name, PageScreen }) => (
        <RootStack.Screen key={name} name={name} component={PageScreen} />
      ))}
    </RootStack.Navigator>
  );

  return (
    <DirectoryProvider>
      {isMember ? (
        <MessagingProvider>
          <OfflineTiles />
          <CallingProvider>
            <VoiceProvider>
              <NotificationsProvider>
                <CallLayer>{stack}</CallLayer>
              </NotificationsProvider>
            </VoiceProvider>
          </CallingProvider>
        </MessagingProvider>
      ) : (
        stack
      )}
    </DirectoryProvider>
  );
}
