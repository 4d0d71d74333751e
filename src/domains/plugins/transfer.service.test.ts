import { advanceTime, PEER_ID, setUpOpenChat } from '@test/messaging/test-device';
import { buildFileEntry, buildTransferStatus } from '@test/plugins/plugin.builders';

import { NetworkError } from '@/infrastructure/api/api.errors';

const TRANSFER_PATH = '/plugins/transfers/{id}';
const HALFWAY = buildTransferStatus({ state: 'running', progress: 0.5 });

/** Enqueues a drive file whose transfer stays half done until the test changes `getStatus`. */
async function attachDriveFile() {
  const { backend, chatId, device } = await setUpOpenChat();
  const { outbox } = device.client;
  const startTransfer = jest.fn((_id: string) => HALFWAY);
  const getStatus = jest.fn(async () => HALFWAY);
  const cancelTransfer = jest.fn(() => buildTransferStatus({ state: 'cancelled' }));
  device.network.host.handle('put', TRANSFER_PATH, ({ path }) => startTransfer(path.id));
  device.network.host.handle('get', TRANSFER_PATH, getStatus);
  device.network.host.handle('delete', TRANSFER_PATH, cancelTransfer);

  await outbox.enqueueFile({ conversationId: chatId, file: buildFileEntry('Memo.pdf').file! });
  await advanceTime(1000);
  const { clientId } = device.getState().outbox[0]!;
  const getMessages = () => backend.listMessages(PEER_ID, chatId);
  return { backend, outbox, clientId, startTransfer, getStatus, cancelTransfer, getMessages };
}

it('shows the server’s progress as that of the outbox entry', async () => {
  const { outbox, clientId } = await attachDriveFile();

  expect(outbox.uploader.progress.getState()).toEqual({ [clientId]: 0.5 });
});

it('keeps polling after a lost response', async () => {
  const { startTransfer, getStatus } = await attachDriveFile();
  getStatus.mockRejectedValueOnce(new NetworkError('connection was reset'));

  await advanceTime(5000);

  expect(startTransfer).toHaveBeenCalledTimes(1);
});

it('resumes the same transfer after an outage, and sends one message', async () => {
  const { backend, clientId, startTransfer, getStatus, getMessages } = await attachDriveFile();
  const { id: attachmentId } = backend.createAttachment({ source: 'drive' });
  getStatus.mockRejectedValue(new NetworkError('connection was reset'));
  await advanceTime(31_000);

  getStatus.mockResolvedValue(buildTransferStatus({ result: { attachmentId } }));
  await advanceTime(3000);

  expect(startTransfer.mock.calls).toEqual([[clientId], [clientId]]);
  expect(getMessages()).toMatchObject([{ attachmentId }]);
});

it('cancels the transfer when its message is discarded', async () => {
  const { outbox, clientId, cancelTransfer, getMessages } = await attachDriveFile();

  await outbox.discardMessage(clientId);
  await advanceTime(1000);

  expect(cancelTransfer).toHaveBeenCalledTimes(1);
  expect(getMessages()).toEqual([]);
});
