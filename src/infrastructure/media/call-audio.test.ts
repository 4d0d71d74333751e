import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { callAudio } from './call-audio';
import { startForegroundService } from './foreground.service';

jest.mock('react-native-incall-manager');
jest.mock('./foreground.service', () => ({ startForegroundService: jest.fn(() => jest.fn()) }));

function startSession(hasVideo: boolean) {
  const notification = { title: 'Sotto', description: 'Call in progress' };
  const { routing, stop } = callAudio.startSession({ hasVideo, notification });
  if (routing.type !== 'speaker') throw new Error(`routing.type is ${routing.type}, expected speaker`);
  return { setSpeakerOn: routing.setSpeakerOn, stop };
}

beforeEach(() => jest.clearAllMocks());

it('rings with the bundled tone until it is stopped', () => {
  const stopRingtone = callAudio.startRingtone();
  expect(InCallManager.startRingtone).toHaveBeenCalledWith('_BUNDLE_', expect.any(Array), 'default', -1);

  stopRingtone();

  expect(InCallManager.stopRingtone).toHaveBeenCalled();
});

it('returns a voice call to its default route, which can be a headset', () => {
  startSession(false).setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(null);
});

it('forces the earpiece in a video call, whose default route is the speaker', () => {
  startSession(true).setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
});

it('keeps the screen of an iPhone on while it uses the speaker', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  startSession(false).setSpeakerOn(true);

  expect(InCallManager.stopProximitySensor).toHaveBeenCalled();
});

it('starts no foreground service on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  startSession(false);

  expect(startForegroundService).not.toHaveBeenCalled();
});

it("stops Android's foreground service with the session", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  startSession(false).stop();

  expect(jest.mocked(startForegroundService).mock.results[0]!.value).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
});
