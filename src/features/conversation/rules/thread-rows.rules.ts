import { differenceInMinutes, lightFormat } from 'date-fns';

import { getDeliveryState } from '@/domains/messaging/message.rules';
import type { OutboxEntry } from '@/domains/messaging/outbox/outbox.rules';
import type { Conversation, DeliveryState, Message, SystemEvent } from '@/infrastructure/api/api.generated';

const CLUSTER_GAP_MINUTES = 5;

/** The read position and the unread count that the unread marker shows. */
export interface UnreadBoundary {
  lastReadSequence: number;
  unreadCount: number;
}

/** A cluster is a run of one sender's bubbles: the first has the name, the last the avatar. */
export interface ClusterPosition {
  startsCluster: boolean;
  endsCluster: boolean;
}

type ContentRow = { key: string; createdAt: string } & (
  | { type: 'date' }
  | { type: 'unread'; unreadCount: number }
  | { type: 'system'; message: Message; event: SystemEvent }
  | { type: 'message'; senderId: string; message: Message; deliveryState: DeliveryState | null }
  | { type: 'unsent'; senderId: string; entry: OutboxEntry }
);

export type ThreadRow = ContentRow & ClusterPosition;

interface ThreadContent {
  messages: readonly Message[];
  unsentEntries: readonly OutboxEntry[];
  ownUserId: string;
  watermarks: Pick<Conversation, 'deliveredSequence' | 'readSequence'>;
  unreadBoundary: UnreadBoundary | null;
}

/** An outbox entry and the message that confirms it share one key, so the row keeps its position and size. */
function getBubbleKey(senderId: string, clientId: string): string {
  return `${senderId}:${clientId}`;
}

function createMessageRow(message: Message, { ownUserId, watermarks }: ThreadContent): ContentRow {
  const { senderId, createdAt, systemEvent } = message;
  if (systemEvent !== null)
    return { type: 'system', key: message.id, createdAt, message, event: systemEvent };
  const deliveryState = senderId === ownUserId ? getDeliveryState(message, watermarks) : null;
  return {
    type: 'message',
    key: getBubbleKey(senderId, message.clientId),
    createdAt,
    senderId,
    message,
    deliveryState,
  };
}

function createUnsentRow(entry: OutboxEntry, senderId: string): ContentRow {
  return {
    type: 'unsent',
    key: getBubbleKey(senderId, entry.clientId),
    createdAt: entry.createdAt,
    senderId,
    entry,
  };
}

function insertUnreadRow(rows: ContentRow[], { ownUserId, unreadBoundary }: ThreadContent): ContentRow[] {
  if (unreadBoundary === null) return rows;
  const { lastReadSequence, unreadCount } = unreadBoundary;
  const firstUnreadRow = rows.find(
    (row) => row.type === 'message' && row.senderId !== ownUserId && row.message.sequence > lastReadSequence,
  );
  return rows.flatMap((row) =>
    row === firstUnreadRow
      ? [{ type: 'unread', key: `unread:${lastReadSequence}`, createdAt: row.createdAt, unreadCount }, row]
      : [row],
  );
}

/** Rows are in sending order, in which a clock may step back; a day never gets a second separator. */
function insertDateRows(rows: ContentRow[]): ContentRow[] {
  const labelledDays = new Set<string>();
  return rows.flatMap((row) => {
    const day = lightFormat(row.createdAt, 'yyyy-MM-dd');
    if (labelledDays.has(day)) return [row];
    labelledDays.add(day);
    return [{ type: 'date', key: day, createdAt: row.createdAt }, row];
  });
}

function isSameCluster(earlierRow: ContentRow | undefined, laterRow: ContentRow | undefined): boolean {
  if (earlierRow === undefined || laterRow === undefined) return false;
  return (
    'senderId' in earlierRow &&
    'senderId' in laterRow &&
    earlierRow.senderId === laterRow.senderId &&
    differenceInMinutes(laterRow.createdAt, earlierRow.createdAt) < CLUSTER_GAP_MINUTES
  );
}

export function buildThreadRows(content: ThreadContent): ThreadRow[] {
  const bubbleRows = [
    ...content.messages.map((message) => createMessageRow(message, content)),
    ...content.unsentEntries.map((entry) => createUnsentRow(entry, content.ownUserId)),
  ];
  return insertDateRows(insertUnreadRow(bubbleRows, content)).map((row, index, rows) => ({
    ...row,
    startsCluster: !isSameCluster(rows[index - 1], row),
    endsCluster: !isSameCluster(row, rows[index + 1]),
  }));
}

export function findRowIndexBySequence(rows: readonly ThreadRow[], sequence: number): number {
  return rows.findIndex((row) => 'message' in row && row.message.sequence >= sequence);
}

export function includesMessage(rows: readonly ThreadRow[], message: Message | undefined): boolean {
  return rows.some((row) => 'message' in row && row.message.id === message?.id);
}
