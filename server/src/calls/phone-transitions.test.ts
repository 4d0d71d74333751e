import { describe, expect, it } from 'vitest';
import { CallStateMachine } from './call-state-machine.js';
import { addIncomingPhone, admitWaitingPhone, hangUpPhone, ringPhone } from './phone-transitions.js';
import { createStoredCall, type CallAttributes } from './stored-call.js';

const NOW = new Date('2027-01-08T09:00:00Z');
const MEETING = { title: 'Signing', hostId: 'anna' };
const DIRECT_CALL = { title: null, hostId: null };
const FORBIDDEN = expect.objectContaining({ code: 'forbidden' });
const anna = { userId: 'anna', deviceId: 'anna-phone' };
const ben = { userId: 'ben', deviceId: 'ben-phone' };

/** Anna and a phone with `phoneNumber` are in the call. */
function startCall(
  attributes: Pick<CallAttributes, 'title' | 'hostId'>,
  phoneNumber: string | null = '3001',
) {
  const call = createStoredCall(
    { conversationId: null, meetingId: null, kind: 'voice', initiatorId: 'anna', ...attributes },
    NOW,
  );
  const machine = new CallStateMachine(call, NOW);
  machine.join(anna);
  addIncomingPhone(machine, phoneNumber);
  return new CallStateMachine(call, NOW);
}

function getLastId({ call }: CallStateMachine) {
  return String(call.participants.at(-1)?.id);
}

function getStates({ call }: CallStateMachine) {
  return call.participants.map(({ state }) => state);
}

describe('when the last member leaves while another rings', () => {
  it.each([
    ['a meeting ends', MEETING, 'ended'],
    ['the phone of a direct call waits', DIRECT_CALL, 'connected'],
  ])('%s', (_description, attributes, expectedState) => {
    const machine = startCall(attributes);
    machine.invite(anna, 'ben', false);

    machine.leave(anna);

    expect(machine.call.state).toBe(expectedState);
  });

  it('two phones are disconnected', () => {
    const machine = startCall(DIRECT_CALL);
    addIncomingPhone(machine, '3002');
    machine.invite(anna, 'ben', false);

    machine.leave(anna);

    expect(machine.call.state).toBe('ended');
  });

  it('a joined phone and a ringing phone are disconnected', () => {
    const machine = startCall(DIRECT_CALL);
    ringPhone(machine, anna, '3002');
    machine.invite(anna, 'ben', false);

    machine.leave(anna);

    expect(machine.call.state).toBe('ended');
  });
});

describe('a withheld number', () => {
  it.each(['3001', null])('waits for the host after the removal of %s', (phoneNumber) => {
    const machine = startCall(MEETING, phoneNumber);
    machine.removeParticipant(anna, getLastId(machine));

    addIncomingPhone(machine, null);

    expect(getStates(machine)).toEqual(['joined', 'removed', 'ringing']);
  });

  it('cannot be admitted by a guest', () => {
    const machine = startCall(MEETING);
    machine.removeParticipant(anna, getLastId(machine));
    machine.join(ben);
    addIncomingPhone(machine, null);

    expect(() => admitWaitingPhone(machine, ben, getLastId(machine))).toThrow(FORBIDDEN);
  });
});

describe("a meeting's guest", () => {
  it('hangs up a phone that they added', () => {
    const machine = startCall(MEETING);
    machine.join(ben);
    ringPhone(machine, ben, '3002');

    hangUpPhone(machine, ben, getLastId(machine));

    expect(getStates(machine)).toEqual(['joined', 'joined', 'joined', 'left']);
  });

  it('cannot hang up another phone', () => {
    const machine = startCall(MEETING);
    const phoneId = getLastId(machine);
    machine.join(ben);

    expect(() => hangUpPhone(machine, ben, phoneId)).toThrow(FORBIDDEN);
  });
});
