import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';

const AUDITOR_EMAIL = 'ruth.keller@halden.example';

test('archive', async ({ openApp }) => {
  const page = await openApp({ email: AUDITOR_EMAIL });
  await expect(getButton(page, /Project Atlas/)).toBeVisible();
  await captureScreen(page, 'archive');

  await getButton(page, /Project Atlas/).click();
  await expect(page.getByRole('article').last()).toBeVisible();
  await captureScreen(page, 'archive-folder');

  await getButton(page, 'Export this folder').click();
  await getButton(page, 'Export').click({ trial: true });
  await captureScreen(page, 'archive-export');
});

test('archive search', async ({ openApp }) => {
  const page = await openApp({ email: AUDITOR_EMAIL });
  await page.getByRole('searchbox', { name: 'Search all folders' }).fill('cap');
  await expect(page.getByRole('heading', { name: 'Entries' })).toBeVisible();
  await captureScreen(page, 'archive-search');
});
