import { expect, type Page } from '@playwright/test';

import { PASSWORD, type TestMember, type TestOrganisation } from './test-organisation';

export async function submitPassword(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel('Username').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function signIn(page: Page, organisation: TestOrganisation, email: string, password = PASSWORD) {
  await submitPassword(page, email, password);
  await page.getByLabel('One-time code').fill(await organisation.server.mailbox.readOneTimeCode(email));
}

export async function fillNewPassword(page: Page, password: string) {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
}

/** Starts on Settings. */
export async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out now' }).click();
}

/** Waits until a device of the member has an open socket. An event that is published earlier does not reach it. */
export function waitUntilConnected({ api }: TestMember) {
  return expect.poll(async () => (await api.get('/auth/me')).presence).not.toBe('offline');
}
