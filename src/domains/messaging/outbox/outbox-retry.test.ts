import { buildApiError } from '@test/account.builders';
import { getSentBodies, rejectNextSend } from '@test/messaging/outbox.actions';
import { advanceTime, flushPromises, PEER_ID, setUpChat, USER_ID } from '@test/messaging/test-device';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('retrying', () => {
  it('waits 2, 4, 8, 16 and 32 seconds, then 60 seconds each time', async () => {
    const { device, chatId } = await setUpChat();
    await device.setOnline(false);
    const startTimeMs = Date.now();

    await device.sendText(chatId, 'Draft ready');
    await advanceTime(200_000);

    const attemptSeconds = device.network
      .getCalls('message:send')
      .map(({ timeMs }) => (timeMs - startTimeMs) / 1000);
    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it('resets the backoff after a successful send', async () => {
    const { backend, device, chatId } = await setUpChat();
    const sendMessage = backend.sendMessage.bind(backend);
    jest
      .spyOn(console, 'warn')
      .mockImplementationOnce(() => {})
      .mockImplementationOnce(() => {});
    rejectNextSend(backend, buildApiError('service_unavailable'));
    jest.spyOn(backend, 'sendMessage').mockImplementationOnce(sendMessage);
    rejectNextSend(backend, buildApiError('service_unavailable'));
    await device.sendText(chatId, 'First');
    await device.sendText(chatId, 'Second');

    await advanceTime(4000);

    expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
  });

  it('sends on reconnect without waiting for the backoff', async () => {
    const { backend, device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'Draft ready');
    await advanceTime(70_000);

    await device.setOnline(true);

    expect(getSentBodies(backend, chatId)).toEqual(['Draft ready']);
  });

  it('holds back later messages of that conversation only', async () => {
    const { backend, device, chatId } = await setUpChat();
    const groupId = backend.createGroup(PEER_ID, 'Group', [USER_ID]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    rejectNextSend(backend, buildApiError('service_unavailable'));

    await device.sendText(chatId, 'First');
    await device.sendText(chatId, 'Second');
    await device.sendText(groupId, 'Elsewhere');
    expect(getSentBodies(backend, chatId)).toEqual([]);
    expect(getSentBodies(backend, groupId)).toContain('Elsewhere');

    await advanceTime(2000);
    expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
  });

  it('leaves an entry pending when the access token has expired', async () => {
    const { backend, device, chatId } = await setUpChat();
    rejectNextSend(backend, buildApiError('token_expired'));

    await device.sendText(chatId, 'Draft ready');

    expect(device.getState().outbox).toMatchObject([{ state: 'pending' }]);
  });
});

describe('failure', () => {
  it('fails an entry after 24 hours', async () => {
    const { device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'Draft ready');

    jest.setSystemTime(Date.now() + DAY_MS - 60_000);
    await advanceTime(59_000);
    expect(device.getState().outbox).toMatchObject([{ state: 'pending' }]);

    await advanceTime(60_000);
    expect(device.getState().outbox).toMatchObject([{ state: 'failed', errorCode: null }]);
  });

  it('does not send an entry that passed 24 hours while the app was closed', async () => {
    const { backend, device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'Draft ready');

    jest.setSystemTime(Date.now() + DAY_MS);
    const restarted = await device.restart();

    expect(restarted.getState().outbox).toMatchObject([{ state: 'failed' }]);
    expect(getSentBodies(backend, chatId)).toEqual([]);
  });

  async function setUpFailedEntry() {
    const { backend, device, chatId } = await setUpChat();
    rejectNextSend(backend, buildApiError('member_unavailable'));
    await device.sendText(chatId, 'Rejected');
    return { backend, device, chatId, clientId: String(device.getState().outbox[0]?.clientId) };
  }

  it('keeps a rejected entry as failed and sends the later ones', async () => {
    const { backend, device, chatId } = await setUpFailedEntry();

    await device.sendText(chatId, 'Later');

    expect(device.getState().outbox).toMatchObject([
      { body: 'Rejected', state: 'failed', errorCode: 'member_unavailable' },
    ]);
    expect(getSentBodies(backend, chatId)).toEqual(['Later']);
  });

  it('sends a failed entry on retry, however old it is', async () => {
    const { backend, device, chatId, clientId } = await setUpFailedEntry();
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    await device.client.outbox.retryMessage(clientId);
    await flushPromises();

    expect(getSentBodies(backend, chatId)).toEqual(['Rejected']);
  });

  it('discards a failed entry permanently', async () => {
    const { device, clientId } = await setUpFailedEntry();

    await device.client.outbox.discardMessage(clientId);

    expect(device.getState().outbox).toEqual([]);
    expect((await device.restart()).getState().outbox).toEqual([]);
  });
});
