import { readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { createDirectChat, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import {
  chooseFiles,
  downloadFile,
  expectDeliveryState,
  getBubble,
  getButton,
  getComposer,
  sendText,
  submitPreview,
} from './support/messaging.actions';

const PDF_FILE = { name: '契約 v2.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4 sample') };
const GPS_PHOTO_PATH = join(__dirname, 'files/gps-800x600.jpg');
const ROTATED_PHOTO_PATH = join(__dirname, 'files/orientation-6-4000x3000.jpg');
const VIDEO_PATH = join(__dirname, 'files/counter-30s.webm');
const CONTENT_URL_PATTERN = /\/files\/.+\/content/;

let chat: DirectChat;
let page: Page;

test.beforeEach(async ({ organisation, openApp }) => {
  chat = await createDirectChat(organisation);
  page = await openApp({ email: chat.anna.user.email, path: chat.path });
});

async function saveDownload(activePage: Page, buttonName: string | RegExp) {
  const download = await downloadFile(activePage, buttonName);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Returns the image that the zoom buttons scale. */
async function openSentPhoto() {
  await chat.sendFile(chat.anna, {
    kind: 'image',
    mime: 'image/jpeg',
    filePath: GPS_PHOTO_PATH,
    width: 800,
    height: 600,
  });
  await getButton(page, 'Photo').click();
  const zoomedPhoto = page.getByTestId('zoom-layer').locator('img');
  await expect(zoomedPhoto).toHaveJSProperty('naturalWidth', 800);
  return zoomedPhoto;
}

async function fetchAttachments() {
  return (await chat.fetchMessages()).map(({ attachment }) => attachment);
}

test('a 150 MB document is refused and nothing is uploaded', async () => {
  const path = test.info().outputPath('Data room.pdf');
  await writeFile(path, '%PDF-1.4');
  await truncate(path, 150 * 1024 * 1024);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await chooseFiles(page, 'Document', [path]);

  await expect(page.getByRole('alert')).toHaveText('Documents up to 100 MB');
  expect(requestedUrls.filter((url) => /\/(attachments|files)/.test(url))).toEqual([]);
});

test('the recipient downloads a document with its name and its bytes', async ({ openApp }) => {
  const benPage = await openApp({ email: chat.ben.user.email, path: chat.path });
  await chooseFiles(page, 'Document', [PDF_FILE]);
  await page.getByRole('textbox', { name: 'Add a caption' }).fill('For your signature');

  await submitPreview(page);

  await expect(getBubble(benPage, 'For your signature')).toContainText(PDF_FILE.name);
  expect(await saveDownload(benPage, /契約 v2/)).toEqual({ name: PDF_FILE.name, content: PDF_FILE.buffer });
});

test('a small photo loses its GPS tags and is not enlarged', async () => {
  await chooseFiles(page, 'Photo or video', [GPS_PHOTO_PATH]);
  await submitPreview(page);
  await getButton(page, 'Photo').click();

  const { content } = await saveDownload(page, 'Save');

  expect((await readFile(GPS_PHOTO_PATH)).includes('Exif')).toBe(true);
  expect(content.includes('Exif')).toBe(false);
  expect(await fetchAttachments()).toMatchObject([{ width: 800, height: 600 }]);
});

test('a large photo with an orientation tag is sent upright with a 2,560 px long edge', async () => {
  await chooseFiles(page, 'Photo or video', [ROTATED_PHOTO_PATH]);

  await submitPreview(page);

  await expect.poll(fetchAttachments).toMatchObject([{ mime: 'image/jpeg', width: 1920, height: 2560 }]);
});

test('a photo zooms with a button and pans with the arrow keys', async () => {
  const zoomedPhoto = await openSentPhoto();

  await getButton(page, 'Zoom in').click();
  await page.keyboard.press('ArrowRight');

  await expect.poll(() => zoomedPhoto.boundingBox()).toMatchObject({ width: 2 * 390, x: -390 / 2 - 80 });
});

test('"Zoom out" continues from the scale of a double click', async () => {
  const zoomedPhoto = await openSentPhoto();
  await page.mouse.dblclick(200, 420);
  await expect
    .poll(() => page.getByRole('img', { name: 'gps-800x600.jpg' }).boundingBox())
    .toMatchObject({ width: expect.closeTo(6 * 390) });

  await getButton(page, 'Zoom out').click();

  await expect.poll(() => zoomedPhoto.boundingBox()).toMatchObject({ width: expect.closeTo(5 * 390) });
});

test('a video plays with a new link when its first link is refused', async () => {
  await chooseFiles(page, 'Photo or video', [VIDEO_PATH]);
  await submitPreview(page);
  await expectDeliveryState(getBubble(page, '0:30'), 'Sent');
  await page.route(CONTENT_URL_PATTERN, (route) => route.fulfill({ status: 403 }), { times: 1 });

  await getButton(page, 'Video').click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a video that fails in the middle continues there with a new link', async () => {
  await chat.sendFile(chat.anna, {
    kind: 'video',
    mime: 'video/webm',
    filePath: VIDEO_PATH,
    durationMs: 30_000,
    width: 320,
    height: 240,
  });
  await getButton(page, 'Video').click();
  const player = page.locator('video');
  await expect(player).toHaveJSProperty('paused', false);
  const firstUrl = await player.getAttribute('src');

  await player.evaluate((video: HTMLVideoElement) => (video.currentTime = 15));
  await player.dispatchEvent('error', { bubbles: false });

  await expect(player).not.toHaveAttribute('src', firstUrl!);
  await expect(player).toHaveJSProperty('paused', false);
  expect(await player.evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThanOrEqual(15);
});

test('a file sent offline makes the browser warn before closing, and arrives after reconnecting', async () => {
  await sendText(page, 'Coming');
  await expectDeliveryState(getBubble(page, 'Coming'), 'Sent');
  await page.context().setOffline(true);
  await chooseFiles(page, 'Document', [PDF_FILE]);
  await submitPreview(page);
  await expect(getButton(page, 'Cancel upload')).toBeVisible();

  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  await dialog.dismiss();
  await page.context().setOffline(false);

  expect(dialog.type()).toBe('beforeunload');
  await expectDeliveryState(getBubble(page, PDF_FILE.name), 'Sent');
});

for (const eventType of ['drop', 'paste']) {
  test(`a file from a ${eventType} is previewed and sent`, async () => {
    await getComposer(page).evaluate((composer, type) => {
      const data = new DataTransfer();
      data.items.add(new File(['a,b'], 'Positions.csv', { type: 'text/csv' }));
      const options = { bubbles: true, dataTransfer: data, clipboardData: data };
      composer.dispatchEvent(
        type === 'drop' ? new DragEvent(type, options) : new ClipboardEvent(type, options),
      );
    }, eventType);

    await submitPreview(page);

    await expectDeliveryState(getBubble(page, 'Positions.csv'), 'Sent');
  });
}
