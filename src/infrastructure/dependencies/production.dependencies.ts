import { modelName } from 'expo-device';
import { Platform } from 'react-native';

import { deviceSecurity } from '@/infrastructure/device-security/device-security.service';
import { ExpoPushGateway } from '@/infrastructure/push/expo-push.gateway';
import { aesGcmEncryption } from '@/infrastructure/storage/aes-gcm.encryption';

import type { AppDependencies } from './dependencies.types';
import { sharedDependencies } from './shared.dependencies';

export const productionDependencies: AppDependencies = {
  ...sharedDependencies,
  cacheEncryption: aesGcmEncryption,
  device: { platform: Platform.OS === 'ios' ? 'ios' : 'android', name: modelName ?? undefined },
  deviceSecurity,
  pushGateway: new ExpoPushGateway(),
  canChangeServer: true,
};
