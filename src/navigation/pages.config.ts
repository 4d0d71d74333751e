import type { PathConfigMap } from '@react-navigation/native';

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
