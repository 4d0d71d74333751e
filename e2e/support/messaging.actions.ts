import { randomUUID } from 'node:crypto';

import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import type { TestMember, TestOrganisation } from './test-organisation';

/** Creates Anna Berg, Ben Carter and their direct chat. */
export async function createDirectChat(organisation: TestOrganisation) {
  const [anna, ben] = await Promise.all([
    organisation.createMember('Anna Berg'),
    organisation.createMember('Ben Carter'),
  ]);
  const { id } = await anna.api.post('/conversations', {
    body: { type: 'direct', memberIds: [ben.user.id] },
  });

  /** Sends from a device without an interface. */
  async function sendMessages(sender: TestMember, bodies: string[]) {
    const socket = await organisation.connectSocket(sender);
    await Promise.all(
      bodies.map((body) =>
        socket.emit('message:send', { conversationId: id, clientId: randomUUID(), kind: 'text', body }),
      ),
    );
    socket.close();
  }

  async function fetchBodies() {
    const { items } = await ben.api.get('/conversations/{id}/messages', { path: { id } });
    return items.map(({ body }) => body);
  }

  return { anna, ben, path: `chats/${id}`, sendMessages, fetchBodies };
}

export type DirectChat = Awaited<ReturnType<typeof createDirectChat>>;

/** Returns "Item 1.", "Item 2." and so on. The full stop keeps one from being a prefix of another. */
export function createNumberedBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Item ${index + 1}.`);
}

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
