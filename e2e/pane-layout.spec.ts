import { createDirectChat, createNumberedBodies } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getBubble } from './support/messaging.actions';
import { SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './support/viewports';

test('the list pane has its full width on a tablet and shrinks in a narrower window', async ({
  organisation,
  openApp,
}) => {
  const { anna } = await createDirectChat(organisation);
  const page = await openApp({ email: anna.user.email, viewport: { width: 820, height: 1180 } });
  const listPane = page.getByRole('region', { name: 'Chats' });
  await expect(listPane).toHaveCSS('width', '350px');

  await page.setViewportSize({ width: 640, height: 1180 });

  await expect(listPane).toHaveCSS('width', '290px');
});

test('a thread stays at its end when the window becomes narrower than the rail and the list pane', async ({
  organisation,
  openApp,
}) => {
  const chat = await createDirectChat(organisation);
  await chat.sendMessages(chat.anna, createNumberedBodies(40));
  const page = await openApp({ email: chat.anna.user.email, path: chat.path, viewport: TABLET_VIEWPORT });
  await expect(getBubble(page, 'Item 40.')).toBeInViewport();
  await getBubble(page, 'Item 40.').hover({ trial: true });

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);

  await expect(page.getByRole('region', { name: 'Chats' })).toBeHidden();
  await expect(getBubble(page, 'Item 40.')).toBeInViewport();
});
