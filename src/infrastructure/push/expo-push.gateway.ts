import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushMessage, PushNotification } from '@/infrastructure/api/api.generated';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { getLocalEndpoint } from './local-endpoint';
import type { PushAction, PushGateway, PushLabels, PushPermission, RegistrationOptions } from './push.types';
import { PushActionEmitter } from './push-action.emitter';
import { getPushCategory } from './push-category';

function getPushNotification({ request }: Notifications.Notification): PushNotification {
  return request.content.data as PushNotification;
}

async function storeLabels({ channelNames, buttonsByCategory }: PushLabels): Promise<void> {
  for (const [category, buttons] of Object.entries(buttonsByCategory)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      buttons.map(({ action, title }) => ({
        identifier: action,
        buttonTitle: title,
        // A closed app receives no action that leaves it in the background.
        options: { opensAppToForeground: true },
      })),
    );
  }
  if (Platform.OS !== 'android') return;
  for (const [channel, name] of Object.entries(channelNames)) {
    await Notifications.setNotificationChannelAsync(channel, {
      name,
      importance:
        channel === 'silent' ? Notifications.AndroidImportance.LOW : Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
  }
}

/** The gateway of phones. Its endpoint is the APNs or FCM token; Expo's push service is never used. */
export class ExpoPushGateway implements PushGateway {
  private readonly actions = new PushActionEmitter();

  constructor() {
    Notifications.setNotificationHandler({
      handleNotification: async (notification) => {
        // This runs only in the foreground, where the app rings by itself.
        const isShown = !['incomingCall', 'ringEnded'].includes(getPushNotification(notification).kind);
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    Notifications.addNotificationResponseReceivedListener((response) => this.handleResponse(response));
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) this.handleResponse(launchResponse);
  }

  async getPermission(): Promise<PushPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'prompt' : 'denied';
  }

  async register(deviceId: string, options?: RegistrationOptions): Promise<string | null> {
    // First, because Android shows its prompt only once the app has a channel.
    if (options?.labels) await storeLabels(options.labels);
    const isGranted =
      (await this.getPermission()) === 'granted' || (await Notifications.requestPermissionsAsync()).granted;
    if (!isGranted) return null;
    if (!options?.config?.hasRelay) return getLocalEndpoint(deviceId);
    return (await Notifications.getDevicePushTokenAsync()).data;
  }

  async unregister(): Promise<void> {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  }

  async showNotification({ tag, title, body, channel, notification }: PushMessage): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: {
        title,
        body,
        data: notification,
        categoryIdentifier: getPushCategory(notification),
        sound: channel !== 'silent',
      },
      trigger: Platform.OS === 'android' ? { channelId: channel } : null,
    });
  }

  dismissNotification(tag: string): Promise<void> {
    return Notifications.dismissNotificationAsync(tag);
  }

  onNotification(handler: (notification: PushNotification) => void): Unsubscribe {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { trigger } = notification.request;
      if (trigger && 'type' in trigger && trigger.type === 'push') handler(getPushNotification(notification));
    });
    return () => subscription.remove();
  }

  onAction(handler: (action: PushAction) => void): Unsubscribe {
    return this.actions.subscribe(handler);
  }

  private handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
    // The native module would otherwise report this response again when the JavaScript runtime restarts.
    Notifications.clearLastNotificationResponse();
    const isOpen = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    this.actions.emitAction({
      type: isOpen ? 'open' : (actionIdentifier as PushAction['type']),
      notification: getPushNotification(notification),
    });
  }
}
