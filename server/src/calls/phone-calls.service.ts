import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { Clock } from '../common/clock.js';
import { Database, type Queryable } from '../database/database.js';
import { DialPlanService } from '../telephony/dial-plan.service.js';
import { CallParticipantsRepository } from './call-participants.repository.js';
import { CallStateMachine } from './call-state-machine.js';
import { CallWriter } from './call-writer.js';
import { CallsRepository } from './calls.repository.js';
import type { Call } from './calls.schemas.js';
import {
  addIncomingPhone,
  answerPhone,
  findPhones,
  finishPhone,
  hangUpPhone,
  ringPhone,
  type PhoneEndReason,
} from './phone-transitions.js';
import { createStoredCall, isActiveParticipant } from './stored-call.js';

/** Identifies one connection of a phone. */
export interface PhoneReference {
  callId: string;
  generation: number;
}

/** Stores the transitions of phones. The node that owns the SIP registration applies them at the PBX. */
@Injectable()
export class PhoneCallsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly dialPlan: DialPlanService,
    private readonly writer: CallWriter,
    private readonly callsRepository: CallsRepository,
    private readonly participantsRepository: CallParticipantsRepository,
  ) {}

  /** Repeating the request returns the same call, so a lost response does not ring the phone twice. */
  async startOutgoingCall(caller: Caller, phoneNumber: string): Promise<Call> {
    await this.dialPlan.consumeDialAttempt(caller.userId);
    return this.writer.changeStandaloneCall(caller.userId, async (transaction) => {
      const runningCall = (await this.callsRepository.findOpenCalls(transaction, caller.userId)).find(
        (call) =>
          findPhones(call, phoneNumber).some(isActiveParticipant) &&
          call.participants.some(({ deviceId }) => deviceId === caller.deviceId),
      );
      if (runningCall) {
        return new CallStateMachine(runningCall, this.clock.now());
      }
      const machine = this.createPhoneCallMachine(caller.userId);
      machine.join(caller);
      await this.ringWithinLimit(transaction, machine, caller, phoneNumber);
      return machine;
    });
  }

  async invitePhone(caller: Caller, callId: string, phoneNumber: string): Promise<void> {
    await this.dialPlan.consumeDialAttempt(caller.userId);
    await this.writer.changeCall(callId, (machine, transaction) =>
      this.ringWithinLimit(transaction, machine, caller, phoneNumber),
    );
  }

  async hangUpPhone(caller: Caller, callId: string, participantId: string): Promise<void> {
    await this.writer.changeCall(callId, (machine) => hangUpPhone(machine, caller, participantId));
  }

  async startIncomingCall(phoneNumber: string | null, calleeId: string): Promise<PhoneReference> {
    const call = await this.writer.changeStandaloneCall(calleeId, async (transaction) => {
      const participations = await this.participantsRepository.findActiveParticipations(transaction, [
        calleeId,
      ]);
      const machine = this.createPhoneCallMachine(null);
      addIncomingPhone(machine, phoneNumber);
      machine.start([calleeId], participations.length > 0 ? [calleeId] : []);
      return machine;
    });
    return { callId: call.id, generation: call.revision };
  }

  /** Returns null while no member is in the meeting. */
  async joinMeetingCall(phoneNumber: string | null, meetingId: string): Promise<PhoneReference | null> {
    const runningCall = await this.callsRepository.findMeetingCall(this.database, meetingId);
    if (!runningCall) {
      return null;
    }
    const call = await this.writer.changeCall(runningCall.id, (machine) => {
      if (!machine.call.endedAt) {
        addIncomingPhone(machine, phoneNumber);
      }
    });
    return call.endedAt ? null : { callId: call.id, generation: call.revision };
  }

  async recordAnswer({ callId, generation }: PhoneReference): Promise<void> {
    await this.writer.changeCall(callId, (machine) => answerPhone(machine, generation));
  }

  async recordEnd({ callId, generation }: PhoneReference, reason: PhoneEndReason): Promise<void> {
    await this.writer.changeCall(callId, (machine) => finishPhone(machine, generation, reason));
  }

  private async ringWithinLimit(
    transaction: Queryable,
    machine: CallStateMachine,
    caller: Caller,
    phoneNumber: string,
  ): Promise<void> {
    ringPhone(machine, caller, phoneNumber);
    if (machine.roster.changedParticipants.size > 0) {
      // The call's lock does not cover this member's requests in another call.
      await this.callsRepository.acquireLock(transaction, `phones:${caller.userId}`);
      await this.dialPlan.assertBelowPhoneLimit(transaction, caller.userId);
    }
  }

  private createPhoneCallMachine(initiatorId: string | null): CallStateMachine {
    const now = this.clock.now();
    const attributes = { conversationId: null, meetingId: null, title: null, hostId: null, initiatorId };
    return new CallStateMachine(createStoredCall({ ...attributes, kind: 'extension' }, now), now);
  }
}
