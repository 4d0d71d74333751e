import { captureScreen, SAMPLE_MEMBER_EMAIL } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';

test('drives and mail', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'settings/drives-and-mail' });
  await expect(page.getByRole('heading', { name: 'Halden Mail' })).toBeVisible();
  await captureScreen(page, 'settings-drives-and-mail');

  await getButton(page, 'Connect').click();
  await expect(page.getByLabel('Secret key')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'drive-connect');
});

test('attach from a drive and a mailbox', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await getButton(page, /Project Atlas/)
    .first()
    .click();
  for (const name of ['Attach', 'Halden Drive', 'Deals']) await getButton(page, name).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Project Atlas' }).click();
  await page.getByRole('checkbox', { name: 'SPA redline v7.pdf' }).click();
  await captureScreen(page, 'drive-browser');

  for (const name of ['Close', 'Attach', 'Halden Mail']) await getButton(page, name).last().click();
  const mailRow = getButton(page, /RE: Atlas/);
  await expect(mailRow).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'mailbox');

  await mailRow.click();
  await expect(getButton(page, 'Share email in chat')).toBeVisible();
  await captureScreen(page, 'mail');
});

test('plug-ins', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin/plugins' });
  await expect(page.getByRole('heading', { name: 'Halden Drive' })).toBeVisible();
  await captureScreen(page, 'admin-plugins');

  await getButton(page, 'Edit').last().click();
  await getButton(page, 'Test connection').click();
  await expect(page.getByText('The connection works.')).toBeVisible();
  await captureScreen(page, 'admin-plugin-editor');
});
