import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { rejectRequests } from '../support/load-states';
import { closeSheet, getButton, openMenu } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await expect(getButton(page, /Jonas Weber/)).toBeVisible();
});

test('list and menus', async () => {
  await captureScreen(page, 'chats');
  await openMenu(getButton(page, /Jonas Weber/), 'Mute');
  await captureScreen(page, 'chats-menu');
  await closeSheet(page);
  await getButton(page, 'New').click();
  await getButton(page, 'New group').click({ trial: true });
  await captureScreen(page, 'chats-new-menu');
  await closeSheet(page);
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'chats-offline');
});

test('search', async () => {
  await page.getByRole('searchbox').fill('cap');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await captureScreen(page, 'chats-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText(/^No results/)).toBeVisible();
  await captureScreen(page, 'chats-search-empty');
  await rejectRequests(page, '/search/messages', 500, 'internal_error');
  await page.getByRole('searchbox').fill('am');
  await expect(page.getByText(/^Messages can’t be searched right now/)).toBeVisible();
  await captureScreen(page, 'chats-search-error');
});

test('new chat', async () => {
  await page.goto('chats/new');
  await expect(getButton(page, /Aisha Rahman/).last()).toBeVisible();
  await captureScreen(page, 'chats-new-chat');
});

test('new group', async () => {
  await page.goto('chats/new-group');
  await getButton(page, 'Create').click();
  await captureScreen(page, 'chats-new-group-invalid');
  await page.getByLabel('Group name').fill('Project Birch');
  await page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await page.getByRole('checkbox', { name: 'Daniel Kim' }).click();
  await captureScreen(page, 'chats-new-group');
});
