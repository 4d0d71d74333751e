import { buildMessage, buildOutboxEntry } from '@test/messaging/messaging.builders';
import { setTimeZone } from '@test/messaging/time-zone';

import type { Message } from '@/infrastructure/api/api.generated';

import { buildThreadRows, findRowIndexBySequence } from './thread-rows.rules';

const OWN_USER_ID = 'user-1';

function buildRows(
  messages: Partial<Message>[],
  overrides: Partial<Parameters<typeof buildThreadRows>[0]> = {},
) {
  return buildThreadRows({
    messages: messages.map((fields, index) => buildMessage({ sequence: index + 1, ...fields })),
    unsentEntries: [],
    ownUserId: OWN_USER_ID,
    watermarks: { deliveredSequence: 0, readSequence: 0 },
    unreadBoundary: null,
    ...overrides,
  });
}

function getRowTypes(...parameters: Parameters<typeof buildRows>) {
  return buildRows(...parameters).map(({ type }) => type);
}

describe('date separators', () => {
  it('follow the local days across the start of daylight saving time', () => {
    setTimeZone('America/New_York');
    const times = ['2026-03-08T04:30Z', '2026-03-08T05:10Z', '2026-03-09T03:50Z', '2026-03-09T04:10Z'];

    const rowTypes = getRowTypes(times.map((createdAt) => ({ createdAt })));

    expect(rowTypes).toEqual(['date', 'message', 'date', 'message', 'message', 'date', 'message']);
  });

  it('do not repeat a day after the clock steps back over midnight', () => {
    const times = ['2026-03-02T23:58', '2026-03-03T00:02', '2026-03-02T23:59'];

    const rowTypes = getRowTypes(times.map((createdAt) => ({ createdAt })));

    expect(rowTypes).toEqual(['date', 'message', 'date', 'message', 'message']);
  });
});

describe('unread marker', () => {
  it('precedes the first unread message of another member', () => {
    const unreadBoundary = { lastReadSequence: 1, unreadCount: 1 };

    const rowTypes = getRowTypes([{}, { senderId: OWN_USER_ID }, {}], { unreadBoundary });

    expect(rowTypes).toEqual(['date', 'message', 'message', 'unread', 'message']);
  });
});

describe('clusters', () => {
  it('joins messages of one sender within five minutes', () => {
    const rows = buildRows([{ createdAt: '2026-03-02T09:00' }, { createdAt: '2026-03-02T09:04' }]);

    expect(rows.slice(1)).toMatchObject([
      { startsCluster: true, endsCluster: false },
      { startsCluster: false, endsCluster: true },
    ]);
  });

  it('starts a cluster after five minutes', () => {
    const rows = buildRows([{ createdAt: '2026-03-02T09:00' }, { createdAt: '2026-03-02T09:05' }]);

    expect(rows.at(-1)?.startsCluster).toBe(true);
  });

  it('starts a cluster for another sender', () => {
    expect(buildRows([{}, { senderId: 'user-3' }]).at(-1)?.startsCluster).toBe(true);
  });
});

it('derives a delivery state for own messages only', () => {
  const ownMessage = { senderId: OWN_USER_ID };

  const rows = buildRows([ownMessage, ownMessage, ownMessage, {}], {
    watermarks: { readSequence: 1, deliveredSequence: 2 },
  });

  expect(rows.flatMap((row) => (row.type === 'message' ? [row.deliveryState] : []))).toEqual([
    'read',
    'delivered',
    'sent',
    null,
  ]);
});

it('gives an outbox entry the key of the message that confirms it', () => {
  const entry = buildOutboxEntry();

  const unsentRow = buildRows([], { unsentEntries: [entry] }).at(-1);
  const sentRow = buildRows([{ senderId: OWN_USER_ID, clientId: entry.clientId }]).at(-1);

  expect(unsentRow).toMatchObject({ type: 'unsent', key: sentRow?.key });
});

it('finds the next message for a sequence that no message has', () => {
  expect(findRowIndexBySequence(buildRows([{ sequence: 1 }, { sequence: 5 }]), 3)).toBe(2);
});
