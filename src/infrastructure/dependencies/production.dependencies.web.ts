import { osName } from 'expo-device';

import { BrowserPushGateway } from '@/infrastructure/push/browser-push.gateway.web';

import type { AppDependencies } from './dependencies.types';
import { sharedDependencies } from './shared.dependencies';

/** Reads `#token=…` and removes it from the address bar and the history entry, before navigation starts. */
function consumePasswordToken(): string | undefined {
  const token = new URLSearchParams(location.hash.slice(1)).get('token');
  if (!token) return undefined;
  history.replaceState(null, '', location.pathname);
  // A second link opened in this tab differs only in its fragment, which does not load the page again.
  window.addEventListener('hashchange', ({ newURL }) => {
    history.replaceState(null, '', newURL);
    location.reload();
  });
  return token;
}

export const productionDependencies: AppDependencies = {
  ...sharedDependencies,
  device: { platform: 'web', name: osName || undefined },
  pushGateway: new BrowserPushGateway(),
  // The server delivers the web build, so the origin is the organisation's server.
  defaultServerUrl: location.origin,
  canChangeServer: false,
  passwordToken: consumePasswordToken(),
};
