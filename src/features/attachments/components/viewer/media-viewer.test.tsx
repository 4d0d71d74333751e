import { createMessagingFixture, elena, findThread, jonas } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen, userEvent } from '@testing-library/react-native';

async function openFirstOfTwoPhotos() {
  const { backend, dependencies, openConversation } = await createMessagingFixture();
  const chatId = backend.createDirectChat(jonas.id, elena.id);
  const [message] = ['Harbour.jpg', 'Whiteboard.jpg'].map((fileName) =>
    backend.sendFile(jonas.id, chatId, { kind: 'image', fileName, mime: 'image/jpeg' }),
  );
  await openConversation(/Jonas Weber/);
  await userEvent.press((await findThread()).getAllByLabelText('Photo')[0]!);
  await screen.findByLabelText('Next');
  return { backend, fileStore: dependencies.fileStore, messageId: message!.id };
}

it('opens at the chosen photo', async () => {
  await openFirstOfTwoPhotos();

  expect(screen.getByLabelText('Harbour.jpg')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Previous')).toBeNull();
});

it('saves the photo that it shows', async () => {
  const { fileStore } = await openFirstOfTwoPhotos();

  await userEvent.press(screen.getByLabelText('Save'));

  await waitUntil(() => fileStore.saveDownload.mock.calls.length > 0);
  expect(fileStore.saveDownload.mock.lastCall?.[0]).toMatchObject({
    action: 'save',
    fileName: 'Harbour.jpg',
  });
});

it('returns to the photo that it opened at', async () => {
  await openFirstOfTwoPhotos();
  await pressButton('Next');

  await pressButton('Previous');

  expect(await screen.findByLabelText('Next')).toBeOnTheScreen();
});

it('closes when its message is deleted', async () => {
  const { backend, messageId } = await openFirstOfTwoPhotos();

  backend.deleteMessage(jonas.id, messageId);

  await screen.findByText('Message deleted');
  expect(screen.queryByLabelText('Harbour.jpg')).toBeNull();
});
