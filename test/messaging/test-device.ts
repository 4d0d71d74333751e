import { MessagingClient } from '@/domains/messaging/messaging.client';
import { createQueryClient } from '@/infrastructure/api/query.client';
import { DeviceCache } from '@/infrastructure/storage/device.cache';

import { createFakeDependencies, type FakeDependencies } from '../fake-dependencies';
import { FakeKeyValueStorage } from '../fake-storage';
import { MessagingBackend } from './messaging.backend';
import { mountBackend } from './mount-backend';
import { SimulatedNetwork } from './simulated-network';

export const USER_ID = 'user-1';
export const PEER_ID = 'user-2';

interface DeviceOptions {
  storage?: FakeKeyValueStorage;
  fileStore?: FakeDependencies['fileStore'];
  isOnline?: boolean;
}

/** Runs the timers that are due within `durationMs`, and every promise callback that follows. */
export async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function flushPromises() {
  return advanceTime(0);
}

/** A running MessagingClient of USER_ID, without React or sockets. It needs fake timers. */
export class TestDevice {
  readonly network = new SimulatedNetwork();
  readonly dependencies = createFakeDependencies();
  readonly queryClient = createQueryClient();
  readonly storage: FakeKeyValueStorage;
  readonly client: MessagingClient;

  private readonly cache: DeviceCache;
  private readonly stopClient: () => void;

  constructor(
    private readonly backend: MessagingBackend,
    { storage = new FakeKeyValueStorage(), fileStore, isOnline = true }: DeviceOptions = {},
  ) {
    const { api, realtime, host } = this.network;
    mountBackend(host, backend, USER_ID);
    this.network.setOnline(isOnline);
    this.storage = storage;
    if (fileStore) this.dependencies.fileStore = fileStore;
    this.cache = new DeviceCache(storage, '');
    const { cache, queryClient } = this;
    this.client = new MessagingClient({
      ...this.dependencies,
      userId: USER_ID,
      api,
      realtime,
      cache,
      queryClient,
    });
    this.stopClient = this.client.start();
  }

  getState() {
    return this.client.store.getState();
  }

  getMessages(conversationId: string) {
    return this.getState().timelines[conversationId]?.messages ?? [];
  }

  getSequences(conversationId: string) {
    return this.getMessages(conversationId).map((message) => message.sequence);
  }

  async openTimeline(conversationId: string) {
    const closeTimeline = this.client.timelines.openTimeline(conversationId);
    await flushPromises();
    return closeTimeline;
  }

  async sendText(conversationId: string, body: string) {
    await this.client.outbox.enqueueMessage({ conversationId, body });
    await flushPromises();
  }

  async setOnline(isOnline: boolean) {
    this.network.setOnline(isOnline);
    await flushPromises();
  }

  async moveToBackground() {
    this.dependencies.appActivity.state.setState('background');
    await flushPromises();
  }

  /** Ends the app without notice, so that unsaved changes are lost. */
  async terminate() {
    this.stopClient();
    await this.cache.close();
    this.network.setOnline(false);
  }

  /** Terminates the app and returns its next run on the same storage. */
  async restart({ isOnline }: Pick<DeviceOptions, 'isOnline'> = {}) {
    await this.terminate();
    return startDevice(this.backend, {
      storage: this.storage,
      fileStore: this.dependencies.fileStore,
      isOnline,
    });
  }
}

export async function startDevice(backend: MessagingBackend, options?: DeviceOptions) {
  const device = new TestDevice(backend, options);
  await flushPromises();
  return device;
}

export function sendPeerMessages(backend: MessagingBackend, conversationId: string, count: number) {
  return Array.from({ length: count }, (_value, index) =>
    backend.sendText(PEER_ID, conversationId, `Message ${index + 1}`),
  );
}

/** Switches to fake timers and starts a device that has one direct chat, in which it has read `messageCount` messages. */
export async function setUpChat(messageCount = 0) {
  jest.useFakeTimers({ now: new Date('2026-03-02T09:00:00Z') });
  const backend = new MessagingBackend();
  const chatId = backend.createDirectChat(PEER_ID, USER_ID);
  const lastMessage = sendPeerMessages(backend, chatId, messageCount).at(-1);
  if (lastMessage) backend.markRead(USER_ID, lastMessage.id);
  return { backend, chatId, device: await startDevice(backend) };
}

export async function setUpOpenChat(messageCount = 0) {
  const chat = await setUpChat(messageCount);
  await chat.device.openTimeline(chat.chatId);
  return chat;
}
