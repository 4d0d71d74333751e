import type { PushMessage, PushNotification } from '@/infrastructure/api/api.generated';
import type { Unsubscribe } from '@/infrastructure/observable.types';
import { getLocalEndpoint } from '@/infrastructure/push/local-endpoint';
import type {
  PushAction,
  PushGateway,
  PushPermission,
  RegistrationOptions,
} from '@/infrastructure/push/push.types';
import { PushActionEmitter } from '@/infrastructure/push/push-action.emitter';

/** Keeps notifications in memory, and delivers the notifications and actions that a script emits. */
export class FakePushGateway implements PushGateway {
  /** `register` turns `prompt` into `granted`. */
  permission: PushPermission = 'granted';
  /** By tag. */
  readonly displayedMessages = new Map<string, PushMessage>();
  private readonly notificationHandlers = new Set<(notification: PushNotification) => void>();
  private readonly actions = new PushActionEmitter();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async register(deviceId: string, options?: RegistrationOptions): Promise<string | null> {
    if (this.permission === 'denied') return null;
    this.permission = 'granted';
    return options?.config?.hasRelay ? `fake-token-${deviceId}` : getLocalEndpoint(deviceId);
  }

  async unregister(): Promise<void> {
    this.displayedMessages.clear();
  }

  async showNotification(message: PushMessage): Promise<void> {
    this.displayedMessages.set(message.tag, message);
  }

  async dismissNotification(tag: string): Promise<void> {
    this.displayedMessages.delete(tag);
  }

  onNotification(handler: (notification: PushNotification) => void): Unsubscribe {
    this.notificationHandlers.add(handler);
    return () => this.notificationHandlers.delete(handler);
  }

  onAction(handler: (action: PushAction) => void): Unsubscribe {
    return this.actions.subscribe(handler);
  }

  emitNotification(notification: PushNotification): void {
    this.notificationHandlers.forEach((handler) => handler(notification));
  }

  emitAction(action: PushAction): void {
    this.actions.emitAction(action);
  }
}
