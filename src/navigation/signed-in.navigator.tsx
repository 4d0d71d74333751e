import type { ReactElement } from 'react';

import { DirectoryProvider } from '@/domains/directory/directory.provider';
import { MessagingProvider } from '@/domains/messaging/messaging.provider';
import { useSession } from '@/domains/session/session.provider';
import { UnreadDocumentTitle } from '@/features/chats/components/unread-document-title';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { chatScreens } from './chat.routes';
import { PaneLayout } from './components/pane-layout';
import { contactScreens } from './contact.routes';
import { HomeNavigator } from './home.navigator';
import { RootStack } from './root-stack';
import { settingsScreens } from './settings.routes';

export function SignedInNavigator(): ReactElement {
  const isWide = useBreakpoint('medium');
  const isMember = useSession().user.roles.includes('member');

  const stack = (
    <RootStack.Navigator
      screenOptions={{ headerShown: false, animation: isWide ? 'none' : 'default' }}
      layout={({ state, children }) => <PaneLayout routes={state.routes}>{children}</PaneLayout>}
    >
      <RootStack.Screen name="Home" component={HomeNavigator} />
      {isMember && chatScreens}
      {contactScreens}
      {settingsScreens}
    </RootStack.Navigator>
  );

  return (
    <DirectoryProvider>
      {isMember ? (
        <MessagingProvider>
          <UnreadDocumentTitle />
          {stack}
        </MessagingProvider>
      ) : (
        stack
      )}
    </DirectoryProvider>
  );
}
