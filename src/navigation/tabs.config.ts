import { MissedCallsBadge } from '@/features/calls/components/missed-calls-badge';
import { CallListScreen } from '@/features/calls/screens/call-list.screen';
import { UnreadChatsBadge } from '@/features/chats/components/unread-chats-badge';
import { ChatListScreen } from '@/features/chats/screens/chat-list.screen';
import { ContactListScreen } from '@/features/contacts/screens/contact-list.screen';
import { SettingsScreen } from '@/features/settings/screens/settings.screen';
import type { Role } from '@/infrastructure/api/api.generated';

import { callPaths } from './call.routes';
import { chatPaths } from './chat.routes';
import { contactPaths } from './contact.routes';
import { meetingPaths } from './meeting.routes';
import { PAGE_TABS } from './pages.config';
import { settingsPaths } from './settings.routes';
import type { PageTab, TabDefinition } from './tabs.types';

const TABS: TabDefinition[] = [
  {
    name: 'Chats',
    icon: 'chatbubbles-outline',
    selectedIcon: 'chatbubbles',
    ListScreen: ChatListScreen,
    Badge: UnreadChatsBadge,
    detailRouteNames: Object.keys(chatPaths),
    roles: ['member'],
  },
  {
    name: 'Calls',
    Badge: MissedCallsBadge,
    icon: 'call-outline',
    selectedIcon: 'call',
    ListScreen: CallListScreen,
    detailRouteNames: Object.keys({ ...callPaths, ...meetingPaths }),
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
  ...PAGE_TABS,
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

/** A member's tab bar is full, so on a phone their pages open from Settings. Other accounts have them as tabs. */
export function getStackedPages(accountRoles: Role[]): PageTab[] {
  return accountRoles.includes('member') ? getTabs(accountRoles).filter((tab) => 'PageScreen' in tab) : [];
}
