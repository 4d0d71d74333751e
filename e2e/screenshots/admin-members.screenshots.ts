import { previewImport } from '../support/admin.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { LONG_EMAIL, LONG_NAME, patchResponse } from '../support/load-states';
import { getButton } from '../support/messaging.actions';

test('admin member filters', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await page.getByRole('searchbox', { name: 'Name, email or extension' }).fill('Moneypenny');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'admin-members-empty');

  await getButton(page, 'Any role').click();
  await page.getByRole('radio', { name: 'Auditor' }).click({ trial: true });
  await captureScreen(page, 'admin-members-filter');
});

test('admin member editor', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await page.getByText('Aisha Rahman').filter({ visible: true }).click();
  await getButton(page, 'Save').click({ trial: true });
  await captureScreen(page, 'admin-member-editor');

  for (const name of ['Close', 'New member', 'Create and invite']) await getButton(page, name).click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen(page, 'admin-member-editor-error');
});

test('admin members with long names', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin/groups' });
  const department = 'Mergers, Acquisitions and Structured Corporate Finance';
  await patchResponse(page, '/admin/users', ({ items }) => ({
    items: items.map((item) => ({ ...item, displayName: LONG_NAME, email: LONG_EMAIL, department })),
    statusCounts: { active: 12_480, invited: 1350, inactive: 2016 },
  }));
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScreen(page, 'admin-members-long');

  await page.getByText(LONG_NAME).first().click();
  await getButton(page, 'Reset password').click({ trial: true });
  await captureScreen(page, 'admin-member-editor-long');
});

test('admin import', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin' });
  await getButton(page, 'Import').click();
  await getButton(page, 'Choose a file').click({ trial: true });
  await captureScreen(page, 'admin-import-instructions');

  await getButton(page, 'Close').click();
  const validLines = ['Name;Email;Extension', 'Lena Vogel;lena.vogel@halden.example;2160'];
  await previewImport(page, validLines);
  await expect(getButton(page, 'Import and invite 1 member')).toBeVisible();
  await captureScreen(page, 'admin-import');

  await getButton(page, 'Close').click();
  await previewImport(page, [
    ...validLines,
    'Marco Conti;marco.conti@halden.example;2160',
    'Nadia Petrova;nadia.petrova;2162',
  ]);
  await expect(page.getByText('2 with errors')).toBeVisible();
  await captureScreen(page, 'admin-import-error');
});
