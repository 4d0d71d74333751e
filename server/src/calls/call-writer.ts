import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { ConferenceSessionsService } from '../conferences/conference-sessions.service.js';
import { ConversationWriter } from '../conversation-store/conversation-writer.js';
import type { LockedConversation } from '../conversation-store/locked-conversation.js';
import { getActiveUserIds } from '../conversation-store/member.js';
import { Database, type Queryable, type Transaction } from '../database/database.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { CallEvents } from './call-events.js';
import { CallStateMachine } from './call-state-machine.js';
import { CallsRepository } from './calls.repository.js';
import type { Call } from './calls.schemas.js';
import {
  createCallNotFoundError,
  getDurationSeconds,
  getUserIds,
  isActiveParticipant,
  toCall,
  type StoredCall,
} from './stored-call.js';

/** Applies transitions to `machine`. If it throws, nothing is stored or published. */
type Change = (machine: CallStateMachine, transaction: Transaction) => Promise<void> | void;

function appendSystemMessages(conversation: LockedConversation, { call, isNew }: CallStateMachine): void {
  const { id: callId, initiatorId, state } = call;
  if (initiatorId === null) {
    throw new Error(`call ${callId} of conversation ${conversation.id} has no initiatorId`);
  }
  const hasVideo = call.kind === 'video';
  if (isNew) {
    conversation.appendSystemMessage(initiatorId, { type: 'call_started', callId, hasVideo });
  }
  if (state !== 'ringing' && state !== 'connected') {
    const durationSeconds = getDurationSeconds(call.connectedAt, call.endedAt);
    const attendees = call.participants.filter(({ joinedAt }) => joinedAt !== null);
    const userIds = getUserIds(attendees);
    const phoneNumbers = attendees.flatMap(({ userId, phoneNumber }) =>
      userId ? [] : (phoneNumber ?? 'anonymous'),
    );
    const event = { type: 'call_ended', callId, hasVideo, outcome: state, durationSeconds, userIds } as const;
    conversation.appendSystemMessage(
      initiatorId,
      phoneNumbers.length > 0 ? { ...event, phoneNumbers } : event,
    );
  }
}

/**
 * The one path by which calls change: lock, apply, store, commit, publish. A call shares the lock of its
 * conversation or meeting, so two people who start it at the same time get the same call.
 */
@Injectable()
export class CallWriter {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly publisher: RealtimePublisher,
    private readonly conferenceSessions: ConferenceSessionsService,
    private readonly conversationWriter: ConversationWriter,
    private readonly callEvents: CallEvents,
    private readonly repository: CallsRepository,
  ) {}

  async changeCall(callId: string, change: Change): Promise<Call> {
    const applyChange = async (transaction: Transaction): Promise<CallStateMachine> => {
      const machine = new CallStateMachine(await this.getCall(transaction, callId), this.clock.now());
      await change(machine, transaction);
      return machine;
    };
    const { conversationId, meetingId } = await this.getCall(this.database, callId);
    return conversationId
      ? this.changeConversationCall(conversationId, applyChange)
      : this.changeStandaloneCall(meetingId ?? callId, applyChange);
  }

  /** `applyChange` runs under the conversation's lock, so it can both find and create the call. */
  async changeConversationCall(
    conversationId: string,
    applyChange: (transaction: Transaction, conversation: LockedConversation) => Promise<CallStateMachine>,
  ): Promise<Call> {
    const committedMachine = await this.conversationWriter.changeConversation(
      conversationId,
      async (conversation, transaction) => {
        const machine = await applyChange(transaction, conversation);
        await this.storeChanges(transaction, machine, conversation);
        return machine;
      },
    );
    return this.notifyListeners(committedMachine);
  }

  /** For a call without a conversation. `applyChange` runs under the lock named `lockKey`. */
  async changeStandaloneCall(
    lockKey: string,
    applyChange: (transaction: Transaction) => Promise<CallStateMachine>,
  ): Promise<Call> {
    const committedMachine = await this.database.runTransaction(async (transaction) => {
      await this.repository.acquireLock(transaction, lockKey);
      const machine = await applyChange(transaction);
      await this.storeChanges(transaction, machine);
      return machine;
    });
    return this.notifyListeners(committedMachine);
  }

  private async getCall(queryable: Queryable, callId: string): Promise<StoredCall> {
    const call = await this.repository.findCall(queryable, callId);
    if (!call) {
      throw createCallNotFoundError(callId);
    }
    return call;
  }

  private async storeChanges(
    transaction: Transaction,
    machine: CallStateMachine,
    conversation?: LockedConversation,
  ): Promise<void> {
    const changedParticipants = [...machine.roster.changedParticipants];
    if (changedParticipants.length === 0) {
      return;
    }
    await this.repository.saveCall(transaction, machine.call, changedParticipants);
    if (conversation) {
      appendSystemMessages(conversation, machine);
    }
    const isGroup = conversation?.initialState.type === 'group';
    const groupMemberIds = isGroup ? getActiveUserIds(conversation.members) : [];
    transaction.afterCommit(() => this.publishChanges(machine, groupMemberIds));
  }

  private publishChanges(
    { call: storedCall, roster, now }: CallStateMachine,
    groupMemberIds: string[],
  ): void {
    const call = toCall(storedCall, now);
    const transitioned = [...roster.transitionedParticipants];
    const participants = [...storedCall.participants.filter(isActiveParticipant), ...transitioned];
    // The rest of a group sees who is in its call, but not each change of microphone or camera.
    const observerIds = transitioned.length > 0 ? groupMemberIds : [];
    const recipientIds = [...getUserIds(participants), ...observerIds];
    this.publisher.publishToUsers(recipientIds, call.endedAt ? 'call:ended' : 'call:updated', call);

    for (const { type, userId, callerId } of roster.ringChanges) {
      if (type === 'ring') {
        this.publisher.publishToUsers([userId], 'call:ring', call);
      } else {
        this.publisher.publishToUsers([userId], 'call:ring-ended', { outcome: type, callerId, call });
      }
    }

    const finishedUserIds = getUserIds(
      transitioned.filter((participant) => !isActiveParticipant(participant)),
    );
    this.publisher.publishToUsers(finishedUserIds, 'call:history-changed', {});
  }

  private async notifyListeners({ call: storedCall, roster, now }: CallStateMachine): Promise<Call> {
    const call = toCall(storedCall, now);
    if (call.transport === 'conference') {
      await this.conferenceSessions.reconcileSessions();
    }
    if (call.participants.some(({ userId }) => userId === null)) {
      this.callEvents.emitPhoneCallChanged();
    }
    for (const change of roster.ringChanges) {
      await this.callEvents.emitRingChanged({ ...change, call });
    }
    return call;
  }
}
