import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import type { Call } from '../calls/calls.schemas.js';
import { CallsService } from '../calls/calls.service.js';
import { Clock } from '../common/clock.js';
import { ApiError } from '../errors/api-error.js';
import { getDialInLimits, getMeetingCodeLimit, type ThrottleLimit } from '../throttle/throttle-limits.js';
import { ThrottleService } from '../throttle/throttle.service.js';
import { assertMeetingOpen } from './meeting-rules.js';
import { MeetingsRepository } from './meetings.repository.js';
import { meetingSummarySchema, type Meeting, type MeetingSummary } from './meetings.schemas.js';

/** Resolves meeting codes. A member or a phone with the code needs no invitation. */
@Injectable()
export class MeetingJoinService {
  constructor(
    private readonly callsService: CallsService,
    private readonly clock: Clock,
    private readonly repository: MeetingsRepository,
    private readonly throttle: ThrottleService,
  ) {}

  async getSummary(caller: Caller, code: string): Promise<MeetingSummary> {
    // Parsing removes the fields that only participants may see.
    return meetingSummarySchema.parse(await this.getOpenMeeting(caller, code));
  }

  async joinMeeting(caller: Caller, code: string): Promise<Call> {
    return this.callsService.joinMeetingCall(caller, await this.getOpenMeeting(caller, code));
  }

  getDialledMeeting(phoneNumber: string | null, code: string): Promise<Meeting> {
    return this.resolveCode(code, null, getDialInLimits(phoneNumber));
  }

  private getOpenMeeting({ userId }: Caller, code: string): Promise<Meeting> {
    return this.resolveCode(code, userId, [getMeetingCodeLimit(userId)]);
  }

  private async resolveCode(code: string, userId: string | null, limits: ThrottleLimit[]): Promise<Meeting> {
    await this.throttle.consumeAttempt(limits);
    const meeting = await this.repository.findByCode(code, userId);
    if (!meeting) {
      throw new ApiError('unknown_meeting_code', `no meeting has code ${code}`, { field: 'code' });
    }
    await this.throttle.decrementAttemptCounts(limits);
    assertMeetingOpen(meeting, this.clock.now());
    return meeting;
  }
}
