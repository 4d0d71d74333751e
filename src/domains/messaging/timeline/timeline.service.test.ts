import {
  flushPromises,
  PEER_ID,
  sendPeerMessages,
  setUpChat,
  setUpOpenChat,
  USER_ID,
} from '@test/messaging/test-device';
import { setTimeZone } from '@test/messaging/time-zone';
import { range } from 'es-toolkit/math';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { MAX_CLOSED_TIMELINE_COUNT } from './timeline.reducers';
import { MAX_TIMELINE_MESSAGE_COUNT } from './timeline.rules';

const PAGE_REQUEST = 'get /conversations/{id}/messages';

describe('opening', () => {
  it('loads the newest page', async () => {
    const { device, chatId } = await setUpOpenChat(120);

    expect(device.getSequences(chatId)).toEqual(range(71, 121));
    expect(device.getState().timelines[chatId]).toMatchObject({ hasOlder: true, hasNewer: false });
  });

  it('loads around the first unread message when that precedes the newest page', async () => {
    const { backend, device, chatId } = await setUpChat(100);
    sendPeerMessages(backend, chatId, 200);

    await device.openTimeline(chatId);

    expect(device.getSequences(chatId)).toEqual(range(51, 151));
  });

  it('needs no request for a timeline that stayed in memory', async () => {
    const { backend, device, chatId } = await setUpChat(1);
    (await device.openTimeline(chatId))();
    backend.sendText(PEER_ID, chatId, 'While closed');

    await device.openTimeline(chatId);

    expect(device.getSequences(chatId)).toEqual([1, 2]);
    expect(device.network.getCalls(PAGE_REQUEST)).toHaveLength(1);
  });

  it('reports an error offline and loads on reconnect', async () => {
    const { device, chatId } = await setUpChat(1);
    await device.setOnline(false);

    await device.openTimeline(chatId);
    expect(device.getState().timelineErrors[chatId]).toBeInstanceOf(NetworkError);

    await device.setOnline(true);
    expect(device.getSequences(chatId)).toEqual([1]);
  });

  it('reports not_found for a conversation of other users', async () => {
    const { backend, device } = await setUpChat();
    const otherChatId = backend.createDirectChat(PEER_ID, 'user-3');

    await device.openTimeline(otherChatId);

    expect(device.getState().timelineErrors[otherChatId]).toMatchObject({ code: 'not_found' });
  });
});

describe('paging', () => {
  it('loads one page for concurrent calls', async () => {
    const { device, chatId } = await setUpOpenChat(200);

    await Promise.all(range(3).map(() => device.client.timelines.loadOlder(chatId)));

    expect(device.getSequences(chatId)).toEqual(range(101, 201));
  });

  it('rejects when the request fails', async () => {
    const { device, chatId } = await setUpOpenChat(60);
    await device.setOnline(false);

    await expect(device.client.timelines.loadOlder(chatId)).rejects.toBeInstanceOf(NetworkError);
  });

  it('corrects a page whose snapshot precedes a live deletion', async () => {
    const { backend, device, chatId } = await setUpOpenChat(60);
    device.network.isHoldingResponses = true;
    void device.client.timelines.loadOlder(chatId);
    await flushPromises();

    backend.deleteMessage(PEER_ID, `${chatId}-message-1`);
    device.network.releaseResponses();
    await flushPromises();

    expect(device.getMessages(chatId)).toEqual(backend.listMessages(USER_ID, chatId));
  });

  it('pages in both directions after a jump, and leaves live messages outside the window', async () => {
    const { backend, device, chatId } = await setUpOpenChat(300);

    await device.client.timelines.loadAround(chatId, 100);
    backend.sendText(PEER_ID, chatId, 'Live');
    await device.client.timelines.loadOlder(chatId);
    await device.client.timelines.loadNewer(chatId);

    expect(device.getSequences(chatId)).toEqual(range(25, 175));
  });

  it('jumps to a loaded message without a request', async () => {
    const { device, chatId } = await setUpOpenChat(10);

    await device.client.timelines.loadAround(chatId, 5);

    expect(device.network.getCalls(PAGE_REQUEST)).toHaveLength(1);
  });
});

describe('date jump', () => {
  async function setUpDaylightSavingChat() {
    setTimeZone('America/New_York');
    const { backend, device, chatId } = await setUpOpenChat();
    for (const time of ['03-08T04:30', '03-08T05:10', '03-09T03:50', '03-09T04:10']) {
      backend.sendText(PEER_ID, chatId, time, { createdAt: `2026-${time}:00.000Z` });
    }
    jest.setSystemTime(new Date('2026-04-01T12:00:00Z'));
    sendPeerMessages(backend, chatId, 100);
    return { device: await device.restart(), chatId };
  }

  it.each([
    ['2026-03-01', 1],
    ['2026-03-08', 2],
    ['2026-03-09', 4],
  ])('lands on the first message on or after %s in the time zone of the device', async (day, expected) => {
    const { device, chatId } = await setUpDaylightSavingChat();

    expect(await device.client.timelines.loadFromDate(chatId, day)).toBe(expected);
    expect(device.getSequences(chatId)).toContain(expected);
  });

  it('returns null and loads the latest messages when none follows the day', async () => {
    const { device, chatId } = await setUpDaylightSavingChat();
    await device.client.timelines.loadAround(chatId, 1);

    expect(await device.client.timelines.loadFromDate(chatId, '2026-04-02')).toBeNull();
    expect(device.getSequences(chatId).at(-1)).toBe(104);
  });
});

describe('memory bounds', () => {
  it('drops the newest messages when paging back past the limit', async () => {
    const { device, chatId } = await setUpOpenChat(MAX_TIMELINE_MESSAGE_COUNT + 50);

    while (device.getState().timelines[chatId]?.hasOlder) await device.client.timelines.loadOlder(chatId);

    expect(device.getSequences(chatId)).toEqual(range(1, MAX_TIMELINE_MESSAGE_COUNT + 1));
    expect(device.getState().timelines[chatId]?.hasNewer).toBe(true);
  });

  it('drops the least recently closed timeline', async () => {
    const { backend, device, chatId } = await setUpChat();
    const groupIds = range(MAX_CLOSED_TIMELINE_COUNT).map(() =>
      backend.createGroup(PEER_ID, 'Group', [USER_ID]),
    );
    await flushPromises();

    for (const id of [chatId, ...groupIds]) (await device.openTimeline(id))();

    expect(Object.keys(device.getState().timelines)).toEqual(groupIds);
  });
});
