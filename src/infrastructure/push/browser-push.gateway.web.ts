import { fromByteArray } from 'base64-js';

import type { PushMessage, PushNotification } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { getLocalEndpoint } from './local-endpoint';
import type { PushAction, PushGateway, PushPermission, RegistrationOptions } from './push.types';
import { PushActionEmitter } from './push-action.emitter';
import { getWorkerRegistration, sendWorkerCommand, subscribeToWorker } from './service-worker.client.web';

/** Returns the subscription's VAPID key in base64url. */
function getServerKey({ options }: PushSubscription): string {
  const base64 = fromByteArray(new Uint8Array(options.applicationServerKey ?? []));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

async function subscribeToPush(applicationServerKey: string): Promise<PushSubscription> {
  const { pushManager } = await getWorkerRegistration();
  const subscription = await pushManager.getSubscription();
  // `subscribe` rejects while a subscription with another key exists, as after the server was set up anew.
  if (subscription && getServerKey(subscription) !== applicationServerKey) await subscription.unsubscribe();
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
}

/** The gateway of browsers. The service worker displays every notification, once for all tabs. */
export class BrowserPushGateway implements PushGateway {
  private readonly actions = new PushActionEmitter();

  constructor() {
    // A tab that a notification opened receives its action as soon as the document has loaded.
    subscribeToWorker((event) => {
      if (event.type === 'action') this.actions.emitAction(event.action);
    });
  }

  async getPermission(): Promise<PushPermission> {
    // Safari on iOS has notifications only in an app on the Home Screen.
    if (!('Notification' in window && 'serviceWorker' in navigator)) return 'denied';
    return Notification.permission === 'default' ? 'prompt' : Notification.permission;
  }

  async register(deviceId: string, options?: RegistrationOptions): Promise<string | null> {
    if ((await this.getPermission()) === 'prompt') await Notification.requestPermission();
    if ((await this.getPermission()) !== 'granted') return null;
    const serverKey = options?.config?.webPushPublicKey;
    return serverKey ? JSON.stringify(await subscribeToPush(serverKey)) : getLocalEndpoint(deviceId);
  }

  async unregister(): Promise<void> {
    const registration = await navigator.serviceWorker.getRegistration();
    if (!registration) return;
    await sendWorkerCommand({ type: 'dismiss' });
    await (await registration.pushManager.getSubscription())?.unsubscribe();
  }

  showNotification(message: PushMessage): Promise<void> {
    return sendWorkerCommand({ type: 'show', message });
  }

  dismissNotification(tag: string): Promise<void> {
    return sendWorkerCommand({ type: 'dismiss', tag });
  }

  onNotification(handler: (notification: PushNotification) => void): Unsubscribe {
    // The worker also keeps the app's files, so it is installed whether or not notifications are allowed.
    getWorkerRegistration().catch(logBackgroundError);
    return subscribeToWorker((event) => {
      if (event.type === 'notification') handler(event.notification);
    });
  }

  onAction(handler: (action: PushAction) => void): Unsubscribe {
    return this.actions.subscribe(handler);
  }
}
