import { randomUUID } from 'node:crypto';

import { waitUntilConnected } from './support/auth.actions';
import { CALL_TEST_OPTIONS } from './support/call.actions';
import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getBubble, getButton } from './support/messaging.actions';
import {
  deliverPush,
  getNotifications,
  getServiceWorker,
  hideTab,
  pressNotification,
  pressNotificationWithoutTab,
} from './support/notification.actions';

test.use({
  ...CALL_TEST_OPTIONS,
  permissions: ['notifications', ...CALL_TEST_OPTIONS.permissions],
  serviceWorkers: 'allow',
});

test('a call that is missed after 45 s can be returned from its notification', async ({
  organisation,
  openApp,
}) => {
  test.slow();
  const { anna, ben, path } = await createDirectChat(organisation);
  const annaPage = await openApp({ email: anna.user.email, path });
  const benPage = await openApp({ email: ben.user.email, path: 'chats' });
  const worker = await getServiceWorker(benPage);
  await waitUntilConnected(ben);
  await hideTab(benPage);

  await getButton(annaPage, 'Voice call').click();

  await expect
    .poll(() => getNotifications(worker))
    .toEqual([{ title: 'Anna Berg', body: 'Incoming voice call', buttons: ['Answer', 'Decline'] }]);
  await expect
    .poll(() => getNotifications(worker), { timeout: 60_000 })
    .toEqual([{ title: 'Anna Berg', body: 'Missed voice call', buttons: ['Call back', 'Video call'] }]);
  await annaPage.goto('calls');
  await expect(annaPage.getByRole('button', { name: /Ben Carter.*missed/i })).toBeVisible();

  await pressNotification(worker, 'Call back');

  await expect(annaPage.getByText('Incoming voice call')).toBeVisible();
  await expect(benPage).toHaveURL(/chats$/);
});

test('"Video call" on a pushed notification starts the app and rings the caller', async ({
  organisation,
  openApp,
}) => {
  const { anna, ben } = await createDirectChat(organisation);
  const annaSocket = await organisation.connectSocket(anna);
  const ring = new Promise((resolve) => annaSocket.subscribe('call:ring', resolve));
  const page = await openApp({ email: ben.user.email });
  const worker = await getServiceWorker(page);
  await page.goto('about:blank');
  const callId = randomUUID();
  await deliverPush(page, organisation.server.url, {
    notification: { kind: 'missedCall', callId, callerId: anna.user.id },
    tag: callId,
    title: 'Sotto',
    body: 'Missed call',
    channel: 'calls',
    buttons: [{ action: 'videoCall', title: 'Video call' }],
  });
  await expect.poll(() => getNotifications(worker)).toHaveLength(1);

  await pressNotificationWithoutTab(worker, 'Video call', () => page.goto(''));

  expect(await ring).toMatchObject({ kind: 'video', initiatorId: ben.user.id });
});

test('a message notification opens its chat', async ({ organisation, openApp }) => {
  const { anna, ben, sendMessages } = await createDirectChat(organisation);
  const page = await openApp({ email: ben.user.email });
  const worker = await getServiceWorker(page);
  await waitUntilConnected(ben);
  await sendMessages(anna, ['Draft ready']);
  await expect
    .poll(() => getNotifications(worker))
    .toEqual([{ title: 'Anna Berg', body: 'Draft ready', buttons: [] }]);

  await pressNotification(worker);

  await expect(getBubble(page, 'Draft ready')).toBeVisible();
});

test('reading a chat removes its notification', async ({ organisation, openApp }) => {
  const { anna, ben, sendMessages } = await createDirectChat(organisation);
  const page = await openApp({ email: ben.user.email });
  const worker = await getServiceWorker(page);
  await waitUntilConnected(ben);
  await sendMessages(anna, ['Draft ready']);
  await expect.poll(() => getNotifications(worker)).toHaveLength(1);

  await getButton(page, /Anna Berg/).click();

  await expect.poll(() => getNotifications(worker)).toEqual([]);
});
