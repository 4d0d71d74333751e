import { requestForegroundPermissionsAsync } from 'expo-location';

import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { PermissionService } from './permission.service';
import { PERMISSION_KINDS, type PermissionKind, type PermissionStatus } from './permissions.types';

function queryPermission(kind: PermissionKind): Promise<globalThis.PermissionStatus> {
  return navigator.permissions.query({ name: kind === 'location' ? 'geolocation' : kind });
}

async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
  const { state } = await queryPermission(kind);
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser prompts only when a page uses the device. */
async function requestAccess(kind: PermissionKind): Promise<boolean> {
  if (kind === 'location') return (await requestForegroundPermissionsAsync()).status === 'granted';
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: kind === 'microphone',
      video: kind === 'camera',
    });
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    // A missing or busy device is not a refusal; the capture that follows reports it.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

export function createPermissionService(appActivity: AppActivity): PermissionService {
  const service = new PermissionService({ getStatus, requestAccess }, appActivity);
  // The site settings change while the page stays in the foreground.
  for (const kind of PERMISSION_KINDS) {
    queryPermission(kind)
      .then((permission) => permission.addEventListener('change', () => service.refreshStatuses()))
      .catch(logBackgroundError);
  }
  return service;
}
