import { describe, expect, it } from 'vitest';
import { CallStateMachine } from './call-state-machine.js';
import { createStoredCall, type CallAttributes } from './stored-call.js';

const NOW = new Date('2027-01-08T09:00:00Z');
const [anna, ben, cleo] = ['anna', 'ben', 'cleo'].map(getDevice) as [Device, Device, Device];

type Device = ReturnType<typeof getDevice>;

function getDevice(userId: string) {
  return { userId, deviceId: `${userId}-phone` };
}

function startCall(
  calleeIds: string[],
  attributes: Partial<CallAttributes> = {},
  busyUserIds: string[] = [],
) {
  const call = createStoredCall(
    {
      conversationId: null,
      meetingId: null,
      kind: 'voice',
      title: null,
      initiatorId: 'anna',
      hostId: null,
      ...attributes,
    },
    NOW,
  );
  const machine = new CallStateMachine(call, NOW);
  machine.join(anna);
  machine.start(calleeIds, busyUserIds);
  return machine;
}

function startGroupCall(busyUserIds: string[] = []) {
  return startCall(['ben', 'cleo'], { title: 'Atlas' }, busyUserIds);
}

/** Anna and seven others have joined. Ben and Cleo have not answered. */
function startFullGroupCall() {
  const machine = startGroupCall();
  for (let index = 2; index <= 8; index += 1) {
    machine.join(getDevice(`member-${index}`));
  }
  return machine;
}

/** Anna hosts, and Ben has joined. */
function startMeeting() {
  const machine = startCall([], { title: 'Signing', hostId: 'anna' });
  machine.join(ben);
  return { machine, guestId: machine.roster.getParticipant('ben').id };
}

function expectRefusal(transition: () => unknown, code: string) {
  expect(transition).toThrow(expect.objectContaining({ code }));
}

describe('a direct call', () => {
  it('is declined by the callee', () => {
    const machine = startCall(['ben']);

    machine.decline('ben');

    expect(machine.call).toMatchObject({ state: 'declined', endReason: 'declined' });
  });

  it('is missed when the caller cancels', () => {
    const machine = startCall(['ben']);

    machine.leave(anna);

    expect(machine.call).toMatchObject({ state: 'missed', endReason: 'cancelled' });
    expect(machine.roster.ringChanges.at(-1)).toEqual({ type: 'missed', userId: 'ben', callerId: 'anna' });
  });

  it('cannot be answered after it was cancelled', () => {
    const machine = startCall(['ben']);
    machine.leave(anna);

    expectRefusal(() => machine.answer(ben), 'call_not_ringing');
  });

  it('accepts a repeated answer from the same device', () => {
    const machine = startCall(['ben']);
    machine.answer(ben);

    machine.answer(ben);

    expect(machine.call.state).toBe('connected');
  });

  it('ends when either person leaves', () => {
    const machine = startCall(['ben']);
    machine.answer(ben);

    machine.leave(ben);

    expect(machine.call).toMatchObject({ state: 'ended', endReason: 'completed' });
  });

  it('continues without its initiator once a third person has joined', () => {
    const machine = startCall(['ben']);
    machine.answer(ben);
    machine.invite(ben, 'cleo', false);
    machine.answer(cleo);

    machine.leave(anna);

    expect(machine.call.state).toBe('connected');
  });

  it('ignores a hang-up from the device that the call has moved from', () => {
    const machine = startCall(['ben']);
    machine.answer(ben);
    machine.join({ userId: 'ben', deviceId: 'ben-laptop' });

    machine.leave(ben);

    expect(machine.call.state).toBe('connected');
  });
});

describe('a group call', () => {
  it('keeps ringing the others after one declines', () => {
    const machine = startGroupCall();

    machine.decline('ben');

    expect(machine.call.state).toBe('ringing');
  });

  it('rings only the members who are not busy', () => {
    const { call } = startGroupCall(['ben']);

    expect(call.participants.map(({ state }) => state)).toEqual(['joined', 'busy', 'ringing']);
  });

  it('stays open until its last participant leaves', () => {
    const machine = startGroupCall(['cleo']);
    machine.answer(ben);

    machine.leave(anna);
    expect(machine.call.state).toBe('connected');

    machine.leave(ben);
    expect(machine.call.state).toBe('ended');
  });

  it('stops ringing the others once it is full', () => {
    expect(startFullGroupCall().roster.countParticipants('ringing')).toBe(0);
  });

  it('refuses a ninth participant who joins', () => {
    expectRefusal(() => startFullGroupCall().join(ben), 'call_full');
  });

  it('refuses to invite a ninth participant', () => {
    expectRefusal(() => startFullGroupCall().invite(anna, 'dora', false), 'call_full');
  });

  it('lets only a joined participant invite', () => {
    expectRefusal(() => startGroupCall().invite(ben, 'dora', false), 'not_found');
  });
});

describe('a meeting', () => {
  it('counts an absent host against the limit', () => {
    const { machine } = startMeeting();
    machine.leave(anna);
    for (let index = 2; index <= 7; index += 1) {
      machine.join(getDevice(`guest-${index}`));
    }

    expectRefusal(() => machine.join(cleo), 'call_full');
    expect(() => machine.join(anna)).not.toThrow();
  });

  it('lets only the host remove a participant', () => {
    const { machine } = startMeeting();

    expectRefusal(
      () => machine.removeParticipant(ben, machine.roster.getParticipant('anna').id),
      'forbidden',
    );
  });

  it('lets only the host end it for all', () => {
    const { machine } = startMeeting();

    expectRefusal(() => machine.endForAll(ben), 'forbidden');
  });

  it('refuses a removed participant who joins again', () => {
    const { machine, guestId } = startMeeting();

    machine.removeParticipant(anna, guestId);

    expectRefusal(() => machine.join(ben), 'removed_from_call');
  });

  it('refuses to let a guest invite a removed participant', () => {
    const { machine, guestId } = startMeeting();
    machine.join(cleo);

    machine.removeParticipant(anna, guestId);

    expectRefusal(() => machine.invite(cleo, 'ben', false), 'forbidden');
  });

  it('admits a removed participant whom the host invites again', () => {
    const { machine, guestId } = startMeeting();
    machine.removeParticipant(anna, guestId);

    machine.invite(anna, 'ben', false);
    machine.answer(ben);

    expect(machine.roster.getParticipant('ben').state).toBe('joined');
  });
});
