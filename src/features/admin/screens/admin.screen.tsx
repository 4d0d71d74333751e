import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { AdminPluginsScreen } from '@/features/plugins/screens/admin-plugins.screen';

import { ADMIN_SECTIONS, type AdminSection } from '../admin.constants';
import { ArchivingScreen } from './archiving.screen';
import { AuditLogScreen } from './audit-log.screen';
import { GroupsScreen } from './groups.screen';
import { MembersScreen } from './members.screen';
import { OrganisationScreen } from './organisation.screen';
import { ServicesScreen } from './services.screen';
import { TelephonyScreen } from './telephony.screen';

const SECTION_SCREENS: Record<AdminSection, ComponentType> = {
  members: MembersScreen,
  groups: GroupsScreen,
  archiving: ArchivingScreen,
  plugins: AdminPluginsScreen,
  telephony: TelephonyScreen,
  services: ServicesScreen,
  organisation: OrganisationScreen,
  'audit-log': AuditLogScreen,
};

export function AdminScreen(): ReactElement {
  const { params } = useRoute<RouteProp<ReactNavigation.RootParamList, 'Admin'>>();
  const section = ADMIN_SECTIONS.find((candidate) => candidate === params?.section) ?? 'members';
  const SectionScreen = SECTION_SCREENS[section];
  return <SectionScreen />;
}
