import { previewImport } from '../support/admin.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const SECTIONS = [
  { section: 'members', heading: 'Members' },
  { section: 'groups', heading: 'Groups' },
  { section: 'archiving', heading: 'Archiving' },
  { section: 'telephony', heading: 'Telephony' },
  { section: 'services', heading: 'Services' },
  { section: 'organisation', heading: 'Organisation' },
  { section: 'audit-log', heading: 'Audit log' },
];

for (const { section, heading } of SECTIONS) {
  test(`admin ${section}`, async ({ organisation, openApp }) => {
    const page = await openApp({ email: organisation.admin.user.email, path: `admin/${section}` });
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `admin-${section}`);
  });
}

test('admin member editor', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await page.getByText('Aisha Rahman').filter({ visible: true }).click();
  await page.getByRole('button', { name: 'Save' }).click({ trial: true });
  await captureScreen(page, 'admin-member-editor');
});

test('admin import', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await previewImport(page, [
    'Name;Email;Extension',
    'Lena Vogel;lena.vogel@halden.example;2160',
    'Marco Conti;marco.conti@halden.example;2160',
    'Nadia Petrova;nadia.petrova;2162',
  ]);
  await expect(page.getByText('2 with errors')).toBeVisible();
  await captureScreen(page, 'admin-import');
});
