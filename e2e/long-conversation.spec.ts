import type { Page, Route } from '@playwright/test';

import { createDirectChat, createNumberedBodies, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getBubble, getButton, scrollUntilInViewport } from './support/messaging.actions';

const MESSAGE_COUNT = 250;
const MAX_MOUNTED_ROW_COUNT = 80;
let chat: DirectChat;

test.beforeAll(async ({ organisation }) => {
  chat = await createDirectChat(organisation);
  await chat.sendMessages(chat.anna, createNumberedBodies(MESSAGE_COUNT));
});

async function scrollToBubble(page: Page, text: string, deltaY: number) {
  await page.getByRole('log').hover();
  await scrollUntilInViewport(getBubble(page, text), deltaY);
}

test('an older page loads without moving the visible messages', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  const olderPageRoute = new Promise<Route>(
    (resolve) => void page.route(/beforeSequence/, resolve, { times: 1 }),
  );
  await expect(getBubble(page, 'Item 250.')).toBeInViewport();
  await scrollToBubble(page, 'Item 201.', -5000);
  const anchor = page.getByText('Item 201.');
  await anchor.hover({ trial: true });
  const initialBox = (await anchor.boundingBox())!;

  await (await olderPageRoute).continue();

  await expect(getBubble(page, 'Item 200.')).toBeInViewport();
  await expect
    .poll(async () => Math.abs((await anchor.boundingBox())!.y - initialBox.y))
    .toBeLessThanOrEqual(1);
});

test('the mounted rows stay bounded after paging to the first message', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  await expect(getBubble(page, 'Item 250.')).toBeInViewport();

  await scrollToBubble(page, 'Item 1.', -5000);

  expect(await page.getByRole('article').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a search result opens at its message', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email });

  await page.getByRole('searchbox').fill('item 77');
  await getButton(page, /Item 77/).click();

  await expect(getBubble(page, 'Item 77.')).toBeInViewport();
});

test('newer pages load below a message that was opened directly', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: `${chat.path}?sequence=120` });
  await expect(getBubble(page, 'Item 120.')).toBeInViewport();

  await scrollToBubble(page, 'Item 250.', 5000);

  await expect(getButton(page, 'Scroll to latest')).toBeHidden();
});

test('"Scroll to latest" returns from an old message to the newest', async ({ openApp }) => {
  const page = await openApp({ email: chat.anna.user.email, path: `${chat.path}?sequence=20` });

  await getButton(page, 'Scroll to latest').click();

  await expect(getBubble(page, 'Item 250.')).toBeInViewport();
});
