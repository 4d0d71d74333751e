import type { Page } from '@playwright/test';

import { captureScreen, SAMPLE_MEMBER_EMAIL } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';

const SAMPLE_PHOTO_PATHS = ['harbour.jpg', 'whiteboard.jpg'].map((name) => `server/dev/sample-files/${name}`);
let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await getButton(page, /Project Atlas/).click();
  await expect(getButton(page, /SPA redline v7/)).toBeVisible();
});

test('attach menu and preview', async () => {
  await getButton(page, 'Attach').click();
  await getButton(page, 'Photo or video').click({ trial: true });
  await captureScreen(page, 'attach-menu');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Photo or video').click();
  await (await fileChooser).setFiles(SAMPLE_PHOTO_PATHS);
  await page.getByRole('textbox', { name: 'Add a caption' }).fill('From yesterday');
  await getButton(page, 'Remove harbour.jpg').click({ trial: true });
  await captureScreen(page, 'attach-preview');
});

test('media, viewer and documents', async () => {
  await page.goto(`${page.url()}/files`, { waitUntil: 'networkidle' });
  await captureScreen(page, 'shared-media');

  await getButton(page, 'Photo').first().click();
  await expect(page.locator('img[src*="/content"]')).toHaveJSProperty('complete', true);
  await captureScreen(page, 'media-viewer');

  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(getButton(page, 'Show SPA redline v7.pdf in the chat')).toBeVisible();
  await captureScreen(page, 'shared-documents');
});
