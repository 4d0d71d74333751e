import { SECOND_MS } from '../common/clock.js';
import { MAX_VIDEO_COUNT } from '../conferences/conference-limits.js';
import { ApiError } from '../errors/api-error.js';
import { CallRoster, type CallDevice } from './call-roster.js';
import type { CallEndReason, CallState, MediaState } from './calls.schemas.js';
import {
  isActiveParticipant,
  MAX_PARTICIPANT_COUNTS,
  type StoredCall,
  type StoredParticipant,
} from './stored-call.js';

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
/** The app's 30 s of reconnecting, plus the 5 s between its heartbeats. */
export const LEASE_DURATION_MS = 35 * SECOND_MS;
/** The time from joining to the first `call:connect`, which can include permission prompts. */
const INITIAL_LEASE_DURATION_MS = 60 * SECOND_MS;

function getFinalCallState(call: StoredCall, reason: CallEndReason): CallState {
  if (call.connectedAt) {
    return 'ended';
  }
  return reason === 'declined' ? 'declined' : 'missed';
}

/** Every transition of one locked call. It only changes `call`; `CallWriter` stores and publishes the result. */
export class CallStateMachine {
  readonly roster: CallRoster;
  readonly isNew: boolean;

  constructor(
    readonly call: StoredCall,
    readonly now: Date,
  ) {
    this.roster = new CallRoster(call, now);
    this.isNew = call.revision === 0;
  }

  /** Rings `calleeIds` for a new call. Without any, the call is open at once and waits for others to join. */
  start(calleeIds: string[], busyUserIds: string[]): void {
    if (calleeIds.length === 0) {
      this.markConnected();
      return;
    }
    for (const userId of calleeIds) {
      if (busyUserIds.includes(userId)) {
        this.roster.markBusy(userId, this.call.initiatorId);
      } else {
        this.roster.markRinging(userId, this.call.initiatorId, this.getDeadline(RING_TIMEOUT_MS));
      }
    }
    this.endIfAbandoned('busy');
  }

  /** It is stored with the join or invitation that follows it. A conference never returns to the mesh. */
  moveToConference(): void {
    this.call.transport = 'conference';
  }

  /** Joining on a second device moves the participant there. */
  join(device: CallDevice): void {
    const state = this.roster.findParticipant(device.userId)?.state;
    if (state === 'removed') {
      throw new ApiError('removed_from_call', `user ${device.userId} was removed from call ${this.call.id}`);
    }
    if (state !== 'joined') {
      this.assertCapacity(device.userId);
    }
    this.roster.markJoined(device, this.getDeadline(INITIAL_LEASE_DURATION_MS));
    this.completeJoin();
  }

  /** Connects a call that now has two participants, and stops ringing those who no longer fit. */
  completeJoin(): void {
    if (this.call.state === 'ringing' && this.roster.countParticipants('joined') > 1) {
      this.markConnected();
    }
    for (const participant of this.call.participants) {
      if (participant.state === 'ringing' && !this.hasCapacity(participant.userId)) {
        this.roster.finishParticipant(participant, 'missed');
      }
    }
  }

  /** The first device to answer joins. Repeating its request changes nothing. */
  answer(device: CallDevice): void {
    const participant = this.roster.getParticipant(device.userId);
    if (participant.state === 'ringing') {
      this.join(device);
    } else if (participant.deviceId !== device.deviceId) {
      throw new ApiError('call_not_ringing', `participant ${participant.id} is ${participant.state}`);
    }
  }

  /** Does nothing once another device has answered. */
  decline(userId: string): void {
    const participant = this.roster.getParticipant(userId);
    if (participant.state === 'ringing') {
      this.roster.finishParticipant(participant, 'declined');
      this.endIfAbandoned('declined');
    }
  }

  /** For a user who has entered another call. */
  withdraw(userId: string): void {
    const participant = this.roster.getParticipant(userId);
    if (participant.state === 'ringing') {
      this.roster.finishParticipant(participant, 'busy');
      this.endIfAbandoned('busy');
    } else {
      this.leaveOnAnyDevice(userId);
    }
  }

  /** Does nothing on a device from which the call has moved. */
  leave({ userId, deviceId }: CallDevice): void {
    if (this.roster.getParticipant(userId).deviceId === deviceId) {
      this.leaveOnAnyDevice(userId);
    }
  }

  leaveOnAnyDevice(userId: string): void {
    const participant = this.roster.getParticipant(userId);
    if (participant.state === 'joined') {
      this.roster.finishParticipant(participant, 'left');
      this.endIfAbandoned(this.call.connectedAt ? 'completed' : 'cancelled');
    }
  }

  invite(inviter: CallDevice, userId: string, isBusy: boolean): void {
    this.roster.getJoinedParticipant(inviter);
    const participant = this.roster.findParticipant(userId);
    if (participant && isActiveParticipant(participant)) {
      return;
    }
    if (participant?.state === 'removed') {
      this.assertHost(inviter);
    }
    this.assertCapacity(userId);
    if (isBusy) {
      throw new ApiError('member_busy', `user ${userId} is in another call`);
    }
    this.roster.markRinging(userId, inviter.userId, this.getDeadline(RING_TIMEOUT_MS));
  }

  /** Starts a new connection generation, for which every peer builds a new connection. */
  connect(device: CallDevice, socketId: string, media: MediaState, appliedRevision?: number): void {
    this.roster.updateParticipant(this.roster.getJoinedParticipant(device), {
      socketId,
      generation: this.roster.nextRevision,
    });
    this.setMedia(device, media, appliedRevision);
  }

