import { setImmediate as flushPromises } from 'node:timers/promises';

import { Platform } from 'react-native';

import { AppActivityTracker } from '@/infrastructure/app-activity/app-activity.tracker';

import { createPermissionService } from './create-permission-service';
import { PERMISSION_KINDS } from './permissions.types';

/** Each library's own name for a permission that is not granted. */
const mockStatuses = { microphone: 'denied', camera: 'restricted', location: 'denied' };
const mockShowPrompt = jest.fn((_kind: string) => false);

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ status: mockStatuses.microphone }),
  requestRecordingPermissionsAsync: async () => ({ granted: mockShowPrompt('microphone') }),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: mockStatuses.location }),
  requestForegroundPermissionsAsync: async () => ({ granted: mockShowPrompt('location') }),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockStatuses.camera;
    },
    requestCameraPermission: async () => mockShowPrompt('camera'),
  },
}));

async function startService(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const service = createPermissionService(new AppActivityTracker());
  await flushPromises();
  return service;
}

beforeEach(() => jest.clearAllMocks());

describe.each(PERMISSION_KINDS)('the %s permission', (kind) => {
  it('is denied at launch when iOS has stored a refusal', async () => {
    const service = await startService('ios');

    expect(service.statuses.getState()[kind]).toBe('denied');
  });

  it('is undetermined at launch on Android, which may prompt again', async () => {
    const service = await startService('android');

    expect(service.statuses.getState()[kind]).toBe('undetermined');
  });

  it.each(['granted', 'denied'])("is %s by the answer to its library's prompt", async (expectedStatus) => {
    const service = await startService('android');
    mockShowPrompt.mockReturnValueOnce(expectedStatus === 'granted');

    await service.requestPermission(kind);

    expect(mockShowPrompt.mock.calls).toEqual([[kind]]);
    expect(service.statuses.getState()[kind]).toBe(expectedStatus);
  });
});
