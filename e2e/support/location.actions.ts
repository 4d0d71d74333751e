import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './messaging.actions';

/** Inside the bundled tiles. */
export const DEVICE_POSITION = { latitude: 37.7701, longitude: -122.4469, accuracy: 12 };

export async function openLocationPicker(page: Page) {
  await getButton(page, 'Attach').click();
  await getButton(page, 'Location').click();
  await expect(getButton(page, 'Send location')).toBeEnabled();
}

export function getMap(page: Page) {
  return page.getByRole('application', { name: 'Map' });
}

/** Waits until `container` has street tiles and every one of them has loaded. */
export async function expectStreetTiles(container: Locator) {
  const images = container.locator('img[src*="/maps/tiles/"]');
  await expect
    .poll(() =>
      images.evaluateAll((tiles: HTMLImageElement[]) => [...new Set(tiles.map((tile) => tile.naturalWidth))]),
    )
    .toEqual([512]);
}
