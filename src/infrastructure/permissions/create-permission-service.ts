import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';

import { PermissionService } from './permission.service';
import type { PermissionKind, PermissionStatus } from './permissions.types';

const STATUS_BY_CAMERA_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

async function getReportedStatus(kind: PermissionKind): Promise<PermissionStatus> {
  switch (kind) {
    case 'microphone':
      return (await getRecordingPermissionsAsync()).status;
    case 'camera':
      return STATUS_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus];
    case 'location':
      return (await getForegroundPermissionsAsync()).status;
  }
}

async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
  const status = await getReportedStatus(kind);
  // Android also reports `denied` when it would prompt again, as after "Only this time" has expired.
  return Platform.OS === 'android' && status === 'denied' ? 'undetermined' : status;
}

async function requestAccess(kind: PermissionKind): Promise<boolean> {
  switch (kind) {
    case 'microphone':
      return (await requestRecordingPermissionsAsync()).granted;
    case 'camera':
      return VisionCamera.requestCameraPermission();
    case 'location':
      return (await requestForegroundPermissionsAsync()).granted;
  }
}

export function createPermissionService(appActivity: AppActivity): PermissionService {
  return new PermissionService({ getStatus, requestAccess, openSettings }, appActivity);
}
