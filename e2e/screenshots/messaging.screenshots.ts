import type { Page } from '@playwright/test';

import { captureScreen, SAMPLE_MEMBER_EMAIL } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import {
  expectDeliveryState,
  getBubble,
  getButton,
  getComposer,
  openMessageActions,
  sendText,
} from '../support/messaging.actions';

const LAST_MESSAGE = 'Thank you, all.';
let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await expect(getButton(page, /Jonas Weber/)).toBeVisible();
});

async function openGroup() {
  await getButton(page, /Project Atlas/).click();
  await expect(getBubble(page, LAST_MESSAGE)).toBeInViewport();
}

async function closeSheet() {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('chats and search', async () => {
  await captureScreen(page, 'chats');
  await page.getByRole('searchbox').fill('cap');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await captureScreen(page, 'chats-search');
});

test('new chat', async () => {
  await page.goto('chats/new');
  await expect(getButton(page, /Aisha Rahman/).last()).toBeVisible();
  await captureScreen(page, 'new-chat');
});

test('new group', async () => {
  await page.goto('chats/new-group');
  await page.getByLabel('Group name').fill('Project Birch');
  await page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await page.getByRole('checkbox', { name: 'Daniel Kim' }).click();
  await captureScreen(page, 'new-group');
});

test('group conversation', async () => {
  await openGroup();
  await captureScreen(page, 'conversation');
  await getButton(page, /jump to date/)
    .last()
    .click();
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, /has messages/).first()).toBeVisible();
  await captureScreen(page, 'date-jump');
  await closeSheet();
  await getComposer(page).pressSequentially('Thanks, @');
  await expect(getButton(page, 'Mention Mei Tanaka')).toBeVisible();
  await captureScreen(page, 'mention-picker');
});

test('message actions', async () => {
  await openGroup();
  await openMessageActions(getBubble(page, LAST_MESSAGE));
  await captureScreen(page, 'message-actions');
  await getButton(page, 'Read by').click();
  await expect(page.getByRole('dialog').getByText('Mei Tanaka')).toBeInViewport();
  await captureScreen(page, 'read-by');
  await closeSheet();
  await openMessageActions(getBubble(page, LAST_MESSAGE));
  await getButton(page, 'Forward').click();
  await page.getByRole('checkbox', { name: 'Jonas Weber' }).click();
  await captureScreen(page, 'forward');
});

test('group info and search', async () => {
  await openGroup();
  await page.goto(`${page.url()}/info`);
  await expect(getButton(page, 'Leave group')).toBeVisible();
  await captureScreen(page, 'group-info');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill('clause');
  await expect(getButton(page, /Clause 14/).first()).toBeVisible();
  await captureScreen(page, 'conversation-search');
});

test('direct conversation offline', async () => {
  await getButton(page, /Amara Okafor/)
    .first()
    .click();
  await expect(getBubble(page, 'Draft ready')).toBeInViewport();
  await page.context().setOffline(true);
  await sendText(page, 'On my way down.');
  await expectDeliveryState(getBubble(page, 'On my way down.'), 'Pending');
  await captureScreen(page, 'conversation-offline');
});

test('contacts and profile', async () => {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  const contact = getButton(page, /Amara Okafor.*ext/);
  await expect(contact).toBeVisible();
  await captureScreen(page, 'contacts');
  await contact.click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await captureScreen(page, 'contact-profile');
});
