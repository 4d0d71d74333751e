import type { Page } from '@playwright/test';

import { fillNewPassword, signIn } from './support/auth.actions';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/test-organisation';

const CHOSEN_PASSWORD = 'four quiet harbour lanterns';

async function inviteMember(organisation: TestOrganisation) {
  const { email } = await organisation.inviteMember('Greta Holm');
  return { email, link: await organisation.server.mailbox.readPasswordLink(email) };
}

async function choosePassword(page: Page) {
  await fillNewPassword(page, CHOSEN_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

test('an invited member chooses a password from the mailed link and signs in', async ({
  organisation,
  openApp,
}) => {
  const { email, link } = await inviteMember(organisation);
  const page = await openApp({ path: link });

  await choosePassword(page);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await signIn(page, organisation, email, CHOSEN_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('the token is removed from the address bar', async ({ organisation, openApp }) => {
  const { link } = await inviteMember(organisation);

  const page = await openApp({ path: link });

  await expect(page.getByRole('heading', { name: 'Choose your password' })).toBeVisible();
  await expect(page).toHaveURL('set-password');
});

test('a link works only once', async ({ organisation, openApp }) => {
  const { email } = await organisation.inviteMember('Greta Holm');
  const page = await openApp({ path: await organisation.acceptInvitation(email) });

  await choosePassword(page);

  await expect(page.getByText('This link has expired or was already used.')).toBeVisible();
});

test('a second link opened in the same tab replaces the first', async ({ organisation, openApp }) => {
  const firstInvitation = await inviteMember(organisation);
  const secondInvitation = await inviteMember(organisation);
  const page = await openApp({ path: firstInvitation.link });
  await expect(page.getByRole('heading', { name: 'Choose your password' })).toBeVisible();

  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate((link) => location.assign(link), secondInvitation.link),
  ]);
  await choosePassword(page);

  await expect(page.getByLabel('Username')).toHaveValue(secondInvitation.email);
});
