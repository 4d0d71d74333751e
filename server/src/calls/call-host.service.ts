import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { CallWriter } from './call-writer.js';
import type { Call } from './calls.schemas.js';
import { admitWaitingPhone, unmutePhone } from './phone-transitions.js';

/** What the host of a meeting can do in its call. */
@Injectable()
export class CallHostService {
  constructor(private readonly writer: CallWriter) {}

  /** The participant's app mutes itself and says why. They can unmute. */
  muteParticipant(host: Caller, callId: string, participantId: string): Promise<Call> {
    return this.writer.changeCall(callId, (machine) => machine.muteParticipant(host, participantId));
  }

  unmutePhone(host: Caller, callId: string, participantId: string): Promise<Call> {
    return this.writer.changeCall(callId, (machine) => unmutePhone(machine, host, participantId));
  }

  admitWaitingPhone(host: Caller, callId: string, participantId: string): Promise<Call> {
    return this.writer.changeCall(callId, (machine) => admitWaitingPhone(machine, host, participantId));
  }

  /** The removed user can return to this call only when the host invites them. */
  removeParticipant(host: Caller, callId: string, participantId: string): Promise<Call> {
    return this.writer.changeCall(callId, (machine) => machine.removeParticipant(host, participantId));
  }

  endCall(host: Caller, callId: string): Promise<Call> {
    return this.writer.changeCall(callId, (machine) => machine.endForAll(host));
  }
}
