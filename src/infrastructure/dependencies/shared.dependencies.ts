import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAppActivityMonitor } from '@/infrastructure/app-activity/app-activity.monitor';
import { audioPlayer } from '@/infrastructure/audio/audio.player';
import { audioRecorder } from '@/infrastructure/audio/audio.recorder';
import { createConnectivityMonitor } from '@/infrastructure/connectivity/connectivity.monitor';
import { filePicker } from '@/infrastructure/files/file.picker';
import { fileStore } from '@/infrastructure/files/file.store';
import { mediaProcessor } from '@/infrastructure/files/media.processor';
import { mapPlatform } from '@/infrastructure/maps/map.platform';
import { callMedia } from '@/infrastructure/media/call-media';
import { microphoneMeter } from '@/infrastructure/microphone-meter/microphone.meter';
import { createPermissionService } from '@/infrastructure/permissions/create-permission-service';
import { secretStore } from '@/infrastructure/storage/secret.store';

import type { AppDependencies } from './dependencies.types';

const appActivity = createAppActivityMonitor();

/** The production dependencies that phones and browsers both have. */
export const sharedDependencies = {
  keyValueStorage: AsyncStorage,
  secretStore,
  connectivity: createConnectivityMonitor(),
  appActivity,
  permissions: createPermissionService(appActivity),
  audioPlayer,
  audioRecorder,
  microphoneMeter,
  maps: mapPlatform,
  callMedia,
  createUuid: randomUUID,
  fileStore,
  filePicker,
  mediaProcessor,
} satisfies Partial<AppDependencies>;
