import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { closeSheet, getButton, getComposer } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
});

async function openInfo(title: string) {
  await page.getByRole('searchbox').fill(title);
  await getButton(page, new RegExp(title)).first().click();
  await expect(getComposer(page)).toBeVisible();
  await page.goto(`${page.url()}/info`);
  await expect(getButton(page, 'Mute')).toBeVisible();
}

test('group info and search', async () => {
  await openInfo('Project Atlas');
  await captureScreen(page, 'info-group');
  await getButton(page, 'Leave group').click();
  await captureScreen(page, 'info-leave');
  await closeSheet(page);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'info-search-blank');
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill('clause');
  await expect(getButton(page, /Clause 14/).first()).toBeVisible();
  await captureScreen(page, 'info-search');
});

test('group info of the owner', async () => {
  await openInfo('M&A Team');
  await captureScreen(page, 'info-owner');
  await getButton(page, /Aisha Rahman/).click();
  await captureScreen(page, 'info-member-menu');
  await closeSheet(page);
  await getButton(page, /^Rename/).click();
  await captureScreen(page, 'info-rename');
  await closeSheet(page);
  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await captureScreen(page, 'info-add-members');
});

test('direct chat info', async () => {
  await openInfo('Mei Tanaka');
  await captureScreen(page, 'info-direct');
});
