import { startMinimisedCall } from '@test/calling/call.actions';
import { buildLocalFile } from '@test/fake-files';
import { createMessagingFixture, elena, findThread, jonas } from '@test/messaging/screen.actions';
import { fillField, pressButton } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

async function openGroup() {
  const fixture = await createMessagingFixture();
  const groupId = fixture.backend.createGroup(jonas.id, 'Project Atlas', [elena.id]);
  fixture.backend.sendFile(jonas.id, groupId);
  await fixture.openConversation(/Project Atlas/);
  await findThread();
  return { ...fixture, ...fixture.dependencies, groupId };
}

async function selectAttachOption(label: string) {
  await pressButton('Attach');
  await pressButton(label);
}

async function submitPreview() {
  await screen.findByLabelText('Add a caption');
  await userEvent.press(screen.getAllByLabelText('Send')[0]!);
}

it('sends the chosen photos in order, with the caption on the first', async () => {
  const { backend, filePicker, groupId } = await openGroup();
  filePicker.pickMedia.mockResolvedValueOnce(
    ['a.png', 'b.png', 'c.png'].map((fileName) => buildLocalFile({ fileName, mime: 'image/png' })),
  );
  await selectAttachOption('Photo or video');

  await pressButton('Remove b.jpg');
  await fillField('Add a caption', 'The site');
  await submitPreview();

  await waitFor(() =>
    expect(backend.listMessages(jonas.id, groupId).slice(-2)).toMatchObject([
      { body: 'The site', attachment: { fileName: 'a.jpg' } },
      { body: null, attachment: { fileName: 'c.jpg' } },
    ]),
  );
});

describe('an upload', () => {
  async function startUpload() {
    const { filePicker, fileStore } = await openGroup();
    filePicker.pickDocuments.mockResolvedValueOnce([buildLocalFile()]);
    fileStore.pauseNextUpload(1024);
    await selectAttachOption('Document');
    await submitPreview();
    return fileStore;
  }

  it('shows its progress', async () => {
    await startUpload();

    expect(await screen.findByText('1 KB of 2 KB')).toBeOnTheScreen();
  });

  it('loses its bubble and its file when it is cancelled', async () => {
    const fileStore = await startUpload();
    await waitUntil(() => fileStore.uploadFile.mock.calls.length > 0);

    await pressButton('Cancel upload');

    await waitUntil(() => screen.queryByText('Term sheet.pdf') === null);
    await waitFor(() => expect(fileStore.getPendingUris()).toEqual([]));
  });
});

it('shows the name of a video that has no poster', async () => {
  const { backend, groupId } = await openGroup();

  backend.sendFile(jonas.id, groupId, { kind: 'video', fileName: 'Site tour.mp4', thumbhash: null });

  expect(await screen.findByText('Site tour.mp4')).toBeOnTheScreen();
});

it('opens a received document through a signed link', async () => {
  const { fileStore } = await openGroup();

  await userEvent.press(screen.getByText('PDF · 2.4 MB'));

  await waitUntil(() => fileStore.saveDownload.mock.calls.length > 0);
  expect(fileStore.saveDownload.mock.calls[0]?.[0]).toMatchObject({
    action: 'open',
    fileName: 'SPA redline v7.pdf',
    url: expect.stringContaining('/files/attachment-1/content?token='),
  });
});

it('shows a spinner while the picker exports a video', async () => {
  const { filePicker } = await openGroup();
  filePicker.pickMedia.mockReturnValueOnce(new Promise(() => {}));

  await selectAttachOption('Photo or video');

  expect(await screen.findByLabelText(/^Loading/)).toBeOnTheScreen();
});

it('names the chosen files that keep their location tags', async () => {
  const { filePicker, mediaProcessor } = await openGroup();
  mediaProcessor.convertToJpeg.mockRejectedValueOnce(new Error('image cannot be decoded'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  filePicker.pickMedia.mockResolvedValueOnce([
    buildLocalFile({ fileName: 'a.heic', mime: 'image/heic' }),
    buildLocalFile({ fileName: 'b.png', mime: 'image/png' }),
    buildLocalFile({ fileName: 'c.mp4', mime: 'video/mp4' }),
  ]);

  await selectAttachOption('Photo or video');

  expect(
    await screen.findByText('2 files can reveal where they were recorded: a.heic, c.mp4'),
  ).toBeOnTheScreen();
});

describe("a download from the message's actions", () => {
  async function startDownload() {
    const { fileStore } = await openGroup();
    fileStore.saveDownload.mockImplementationOnce(
      (_download, { signal, onProgress }) =>
        new Promise((_resolve, reject) => {
          signal.addEventListener('abort', reject);
          onProgress?.({ transferredBytes: 1, totalBytes: 4 });
        }),
    );
    await userEvent.press(screen.getByLabelText('Message actions'));
    await userEvent.press(await screen.findByText('Share'));
    await waitUntil(() => fileStore.saveDownload.mock.calls.length > 0);
    return fileStore.saveDownload.mock.lastCall![1].signal;
  }

  it('shows its progress', async () => {
    await startDownload();

    await waitFor(() => expect(screen.getByLabelText('Progress')).toHaveAccessibilityValue({ now: 25 }));
  });

  it.each(['Cancel download', 'Dismiss'])('ends with its sheet on "%s"', async (label) => {
    const signal = await startDownload();

    await userEvent.press(await screen.findByLabelText(label, { includeHiddenElements: true }));

    await waitUntil(() => screen.queryByText('Forward') === null);
    await waitFor(() => expect(signal.aborted).toBe(true));
  });
});

it('links to the settings when the camera is denied', async () => {
  const { permissions } = await openGroup();
  permissions.setAllowed('camera', false);

  await selectAttachOption('Camera');
  await userEvent.press(await screen.findByText('Open settings'));

  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  expect(permissions.openSettings).toHaveBeenCalled();
});

it('does not open the camera during a call', async () => {
  const { backend, server, openConversation } = await createMessagingFixture();
  const chatId = backend.createDirectChat(jonas.id, elena.id);
  backend.sendText(jonas.id, chatId, 'Call me');
  await openConversation(/Jonas Weber/);
  await startMinimisedCall(server, chatId);

  await selectAttachOption('Camera');

  expect(await screen.findByText('You can use the camera after the call.')).toBeOnTheScreen();
});

it("lists the conversation's documents from its info screen", async () => {
  await openGroup();
  await pressButton(/Project Atlas/);
  await pressButton('Files');
  await screen.findByText('No photos or videos yet');

  await userEvent.press(screen.getByText('Documents'));

  expect(await screen.findByLabelText('Show SPA redline v7.pdf in the chat')).toBeOnTheScreen();
});

it('deletes the stored files when the session ends', async () => {
  const { server, fileStore } = await openGroup();
  fileStore.deleteFiles.mockClear();

  server.realtime.publish('session:ended', { code: 'token_invalid' });
  await screen.findByText('Continue');

  await waitFor(() => expect(fileStore.deleteFiles).toHaveBeenCalledWith({ keepsPendingFiles: false }));
});
