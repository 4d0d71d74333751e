import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getBubble(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

export async function expectDeliveryState(bubble: Locator, state: string | RegExp) {
  await expect(bubble.getByRole('img', { name: state, exact: true })).toBeVisible();
}

/** Starts a touch at the centre of `target`. Playwright's own touchscreen can only tap. */
export async function startTouch(target: Locator) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });

  return {
    async moveRight(distancePx: number) {
      for (let offsetPx = 10; offsetPx <= distancePx; offsetPx += 10) {
        const touchPoints = [{ ...origin, x: origin.x + offsetPx }];
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },
    endTouch: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseFiles(page: Page, option: string, files: Parameters<FileChooser['setFiles']>[0]) {
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, option).click();
  await (await fileChooser).setFiles(files);
}

/** Sends the files that `chooseFiles` previews. */
export async function submitPreview(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
}

/** Long-presses `target` on a touch screen and right-clicks it otherwise. */
export async function openMenu(target: Locator, actionName: string | RegExp) {
  const page = target.page();
  const action = page.getByRole('dialog').getByRole('button', { name: actionName, exact: true });
  if (await page.evaluate(() => navigator.maxTouchPoints === 0)) {
    await target.click({ button: 'right' });
    await expect(action).toBeInViewport();
    return;
  }
  const touch = await startTouch(target);
  await expect(action).toBeInViewport();
  await touch.endTouch();
}

export function openMessageActions(bubble: Locator) {
  return openMenu(bubble, 'Copy');
}

export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return download;
}

/** Turns the mouse wheel by `deltaY`, where the pointer is, until `target` is in the viewport. */
export async function scrollUntilInViewport(target: Locator, deltaY: number) {
  await expect(async () => {
    await target.page().mouse.wheel(0, deltaY);
    await expect(target).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 40_000 });
}
