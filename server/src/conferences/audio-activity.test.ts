import { expect, it } from 'vitest';
import { applyAudioEvent, INITIAL_AUDIO_STATE } from './audio-activity.js';
import { audioBridgeEventSchema } from './plugin-events.schemas.js';

const JOINED = {
  audiobridge: 'joined',
  id: '9',
  participants: [
    { id: '2', setup: true },
    { id: '4', setup: false },
  ],
};

function applyEvents(...events: object[]) {
  return events
    .map((event) => audioBridgeEventSchema.parse(event))
    .reduce(applyAudioEvent, INITIAL_AUDIO_STATE);
}

it('counts only participants with a peer connection as connected', () => {
  expect(applyEvents(JOINED)).toEqual({ connectedGenerations: [2], speakingGenerations: [] });
});

it('lists those who still speak, the latest first', () => {
  const talkingEvents = ['2', '4', '6'].map((id) => ({ audiobridge: 'talking', id }));

  const state = applyEvents(...talkingEvents, { audiobridge: 'stopped-talking', id: '4' });

  expect(state.speakingGenerations).toEqual([6, 2]);
});

it('drops a speaker who leaves', () => {
  const state = applyEvents(
    JOINED,
    { audiobridge: 'talking', id: '2' },
    { audiobridge: 'event', leaving: '2' },
  );

  expect(state).toEqual(INITIAL_AUDIO_STATE);
});
