import { signIn } from './support/auth.actions';
import { expect, test } from './support/fixtures';

test.use({ organisationKey: 'first-sign-in' });

test('a member of a new organisation signs in to empty Chats and finds both members in Contacts', async ({
  organisation,
  openApp,
}) => {
  const anna = await organisation.createMember('Anna Berg');
  await organisation.createMember('Ben Carter');
  const page = await openApp();

  await signIn(page, organisation, anna.user.email);

  await expect(page.getByText('No conversations yet – start one.')).toBeVisible();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByRole('button', { name: 'Anna Berg' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ben Carter' })).toBeVisible();
});
