import type { Locator, Page } from '@playwright/test';

import { createGroup } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { activateByKeyboard, tabTo } from './support/keyboard.actions';
import { getButton } from './support/messaging.actions';
import { PASSWORD } from './support/test-organisation';
import { DESKTOP } from './support/viewports';

async function pressKeyOn(target: Locator, key: string) {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function typeInto(page: Page, label: string, text: string) {
  await tabTo(page.getByLabel(label, { exact: true }));
  await page.keyboard.type(text);
}

test('an admin signs in, creates a member and runs an integrity check by keyboard alone', async ({
  organisation,
  openApp,
}) => {
  const ida = await organisation.createMember('Ida Novak', { roles: ['member', 'admin'] });
  const { api, user } = ida;
  const { id } = await createGroup(organisation, 'Project Fir', ida, [organisation.admin]);
  await api.put('/admin/conversations/{id}/archiving', { path: { id }, body: { enabled: true } });
  const page = await openApp(DESKTOP);

  await typeInto(page, 'Username', user.email);
  await typeInto(page, 'Password', `${PASSWORD}\n`);
  await typeInto(page, 'One-time code', await organisation.server.mailbox.readOneTimeCode(user.email));

  await pressKeyOn(page.getByRole('tab', { name: 'Admin' }), 'Space');
  await expect(page).toHaveTitle(/Admin · Sotto/);
  await activateByKeyboard(getButton(page, 'New member'));
  await typeInto(page, 'Name', 'Karl Sommer');
  await typeInto(page, 'Email', 'karl.sommer@halden.example');
  await typeInto(page, 'Extension', '4711');
  const auditorRole = page.getByRole('checkbox', { name: 'Auditor' });
  await pressKeyOn(auditorRole, 'Space');
  await expect(auditorRole).toBeChecked();
  await activateByKeyboard(getButton(page, 'Create and invite'));
  await expect(page.getByText('Invitation sent to karl.sommer@halden.example')).toBeVisible();

  await activateByKeyboard(page.getByRole('tab', { name: 'Archive', exact: true }));
  await activateByKeyboard(getButton(page, /Project Fir/));
  await activateByKeyboard(getButton(page, /^Run (check|again)$/));
  await expect(page.getByText('Integrity check passed')).toBeVisible();
  await expect(getButton(page, 'Run again')).toBeFocused();
});

test('a side panel keeps the focus until Escape returns it to its button', async ({
  organisation,
  openApp,
}) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin', ...DESKTOP });
  await activateByKeyboard(getButton(page, 'Import'));
  await expect(getButton(page, 'Close')).toBeFocused();

  await pressKeyOn(getButton(page, 'Dismiss'), 'Tab');
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Import')).toBeFocused();
});

test('arrow keys move between tabs', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'admin', ...DESKTOP });

  await pressKeyOn(page.getByRole('tab', { name: 'Members' }), 'ArrowRight');

  await expect(page.getByRole('tab', { name: 'Groups' })).toBeFocused();
});

test('going back returns the focus to the row that opened the screen', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'settings' });
  await activateByKeyboard(getButton(page, /^Appearance/));

  await activateByKeyboard(getButton(page, 'Back'));

  await expect(getButton(page, /^Appearance/)).toBeFocused();
});

test('a covered tab cannot take the focus', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'settings' });
  const signOutRow = page.getByRole('button', { name: 'Sign out', includeHidden: true });
  await activateByKeyboard(page.getByRole('tab', { name: 'Contacts' }));
  await expect(page.getByRole('heading', { name: 'Contacts' })).toBeVisible();

  await signOutRow.focus();

  await expect(signOutRow).not.toBeFocused();
});
