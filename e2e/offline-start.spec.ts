import type { Page } from '@playwright/test';

import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getButton } from './support/messaging.actions';
import { hideTab } from './support/notification.actions';

test.use({ serviceWorkers: 'allow' });

function getCachedUrls(page: Page) {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => url);
  });
}

async function waitUntilCached(page: Page) {
  await expect(getButton(page, /Draft ready/)).toBeVisible();
  const loadedUrls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const expectedUrls = [
    new URL('/app/', page.url()).href,
    ...loadedUrls.filter((url) => /\.(js|css|ttf)$/.test(url)),
  ];
  await expect.poll(() => getCachedUrls(page)).toEqual(expect.arrayContaining(expectedUrls));
}

let page: Page;

test.beforeEach(async ({ organisation, openApp }) => {
  const { anna, ben, sendMessages } = await createDirectChat(organisation);
  await sendMessages(anna, ['Draft ready']);
  page = await openApp({ email: ben.user.email });
  await waitUntilCached(page);
});

test('a new tab starts offline after one visit', async () => {
  await hideTab(page);
  await page.context().setOffline(true);
  // Routing also turns the browser's HTTP cache off.
  await page.context().route('**', (route) => route.abort());

  const newPage = await page.context().newPage();
  await newPage.goto('chats');

  await expect(getButton(newPage, /Draft ready/)).toBeVisible();
});

test('a reload loads a new release at once', async () => {
  await page
    .context()
    .route('**/app/chats', (route) => route.fulfill({ contentType: 'text/html', body: 'Release 2' }));

  await page.goto('chats');

  await expect(page.getByText('Release 2')).toBeVisible();
});

test('no API response is cached', async () => {
  await page.reload();
  await waitUntilCached(page);

  const cachedUrls = await getCachedUrls(page);

  expect(cachedUrls.filter((url) => !new URL(url).pathname.startsWith('/app/'))).toEqual([]);
});
