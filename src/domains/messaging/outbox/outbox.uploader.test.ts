import { buildApiError } from '@test/account.builders';
import { buildLocalFile } from '@test/fake-files';
import { rejectNextSend } from '@test/messaging/outbox.actions';
import { advanceTime, flushPromises, PEER_ID, setUpOpenChat, startDevice } from '@test/messaging/test-device';
import { addDays } from 'date-fns/addDays';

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

it('sends text and voice notes during an upload and queues other files', async () => {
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

it('retries an interrupted upload after the backoff', async () => {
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

it('asks for a new link once when the upload link has expired', async () => {
  const { fileStore, sendFile, getSentLabels } = await setUpUploads();
  fileStore.uploadFile.mockRejectedValueOnce(buildApiError('link_invalid'));

  await sendFile();

  expect(new Set(fileStore.uploadFile.mock.calls.map(([, url]) => url)).size).toBe(2);
  expect(getSentLabels()).toEqual(['Term sheet.pdf']);
});

it('fails an entry whose second upload link is refused too', async () => {
  const { device, fileStore, sendFile } = await setUpUploads();
  fileStore.uploadFile.mockRejectedValue(buildApiError('link_invalid'));

  await sendFile();

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(2);
  expect(device.getState().outbox).toMatchObject([{ state: 'failed' }]);
});

describe('a retry of an uploaded file', () => {
  it.each([
    ['repeats the upload', 'not_found', 2],
    ['reuses the upload', 'member_unavailable', 1],
  ] as const)('%s after %s', async (_description, code, expectedUploadCount) => {
    const { backend, device, fileStore, sendFile, getSentLabels } = await setUpUploads();
    rejectNextSend(backend, buildApiError(code));
    const clientId = await sendFile();

    await device.client.outbox.retryMessage(clientId);
    await flushPromises();

    expect(fileStore.uploadFile).toHaveBeenCalledTimes(expectedUploadCount);
    expect(getSentLabels()).toEqual(['Term sheet.pdf']);
  });

  it('repeats the upload after a timeout', async () => {
    const { backend, device, fileStore, sendFile, getSentLabels } = await setUpUploads();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    rejectNextSend(backend, buildApiError('service_unavailable'));
    const clientId = await sendFile();
    jest.setSystemTime(addDays(Date.now(), 3));
    await advanceTime(2000);

    await device.client.outbox.retryMessage(clientId);
    await flushPromises();

    expect(fileStore.uploadFile).toHaveBeenCalledTimes(2);
    expect(getSentLabels()).toEqual(['Term sheet.pdf']);
  });

  it('stays one entry when a browser reloads the outbox during the upload', async () => {
    const { backend, device, fileStore, sendFile } = await setUpUploads();
    fileStore.pendingFiles.isPersistent = false;
    rejectNextSend(backend, buildApiError('not_found'));
    const clientId = await sendFile();
    fileStore.pauseNextUpload();
    await device.client.outbox.retryMessage(clientId);

    await device.client.outbox.flushEntries();

    expect(device.getState().outbox).toMatchObject([{ clientId, state: 'pending' }]);
  });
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
