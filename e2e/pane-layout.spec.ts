import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';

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
