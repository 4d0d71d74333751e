import { productionDependencies } from '@/infrastructure/dependencies/production.dependencies';
import { registerApp } from '@/register-app';

import { getDevHostname } from './dev-hostname';
import { FakePushGateway } from './fake-push.gateway';

const pushGateway = new FakePushGateway();
// Lets the debugger's console script notifications: `fakePush.emitNotification({ ... })`.
Object.assign(globalThis, { fakePush: pushGateway });

registerApp({
  ...productionDependencies,
  pushGateway,
  defaultServerUrl: `http://${getDevHostname()}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
  canChangeServer: true,
});
