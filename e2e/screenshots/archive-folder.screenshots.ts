import { openArchiveFolder } from '../support/admin.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_AUDITOR_EMAIL } from '../support/sample-firm';

test('archive folder', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL });
  await openArchiveFolder(page);
  await captureScreen(page, 'archive-folder');

  await getButton(page, /^Entry \d+/)
    .last()
    .click();
  await getButton(page, 'Show with surrounding entries').click({ trial: true });
  await captureScreen(page, 'archive-entry');

  await captureLoadStates(page, 'archive-folder', '/archive/folders/{id}/entries');
});

test('archive folder filters', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL });
  await openArchiveFolder(page);
  await page.getByRole('searchbox', { name: 'Search this folder' }).fill('Moneypenny');
  await expect(page.getByText('No entries match')).toBeVisible();
  await captureScreen(page, 'archive-folder-empty');

  await getButton(page, 'Any date').click();
  await page.getByRole('dialog').getByText('1', { exact: true }).click();
  await page.getByRole('dialog').getByText('8', { exact: true }).click();
  await expect(getButton(page, 'Apply')).toBeEnabled();
  await captureScreen(page, 'archive-folder-dates');
});

test('archived photo', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL });
  await openArchiveFolder(page);
  await page.getByRole('searchbox', { name: 'Search this folder' }).fill('Whiteboard');
  await expect(page.getByRole('article')).toHaveCount(1);
  await getButton(page, /View photo/).click();
  await expect(page.getByRole('img', { name: 'Whiteboard.jpg' }).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await captureScreen(page, 'archive-photo');
});

test('archive export', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL });
  await openArchiveFolder(page);
  await getButton(page, 'Export this folder').click();
  await getButton(page, 'Export').click({ trial: true });
  await captureScreen(page, 'archive-export');

  await getButton(page, 'Export').click();
  await expect(page.getByText('Export complete')).toBeVisible();
  await captureScreen(page, 'archive-export-complete');
});
