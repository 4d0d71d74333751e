import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, LONG_NAME, patchResponse, rejectRequests } from '../support/load-states';
import { getButton } from '../support/messaging.actions';

const SECTIONS = [
  { section: 'members', heading: 'Members', apiPath: '/admin/users' },
  { section: 'groups', heading: 'Groups', apiPath: '/admin/conversations' },
  { section: 'archiving', heading: 'Archiving', apiPath: '/admin/conversations' },
  { section: 'plugins', heading: 'Plug-ins', apiPath: '/admin/plugins' },
  { section: 'telephony', heading: 'Telephony', apiPath: '/admin/telephony' },
  { section: 'services', heading: 'Services', apiPath: '/admin/services' },
  { section: 'audit-log', heading: 'Audit log', apiPath: '/audit-log' },
] as const;

for (const { section, heading, apiPath } of SECTIONS) {
  test(`admin ${section}`, async ({ organisation, openApp }) => {
    const page = await openApp({ email: organisation.admin.user.email, path: `admin/${section}` });
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `admin-${section}`);
    await captureLoadStates(page, `admin-${section}`, apiPath);
  });
}

test('admin without conversations', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await patchResponse(page, '/admin/conversations', () => ({ items: [], totalCount: 0 }));
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(page.getByText('No groups yet')).toBeVisible();
  await captureScreen(page, 'admin-groups-empty');

  await page.getByRole('tab', { name: 'Archiving' }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'admin-archiving-empty');
});

test('admin without permission', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await rejectRequests(page, '/admin/conversations', 403, 'forbidden');
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(page.getByText('You don’t have permission')).toBeVisible();
  await captureScreen(page, 'admin-groups-denied');
});

test('admin group editor', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin/groups' });
  await page.getByText('Credit Committee').filter({ visible: true }).click();
  await getButton(page, 'Add members').click({ trial: true });
  await captureScreen(page, 'admin-group-editor');

  await getButton(page, 'Close').click();
  await getButton(page, 'New group').click();
  await page.getByLabel('Group name').fill('Project Birch');
  await page.getByRole('checkbox', { name: 'Aisha Rahman' }).click();
  await captureScreen(page, 'admin-group-new');
});

test('admin archiving with long names', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await patchResponse(page, '/admin/conversations', ({ items }) => ({
    items: items.map((item) => ({ ...item, name: `${item.name}, ${LONG_NAME}` })),
  }));
  await page.getByRole('tab', { name: 'Archiving' }).click();
  const archivingSwitch = page.getByRole('switch', { name: LONG_NAME, checked: false }).first();
  await expect(archivingSwitch).toBeVisible();
  await captureScreen(page, 'admin-archiving-long');

  await archivingSwitch.click();
  await getButton(page, 'Turn archiving on').click({ trial: true });
  await captureScreen(page, 'admin-archiving-confirmation');
});

test('admin telephony with an exchange', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await patchResponse(page, '/admin/telephony', () => ({
    state: 'registered' as const,
    exchange: { url: 'sips:pbx.halden.example', username: 'sotto', isSecure: true, maxCallCount: 10 },
    activeCallCount: 2,
    numberPatterns: ['3XXX', '+41!', '+44!'],
  }));
  await page.getByRole('tab', { name: 'Telephony' }).click();
  await expect(page.getByText('2 of 10')).toBeVisible();
  await captureScreen(page, 'admin-telephony-connected');
});

test('admin organisation', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin/organisation' });
  await expect(page.getByRole('heading', { name: 'Organisation' })).toBeVisible();
  await captureScreen(page, 'admin-organisation');

  await page.getByLabel('Organisation name').fill('Halden Group');
  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await captureScreen(page, 'admin-organisation-offline');
});
