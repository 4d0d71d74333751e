import { CALL_ID } from '@test/calling/call.builders';
import { createFakeCallMedia } from '@test/calling/fake-call-media';

import { ConferenceLink } from './conference.link';

beforeEach(() => jest.useFakeTimers());

it('does not apply an answer that arrives after it was closed', async () => {
  const emit = jest.fn();
  const link = new ConferenceLink(
    {
      callMedia: createFakeCallMedia(),
      realtime: { emit, subscribe: jest.fn() },
      iceServers: [],
      reference: { callId: CALL_ID, generation: 1 },
      onLinkConnected: jest.fn(),
      onFailed: jest.fn(),
    },
    'audio',
  );
  const setRemoteDescription = jest.spyOn(link.connection, 'setRemoteDescription');
  emit.mockImplementation(async () => {
    link.close();
    return { sdp: 'answer-sdp' };
  });

  await link.sendOffer('conference:join');

  expect(setRemoteDescription).not.toHaveBeenCalled();
});
