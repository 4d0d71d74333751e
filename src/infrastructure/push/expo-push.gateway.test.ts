import * as ExpoNotifications from 'expo-notifications';

import { ExpoPushGateway } from './expo-push.gateway';
import type { PushLabels } from './push.types';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
const Notifications = jest.mocked(ExpoNotifications);

const MISSED_CALL = { kind: 'missedCall', callId: 'call', callerId: 'caller' };
const LABELS: PushLabels = {
  channelNames: { messages: 'Messages', calls: 'Calls', meetings: 'Meetings', silent: 'Without sound' },
  buttonsByKind: { missedCall: [{ action: 'callBack', title: 'Call back' }] },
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

  gateway.onAction(handler)();
  gateway.onAction(handler);

  expect(handler.mock.calls).toEqual([[{ type: 'callBack', notification: MISSED_CALL }]]);
});

it('discards a press that found no signed-in member for 30 s', () => {
  jest.useFakeTimers();
  const gateway = launchWithAction('callBack');
  const handler = jest.fn();

  jest.advanceTimersByTime(30_000);
  gateway.onAction(handler);

  expect(handler).not.toHaveBeenCalled();
});
