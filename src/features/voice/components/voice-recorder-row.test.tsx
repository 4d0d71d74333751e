import {
  createMessagingFixture,
  elena,
  findThread,
  jonas,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { pressButton, pressByRole } from '@test/user-actions';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

let fixture: MessagingFixture;
let conversationId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  conversationId = fixture.backend.createGroup(elena.id, 'Project Atlas', [jonas.id]);
  fixture.dependencies.audioRecorder.progress.durationMs = 5000;
  await fixture.openConversation(/Project Atlas/);
  await screen.findByLabelText('Record voice message');
});

function fireTouch(eventName: string, { offsetX = 0, offsetY = 0 } = {}) {
  const nativeEvent = { pageX: 350 + offsetX, pageY: 800 + offsetY };
  return act(async () => screen.getByTestId('record-gesture').props[eventName]({ nativeEvent }));
}

function setActivity(state: 'active' | 'background') {
  return act(async () => fixture.dependencies.appActivity.state.setState(state));
}

it('records without holding for a screen reader', async () => {
  await fireEventAsync(screen.getByLabelText('Record voice message'), 'accessibilityTap');

  await pressButton('Send voice message');

  await (await findThread()).findByLabelText('Sent');
  expect(fixture.backend.listMessages(jonas.id, conversationId).at(-1)).toMatchObject({
    kind: 'voice',
    attachment: { durationMs: 5000 },
  });
});

it("cancels a note's upload from its bubble", async () => {
  const { fileStore } = fixture.dependencies;
  fileStore.pauseNextUpload();
  await fireEventAsync(screen.getByLabelText('Record voice message'), 'accessibilityTap');
  await pressButton('Send voice message');

  await pressButton('Cancel upload');

  await waitFor(() => expect(fileStore.getPendingUris()).toEqual([]));
});

it('shows a hint after a short tap', async () => {
  await act(async () => {
    const { onResponderGrant, onResponderRelease } = screen.getByTestId('record-gesture').props;
    onResponderGrant({ nativeEvent: { pageX: 350, pageY: 800 } });
    onResponderRelease();
  });

  expect(await screen.findByText('Hold to record, release to send')).toBeOnTheScreen();
});

it('keeps recording after sliding up', async () => {
  await fireTouch('onResponderGrant');

  await fireTouch('onResponderMove', { offsetY: -80 });

  expect(await screen.findByLabelText('Stop and review')).toBeOnTheScreen();
  expect(fixture.dependencies.audioRecorder.isMicrophoneOpen).toBe(true);
});

it('releases the microphone and keeps the recording when the app goes to the background', async () => {
  await fireTouch('onResponderGrant');

  await setActivity('background');

  expect(await screen.findByText(/What you recorded is ready to send/)).toBeOnTheScreen();
  expect(fixture.dependencies.audioRecorder.isMicrophoneOpen).toBe(false);
});

describe('with the microphone denied', () => {
  beforeEach(async () => {
    fixture.dependencies.permissions.setAllowed('microphone', false);
    await fireTouch('onResponderGrant');
    await screen.findByText(/Microphone access is off/);
  });

  it('links to the settings in place of recording', async () => {
    await pressByRole('link', 'Open settings');

    expect(fixture.dependencies.permissions.openSettings).toHaveBeenCalled();
    expect(fixture.dependencies.audioRecorder.isMicrophoneOpen).toBe(false);
  });

  it('removes the notice once access is allowed in the settings', async () => {
    await setActivity('background');
    fixture.dependencies.permissions.setAllowed('microphone', true);

    await setActivity('active');

    expect(screen.queryByText(/Microphone access is off/)).toBeNull();
  });
});
