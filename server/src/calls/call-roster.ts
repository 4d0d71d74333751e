import { v7 as createUuidV7 } from 'uuid';
import type { Caller } from '../access/caller.js';
import type { RingChange } from './call-events.js';
import type { RingOutcome } from './call-socket.schemas.js';
import type { ParticipantState } from './calls.schemas.js';
import {
  createCallNotFoundError,
  isActiveParticipant,
  type StoredCall,
  type StoredParticipant,
} from './stored-call.js';

export type CallDevice = Pick<Caller, 'userId' | 'deviceId'>;
type FinalState = Exclude<ParticipantState, 'ringing' | 'joined'>;

const NO_CONNECTION = { deviceId: null, socketId: null, generation: null, expiresAt: null };

/** The participants of a locked call, and the record of what one transaction changes about them. */
export class CallRoster {
  readonly changedParticipants = new Set<StoredParticipant>();
  /** The changed participants that have a new `state`. */
  readonly transitionedParticipants = new Set<StoredParticipant>();
  readonly ringChanges: RingChange[] = [];
  /** The revision that the call takes with the first change. */
  readonly nextRevision: number;

  constructor(
    private readonly call: StoredCall,
    private readonly now: Date,
  ) {
    this.nextRevision = call.revision + 1;
  }

  countParticipants(state: ParticipantState): number {
    return this.call.participants.filter((participant) => participant.state === state).length;
  }

  countActivePhones(): number {
    return this.call.participants.filter(
      (participant) => participant.userId === null && isActiveParticipant(participant),
    ).length;
  }

  hasMember(state: ParticipantState): boolean {
    return this.call.participants.some(
      (participant) => participant.userId !== null && participant.state === state,
    );
  }

  countOtherVideos(participant: StoredParticipant): number {
    return this.call.participants.filter(
      (other) => other !== participant && other.state === 'joined' && other.media.videoSource !== 'none',
    ).length;
  }

  findParticipant(userId: string): StoredParticipant | undefined {
    return this.call.participants.find((participant) => participant.userId === userId);
  }

  /** Throws `not_found` unless the user was ever rung or joined. */
  getParticipant(userId: string): StoredParticipant {
    const participant = this.findParticipant(userId);
    if (!participant) {
      throw createCallNotFoundError(this.call.id);
    }
    return participant;
  }

  /** Throws `not_found` unless the user is in the call on this device. */
  getJoinedParticipant({ userId, deviceId }: CallDevice): StoredParticipant {
    const participant = this.getParticipant(userId);
    if (participant.deviceId !== deviceId) {
      throw createCallNotFoundError(this.call.id);
    }
    return participant;
  }

  markRinging(userId: string, inviterId: string | null, expiresAt: Date): void {
    this.updateParticipant(this.findOrAddParticipant(userId), { state: 'ringing', inviterId, expiresAt });
    this.ringChanges.push({ type: 'ring', userId, callerId: inviterId });
  }

  markBusy(userId: string, inviterId: string | null): void {
    this.updateParticipant(this.findOrAddParticipant(userId), { state: 'busy', inviterId });
    this.ringChanges.push({ type: 'missed', userId, callerId: inviterId });
  }

  markJoined({ userId, deviceId }: CallDevice, expiresAt: Date): void {
    const participant = this.findOrAddParticipant(userId);
    this.recordRingOutcome(participant, 'answered');
    this.updateParticipant(participant, {
      ...NO_CONNECTION,
      state: 'joined',
      deviceId,
      expiresAt,
      // Someone who returns must be granted video again.
      media: { ...participant.media, videoSource: 'none' },
      joinedAt: participant.joinedAt ?? this.now,
      leftAt: null,
    });
  }

  finishParticipant(participant: StoredParticipant, state: FinalState, time: Date = this.now): void {
    this.recordRingOutcome(participant, state === 'declined' ? 'declined' : 'missed');
    const leftAt = participant.state === 'joined' ? time : participant.leftAt;
    this.updateParticipant(participant, { ...NO_CONNECTION, state, leftAt });
  }

  updateParticipant(participant: StoredParticipant, changes: Partial<StoredParticipant>): void {
    Object.assign(participant, changes);
    this.call.revision = this.nextRevision;
    this.changedParticipants.add(participant);
    if (changes.state) {
      this.transitionedParticipants.add(participant);
    }
  }

  addParticipant(identity: Pick<StoredParticipant, 'userId' | 'phoneNumber'>): StoredParticipant {
    const participant: StoredParticipant = {
      ...NO_CONNECTION,
      // Version 7 ids ascend, so ordering by id keeps the order of arrival.
      id: createUuidV7(),
      callId: this.call.id,
      ...identity,
      inviterId: null,
      state: 'left',
      media: { isMicrophoneOn: true, videoSource: 'none' },
      hostMuteRevision: 0,
      createdAt: this.now,
      joinedAt: null,
      leftAt: null,
    };
    this.call.participants.push(participant);
    return participant;
  }

  private recordRingOutcome({ state, userId, inviterId }: StoredParticipant, type: RingOutcome): void {
    if (state === 'ringing' && userId !== null) {
      this.ringChanges.push({ type, userId, callerId: inviterId });
    }
  }

  private findOrAddParticipant(userId: string): StoredParticipant {
    return this.findParticipant(userId) ?? this.addParticipant({ userId, phoneNumber: null });
  }
}
