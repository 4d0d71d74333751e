import { buildApiError, buildOrganisation } from '@test/account.builders';
import { CallBackend } from '@test/calling/call.backend';
import {
  buildCall,
  buildHistoryEntry,
  buildParticipant,
  buildPhone,
  buildRingingParticipant,
  CALL_ID,
} from '@test/calling/call.builders';
import { createMessagingFixture, elena, jonas, type MessagingFixture } from '@test/messaging/screen.actions';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { act, screen, waitFor } from '@testing-library/react-native';

const PHONE_NUMBER = '+442079460958';
const PHONE_CALL = { kind: 'extension', conversationId: null, transport: 'conference' } as const;
const DTMF_PATH = '/calls/{id}/participants/{participantId}/dtmf';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  fixture.server.handle('get', '/org', () => buildOrganisation({ hasPhoneExchange: true }));
  fixture.server.reject('post', '/calls', buildApiError('exchange_unreachable'));
});

function buildIncomingCall(phoneNumber: string | null) {
  return buildCall([buildPhone(phoneNumber), buildRingingParticipant(elena.id, null)], PHONE_CALL);
}

async function receiveCall(phoneNumber: string | null) {
  await fixture.openChats();
  new CallBackend(fixture.server, elena.id, buildIncomingCall(phoneNumber)).ring();
}

async function expectDialled(extension: string) {
  expect(await screen.findByText('The phone exchange can’t be reached')).toBeOnTheScreen();
  expect(fixture.server.getRequests('post', '/calls')[0]?.body).toEqual({ kind: 'extension', extension });
}

it('dials a pasted international number', async () => {
  await fixture.openChats();
  await pressByRole('tab', 'Calls');
  await pressButton('Dial pad');
  await fillField('Extension or phone number', '+44 (0)20 7946-0958');

  await pressButton('Call');

  await expectDialled(PHONE_NUMBER);
});

it.each([
  ['that called', null],
  ['that was added to a call', jonas.id],
])('calls back a phone %s from the history', async (_description, peerId) => {
  const items = [buildHistoryEntry(jonas.id, { peerId, phoneNumbers: [PHONE_NUMBER] })];
  fixture.server.handle('get', '/calls', () => ({ items, nextCursor: null }));
  await fixture.openChats();
  await pressByRole('tab', 'Calls');

  await pressButton(`Call ${PHONE_NUMBER}`);

  await expectDialled(PHONE_NUMBER);
});

it('calls back a phone from its notification', async () => {
  fixture.server.handle('get', '/calls/{id}', () => buildIncomingCall(PHONE_NUMBER));
  fixture.server.handle('get', '/calls/running', () => ({ items: [], nextCursor: null }));
  fixture.server.handle('get', '/calls/missed', () => ({ unseenCount: 0 }));
  await fixture.openChats();
  const notification = { kind: 'missedCall', callId: CALL_ID, callerId: null } as const;

  await act(async () => fixture.dependencies.pushGateway.emitAction({ type: 'callBack', notification }));

  await expectDialled(PHONE_NUMBER);
});

it.each([
  [PHONE_NUMBER, PHONE_NUMBER],
  [null, 'Unknown number'],
])('shows the caller %s as "%s"', async (phoneNumber, name) => {
  await receiveCall(phoneNumber);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('sends the keys of the keypad in order', async () => {
  fixture.server.handle('post', DTMF_PATH, () => undefined);
  await receiveCall(PHONE_NUMBER);
  await pressButton('Answer');
  await pressButton('Keypad');

  await pressButton('4');
  await fillField('Keys pressed', '4 2#');

  await waitUntil(() => fixture.server.getRequests('post', DTMF_PATH).length === 3);
  expect(fixture.server.getRequests('post', DTMF_PATH).map(({ body }) => body.digit)).toEqual([
    '4',
    '2',
    '#',
  ]);
});

/** Elena answers a call in which Jonas and `phone` already are. */
async function answerCallWithPhone(phone: ReturnType<typeof buildPhone>, hostId: string | null) {
  await fixture.openChats();
  const participants = [buildParticipant(jonas.id), phone, buildRingingParticipant(elena.id, jonas.id)];
  const call = buildCall(participants, {
    state: 'connected',
    transport: 'conference',
    title: 'Atlas',
    hostId,
  });
  const callBackend = new CallBackend(fixture.server, elena.id, call);
  callBackend.ring();
  await pressButton('Answer');
  return callBackend;
}

it('closes the keypad of a phone that hangs up', async () => {
  const callBackend = await answerCallWithPhone(buildPhone(PHONE_NUMBER), null);
  await pressButton('3 participants');
  await pressButton(`Keypad for ${PHONE_NUMBER}`);
  await screen.findByLabelText('Keys pressed');

  callBackend.updateParticipant(null, { state: 'left', generation: null });

  await waitFor(() => expect(screen.queryByLabelText('Keys pressed')).not.toBeOnTheScreen());
});

it('hangs up a phone that another member added', async () => {
  const path = '/calls/{id}/participants/{participantId}/hang-up';
  fixture.server.handle('post', path, () => undefined);
  await answerCallWithPhone(buildPhone(PHONE_NUMBER, { inviterId: jonas.id }), null);
  await pressButton('3 participants');

  await pressButton(`Disconnect ${PHONE_NUMBER}`);

  await waitFor(() => expect(fixture.server.getRequests('post', path)).toHaveLength(1));
});

it('lets the host admit a waiting caller', async () => {
  const path = '/calls/{id}/participants/{participantId}/admit';
  const { call } = await answerCallWithPhone(buildPhone(null, { state: 'ringing' }), elena.id);
  fixture.server.handle('post', path, () => call);

  await pressButton('Let in');

  await waitFor(() => expect(fixture.server.getRequests('post', path)).toHaveLength(1));
});
