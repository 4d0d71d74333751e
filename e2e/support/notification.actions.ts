import { expect, type Page, type Worker } from '@playwright/test';

import type { PushMessage } from '@/infrastructure/api/api.generated';

/** The part of a service worker's global scope that these functions use. The DOM library lacks it. */
declare const self: EventTarget & {
  registration: {
    showNotification(title: string, options: object): Promise<void>;
    getNotifications(): Promise<(Notification & { actions: { action: string; title: string }[] })[]>;
  };
  clients: { matchAll(): Promise<unknown[]>; openWindow(): Promise<unknown> };
  NotificationEvent: new (type: string, fields: object) => Event;
};

/** Chromium deletes a notification when the list is read while it is being shown, so both take this lock. */
const DISPLAY_LOCK_NAME = 'notification-display';

export async function getServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const worker = page.context().serviceWorkers()[0] ?? (await page.context().waitForEvent('serviceworker'));
  await worker.evaluate((lockName) => {
    const showNotification = self.registration.showNotification.bind(self.registration);
    self.registration.showNotification = (title, options) =>
      navigator.locks.request(lockName, () => showNotification(title, options));
  }, DISPLAY_LOCK_NAME);
  return worker;
}

/** Headless pages are always visible, so this reports what a browser does for a tab in the background. */
export function hideTab(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export function getNotifications(worker: Worker) {
  return worker.evaluate(async (lockName) => {
    const notifications = await navigator.locks.request(lockName, () => self.registration.getNotifications());
    return notifications.map(({ title, body, actions }) => ({
      title,
      body,
      buttons: actions.map((action) => action.title),
    }));
  }, DISPLAY_LOCK_NAME);
}

/** Dispatches the event of a press on the only notification. No automation API can press a system notification. */
export function pressNotification(worker: Worker, buttonTitle?: string) {
  return worker.evaluate(async (title) => {
    const [notification] = await self.registration.getNotifications();
    const action = notification!.actions.find((button) => button.title === title)?.action ?? '';
    const event = new self.NotificationEvent('notificationclick', { notification, action });
    // A scripted event may neither extend the worker's lifetime nor focus a tab.
    self.dispatchEvent(
      Object.assign(event, { waitUntil: (task: Promise<void>) => Promise.allSettled([task]) }),
    );
  }, buttonTitle);
}

/** Like `pressNotification` while no tab is open. A scripted event may not open one, so `openTab` does. */
export async function pressNotificationWithoutTab(
  worker: Worker,
  buttonTitle: string,
  openTab: () => Promise<unknown>,
) {
  // The worker lists a tab for a moment after it has left the app.
  await expect.poll(() => worker.evaluate(async () => (await self.clients.matchAll()).length)).toBe(0);
  await worker.evaluate(() => {
    const tabOpened = new Promise((resolve) => self.addEventListener('tabopened', resolve));
    self.clients.openWindow = () => tabOpened.then(async () => (await self.clients.matchAll())[0]);
  });
  await pressNotification(worker, buttonTitle);
  await openTab();
  await worker.evaluate(() => self.dispatchEvent(new Event('tabopened')));
}

/** Hands `message` to the service worker as the browser's push service would. */
export async function deliverPush(page: Page, origin: string, message: PushMessage) {
  const session = await page.context().newCDPSession(page);
  const registrationId = new Promise<string>((resolve) => {
    session.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [registration] }) => {
      if (registration) resolve(registration.registrationId);
    });
  });
  await session.send('ServiceWorker.enable');
  await session.send('ServiceWorker.deliverPushMessage', {
    origin,
    registrationId: await registrationId,
    data: JSON.stringify(message),
  });
}
