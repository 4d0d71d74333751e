import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/load-states';
import { chooseFiles, closeSheet, getButton, submitPreview } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

const SAMPLE_PHOTO_PATHS = ['harbour.jpg', 'whiteboard.jpg'].map((name) => `server/dev/sample-files/${name}`);
let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await getButton(page, /Project Atlas/).click();
  await expect(getButton(page, /SPA redline v7/)).toBeVisible();
});

test('attach menu, preview and upload', async () => {
  await getButton(page, 'Attach').click();
  await getButton(page, 'Photo or video').click({ trial: true });
  await captureScreen(page, 'files-attach-menu');
  await closeSheet(page);

  await chooseFiles(page, 'Photo or video', SAMPLE_PHOTO_PATHS);
  await page.getByRole('textbox', { name: 'Add a caption' }).fill('From yesterday');
  await getButton(page, 'Remove harbour.jpg').click({ trial: true });
  await captureScreen(page, 'files-preview');

  await page.route('**/attachments', () => {});
  await submitPreview(page);
  await expect(getButton(page, 'Cancel upload')).toHaveCount(2);
  await captureScreen(page, 'files-uploading', { isLoading: true });
});

test('a refused file beside a very long name', async () => {
  const name = 'Project Atlas share purchase agreement, execution version with schedules 1 to 14 (final).pdf';
  await chooseFiles(page, 'Document', [
    { name, mimeType: 'application/pdf', buffer: Buffer.alloc(2_400_000) },
    { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.alloc(0) },
  ]);
  await expect(page.getByText(/Empty files/)).toBeInViewport();
  await captureScreen(page, 'files-preview-refused');
});

test('media, viewer and documents', async () => {
  await page.goto(`${page.url()}/files`, { waitUntil: 'networkidle' });
  await captureScreen(page, 'files-media');

  await getButton(page, 'Photo').first().click();
  await expect(page.locator('img[src*="/content"]').first()).toHaveJSProperty('complete', true);
  await captureScreen(page, 'files-viewer');

  await page.route(/\/content\?/, (route) => route.abort());
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'files-viewer-error');

  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(getButton(page, 'Show SPA redline v7.pdf in the chat')).toBeVisible();
  await captureScreen(page, 'files-documents');
});

test('load states', async () => {
  await captureLoadStates(page, 'files', '/conversations/{id}/files', () => page.goto(`${page.url()}/files`));
});
