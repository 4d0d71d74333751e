import { buildApiError } from '@test/account.builders';
import { CallBackend } from '@test/calling/call.backend';
import { buildCall, buildParticipant } from '@test/calling/call.builders';
import { buildMeeting } from '@test/meeting.builders';
import {
  confirmQuestion,
  createMessagingFixture,
  elena,
  jonas,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { Platform, Share } from 'react-native';

import type { Meeting } from '@/infrastructure/api/api.generated';

let fixture: MessagingFixture;
let meeting: Meeting;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  meeting = buildMeeting({ hostId: elena.id, inviteeIds: [jonas.id] });
  const { server } = fixture;
  server.handle('get', '/meetings', () => ({
    items: meeting.cancelledAt ? [] : [meeting],
    nextCursor: null,
  }));
  server.handle('get', '/meetings/{id}', () => meeting);
  server.handle('post', '/meetings/lookup', () => meeting);
  server.handle('post', '/meetings', ({ body }) => Object.assign(meeting, body));
  server.handle('patch', '/meetings/{id}', ({ body }) => Object.assign(meeting, body));
  server.handle('delete', '/meetings/{id}', () => {
    meeting.cancelledAt = new Date().toISOString();
  });
});

async function openFromCalls(buttonName: string | RegExp) {
  await fixture.openChats();
  await pressByRole('tab', 'Calls');
  await pressButton(buttonName);
}

async function pickStart(fieldName: RegExp, value: Date) {
  await pressButton(fieldName);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'valueChange', {}, value);
  if (Platform.OS === 'ios') await pressButton('Done');
  await waitFor(() => expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen());
}

describe('scheduling', () => {
  it('sends the title, start, duration and invitees, then shows the code', async () => {
    const { startAt } = meeting;
    await openFromCalls('New meeting');

    await fillField('Title', 'Closing call');
    await pickStart(/^Date/, new Date(startAt));
    await pickStart(/^Start time/, new Date(startAt));
    await pressButton(/^Duration/);
    await pressByRole('radio', '1 hour');
    await pressButton('Invite people');
    await pressByRole('checkbox', /Jonas Weber/);
    await pressButton('Done');
    await pressButton('Schedule');

    expect(await screen.findByText('482 913 067')).toBeOnTheScreen();
    expect(fixture.server.getRequests('post', '/meetings')).toMatchObject([
      { body: { title: 'Closing call', startAt, durationMin: 60, inviteeIds: [jonas.id] } },
    ]);
  });

  it('names each invalid field', async () => {
    await openFromCalls('New meeting');
    await pickStart(/^Date/, subDays(new Date(), 2));

    await pressButton('Schedule');

    expect(await screen.findByText('Give the meeting a title.')).toBeOnTheScreen();
    expect(screen.getByText('This time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    fixture.server.reject('post', '/meetings', buildApiError('service_unavailable'));
    await openFromCalls('New meeting');
    await fillField('Title', 'Closing call');

    await pressButton('Schedule');

    expect(await screen.findByRole('alert', { name: /server/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Closing call');
  });
});

describe('the details', () => {
  it('open from the list of all meetings', async () => {
    const items = [buildMeeting({ id: 'earlier-meeting', title: 'Credit Committee' }), meeting];
    fixture.server.handle('get', '/meetings', () => ({ items, nextCursor: null }));
    await fixture.openChats();
    await pressByRole('tab', 'Calls');
    await pressByRole('link', 'Show all');

    await pressButton(/Atlas signing call/);

    expect(await screen.findByRole('heading', { name: 'Atlas signing call' })).toBeOnTheScreen();
  });

  it('show an edit', async () => {
    await openFromCalls(/^Atlas signing call/);
    await pressButton('Edit meeting');

    await fillField('Title', 'Closing call');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Closing call' })).toBeOnTheScreen();
  });

  it('offer no way to join after the host cancels', async () => {
    await openFromCalls(/^Atlas signing call/);

    await pressButton('Cancel meeting');
    await confirmQuestion('Cancel this meeting?', 'Cancel for everyone');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Join meeting')).toBeNull();
  });

  it('let an invitee neither edit nor cancel', async () => {
    meeting = buildMeeting({ hostId: jonas.id, inviteeIds: [elena.id] });

    await openFromCalls(/^Atlas signing call/);

    await screen.findByText('Join meeting');
    expect([screen.queryByLabelText('Edit meeting'), screen.queryByText('Cancel meeting')]).toEqual([
      null,
      null,
    ]);
  });

  it('share the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await openFromCalls(/^Atlas signing call/);

    await pressButton('Share invitation');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('/app/meetings/join/482913067') });
  });
});

describe('joining', () => {
  it('says that a code is unknown', async () => {
    fixture.server.reject('post', '/meetings/lookup', buildApiError('unknown_meeting_code'));
    await openFromCalls('Join by code');

    await fillField('Meeting code', '111-222-333');
    await pressButton('Continue');

    expect(await screen.findByText(/No meeting has this code/)).toBeOnTheScreen();
  });

  it('shows the level of the microphone', async () => {
    const { microphoneMeter } = fixture.dependencies;
    await openFromCalls('Join Atlas signing call');
    await waitFor(() => expect(microphoneMeter.listener).not.toBeNull());

    await act(async () => microphoneMeter.listener!(new Float32Array([0.5, -0.5])));

    expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 8 });
  });

  it('releases the camera and the microphone on going back', async () => {
    const { callMedia, microphoneMeter } = fixture.dependencies;
    await openFromCalls('Join Atlas signing call');
    await screen.findByTestId('video-view');

    await pressButton('Back');

    await waitFor(() => expect([callMedia.getCaptures(), microphoneMeter.listener]).toEqual([[], null]));
  });

  it('enters the call with the devices as they were chosen', async () => {
    const call = buildCall([buildParticipant(elena.id)], {
      meetingId: meeting.id,
      kind: 'video',
      state: 'connected',
    });
    const backend = new CallBackend(fixture.server, elena.id, call);
    fixture.server.handle('post', '/meetings/join', () => backend.call);
    await openFromCalls('Join Atlas signing call');

    await pressButton('Turn microphone off');
    await pressButton('Turn camera off');
    await pressButton('Join now');

    expect(await screen.findByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
    expect(fixture.dependencies.callMedia.getCaptures()).toEqual(['microphone']);
  });

  it.each([
    ['camera', /you join with audio only/, false],
    ['microphone', /can’t join a meeting/, true],
  ] as const)('explains a denied %s', async (kind, notice, isDisabled) => {
    fixture.dependencies.permissions.setAllowed(kind, false);

    await openFromCalls('Join Atlas signing call');

    expect(await screen.findByText(notice)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join now', disabled: isDisabled })).toBeOnTheScreen();
  });
});
