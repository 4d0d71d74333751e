import type { Unsubscribe } from '@/infrastructure/observable.types';
import type { PushAction, PushGateway, PushNotification } from '@/infrastructure/push/push.types';

/** Accepts every registration and delivers the notifications and actions that a script emits. */
export class FakePushGateway implements PushGateway {
  private readonly notificationHandlers = new Set<(notification: PushNotification) => void>();
  private readonly actionHandlers = new Set<(action: PushAction) => void>();

  register(deviceId: string): Promise<string> {
    return Promise.resolve(`fake-push://${deviceId}`);
  }

  onNotification(handler: (notification: PushNotification) => void): Unsubscribe {
    this.notificationHandlers.add(handler);
    return () => this.notificationHandlers.delete(handler);
  }

  onAction(handler: (action: PushAction) => void): Unsubscribe {
    this.actionHandlers.add(handler);
    return () => this.actionHandlers.delete(handler);
  }

  emitNotification(notification: PushNotification): void {
    this.notificationHandlers.forEach((handler) => handler(notification));
  }

  emitAction(action: PushAction): void {
    this.actionHandlers.forEach((handler) => handler(action));
  }
}
