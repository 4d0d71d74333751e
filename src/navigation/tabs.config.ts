import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/icon';
import { CallListScreen } from '@/features/calls/screens/call-list.screen';
import { ChatListScreen } from '@/features/chats/screens/chat-list.screen';
import { ContactListScreen } from '@/features/contacts/screens/contact-list.screen';
import { SettingsScreen } from '@/features/settings/screens/settings.screen';
import type { Role } from '@/infrastructure/api/api.generated';

import { callPaths } from './call.routes';
import { chatPaths } from './chat.routes';
import { contactPaths } from './contact.routes';
import type { TabName } from './routes.types';
import { settingsPaths } from './settings.routes';

export interface TabDefinition {
  name: TabName;
  icon: IconName;
  selectedIcon: IconName;
  /** The tab's screen on a phone and its list pane in a wide window. */
  ListScreen: ComponentType;
  detailRouteNames: string[];
  /** An account needs one of these roles to see the tab. */
  roles: Role[];
}

const TABS: TabDefinition[] = [
  {
    name: 'Chats',
    icon: 'chatbubbles-outline',
    selectedIcon: 'chatbubbles',
    ListScreen: ChatListScreen,
    detailRouteNames: Object.keys(chatPaths),
    roles: ['member'],
  },
  {
    name: 'Calls',
    icon: 'call-outline',
    selectedIcon: 'call',
    ListScreen: CallListScreen,
    detailRouteNames: Object.keys(callPaths),
    roles: ['member'],
  },
  {
    name: 'Contacts',
    icon: 'people-outline',
    selectedIcon: 'people',
    ListScreen: ContactListScreen,
    detailRouteNames: Object.keys(contactPaths),
    roles: ['member'],
  },
  {
    name: 'Settings',
    icon: 'settings-outline',
    selectedIcon: 'settings',
    ListScreen: SettingsScreen,
    detailRouteNames: Object.keys(settingsPaths),
    roles: ['member', 'admin', 'auditor'],
  },
];

export function getTabs(accountRoles: Role[]): TabDefinition[] {
  return TABS.filter((tab) => tab.roles.some((role) => accountRoles.includes(role)));
}
