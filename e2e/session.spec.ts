import { signIn, signOut, waitUntilConnected } from './support/auth.actions';
import { expect, test } from './support/fixtures';

test('a deactivated member is signed out at once and told why', async ({ organisation, openApp }) => {
  const member = await organisation.createMember('Ivan Jansen');
  const page = await openApp({ email: member.user.email });
  await expect(page.getByText('No conversations yet – start one.')).toBeVisible();
  await waitUntilConnected(member);

  await organisation.admin.api.patch('/admin/users/{id}', {
    path: { id: member.user.id },
    body: { active: false },
  });

  await expect(page.getByText('Your account has been deactivated.')).toBeVisible();
});

test('signing out leaves nothing in the browser', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('Karin Lund');
  const page = await openApp({ email: user.email, path: 'settings' });

  await signOut(page);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('signing out removes the device from the account', async ({ organisation, openApp }) => {
  const { user, api, deviceId } = await organisation.createMember('Leo Marsh');
  const page = await openApp({ email: user.email, path: 'settings' });

  await signOut(page);

  await expect.poll(() => api.get('/auth/devices')).toMatchObject({ items: [{ id: deviceId }] });
});

test('signing out in one tab signs out the other', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('Maya Novak');
  const firstTab = await openApp({ email: user.email });
  await expect(firstTab.getByRole('heading', { name: 'Chats' })).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('settings');
  await expect(secondTab.getByRole('heading', { name: 'Settings' })).toBeVisible();
  // Offline, the server cannot be the one that ends the first tab's session.
  await firstTab.context().setOffline(true);

  await signOut(secondTab);

  await expect(firstTab.getByText('Server not reachable')).toBeVisible();
});

test('the next member to sign in on the same browser starts in Chats', async ({ organisation, openApp }) => {
  const previousMember = await organisation.createMember('Nils Olsen');
  const nextMember = await organisation.createMember('Olga Petrova');
  const page = await openApp({ email: previousMember.user.email, path: 'settings' });
  await signOut(page);

  await signIn(page, organisation, nextMember.user.email);

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});
