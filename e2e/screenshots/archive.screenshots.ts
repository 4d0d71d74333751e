import { openArchiveFolder } from '../support/admin.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, LONG_NAME, patchResponse } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_AUDITOR_EMAIL } from '../support/sample-firm';

const PERIOD = { from: '2026-11-02T02:00:00.000Z', until: '2026-11-02T14:30:00.000Z' };

test('archive', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL });
  await expect(getButton(page, /Project Atlas/)).toBeVisible();
  await captureScreen(page, 'archive');

  await getButton(page, 'Verification key').click();
  await getButton(page, 'Download key').click({ trial: true });
  await captureScreen(page, 'archive-key');

  await page.keyboard.press('Escape');
  await getButton(page, 'Export by person').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Amara Okafor' }).click({ trial: true });
  await captureScreen(page, 'archive-people');

  await captureLoadStates(page, 'archive', '/archive/overview');
});

test('empty archive', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL, path: 'audit-log' });
  await expect(page.getByText(/signed in/).first()).toBeVisible();
  await captureScreen(page, 'archive-audit-log');

  await patchResponse(page, '/archive/overview', () => ({ groupCount: 0, directCount: 0, entryCount: 0 }));
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(page.getByText('Nothing is archived yet')).toBeVisible();
  await expect(page.getByText('Choose a folder')).toBeHidden();
  await captureScreen(page, 'archive-empty');
});

test('archive search', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL });
  await page.getByRole('searchbox', { name: 'Search all folders' }).fill('cap');
  await expect(page.getByRole('heading', { name: 'Entries' })).toBeVisible();
  await captureScreen(page, 'archive-search');
});

test('archive with a failed check, a restore and long names', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_AUDITOR_EMAIL, path: 'audit-log' });
  const losses = { ...PERIOD, lostEntryCount: 42, lostFileCount: 2 };
  await patchResponse(page, '/archive/overview', () => ({
    failedFolders: [{ id: 'folder-1', name: LONG_NAME, failedEntryNumber: 17, isMissing: false }],
    restores: [{ ...losses, lostFolders: [{ id: 'folder-2', name: 'Project Birch' }] }],
  }));
  await patchResponse(page, '/archive/folders', ({ items }) => ({
    items: items.map((item) => ({ ...item, name: `${item.name}, ${LONG_NAME}` })),
  }));
  await patchResponse(page, '/archive/folders/{id}', ({ lastCheck }) => ({
    name: LONG_NAME,
    gaps: [PERIOD],
    discontinuities: [{ ...losses, lastKeptEntryNumber: 96, unconfirmedEntryCount: 3 }],
    lastCheck: {
      ...lastCheck!,
      isValid: false,
      failedEntryNumber: 17,
      failureReason: 'entry_changed' as const,
    },
  }));
  await page.getByRole('tab', { name: 'Archive' }).click();
  const restoreNotice = getButton(page, '1 restore from a backup').last();
  await expect(restoreNotice).toBeVisible();
  await captureScreen(page, 'archive-long');

  await openArchiveFolder(page);
  await captureScreen(page, 'archive-folder-long');

  await restoreNotice.click();
  await expect(page.getByText('2 archived files were lost')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'archive-restores');
});
