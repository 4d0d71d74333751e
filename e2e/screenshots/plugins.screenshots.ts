import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, LONG_NAME, patchResponse, rejectRequests } from '../support/load-states';
import { getBubble, getButton, openMenu } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

function openSampleChat(page: Page) {
  return getButton(page, /Project Atlas/)
    .first()
    .click();
}

async function openPlugin(page: Page, name: string) {
  await openSampleChat(page);
  await getButton(page, 'Attach').click();
  await getButton(page, name).click();
}

test('drives and mail', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'settings/drives-and-mail' });
  await expect(page.getByRole('heading', { name: 'Halden Mail' })).toBeVisible();
  await captureScreen(page, 'settings-drives-and-mail');

  await getButton(page, 'Connect').click();
  await expect(page.getByLabel('Secret key')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'drive-connect');

  await patchResponse(page, '/plugins', () => ({ items: [] }));
  await page.reload();
  await expect(page.getByText('No drive or mailbox yet')).toBeVisible();
  await captureScreen(page, 'settings-drives-and-mail-empty');

  await captureLoadStates(page, 'settings-drives-and-mail', '/plugins');
});

test('attach from a drive and a mailbox', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await openPlugin(page, 'Halden Drive');
  await getButton(page, 'Deals').click();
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

test('a drive that does not load', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await captureLoadStates(page, 'drive-browser', '/plugins/drives/{provider}/entries', () =>
    openPlugin(page, 'Halden Drive'),
  );
});

test('a mailbox that does not load', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await captureLoadStates(page, 'mailbox', '/plugins/mail/mailboxes', () => openPlugin(page, 'Halden Mail'));
});

test('drive directories that are long, forbidden and empty', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  const apiPath = '/plugins/drives/{provider}/entries';
  await patchResponse(page, apiPath, ({ items }) => ({
    items: items.map((item) => ({ ...item, name: `${item.name}, ${LONG_NAME}` })),
  }));
  await openPlugin(page, 'Halden Drive');
  await getButton(page, /^Deals/).click({ trial: true });
  await captureScreen(page, 'drive-browser-long');

  await rejectRequests(page, apiPath, 403, 'plugin_access_denied');
  await getButton(page, /^Deals/).click();
  await expect(page.getByText('You can’t open this folder')).toBeVisible();
  await captureScreen(page, 'drive-browser-denied');

  await patchResponse(page, apiPath, () => ({ items: [] }));
  await getButton(page, 'Retry').click();
  await expect(page.getByText('This folder is empty')).toBeVisible();
  await captureScreen(page, 'drive-browser-empty');
});

for (const { name, action, submit } of [
  { name: 'drive-save', action: 'Save to drive', submit: 'Save here' },
  { name: 'mail-send', action: 'Send by email', submit: 'Send email' },
]) {
  test(action, async ({ openApp }) => {
    const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
    await openSampleChat(page);
    const fileName = getBubble(page, 'SPA redline').getByText('SPA redline').last();
    await fileName.click({ trial: true });
    await openMenu(fileName, action);
    await getButton(page, action).click();
    await getButton(page, submit).click({ trial: true });
    await captureScreen(page, name);
  });
}

test('plug-in editor', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin/plugins' });
  await getButton(page, 'Edit').last().click();
  await getButton(page, 'Test connection').click();
  await expect(page.getByText('The connection works.')).toBeVisible();
  await captureScreen(page, 'admin-plugin-editor');
});