  /**
   * Leaves the participant without video while MAX_VIDEO_COUNT others send theirs, and muted while the
   * device's `appliedRevision` precedes the host's mute.
   */
  setMedia(device: CallDevice, media: MediaState, appliedRevision = 0): void {
    const participant = this.roster.getJoinedParticipant(device);
    const canSendVideo = this.roster.countOtherVideos(participant) < MAX_VIDEO_COUNT;
    this.roster.updateParticipant(participant, {
      media: {
        isMicrophoneOn: media.isMicrophoneOn && appliedRevision >= participant.hostMuteRevision,
        videoSource: canSendVideo ? media.videoSource : 'none',
      },
      expiresAt: this.getDeadline(LEASE_DURATION_MS),
    });
  }

  /** A conference's mixer obeys the stored state. In a mesh, only the participant's app can mute and report it. */
  muteParticipant(host: CallDevice, participantId: string): void {
    const participant = this.getHostedParticipant(host, participantId);
    this.roster.updateParticipant(participant, { hostMuteRevision: this.roster.nextRevision });
    if (this.call.transport === 'conference') {
      this.roster.updateParticipant(participant, { media: { ...participant.media, isMicrophoneOn: false } });
    }
  }

  removeParticipant(host: CallDevice, participantId: string): void {
    this.roster.finishParticipant(this.getHostedParticipant(host, participantId), 'removed');
  }

  removeFormerMember(participant: StoredParticipant): void {
    if (isActiveParticipant(participant)) {
      this.roster.finishParticipant(participant, 'removed');
      this.endIfAbandoned('completed');
    }
  }

  endForAll(host: CallDevice): void {
    this.assertHost(host);
    this.end('ended_by_host', this.now);
  }

  /** Ends a ring or a lease. The recorded time is its deadline, so a server outage adds no duration. */
  expireParticipant(participant: StoredParticipant): void {
    const time = participant.expiresAt && participant.expiresAt < this.now ? participant.expiresAt : this.now;
    if (participant.state === 'ringing') {
      this.roster.finishParticipant(participant, 'missed', time);
      this.endIfAbandoned('no_answer', time);
    } else if (participant.state === 'joined') {
      this.roster.finishParticipant(participant, 'disconnected', time);
      this.endIfAbandoned('connection_lost', time);
    }
  }

  /** Returns the participant on whom `host` may act. */
  getHostedParticipant(host: CallDevice, participantId: string): StoredParticipant {
    this.assertHost(host);
    const participant = this.call.participants.find(({ id }) => id === participantId);
    if (!participant || !isActiveParticipant(participant) || participant.userId === host.userId) {
      throw new ApiError('not_found', `call ${this.call.id} has no other participant ${participantId}`);
    }
    return participant;
  }

  assertHost(device: CallDevice): void {
    this.roster.getJoinedParticipant(device);
    if (device.userId !== this.call.hostId) {
      throw new ApiError('forbidden', `user ${device.userId} is not the host of call ${this.call.id}`);
    }
  }

  /** An absent host counts against the limit, so that the guests cannot lock them out. */
  private hasCapacity(userId: string | null): boolean {
    const { hostId, transport } = this.call;
    const isHostAbsent = hostId !== null && this.roster.findParticipant(hostId)?.state !== 'joined';
    const reservedCount = isHostAbsent && userId !== hostId ? 1 : 0;
    return this.roster.countParticipants('joined') + reservedCount < MAX_PARTICIPANT_COUNTS[transport];
  }

  /** `userId` is null for a phone. */
  assertCapacity(userId: string | null): void {
    const { id, transport } = this.call;
    const maxParticipantCount = MAX_PARTICIPANT_COUNTS[transport];
    if (!this.hasCapacity(userId)) {
      const code = transport === 'conference' ? 'conference_full' : 'call_full';
      throw new ApiError(code, `call ${id} is at its limit of ${maxParticipantCount} participants`);
    }
  }

  private markConnected(): void {
    this.call.state = 'connected';
    this.call.connectedAt = this.now;
  }

  /**
   * A connected group call or meeting stays open for its last member, so that others can still join. Phones alone
   * never keep a call open, since nobody could then end it or its charges. Only a single phone in a direct call waits
   * for a member who still rings.
   */
  endIfAbandoned(reason: CallEndReason, time = this.now): void {
    const joinedCount = this.roster.countParticipants('joined');
    const isJoinable = this.call.title !== null && this.call.state === 'connected';
    const expectsOthers = isJoinable || this.roster.countParticipants('ringing') > 0;
    const canWaitForMember = this.call.title === null && this.roster.countActivePhones() === 1;
    const hasMember =
      this.roster.hasMember('joined') || (canWaitForMember && this.roster.hasMember('ringing'));
    if (!hasMember || joinedCount === 0 || (joinedCount === 1 && !expectsOthers)) {
      this.end(reason, time);
    }
  }

  private end(endReason: CallEndReason, endedAt: Date): void {
    for (const participant of this.call.participants.filter(isActiveParticipant)) {
      this.roster.finishParticipant(
        participant,
        participant.state === 'ringing' ? 'missed' : 'left',
        endedAt,
      );
    }
    this.call.state = getFinalCallState(this.call, endReason);
    this.call.endReason = endReason;
    this.call.endedAt = endedAt;
  }

  getDeadline(durationMs: number): Date {
    return new Date(this.now.getTime() + durationMs);
  }
}
