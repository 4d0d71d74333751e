import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ExpoPushGateway } from './expo-push.gateway';
import type { PushLabels } from './push.types';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  AndroidNotificationVisibility: {},
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
const Notifications = jest.mocked(ExpoNotifications);

const MISSED_CALL = { kind: 'missedCall', callId: 'call', callerId: 'caller' };
const LABELS: PushLabels = {
  channelNames: { messages: 'Messages', calls: 'Calls', meetings: 'Meetings', silent: 'Without sound' },
  buttonsByCategory: { missedCall: [{ action: 'callBack', title: 'Call back' }] },
};

function setGranted(granted: boolean) {
  const status = { granted, canAskAgain: false } as ExpoNotifications.NotificationPermissionsStatus;
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  Notifications.requestPermissionsAsync.mockResolvedValue(status);
}

function launchWithAction(actionIdentifier: string) {
  const content = { data: MISSED_CALL } as Partial<ExpoNotifications.NotificationContent>;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier,
    notification: { request: { content } } as ExpoNotifications.Notification,
  });
  return new ExpoPushGateway();
}

beforeEach(() => {
  jest.clearAllMocks();
  setGranted(true);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });
});

it('resolves with null when the user refuses', async () => {
  setGranted(false);

  expect(await new ExpoPushGateway().register('device')).toBeNull();
});

it('asks neither Apple nor Google for a token while the server has no relay', async () => {
  await new ExpoPushGateway().register('device', { config: { hasRelay: false, webPushPublicKey: null } });

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it('resolves with the native token for a relay', async () => {
  const config = { hasRelay: true, webPushPublicKey: null };

  expect(await new ExpoPushGateway().register('device', { config })).toBe('native-token');
});

it('registers buttons that open the app', async () => {
  await new ExpoPushGateway().register('device', { labels: LABELS });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('missedCall', [
    { identifier: 'callBack', buttonTitle: 'Call back', options: { opensAppToForeground: true } },
  ]);
});

it('delivers the press that started the app once', () => {
  const gateway = launchWithAction('callBack');
  const handler = jest.fn();

  const unsubscribe = gateway.onAction(handler);
  unsubscribe();
  gateway.onAction(handler);

  expect(handler.mock.calls).toEqual([[{ type: 'callBack', notification: MISSED_CALL }]]);
});

it('discards a press that has had no handler for 30 s', () => {
  jest.useFakeTimers();
  const gateway = launchWithAction('callBack');
  const handler = jest.fn();

  jest.advanceTimersByTime(30_000);
  gateway.onAction(handler);

  expect(handler).not.toHaveBeenCalled();
});

it('delivers a press on the notification itself as open', () => {
  const handler = jest.fn();

  launchWithAction(Notifications.DEFAULT_ACTION_IDENTIFIER).onAction(handler);

  expect(handler).toHaveBeenCalledWith({ type: 'open', notification: MISSED_CALL });
});

it.each([
  ['incomingCall', false],
  ['missedCall', true],
])('shows a banner for %s in the foreground: %s', async (kind, shouldShowBanner) => {
  new ExpoPushGateway();
  const content = { data: { ...MISSED_CALL, kind } } as Partial<ExpoNotifications.NotificationContent>;
  const [handler] = Notifications.setNotificationHandler.mock.lastCall!;

  const behavior = await handler!.handleNotification({
    request: { content },
  } as ExpoNotifications.Notification);

  expect(behavior).toMatchObject({ shouldShowBanner });
});

it('shows a missed phone call in its own category, under the id of the call', async () => {
  await new ExpoPushGateway().showNotification({
    notification: { kind: 'missedCall', callId: 'call', callerId: null },
    tag: 'call',
    title: 'Unknown number',
    body: 'Missed voice call',
    channel: 'calls',
    buttons: [],
  });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: 'call',
      content: { categoryIdentifier: 'missedPhoneCall' },
      trigger: Platform.OS === 'android' ? { channelId: 'calls' } : null,
    },
  ]);
});

it("creates Android's channels before it asks for permission", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setGranted(false);

  await new ExpoPushGateway().register('device', { labels: LABELS });

  const { HIGH, LOW } = Notifications.AndroidImportance;
  expect(Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls)).toMatchObject({
    calls: { name: 'Calls', importance: HIGH },
    silent: { name: 'Without sound', importance: LOW },
  });
});
