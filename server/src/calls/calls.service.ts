import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { createBatchLoader } from '../common/batch-loader.js';
import { Clock } from '../common/clock.js';
import { ConferenceRoomsService } from '../conferences/conference-rooms.service.js';
import type { LockedConversation } from '../conversation-store/locked-conversation.js';
import { getActiveUserIds } from '../conversation-store/member.js';
import { ConversationManagementService } from '../conversations/conversation-management.service.js';
import { Database, type Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { DialPlanService } from '../telephony/dial-plan.service.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import { CallParticipantsRepository } from './call-participants.repository.js';
import { CallStateMachine } from './call-state-machine.js';
import { CallWriter } from './call-writer.js';
import { CallsRepository } from './calls.repository.js';
import type { Call, CallList, StartCallRequest } from './calls.schemas.js';
import { PhoneCallsService } from './phone-calls.service.js';
import { createCallNotFoundError, createStoredCall, toCall } from './stored-call.js';

/** A call in a larger group rings nobody. Its members join from the conversation. */
export const MAX_RUNG_GROUP_SIZE = 32;

interface CallTarget {
  type: 'conversation' | 'user' | 'extension';
  /** An id, or the dialled number. */
  value: string;
}

interface CallMeeting {
  id: string;
  title: string;
  hostId: string;
}

function getCalleeIds(conversation: LockedConversation, callerId: string): string[] {
  const memberIds = getActiveUserIds(conversation.members);
  if (conversation.initialState.type === 'direct' && memberIds.length < 2) {
    throw new ApiError('member_unavailable', `the peer in conversation ${conversation.id} is inactive`);
  }
  return memberIds.length > MAX_RUNG_GROUP_SIZE ? [] : memberIds.filter((userId) => userId !== callerId);
}

function getCallTarget({ conversationId, userId, extension }: StartCallRequest): CallTarget {
  const candidates = [
    { type: 'conversation', value: conversationId },
    { type: 'user', value: userId },
    { type: 'extension', value: extension },
  ] as const;
  const [target, ...otherTargets] = candidates.flatMap(({ type, value }) => (value ? { type, value } : []));
  if (!target || otherTargets.length > 0) {
    throw new ApiError(
      'validation_failed',
      'exactly one of conversationId, userId and extension is required',
    );
  }
  return target;
}

/** Starts calls, and lets users into and out of them. */
@Injectable()
export class CallsService {
  private readonly hasOpenCallLoader = createBatchLoader((userIds: readonly string[]) =>
    this.callsRepository.checkForOpenCalls(userIds),
  );

  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly conferenceRooms: ConferenceRoomsService,
    private readonly conversations: ConversationManagementService,
    private readonly dialPlan: DialPlanService,
    private readonly phoneCalls: PhoneCallsService,
    private readonly usersRepository: UsersRepository,
    private readonly writer: CallWriter,
    private readonly callsRepository: CallsRepository,
    private readonly participantsRepository: CallParticipantsRepository,
  ) {}

  async startCall(caller: Caller, request: StartCallRequest): Promise<Call> {
    const target = getCallTarget(request);
    const isPhoneCall = target.type === 'extension' && (await this.dialPlan.isRoutedToExchange(target.value));
    const call = isPhoneCall
      ? await this.phoneCalls.startOutgoingCall(caller, target.value)
      : await this.joinConversationCall(
          caller,
          await this.resolveConversationId(caller, target),
          request.kind,
        );
    await this.leaveOtherCalls(caller.userId, call);
    return call;
  }

  /** Joins the meeting's running call, or starts it. It rings nobody. */
  async joinMeetingCall(caller: Caller, { id: meetingId, title, hostId }: CallMeeting): Promise<Call> {
    const { userId: initiatorId } = caller;
    const attributes = {
      conversationId: null,
      meetingId,
      kind: 'video',
      title,
      initiatorId,
      hostId,
    } as const;
    const call = await this.writer.changeStandaloneCall(meetingId, async (transaction) => {
      const now = this.clock.now();
      const runningCall = await this.callsRepository.findMeetingCall(transaction, meetingId);
      const machine = new CallStateMachine(runningCall ?? createStoredCall(attributes, now), now);
      this.moveToConferenceIfAvailable(machine);
      machine.join(caller);
      if (machine.isNew) {
        machine.start([], []);
      }
      return machine;
    });
    await this.leaveOtherCalls(initiatorId, call);
    return call;
  }

  async answerCall(caller: Caller, callId: string): Promise<Call> {
    const call = await this.writer.changeCall(callId, (machine) => machine.answer(caller));
    await this.leaveOtherCalls(caller.userId, call);
    return call;
  }

  declineCall(caller: Caller, callId: string): Promise<Call> {
    return this.writer.changeCall(callId, (machine) => machine.decline(caller.userId));
  }

  leaveCall(caller: Caller, callId: string): Promise<Call> {
    return this.writer.changeCall(callId, (machine) => machine.leave(caller));
  }

  async inviteUser(caller: Caller, callId: string, userId: string): Promise<void> {
    await this.writer.changeCall(callId, async (machine, transaction) => {
      const unavailableIds = await this.usersRepository.findUnavailableIds(transaction, [userId]);
      if (unavailableIds.length > 0) {
        throw new ApiError('member_unavailable', `user ${userId} is not an active member`);
      }
      const busyUserIds = await this.findBusyUserIds(transaction, [userId]);
      this.moveToConferenceIfAvailable(machine);
      machine.invite(caller, userId, busyUserIds.includes(userId));
    });
  }

  /** Rings the phone with `dialledNumber`, or else the member whose extension it is. */
  async inviteNumber(caller: Caller, callId: string, dialledNumber: string): Promise<void> {
    if (await this.dialPlan.isRoutedToExchange(dialledNumber)) {
      await this.phoneCalls.invitePhone(caller, callId, dialledNumber);
    } else {
      await this.inviteUser(caller, callId, (await this.getMemberByExtension(dialledNumber)).id);
    }
  }

  async getCall(userId: string, callId: string): Promise<Call> {
    const call = await this.database.readSnapshot((snapshot) =>
      this.callsRepository.findCall(snapshot, callId),
    );
    if (!call?.participants.some((participant) => participant.userId === userId)) {
      throw createCallNotFoundError(callId);
    }
    return toCall(call, this.clock.now());
  }

  /** Returns the calls that ring or include the user, and those running in their groups. */
  async listRunningCalls(userId: string): Promise<CallList> {
    // Every reconnecting client asks, and few have a call, so they first share one statement.
    if (!(await this.hasOpenCallLoader.load(userId))) {
      return { items: [], nextCursor: null };
    }
    const calls = await this.database.readSnapshot((snapshot) =>
      this.callsRepository.findOpenCalls(snapshot, userId),
    );
    return { items: calls.map((call) => toCall(call, this.clock.now())), nextCursor: null };
  }

  async getMemberByExtension(extension: string): Promise<User> {
    const user = await this.usersRepository.findMemberByExtension(extension);
    if (!user) {
      throw new ApiError('extension_not_found', `no member has extension ${extension}`);
    }
    if (!user.active) {
      throw new ApiError('extension_unavailable', `the member with extension ${extension} is inactive`);
    }
    return user;
  }

  /** A call to a user or an extension belongs to the direct chat, which holds its system messages. */
  private async resolveConversationId(caller: Caller, { type, value }: CallTarget): Promise<string> {
    if (type === 'conversation') {
      return value;
    }
    const calleeId = type === 'extension' ? (await this.getMemberByExtension(value)).id : value;
    const { id } = await this.conversations.createConversation(caller, {
      type: 'direct',
      memberIds: [calleeId],
    });
    return id;
  }

  /** Joins the conversation's running call, which connects two people who call each other, or starts it. */
  private joinConversationCall(caller: Caller, conversationId: string, kind: Call['kind']): Promise<Call> {
    const { userId: initiatorId } = caller;
    return this.writer.changeConversationCall(conversationId, async (transaction, conversation) => {
      conversation.assertActiveMember(initiatorId);
      const { now } = conversation;
      const { type, title } = conversation.initialState;
      const attributes = { conversationId, meetingId: null, kind, title, initiatorId, hostId: null };
      const openCalls = await this.callsRepository.findOpenCalls(transaction, initiatorId);
      const runningCall = openCalls.find((openCall) => openCall.conversationId === conversationId);
      const machine = new CallStateMachine(runningCall ?? createStoredCall(attributes, now), now);
      if (type === 'group') {
        this.moveToConferenceIfAvailable(machine);
      }
      machine.join(caller);
      if (machine.isNew) {
        const calleeIds = getCalleeIds(conversation, initiatorId);
        machine.start(calleeIds, await this.findBusyUserIds(transaction, calleeIds));
      }
      return machine;
    });
  }

  /** A call that starts during an outage of Janus uses the mesh until someone joins or is added after it. */
  private moveToConferenceIfAvailable(machine: CallStateMachine): void {
    if (this.conferenceRooms.isAvailable) {
      machine.moveToConference();
    }
  }

  private async findBusyUserIds(transaction: Queryable, userIds: string[]): Promise<string[]> {
    const participations = await this.participantsRepository.findActiveParticipations(transaction, userIds);
    return participations.map(({ userId }) => userId);
  }

  /** A user is in one call at a time, on any device. */
  private async leaveOtherCalls(userId: string, currentCall: Call): Promise<void> {
    if (currentCall.endedAt) {
      return;
    }
    const participations = await this.participantsRepository.findActiveParticipations(this.database, [
      userId,
    ]);
    for (const { callId } of participations) {
      if (callId !== currentCall.id) {
        await this.writer.changeCall(callId, (machine) => machine.withdraw(userId));
      }
    }
  }
}
