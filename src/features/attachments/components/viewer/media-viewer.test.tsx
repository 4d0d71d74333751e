import { startMinimisedCall } from '@test/calling/call.actions';
import { createMessagingFixture, elena, findThread, jonas } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

async function openFirstOfTwoPhotos() {
  const { backend, dependencies, openConversation } = await createMessagingFixture();
  const chatId = backend.createDirectChat(jonas.id, elena.id);
  const [message] = ['Harbour.jpg', 'Whiteboard.jpg'].map((fileName) =>
    backend.sendFile(jonas.id, chatId, {
      kind: 'image',
      fileName,
      mime: 'image/jpeg',
      width: 2560,
      height: 1920,
    }),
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

it('decodes the photo at its full size, so that zooming shows its detail', async () => {
  await openFirstOfTwoPhotos();
  await screen.findByLabelText('Zoom in');

  const photo = screen.getByLabelText('Harbour.jpg').findAllByType(Image).at(-1);

  expect(photo?.props.allowDownscaling).toBe(false);
});

it('enables "Zoom out" after "Zoom in"', async () => {
  await openFirstOfTwoPhotos();
  expect(await screen.findByLabelText('Zoom out')).toBeDisabled();

  await pressButton('Zoom in');

  expect(screen.getByLabelText('Zoom out')).toBeEnabled();
});

it('keeps the zoom of a gesture while the photo is saved', async () => {
  const { fileStore } = await openFirstOfTwoPhotos();
  // Only a gallery that has finished its initial reset changes the page.
  await pressButton('Next');
  await screen.findByLabelText('Previous');
  await screen.findByLabelText('Zoom out');
  await act(async () => fireGestureHandler(getByGestureTestId('doubleTap')));
  await waitFor(() => expect(screen.getByLabelText('Zoom out')).toBeEnabled());

  await pressButton('Save');

  await waitUntil(() => fileStore.saveDownload.mock.calls.length > 0);
  expect(screen.getByLabelText('Zoom out')).toBeEnabled();
});

it('closes when its message is deleted', async () => {
  const { backend, messageId } = await openFirstOfTwoPhotos();

  backend.deleteMessage(jonas.id, messageId);

  await screen.findByText('Message deleted');
  expect(screen.queryByLabelText('Harbour.jpg')).toBeNull();
});

it('plays no video during a call', async () => {
  const { backend, server, openConversation } = await createMessagingFixture();
  const chatId = backend.createDirectChat(jonas.id, elena.id);
  backend.sendFile(jonas.id, chatId, { kind: 'video', fileName: 'Site tour.mp4', mime: 'video/mp4' });
  await openConversation(/Jonas Weber/);
  await startMinimisedCall(server, chatId);

  await userEvent.press((await findThread()).getByLabelText('Video'));

  expect(await screen.findByText('You can play videos after the call.')).toBeOnTheScreen();
});
