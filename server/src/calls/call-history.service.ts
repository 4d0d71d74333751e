import { Injectable } from '@nestjs/common';
import { createPage, decodeCursor, timeSortKeySchema } from '../common/pagination.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { CallHistoryRepository, type HistoryRow } from './call-history.repository.js';
import type { HistoryEntry, HistoryList, MissedCalls } from './calls.schemas.js';
import { getDurationSeconds } from './stored-call.js';

function getOutcome(row: HistoryRow, direction: HistoryEntry['direction']): HistoryEntry['outcome'] {
  if (row.connectedAt) {
    return 'answered';
  }
  if (direction === 'incoming') {
    return row.participantState === 'declined' ? 'declined' : 'missed';
  }
  const { endReason } = row;
  if (endReason === 'exchange_unreachable' || endReason === 'number_unavailable') {
    return 'unreachable';
  }
  return endReason === 'declined' || endReason === 'busy' || endReason === 'cancelled' ? endReason : 'missed';
}

function toHistoryEntry(row: HistoryRow, userId: string): HistoryEntry {
  const { id, conversationId, meetingId, kind, title, initiatorId, peerId, phoneNumbers, state } = row;
  const direction = initiatorId === userId ? 'outgoing' : 'incoming';
  return {
    id,
    conversationId,
    meetingId,
    kind,
    title,
    initiatorId,
    peerId,
    phoneNumbers,
    state,
    direction,
    outcome: getOutcome(row, direction),
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    durationSeconds: getDurationSeconds(row.connectedAt, row.leftAt),
  };
}

@Injectable()
export class CallHistoryService {
  constructor(
    private readonly publisher: RealtimePublisher,
    private readonly repository: CallHistoryRepository,
  ) {}

  async listHistory(userId: string, cursor: string | undefined, limit: number): Promise<HistoryList> {
    const rows = await this.repository.findRows(userId, decodeCursor(cursor, timeSortKeySchema), limit + 1);
    const entries = rows.map((row) => toHistoryEntry(row, userId));
    return createPage(entries, limit, (entry) => [entry.startedAt, entry.id]);
  }

  async getMissedCalls(userId: string): Promise<MissedCalls> {
    return { unseenCount: await this.repository.countUnseenMissedCalls(userId) };
  }

  /** Clears the badge on each of the user's devices. */
  async markMissedCallsSeen(userId: string): Promise<void> {
    await this.repository.markMissedCallsSeen(userId);
    this.publisher.publishToUsers([userId], 'call:history-changed', {});
  }
}
