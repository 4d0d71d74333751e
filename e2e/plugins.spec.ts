import { text as readText } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { createDirectChat, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getBubble, getButton, openMessageActions, submitPreview } from './support/messaging.actions';
import { SamplePlugins } from './support/sample-plugins';

const samplePlugins = new SamplePlugins();

test.beforeAll(() => samplePlugins.start());
test.afterAll(async ({ organisation }) => {
  // Later files share this organisation.
  await samplePlugins.disablePlugins(organisation.admin.api);
  await samplePlugins.stop();
});

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

test('an admin sets a drive up, and a member connects to it', async ({ organisation, openApp }) => {
  const { address, credentials } = samplePlugins.getServer('drive_a');
  const { user } = await organisation.createMember('Anna Berg');
  const page = await openApp({ email: user.email, path: 'settings/drives-and-mail' });
  const adminPage = await openApp({ email: organisation.admin.user.email, path: 'admin/plugins' });

  await getButton(adminPage, 'Set up').first().click();
  await adminPage.getByLabel('Name', { exact: true }).press('Enter');
  await expect(adminPage.getByLabel('Server address')).toBeFocused();
  await adminPage.getByLabel('Server address').fill(address.url);
  await getButton(adminPage, 'Test connection').click();
  await expect(adminPage.getByText('The connection works.')).toBeVisible();
  await getButton(adminPage, 'Save and turn on').click();

  await getButton(page, 'Connect').click();
  await page.getByLabel('Username').fill(credentials.username);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('group', { name: 'Drive' })).toContainText(credentials.username);
});

test.describe('a connected member', () => {
  let chat: DirectChat;
  let page: Page;

  test.beforeEach(async ({ organisation, openApp }) => {
    chat = await createDirectChat(organisation);
    await samplePlugins.connectMember(organisation.admin.api, chat.anna.api);
    page = await openApp({ email: chat.anna.user.email, path: chat.path });
  });

  async function attachFundsFlow() {
    await pressButtons(page, 'Attach', 'Halden Drive', 'Deals', 'Project Atlas');
    await page.getByRole('checkbox', { name: 'Funds flow.csv' }).click();
    await page.getByRole('dialog').getByRole('textbox').fill('Final figures');
    await submitPreview(page);
    await expect.poll(chat.fetchBodies).toEqual(['Final figures']);
  }

  test('attaches a drive file, which the recipient downloads', async ({ openApp }) => {
    await attachFundsFlow();

    const benPage = await openApp({ email: chat.ben.user.email, path: chat.path });
    const download = benPage.waitForEvent('download');
    await getBubble(benPage, 'Final figures').getByRole('button', { name: 'Funds flow.csv' }).click();

    expect(await readText(await (await download).createReadStream())).toContain('Escrow,23200000');
  });

  test('saves a file beside one of the same name', async () => {
    await attachFundsFlow();

    await openMessageActions(getBubble(page, 'Final figures').getByText('Final figures'));
    await pressButtons(page, 'Save to drive', 'Deals', 'Project Atlas', 'Save here');

    await expect(page.getByText('Deals / Project Atlas / Funds flow (2).csv')).toBeVisible();
  });

  test('finds a mail and shares it', async () => {
    await pressButtons(page, 'Attach', 'Halden Mail');
    await page.getByRole('searchbox', { name: 'Search emails' }).fill('notary');
    await expect(getButton(page, /Commitment letter/)).toBeHidden();
    await pressButtons(page, /Signing: room and timings/, 'Share email in chat');

    await expect.poll(chat.fetchBodies).toEqual([expect.stringContaining('the notary arrives at 14:30')]);
    await expect(getBubble(page, 'Signing room and timings.eml')).toBeVisible();
  });

  test('sends a message by mail', async () => {
    await chat.sendMessages(chat.ben, ['Clause 14 is agreed.']);

    await openMessageActions(getBubble(page, 'Clause 14'));
    await getButton(page, 'Send by email').click();
    await page.getByLabel('To', { exact: true }).fill('counsel@whitfield-crane.example');
    await getButton(page, 'Send email').click();

    await expect(page.getByText('Email sent')).toBeVisible();
    const { items } = await chat.anna.api.get('/plugins/mail/messages', {
      query: { mailbox: 'Sent', limit: 1 },
    });
    expect(items).toMatchObject([{ subject: 'Message from Ben Carter' }]);
  });
});
