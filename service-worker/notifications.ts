import type { PushMessage, PushNotification } from '@/infrastructure/api/api.generated';
import type { PushAction } from '@/infrastructure/push/push.types';
import type { WorkerCommand, WorkerEvent } from '@/infrastructure/push/service-worker.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

declare const self: ServiceWorkerGlobalScope;

/**
 * Runs displays and dismissals one at a time, in the order of their events. Chromium deletes a notification when
 * the list is read while it is being shown.
 */
const displayQueue = new SerialQueue();

/** Returns the app's tabs, the most recently focused first. */
async function getTabs(): Promise<WindowClient[]> {
  const clients = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return clients.filter(({ url }) => url.startsWith(self.registration.scope));
}

function isRepeated(notification: PushNotification, displayed: PushNotification): boolean {
  if ('sequence' in notification && 'sequence' in displayed)
    return notification.sequence <= displayed.sequence;
  return notification.kind === displayed.kind;
}

/** Each tab and the push service report the same event. Only the first report alerts, and its text stays. */
async function showMessage(message: PushMessage): Promise<void> {
  const [existing] = await self.registration.getNotifications({ tag: message.tag });
  const displayed: PushMessage | undefined = existing?.data;
  const isDuplicate = displayed !== undefined && isRepeated(message.notification, displayed.notification);
  // A duplicate is still displayed, because browsers penalise a push that displays nothing.
  const data = isDuplicate ? displayed : message;
  const options = {
    data,
    tag: data.tag,
    body: data.body,
    icon: 'icon-192.png',
    actions: data.buttons,
    silent: data.channel === 'silent',
    renotify: !isDuplicate && data.notification.kind !== 'ringEnded',
    requireInteraction: data.buttons.length > 0,
  };
  await self.registration.showNotification(data.title, options);
}

async function dismissNotifications(tag: string | undefined): Promise<void> {
  for (const notification of await self.registration.getNotifications({ tag })) notification.close();
}

async function runCommand(command: WorkerCommand, senderId: string): Promise<void> {
  if (command.type === 'dismiss') await dismissNotifications(command.tag);
  if (command.type !== 'show') return;
  // Only the focused tab knows whether the user is looking at the chat.
  const focusedTab = (await getTabs()).find(({ focused }) => focused);
  if (!focusedTab || focusedTab.id === senderId) await showMessage(command.message);
}

async function receivePush(message: PushMessage): Promise<void> {
  await showMessage(message);
  for (const tab of await getTabs()) {
    tab.postMessage({ type: 'notification', notification: message.notification } satisfies WorkerEvent);
  }
}

/** The action travels as a message and not in the URL, so that no link can start a call. */
async function deliverAction(action: PushAction): Promise<void> {
  const [openTab] = await getTabs();
  const tab = openTab ?? (await self.clients.openWindow(self.registration.scope));
  tab?.postMessage({ type: 'action', action } satisfies WorkerEvent);
  if (action.type !== 'decline') await openTab?.focus();
}

export function registerNotificationListeners(): void {
  self.addEventListener('message', (event) => {
    const { data, source } = event;
    if (source instanceof Client) event.waitUntil(displayQueue.enqueue(() => runCommand(data, source.id)));
  });
  self.addEventListener('push', (event) => {
    const { data } = event;
    if (data) event.waitUntil(displayQueue.enqueue(() => receivePush(data.json())));
  });
  self.addEventListener('notificationclick', (event) => {
    const { notification }: PushMessage = event.notification.data;
    event.notification.close();
    event.waitUntil(deliverAction({ type: (event.action || 'open') as PushAction['type'], notification }));
  });
}
