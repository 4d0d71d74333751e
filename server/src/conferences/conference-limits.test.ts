import { expect, it } from 'vitest';
import { CallStateMachine } from '../calls/call-state-machine.js';
import type { MediaState } from '../calls/calls.schemas.js';
import { createStoredCall } from '../calls/stored-call.js';

const NOW = new Date('2027-01-08T09:00:00Z');
const CAMERA: MediaState = { isMicrophoneOn: true, videoSource: 'camera' };
const MEETING = {
  conversationId: null,
  meetingId: null,
  kind: 'video',
  title: 'Review',
  initiatorId: '1',
  hostId: '1',
} as const;

function getDevice(number: number) {
  return { userId: String(number), deviceId: `phone-${number}` };
}

/** Each participant asks for video. */
function startConference(participantCount: number) {
  const machine = new CallStateMachine(createStoredCall(MEETING, NOW), NOW);
  machine.moveToConference();
  for (let number = 1; number <= participantCount; number += 1) {
    machine.join(getDevice(number));
    machine.connect(getDevice(number), `socket-${number}`, CAMERA);
  }
  return { machine, getMedia: (number: number) => machine.roster.getParticipant(String(number)).media };
}

it('admits the 17th camera as audio', () => {
  const { getMedia } = startConference(17);

  expect([getMedia(16), getMedia(17)]).toEqual([CAMERA, { isMicrophoneOn: true, videoSource: 'none' }]);
});

it('lets one of 16 senders change to their screen', () => {
  const { machine, getMedia } = startConference(17);

  machine.setMedia(getDevice(3), { ...CAMERA, videoSource: 'screen' });

  expect(getMedia(3).videoSource).toBe('screen');
});

it("gives a leaver's tile away, and not back when they return", () => {
  const { machine, getMedia } = startConference(17);

  machine.leave(getDevice(2));
  machine.setMedia(getDevice(17), CAMERA);
  machine.join(getDevice(2));

  expect([getMedia(2).videoSource, getMedia(17).videoSource]).toEqual(['none', 'camera']);
});

it('refuses the 101st participant', () => {
  const { machine } = startConference(100);

  expect(() => machine.join(getDevice(101))).toThrow(expect.objectContaining({ code: 'conference_full' }));
});
