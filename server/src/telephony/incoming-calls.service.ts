import { Injectable, Logger } from '@nestjs/common';
import { CallsService } from '../calls/calls.service.js';
import { PhoneCallsService, type PhoneReference } from '../calls/phone-calls.service.js';
import { Clock, MINUTE_MS } from '../common/clock.js';
import { ApiError } from '../errors/api-error.js';
import type { ErrorCode } from '../errors/errors.schemas.js';
import { isMeetingCode } from '../meetings/meeting-code.js';
import { MeetingJoinService } from '../meetings/meeting-join.service.js';
import { PhoneLegsService } from './phone-legs.service.js';
import { SIP_STATUS } from './sip/sip-status.js';
import type { IncomingCall } from './sip/sip-trunk.js';

/** How long a phone rings for a meeting that no member has joined yet. */
export const MEETING_WAIT_TIMEOUT_MS = 3 * MINUTE_MS;

const SIP_STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  extension_unavailable: SIP_STATUS.temporarilyUnavailable,
  conference_full: SIP_STATUS.busyHere,
  removed_from_call: SIP_STATUS.forbidden,
  rate_limited: SIP_STATUS.forbidden,
};

interface PendingCall extends IncomingCall {
  receivedAt: Date;
  /** Set once the dialled code has been checked. */
  meetingId?: string;
}

/** Routes each call from the PBX to the member or the meeting whose number it dialled. */
@Injectable()
export class IncomingCallsService {
  private readonly logger = new Logger(IncomingCallsService.name);
  private readonly pendingCalls = new Set<PendingCall>();

  constructor(
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly meetings: MeetingJoinService,
    private readonly phoneCalls: PhoneCallsService,
    private readonly legs: PhoneLegsService,
  ) {}

  enqueueCall(call: IncomingCall): void {
    this.pendingCalls.add({ ...call, receivedAt: this.clock.now() });
  }

  async routeCalls(): Promise<void> {
    for (const call of [...this.pendingCalls]) {
      if (call.dialog.endReason !== null) {
        this.pendingCalls.delete(call);
      } else if (this.clock.getElapsedMs(call.receivedAt) >= MEETING_WAIT_TIMEOUT_MS) {
        call.dialog.hangUp();
      } else {
        await this.routeCall(call).catch((error: unknown) => this.refuseCall(call, error));
      }
    }
  }

  private async routeCall(call: PendingCall): Promise<void> {
    const phone = await (isMeetingCode(call.dialledNumber) ? this.joinMeeting(call) : this.ringMember(call));
    if (phone) {
      this.pendingCalls.delete(call);
      this.legs.addLeg(phone, call.dialog);
    }
  }

  private async ringMember({ callerNumber, dialledNumber }: PendingCall): Promise<PhoneReference> {
    const member = await this.calls.getMemberByExtension(dialledNumber);
    return this.phoneCalls.startIncomingCall(callerNumber, member.id);
  }

  private async joinMeeting(call: PendingCall): Promise<PhoneReference | null> {
    call.meetingId ??= (await this.meetings.getDialledMeeting(call.callerNumber, call.dialledNumber)).id;
    return this.phoneCalls.joinMeetingCall(call.callerNumber, call.meetingId);
  }

  private refuseCall({ dialog }: PendingCall, error: unknown): void {
    if (error instanceof ApiError) {
      dialog.hangUp(SIP_STATUS_BY_ERROR_CODE[error.code] ?? SIP_STATUS.notFound);
    } else {
      this.logger.error(error);
      dialog.hangUp(SIP_STATUS.serviceUnavailable);
    }
  }
}
