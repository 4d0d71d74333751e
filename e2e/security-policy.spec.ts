import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { DEVICE_POSITION, expectStreetTiles, getMap, openLocationPicker } from './support/location.actions';
import {
  chooseFiles,
  expectDeliveryState,
  getButton,
  sendText,
  submitPreview,
} from './support/messaging.actions';
import { BLANK_PATH } from './support/signed-in-page';
import { DESKTOP } from './support/viewports';
import { waitForRecordingTime } from './support/voice.actions';

test.use({ geolocation: DEVICE_POSITION, permissions: ['geolocation', 'microphone'] });

/** Opens `path` and records from its start. The policy blocks a request before Playwright sees it. */
async function openObservedApp(page: Page, path: string) {
  const origins = new Set<string>();
  const violations: string[] = [];
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url().replace(/^ws/, 'http')).origin));
  await page.exposeFunction('reportViolation', (violation: string) => violations.push(violation));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => reportViolation(`${event.effectiveDirective} ${event.blockedURI}`))",
  );
  await page.goto(path);
  return { origins, violations };
}

async function sendPhoto(page: Page) {
  await chooseFiles(page, 'Photo or video', join(__dirname, 'files/gps-800x600.jpg'));
  await submitPreview(page);
}

async function sendLocation(page: Page) {
  await openLocationPicker(page);
  await expectStreetTiles(getMap(page));
  await getButton(page, 'Send location').click();
}

async function sendVoiceNote(page: Page) {
  await getButton(page, 'Record voice message').click();
  await waitForRecordingTime(page, '0:01');
  await getButton(page, 'Send voice message').click();
}

test('the web app requests nothing from another host and raises no policy violation', async ({
  openApp,
  organisation,
}) => {
  const chat = await createDirectChat(organisation);
  const page = await openApp({ ...DESKTOP, email: chat.anna.user.email, path: BLANK_PATH });
  const { origins, violations } = await openObservedApp(page, chat.path);

  await sendText(page, 'See https://other.example/logo.png 👍');
  await sendPhoto(page);
  await sendLocation(page);
  await sendVoiceNote(page);
  await expectDeliveryState(page.getByRole('article').nth(3), 'Sent');

  expect([...origins]).toEqual([organisation.server.url]);
  expect(violations).toEqual([]);
});

test('the policy blocks an inline script', async ({ openApp }) => {
  const page = await openApp({ path: BLANK_PATH });
  const { violations } = await openObservedApp(page, '');

  await page.evaluate(() => {
    document.head.append(Object.assign(document.createElement('script'), { text: 'document.title = ""' }));
  });

  await expect.poll(() => violations).toEqual(['script-src-elem inline']);
});
