import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, getBodies, type Participant } from './participants.js';

const server = useTestServer();

/** Around the start of daylight saving time in New York, on 8 March. */
const NEW_YORK_TIMES = ['2026-03-08T04:30Z', '2026-03-08T05:10Z', '2026-03-09T03:50Z', '2026-03-09T04:10Z'];

/** Returns the reader of a chat whose messages, numbered from 1, were sent at `times`. */
async function createHistory(times: string[]) {
  server.clock.set(new Date('2026-03-01T00:00Z'));
  const { alice, bob } = await createDirectChat(server);
  for (const [index, time] of times.entries()) {
    server.clock.set(new Date(time));
    await alice.sendText(String(index + 1));
  }
  return bob;
}

async function getMessageDays(reader: Participant, month: string, timeZone: string) {
  return (await reader.get(`${reader.conversationPath}/message-days`).query({ month, timeZone })).body;
}

describe('fromTimestamp', () => {
  it.each([
    ['2026-03-08T00:00:00-05:00', ['2', '3', '4']],
    ['2026-03-09T00:00:00-04:00', ['4']],
    ['2026-03-09T03:50:00Z', ['3', '4']],
  ])('starts at the first message at or after %s', async (fromTimestamp, expectedBodies) => {
    const reader = await createHistory(NEW_YORK_TIMES);

    expect(getBodies(await reader.getPage({ fromTimestamp }))).toEqual(expectedBodies);
  });

  it('is empty after the last message', async () => {
    const reader = await createHistory(NEW_YORK_TIMES);

    const page = await reader.getPage({ fromTimestamp: '2026-03-10T00:00:00Z' });

    expect(page).toMatchObject({ items: [], hasOlder: true, hasNewer: false });
  });

  it("starts at the first message in sending order after the server's clock stepped back", async () => {
    const reader = await createHistory([
      '2026-03-07T23:50Z',
      '2026-03-08T00:04Z',
      '2026-03-07T23:59Z',
      '2026-03-08T00:01Z',
    ]);

    expect(getBodies(await reader.getPage({ fromTimestamp: '2026-03-08T00:00:00Z' }))).toEqual([
      '2',
      '3',
      '4',
    ]);
  });
});

describe('GET /conversations/:id/message-days', () => {
  it.each([
    ['2026-03', 'America/New_York', ['2026-03-07', '2026-03-08', '2026-03-09']],
    ['2026-03', 'Asia/Tokyo', ['2026-03-08', '2026-03-09']],
    ['2026-04', 'UTC', []],
  ])('lists the days of %s in %s', async (month, timeZone, days) => {
    const reader = await createHistory(NEW_YORK_TIMES);

    expect(await getMessageDays(reader, month, timeZone)).toEqual({ days });
  });

  it.each([
    ['2026-13', 'UTC', 'month'],
    ['2026-03', 'Mars/Olympus', 'timeZone'],
    ['2026-03', 'Mars/Olympus+02', 'timeZone'],
    ['2026-03', '', 'timeZone'],
  ])('rejects month "%s" in "%s" at the field %s', async (month, timeZone, field) => {
    const reader = await createHistory([]);

    expect(await getMessageDays(reader, month, timeZone)).toMatchObject({ code: 'validation_failed', field });
  });
});
