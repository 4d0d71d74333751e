import { expect, type Locator } from '@playwright/test';

const MAX_TAB_STOP_COUNT = 80;

/** Presses `tabKey` until `target` has the focus. */
export async function tabTo(target: Locator, tabKey: 'Tab' | 'Shift+Tab' = 'Tab') {
  await expect(target).toBeVisible();
  for (let stopCount = 0; stopCount < MAX_TAB_STOP_COUNT; stopCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press(tabKey);
  }
  throw new Error(`${target} is not among the next ${MAX_TAB_STOP_COUNT} tab stops`);
}

export async function activateByKeyboard(target: Locator, tabKey?: 'Tab' | 'Shift+Tab') {
  await tabTo(target, tabKey);
  await target.page().keyboard.press('Enter');
}
