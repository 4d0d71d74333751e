import { buildApiError } from '@test/account.builders';
import { buildLocalFile } from '@test/fake-files';
import { advanceTime, flushPromises, PEER_ID, setUpOpenChat, startDevice } from '@test/messaging/test-device';

import { NetworkError } from '@/infrastructure/api/api.errors';

import type { OutgoingFile } from '../attachments/attachment.rules';

async function setUpUploads() {
  const chat = await setUpOpenChat();
  const { backend, chatId, device } = chat;

  async function sendFile(overrides: Partial<OutgoingFile> = {}) {
    const file: OutgoingFile = { ...buildLocalFile(overrides), kind: 'document', ...overrides };
    await device.client.outbox.enqueueFile({ conversationId: chatId, file });
    const { clientId } = device.getState().outbox.at(-1)!;
    await flushPromises();
    return clientId;
  }

  const getSentLabels = () =>
    backend.listMessages(PEER_ID, chatId).map(({ attachment, body }) => attachment?.fileName ?? body);
  return { ...chat, fileStore: device.dependencies.fileStore, sendFile, getSentLabels };
}

it('sends a file after uploading it, then removes the local copy', async () => {
  const { fileStore, sendFile, getSentLabels } = await setUpUploads();

  await sendFile();

  expect(getSentLabels()).toEqual(['Term sheet.pdf']);
  expect(fileStore.getPendingUris()).toEqual([]);
});

it("uploads a video's poster before its content", async () => {
  const { fileStore, sendFile } = await setUpUploads();

  await sendFile({ kind: 'video', uri: 'file:///tour.mp4', posterUri: 'file:///poster.jpg' });

  expect(fileStore.uploadFile.mock.calls.map(([uri]) => uri)).toEqual([
    'file:///poster.jpg',
    'file:///tour.mp4',
  ]);
});

it('lets a text and a voice note pass a running upload, but not another file', async () => {
  const { device, chatId, fileStore, sendFile, getSentLabels } = await setUpUploads();
  const finishUpload = fileStore.pauseNextUpload();
  await sendFile({ fileName: 'First.pdf' });
  await sendFile({ fileName: 'Second.pdf' });
  await device.sendText(chatId, 'Uploading');
  await sendFile({ kind: 'voice', fileName: 'Note.m4a' });

  finishUpload();
  await flushPromises();

  expect(getSentLabels()).toEqual(['Uploading', 'Note.m4a', 'First.pdf', 'Second.pdf']);
});

it('aborts a cancelled upload and continues with the next file', async () => {
  const { device, fileStore, sendFile, getSentLabels } = await setUpUploads();
  fileStore.pauseNextUpload();
  const clientId = await sendFile({ fileName: 'Wrong.pdf' });
  await sendFile({ fileName: 'Right.pdf' });

  await device.client.outbox.discardMessage(clientId);
  await flushPromises();

  expect(getSentLabels()).toEqual(['Right.pdf']);
  expect(fileStore.getPendingUris()).toEqual([]);
});

it('repeats a broken upload after the backoff', async () => {
  const { fileStore, sendFile, getSentLabels } = await setUpUploads();
  fileStore.uploadFile.mockRejectedValueOnce(new NetworkError('connection was reset'));
  await sendFile();

  await advanceTime(2000);

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(2);
  expect(getSentLabels()).toEqual(['Term sheet.pdf']);
});

it('keeps the file of a refused upload for a retry', async () => {
  const { device, fileStore, sendFile, getSentLabels } = await setUpUploads();
  fileStore.uploadFile.mockRejectedValueOnce(buildApiError('storage_full'));
  const clientId = await sendFile();
  expect(device.getState().outbox).toMatchObject([{ state: 'failed', errorCode: 'storage_full' }]);

  await device.client.outbox.retryMessage(clientId);
  await flushPromises();

  expect(getSentLabels()).toEqual(['Term sheet.pdf']);
});

it('sends a pending file after a restart', async () => {
  const { device, sendFile, getSentLabels } = await setUpUploads();
  await device.setOnline(false);
  await sendFile();

  await device.restart();

  expect(getSentLabels()).toEqual(['Term sheet.pdf']);
});

it('fails an entry whose file the system has deleted', async () => {
  const { device, fileStore, sendFile } = await setUpUploads();
  await device.setOnline(false);
  await sendFile();
  await fileStore.deleteFiles({ keepsPendingFiles: false });

  await device.setOnline(true);

  expect(device.getState().outbox).toMatchObject([{ state: 'failed' }]);
});

it('leaves an upload to the browser tab that has its file', async () => {
  const { backend, device, fileStore, sendFile, getSentLabels } = await setUpUploads();
  fileStore.pendingFiles.isPersistent = false;
  await device.setOnline(false);
  await sendFile();

  const otherTab = await startDevice(backend, { storage: device.storage });
  expect(otherTab.getState().outbox).toEqual([]);
  await device.setOnline(true);

  expect(getSentLabels()).toEqual(['Term sheet.pdf']);
});
