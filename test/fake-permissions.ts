import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';
import { PermissionService } from '@/infrastructure/permissions/permission.service';
import type { PermissionKind, PermissionStatus } from '@/infrastructure/permissions/permissions.types';

/** The real service on a phone whose user allows every prompt, until `setAllowed` changes that. */
export function createFakePermissions(appActivity: AppActivity) {
  const promptedKinds = new Set<PermissionKind>();
  const isAllowedByKind = { microphone: true, camera: true, location: true };

  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    if (!promptedKinds.has(kind)) return 'undetermined';
    return isAllowedByKind[kind] ? 'granted' : 'denied';
  }

  const requestAccess = jest.fn(async (kind: PermissionKind) => {
    promptedKinds.add(kind);
    return isAllowedByKind[kind];
  });

  function setAllowed(kind: PermissionKind, isAllowed: boolean) {
    isAllowedByKind[kind] = isAllowed;
  }

  const system = { getStatus, requestAccess, openSettings: jest.fn(async () => {}) };
  return Object.assign(new PermissionService(system, appActivity), { requestAccess, setAllowed });
}
