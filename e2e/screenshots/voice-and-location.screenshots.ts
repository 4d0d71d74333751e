import type { Page } from '@playwright/test';

import { captureScreen, SAMPLE_MEMBER_EMAIL } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { DEVICE_POSITION, expectStreetTiles, getMap, openLocationPicker } from '../support/location.actions';
import { getButton } from '../support/messaging.actions';
import { MICROPHONE_LAUNCH_OPTIONS, waitForRecordingTime } from '../support/voice.actions';

test.use({
  launchOptions: MICROPHONE_LAUNCH_OPTIONS,
  geolocation: DEVICE_POSITION,
  permissions: ['geolocation', 'microphone'],
});

let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  await getButton(page, /Jonas Weber/).click();
});

test('voice note', async () => {
  await getButton(page, 'Record voice message').press('Enter');
  await waitForRecordingTime(page, '0:04');
  await captureScreen(page, 'voice-recording');
  await getButton(page, 'Stop and review').click();
  await expect(page.getByRole('timer')).toBeHidden();
  await captureScreen(page, 'voice-review');
});

test('location picker', async () => {
  await openLocationPicker(page);
  await page.getByLabel('Label (optional)').fill('Client entrance');
  await expectStreetTiles(getMap(page));
  await captureScreen(page, 'location-picker');
});

test('location map', async () => {
  await getButton(page, 'Open map: Client entrance').click();
  await expectStreetTiles(getMap(page));
  await captureScreen(page, 'location-map');
});
