import type { Page } from '@playwright/test';

import { getButton, startTouch } from './messaging.actions';

/** Checks on every frame, since a locator's polling interval can miss a whole second. */
export async function waitForRecordingTime(page: Page, time: string) {
  await page.waitForFunction(
    (expected) => (document.querySelector('[role=timer]')?.textContent ?? '') >= expected,
    time,
  );
}

export async function holdMicrophoneUntil(page: Page, time: string) {
  const touch = await startTouch(getButton(page, 'Record voice message'));
  await waitForRecordingTime(page, time);
  return touch;
}
