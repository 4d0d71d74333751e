import { createDirectChat, createNumberedBodies, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { expectDeliveryState, getBubble, getButton, sendText } from './support/messaging.actions';

let chat: DirectChat;

test.beforeEach(async ({ organisation }) => {
  chat = await createDirectChat(organisation);
});

test('a message in a new direct chat is delivered, then read once the recipient opens it', async ({
  openApp,
}) => {
  const annaPage = await openApp({ email: chat.anna.user.email });
  const benPage = await openApp({ email: chat.ben.user.email });
  await getButton(annaPage, 'New').click();
  await getButton(annaPage, 'New direct chat').click();
  await annaPage.getByPlaceholder('Name, department or extension').fill(chat.ben.user.email);
  await expect(getButton(annaPage, /Ben Carter/)).toHaveCount(1);
  await getButton(annaPage, /Ben Carter/).click();

  await sendText(annaPage, 'Draft ready');

  await expect(getButton(benPage, /Draft ready 1 unread message/)).toBeVisible();
  await expectDeliveryState(getBubble(annaPage, 'Draft ready'), 'Delivered');
  await getButton(benPage, /Draft ready/).click();
  await expectDeliveryState(getBubble(annaPage, 'Draft ready'), 'Read');
});

test('a message written offline is pending, then sent exactly once', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'On my way');
  await expectDeliveryState(getBubble(page, 'On my way'), 'Pending');

  await page.context().setOffline(false);

  await expectDeliveryState(getBubble(page, 'On my way'), 'Sent');
  expect(await chat.fetchBodies()).toEqual(['On my way']);
  const benPage = await openApp({ email: chat.ben.user.email, path: chat.path });
  await expect(getBubble(benPage, 'On my way')).toHaveCount(1);
});

test('a cold start with the server unreachable shows the history and the pending message', async ({
  openApp,
}) => {
  await chat.sendMessages(chat.ben, ['Signed copies are here']);
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  const readCache = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readCache).toContain('Ben Carter');
  await expect.poll(readCache).toContain('throughRevision');
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await sendText(page, 'Coming down');
  await expect(getBubble(page, 'Coming down')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ben Carter' })).toBeVisible();
  await expect(getBubble(page, 'Signed copies are here')).toBeVisible();
  await expectDeliveryState(getBubble(page, 'Coming down'), 'Pending');
});

test('a catch-up longer than the screen stops at the unread marker', async ({ openApp }) => {
  await chat.sendMessages(chat.anna, ['Send me the list']);
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  await expect(getBubble(page, 'Send me the list')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await chat.sendMessages(chat.ben, createNumberedBodies(40));

  await page.context().setOffline(false);

  await expect(getButton(page, 'Scroll to latest')).toBeVisible();
  await expect(page.getByText('40 unread messages')).toBeInViewport();
});

test('the document title counts the unread chats', async ({ openApp }) => {
  await chat.sendMessages(chat.ben, ['Draft ready']);
  const page = await openApp({ email: chat.anna.user.email });
  await expect(page).toHaveTitle('(1) Chats · Sotto');

  await getButton(page, /Draft ready/).click();

  await expect(page).toHaveTitle('Chats · Sotto');
});
