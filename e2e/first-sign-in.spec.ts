import type { Page } from '@playwright/test';

import { signIn } from './support/auth.actions';
import { expect, test } from './support/fixtures';

const ANNA = { name: 'Anna Berg', email: 'anna.berg@halden.example', extension: '201' };
const BEN = { name: 'Ben Carter', email: 'ben.carter@halden.example', extension: '202' };

test.use({ organisationKey: 'first-sign-in' });

async function createMember(adminPage: Page, { name, email, extension }: typeof ANNA) {
  await adminPage.getByRole('button', { name: 'New member' }).click();
  const editor = adminPage.getByRole('dialog');
  await editor.getByLabel('Name').fill(name);
  await editor.getByLabel('Email').fill(email);
  await editor.getByLabel('Extension').fill(extension);
  await editor.getByRole('button', { name: 'Create and invite' }).click();
  await expect(adminPage.getByText(`Invitation sent to ${email}`)).toBeVisible();
}

test('a member of a new organisation signs in to empty Chats and finds both members in Contacts', async ({
  organisation,
  openApp,
}) => {
  const adminPage = await openApp({ email: organisation.admin.user.email, path: 'settings' });
  await adminPage.getByRole('button', { name: 'Admin' }).click();
  await createMember(adminPage, ANNA);
  await createMember(adminPage, BEN);
  await organisation.acceptInvitation(ANNA.email);
  const page = await openApp();

  await signIn(page, organisation, ANNA.email);

  await expect(page.getByText('No conversations yet – start one.')).toBeVisible();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByRole('button', { name: ANNA.name })).toBeVisible();
  await expect(page.getByRole('button', { name: BEN.name })).toBeVisible();
});
