import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { DEVICE_POSITION, expectStreetTiles, getMap, openLocationPicker } from '../support/location.actions';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

const POSITION_BEYOND_TILES = { latitude: 60.2934, longitude: 25.0378, accuracy: 20 };
let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL, geolocation: DEVICE_POSITION });
  await getButton(page, /Jonas Weber/).click();
});

test('picker', async () => {
  await page.context().grantPermissions(['geolocation']);
  await openLocationPicker(page);
  await page.getByLabel('Label (optional)').fill('Client entrance');
  await expectStreetTiles(getMap(page));
  await captureScreen(page, 'location-picker');
});

test('picker beyond the street tiles', async () => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(POSITION_BEYOND_TILES);
  await openLocationPicker(page);
  await expect(page.getByText('No street map for this area')).toBeVisible();
  await captureScreen(page, 'location-no-streets');
});

test('picker with location denied', async () => {
  await openLocationPicker(page);
  await expect(page.getByText(/^Location access is off/)).toBeVisible();
  await expectStreetTiles(getMap(page));
  await captureScreen(page, 'location-denied');
});

test('map', async () => {
  await getButton(page, 'Open map: Client entrance').click();
  await expectStreetTiles(getMap(page));
  await captureScreen(page, 'location-map');
});
