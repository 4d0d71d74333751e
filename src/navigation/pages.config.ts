import type { PathConfigMap } from '@react-navigation/native';

import { ARCHIVE_ROLES, archivePaths, ArchiveScreen } from './archive.routes';
import { createLazyScreen } from './components/lazy-screen';
import type { PageParamList } from './routes.types';
import type { PageTab } from './tabs.types';

export const pagePaths = {
  Archive: 'archive',
  AuditLog: 'audit-log',
  Admin: 'admin/:section?',
} satisfies PathConfigMap<PageParamList>;

export const PAGE_TABS: PageTab[] = [
  {
    name: 'Archive',
    icon: 'file-tray-full-outline',
    selectedIcon: 'file-tray-full',
    PageScreen: ArchiveScreen,
    detailRouteNames: Object.keys(archivePaths),
    roles: ARCHIVE_ROLES,
  },
  {
    name: 'AuditLog',
    icon: 'receipt-outline',
    selectedIcon: 'receipt',
    PageScreen: createLazyScreen(
      'AuditLog',
      async () => (await import('@/features/admin/admin.screens')).AuditLogScreen,
    ),
    detailRouteNames: [],
    roles: ['auditor'],
  },
  {
    name: 'Admin',
    icon: 'shield-checkmark-outline',
    selectedIcon: 'shield-checkmark',
    PageScreen: createLazyScreen(
      'Admin',
      async () => (await import('@/features/admin/admin.screens')).AdminScreen,
    ),
    detailRouteNames: [],
    roles: ['admin'],
  },
];
