import { fillNewPassword, signIn } from './support/auth.actions';
import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { PASSWORD } from './support/test-organisation';

test('choosing German changes the labels at once and leaves messages as written', async ({
  organisation,
  openApp,
}) => {
  const { anna, ben, sendMessages } = await createDirectChat(organisation);
  await sendMessages(ben, ['Draft ready']);
  const page = await openApp({ email: anna.user.email, path: 'settings' });

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
  await page.getByRole('button', { name: 'Zurück' }).click();
  await expect(page.getByRole('tab', { name: 'Kontakte' })).toBeVisible();
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(page.getByText('Draft ready')).toBeVisible();
});

test('the first launch follows the language of the browser', async ({ openApp }) => {
  const page = await openApp({ locale: 'de-AT' });

  await expect(page.getByRole('heading', { name: 'Anmelden' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('the dark appearance overrides a light system and survives a reload', async ({
  organisation,
  openApp,
}) => {
  const { user } = await organisation.createMember('Sven Tell');
  const page = await openApp({ email: user.email, path: 'settings/appearance', colorScheme: 'light' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('signing out another device ends its session', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('Tara Ulrich');
  const otherPage = await openApp({ email: user.email });
  const page = await openApp({ email: user.email, path: 'settings/security' });

  await page.getByRole('button', { name: 'Sign out Web browser' }).click();
  await page.getByRole('button', { name: 'Sign out device' }).click();

  await expect(otherPage.getByText('This device was signed out.')).toBeVisible();
});

test('after a password change, another device has to sign in with the new password', async ({
  organisation,
  openApp,
}) => {
  const newPassword = 'seven amber ledger pages';
  const { user } = await organisation.createMember('Uma Vogel');
  const otherPage = await openApp({ email: user.email });
  const page = await openApp({ email: user.email, path: 'settings/security/password' });

  await page.getByLabel('Current password').fill(PASSWORD);
  await fillNewPassword(page, newPassword);
  await page.getByRole('button', { name: 'Save' }).click();
  await signIn(otherPage, organisation, user.email, newPassword);

  await expect(otherPage.getByRole('heading', { name: 'Chats' })).toBeVisible();
});
