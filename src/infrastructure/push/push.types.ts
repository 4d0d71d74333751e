import type {
  PushButton,
  PushChannel,
  PushConfig,
  PushMessage,
  PushNotification,
} from '@/infrastructure/api/api.generated';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { PushCategory } from './push-category';

/** `prompt` means that the system would ask the user. */
export type PushPermission = 'granted' | 'prompt' | 'denied';

export interface PushAction {
  /** `open` is a press on the notification itself. */
  type: PushButton['action'] | 'open';
  notification: PushNotification;
}

/** The translated texts that a phone stores, for the notifications that arrive while the app is closed. */
export interface PushLabels {
  channelNames: Record<PushChannel, string>;
  buttonsByCategory: Partial<Record<PushCategory, PushButton[]>>;
}

export interface RegistrationOptions {
  labels?: PushLabels;
  /** The server's delivery channels. The device contacts no push service that this does not enable. */
  config?: PushConfig;
}

/** The delivery channel for notifications. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Asks for permission if necessary. Resolves with the device's endpoint, or null when the user refused. */
  register(deviceId: string, options?: RegistrationOptions): Promise<string | null>;
  /** Removes every notification and invalidates the endpoint. */
  unregister(): Promise<void>;
  showNotification(message: PushMessage): Promise<void>;
  dismissNotification(tag: string): Promise<void>;
  /** Calls `handler` when a push service delivers a notification while the app is running. */
  onNotification(handler: (notification: PushNotification) => void): Unsubscribe;
  /** Calls `handler` for each press, including the one that started the app. */
  onAction(handler: (action: PushAction) => void): Unsubscribe;
}
