import { useStore } from 'zustand';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

import type { PermissionKind, PermissionStatus } from './permissions.types';

export function usePermissionStatus(kind: PermissionKind): PermissionStatus {
  return useStore(useDependencies().permissions.statuses, (statuses) => statuses[kind]);
}
