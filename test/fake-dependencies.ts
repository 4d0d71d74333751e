import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { AppActivityState } from '@/infrastructure/app-activity/app-activity.types';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';

import { FakePushGateway } from '../dev/fake-push.gateway';
import { createFakeCallMedia } from './calling/fake-call-media';
import { FakeAudioPlayer, FakeAudioRecorder } from './fake-audio';
import { createFakeFileDependencies } from './fake-files';
import { createFakeMaps } from './fake-maps';
import { FakeMicrophoneMeter } from './fake-microphone-meter';
import { createFakePermissions } from './fake-permissions';
import { fakeCacheEncryption, FakeKeyValueStorage, FakeSecretStore } from './fake-storage';

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

/** An online phone in the foreground. Pass the same object twice to simulate a restart. */
export function createFakeDependencies() {
  const appActivity = { state: createStore<AppActivityState>(() => 'active'), recordInteraction: jest.fn() };
  return {
    ...createFakeFileDependencies(),
    keyValueStorage: new FakeKeyValueStorage(),
    secretStore: new FakeSecretStore(),
    cacheEncryption: fakeCacheEncryption,
    connectivity: {
      isOnline: createStore<boolean>(() => true),
      networkType: createStore<string>(() => 'wifi'),
    },
    appActivity,
    permissions: createFakePermissions(appActivity),
    audioPlayer: new FakeAudioPlayer(),
    audioRecorder: new FakeAudioRecorder(),
    microphoneMeter: new FakeMicrophoneMeter(),
    pushGateway: new FakePushGateway(),
    maps: createFakeMaps(),
    callMedia: createFakeCallMedia(),
    createUuid: (): string => randomUUID(),
    device: { platform: Platform.OS === 'ios' ? 'ios' : 'android', name: 'Test phone' },
    deviceSecurity: {
      hasScreenLock: jest.fn(async (): Promise<boolean> => true),
      authenticateUser: jest.fn(async (_promptMessage: string): Promise<boolean> => true),
      setAppSwitcherProtection: jest.fn(async (_isEnabled: boolean) => {}),
    },
    canChangeServer: true,
  } satisfies AppDependencies;
}
