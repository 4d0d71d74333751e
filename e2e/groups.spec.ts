import { waitUntilConnected } from './support/auth.actions';
import { createGroup } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getBubble, getButton, sendText } from './support/messaging.actions';
import { DESKTOP } from './support/viewports';

test('a new group reaches its members at once', async ({ organisation, openApp }) => {
  const anna = await organisation.createMember('Anna Berg');
  const greta = await organisation.createMember('Greta Lund');
  const gretaPage = await openApp({ email: greta.user.email });
  const page = await openApp({ email: anna.user.email, path: 'chats/new-group' });
  await waitUntilConnected(greta);

  await page.getByLabel('Group name').fill('Project Birch');
  await page.getByPlaceholder('Name, department or extension').fill(greta.user.email);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Greta Lund' }).click();
  await getButton(page, 'Create').click();
  await sendText(page, 'Welcome');

  await getButton(gretaPage, /Project Birch/).click();
  await expect(getBubble(gretaPage, 'Welcome')).toContainText('Anna Berg');
});

test('a removed member loses the open group at once', async ({ organisation, openApp }) => {
  const anna = await organisation.createMember('Anna Berg');
  const ben = await organisation.createMember('Ben Carter');
  const { path } = await createGroup(organisation, 'Project Birch', anna, [ben]);
  const benPage = await openApp({ email: ben.user.email, path });
  await expect(benPage.getByRole('heading', { name: 'Project Birch' })).toBeVisible();
  const page = await openApp({ email: anna.user.email, path, ...DESKTOP });

  await getButton(page, /Ben Carter/).click();
  await getButton(page, 'Remove from group').click();
  await expect(page.getByText('Remove Ben Carter?')).toBeVisible();
  await getButton(page, 'Remove from group').click();

  await expect(benPage.getByText('This chat isn’t available')).toBeVisible();
});

test('opening another pane beside an unsaved group asks first, then continues', async ({
  organisation,
  openApp,
}) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'chats/new-group', ...DESKTOP });
  await page.getByLabel('Group name').fill('Project Birch');

  await getButton(page, 'Your profile').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});
