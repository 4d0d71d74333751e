import { expect, test } from './support/fixtures';
import { SAMPLE_MEMBER_EMAIL } from './support/sample-firm';

test.use({ hasSampleData: true });

test('a chat whose unread message follows a tall bubble opens with that message in view', async ({
  openApp,
}) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });

  await page.getByRole('button', { name: /Jonas Weber/ }).click();

  await expect(page.getByText('1 unread message', { exact: true })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Play voice message' })).toBeInViewport({ ratio: 1 });
});
