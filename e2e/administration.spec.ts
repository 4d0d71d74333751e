import { previewImport } from './support/admin.actions';
import { expect, test } from './support/fixtures';
import { DESKTOP } from './support/viewports';

test('an admin imports a file as a spreadsheet saved it', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await page.getByRole('searchbox', { name: 'Name, email or extension' }).fill('Moneypenny');

  await previewImport(page, [
    '\uFEFFJoiners;;',
    'EXTENSION;name;E-Mail',
    ';;',
    '007;Zoë Moneypenny;zm@halden.example',
  ]);
  await page.getByRole('button', { name: 'Import and invite 1 member' }).click();

  await expect(page.getByRole('button', { name: /Zoë Moneypenny.*007.*Invited/ })).toBeVisible();
});

test('a group that an admin creates appears in the Chats of its member', async ({
  organisation,
  openApp,
}) => {
  const { user } = await organisation.createMember('Greta Lindqvist');
  const memberPage = await openApp({ email: user.email });
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin/groups' });

  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByLabel('Group name').fill('Credit committee');
  await page.getByRole('dialog').getByRole('searchbox').fill('Lindqvist');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Greta Lindqvist' }).click();
  await page.getByRole('button', { name: 'Create group' }).click();

  await expect(memberPage.getByRole('button', { name: 'Credit committee' })).toBeVisible();
});

test('signing out all devices ends the session and enters the audit log', async ({
  organisation,
  openApp,
}) => {
  const { user } = await organisation.createMember('Hugo Marchetti');
  const memberPage = await openApp({ email: user.email });
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin', ...DESKTOP });
  await page.getByRole('searchbox', { name: 'Name, email or extension' }).fill('Marchetti');
  await expect(page.getByRole('row', { name: '@halden.example' })).toHaveCount(1);

  await page.getByRole('row', { name: 'Hugo Marchetti' }).click();
  await page.getByRole('button', { name: 'Sign out all devices' }).click();
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();

  await expect(memberPage.getByLabel('Username')).toBeVisible();
  await page.goto('admin/audit-log');
  await expect(page.getByText('Amara Okafor signed Hugo Marchetti out on all devices')).toBeVisible();
});

for (const roles of [['member', 'admin'], ['admin']] as const) {
  test(`a section survives a reload with the roles ${roles.join(' and ')}`, async ({
    organisation,
    openApp,
  }) => {
    const { user } = await organisation.createMember('Ida Novak', { roles: [...roles] });
    const page = await openApp({ email: user.email, path: 'admin' });
    await page.getByRole('tab', { name: 'Archiving' }).click();
    await expect(page).toHaveURL('admin/archiving');

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Archiving' })).toBeVisible();
  });
}

test('a member who opens the address of Admin gets Chats', async ({ organisation, openApp }) => {
  const { user } = await organisation.createMember('Jan Visser');

  const page = await openApp({ email: user.email, path: 'admin' });

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});
