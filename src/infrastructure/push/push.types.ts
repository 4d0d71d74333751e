import type { Unsubscribe } from '@/infrastructure/observable.types';

export interface PushNotification {
  kind: 'message' | 'missedCall';
  conversationId: string;
}

export interface PushAction {
  type: 'callBack' | 'videoCall';
  notification: PushNotification;
}

/** The delivery channel for notifications. */
export interface PushGateway {
  /** Resolves with the device's push endpoint, or null when the user refused notifications. */
  register(deviceId: string): Promise<string | null>;
  onNotification(handler: (notification: PushNotification) => void): Unsubscribe;
  onAction(handler: (action: PushAction) => void): Unsubscribe;
}
