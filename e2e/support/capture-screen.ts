import { expect, type Page } from '@playwright/test';

import { findAccessibilityViolations } from './accessibility';
import { DESKTOP, PHONE, SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './viewports';

const OUTPUT_DIRECTORY = 'screenshots';
/** A resize takes one frame each to reach React, to be measured by lists and to be drawn. */
const LAYOUT_FRAME_COUNT = 6;

interface CaptureOptions {
  /** Captures a loading state, instead of waiting for it to end. */
  isLoading?: boolean;
  colorSchemes?: ('light' | 'dark')[];
}

function waitForLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

/**
 * Saves the page in each colour scheme, at 320 and 390 px for a phone and at 820 and 1360 px otherwise.
 * A serious or critical accessibility violation fails the test.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false, colorSchemes = ['dark', 'light'] }: CaptureOptions = {},
) {
  if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
  const isPhone = page.viewportSize()?.width === PHONE.viewport.width;
  const viewports = isPhone ? [SMALL_PHONE_VIEWPORT, PHONE.viewport] : [TABLET_VIEWPORT, DESKTOP.viewport];
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await waitForLayout(page);
      const path = `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${name}.png`;
      await page.screenshot({ path, animations: 'disabled' });
    }
    expect.soft(await findAccessibilityViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
}
