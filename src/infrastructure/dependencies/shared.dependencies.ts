import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAppActivityMonitor } from '@/infrastructure/app-activity/app-activity.monitor';
import { createConnectivityMonitor } from '@/infrastructure/connectivity/connectivity.monitor';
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
  createUuid: randomUUID,
} satisfies Partial<AppDependencies>;
