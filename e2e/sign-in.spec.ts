import { signIn, signOut, submitPassword } from './support/auth.actions';
import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { ORGANISATION_NAME, PASSWORD } from './support/test-organisation';
import { DESKTOP } from './support/viewports';

test('the web app names the organisation of its own origin before sign-in', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.getByText(ORGANISATION_NAME)).toBeVisible();
});

test('a member signs in with the keyboard alone', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('Clara Diaz');
  const page = await openApp(DESKTOP);

  await page.getByLabel('Username').focus();
  await page.keyboard.type(`${user.email}\n`);
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type(`${PASSWORD}\n`);
  await expect(page.getByLabel('One-time code')).toBeFocused();
  await page.keyboard.type(await organisation.server.mailbox.readOneTimeCode(user.email));

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('a link to a chat leads there after sign-in', async ({ organisation, openApp }) => {
  const chat = await createDirectChat(organisation);
  const page = await openApp({ path: chat.path });

  await signIn(page, organisation, chat.anna.user.email);

  await expect(page).toHaveURL(chat.path);
});

test('signing in again leads to Chats, not to the last screen', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('Frida Gross');
  const page = await openApp({ email: user.email, path: 'settings' });
  await signOut(page);

  await signIn(page, organisation, user.email);

  await expect(page).toHaveURL('chats');
});

test('reloading the code screen returns to sign-in', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('David Eriksen');
  const page = await openApp();
  await submitPassword(page, user.email);
  await expect(page).toHaveURL('sign-in/code');

  await page.reload();

  await expect(page.getByLabel('Username')).toBeVisible();
});

test('an account without the member role signs in and has no Chats', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('Edith Frank', { roles: ['auditor'] });

  const page = await openApp({ email: user.email });

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeHidden();
});
