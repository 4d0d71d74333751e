import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import {
  captureLoadStates,
  LONG_EMAIL,
  LONG_NAME,
  patchResponse,
  rejectRequests,
} from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

const UNKNOWN_USER_ID = '00000000-0000-4000-8000-000000000000';
let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'contacts' });
  await expect(getButton(page, /Amara Okafor.*ext/)).toBeVisible();
});

test('list and profile', async () => {
  await captureScreen(page, 'contacts');
  await getButton(page, /Amara Okafor.*ext/).click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await captureScreen(page, 'contacts-profile');
});

test('list states', async () => {
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText(/^Nobody matches/)).toBeVisible();
  await captureScreen(page, 'contacts-empty');
  await page.route('**/users?*', () => {});
  await page.getByRole('searchbox').fill('risk');
  await captureScreen(page, 'contacts-loading', { isLoading: true });
  await rejectRequests(page, '/users', 500, 'internal_error');
  await page.getByRole('searchbox').fill('legal');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'contacts-error');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('a');
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'contacts-offline');
});

test('profile states', async () => {
  await page.goto(`contacts/${UNKNOWN_USER_ID}`);
  await expect(page.getByText('This profile isn’t available')).toBeVisible();
  await captureScreen(page, 'contacts-profile-missing');
  await captureLoadStates(page, 'contacts-profile', '/users');
});

test('very long details', async () => {
  const details = {
    displayName: LONG_NAME,
    email: LONG_EMAIL,
    title: 'Deputy Head of Structured Finance and Capital Markets',
  };
  await patchResponse(page, '/users', ({ items }) => ({
    items: items.map((user) => (user.displayName === 'Aisha Rahman' ? { ...user, ...details } : user)),
  }));
  await page.reload();
  await expect(getButton(page, /Maximiliane/)).toBeVisible();
  await captureScreen(page, 'contacts-long');
  await getButton(page, /Maximiliane/).click();
  await captureScreen(page, 'contacts-profile-long');
});
