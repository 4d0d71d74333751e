import { render, screen } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';

import { callMedia } from './call-media';

const mockTrack = {
  kind: 'video',
  enabled: true,
  stop: jest.fn(),
  release: jest.fn(),
  addEventListener: jest.fn(),
};

jest.mock('react-native-webrtc', () => {
  class MediaStream {
    getTracks = () => [mockTrack];
    toURL = () => 'stream-tag';
    release(releasesTracks = true) {
      if (releasesTracks) mockTrack.release();
    }
  }
  return { MediaStream, RTCView: 'RTCView', mediaDevices: { getUserMedia: async () => new MediaStream() } };
});
jest.mock('./call-audio', () => ({}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [30, []],
  [31, [['android.permission.BLUETOOTH_CONNECT']]],
])(
  'opens the microphone on Android API level %d after the refused requests %j',
  async (apiLevel, expectedRequests) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    const stream = await callMedia.openMicrophone();

    expect(requestPermission.mock.calls).toEqual(expectedRequests);
    expect(stream.getTracks()).toEqual([mockTrack]);
  },
);

it('releases the camera when its capture is closed', async () => {
  callMedia.closeCapture(await callMedia.openCamera('user'));

  expect(mockTrack.release).toHaveBeenCalled();
});

it('does not release a received track with its wrapper', () => {
  callMedia.wrapRemoteTrack(mockTrack).release();

  expect(mockTrack.release).not.toHaveBeenCalled();
});

it('draws a floating video above the others', async () => {
  render(<callMedia.VideoView stream={await callMedia.openCamera('user')} fit="cover" isFloating />);

  expect(screen.root.props).toMatchObject({ streamURL: 'stream-tag', zOrder: 1 });
});
