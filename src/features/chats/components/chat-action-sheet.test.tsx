import { createMessagingFixture, elena, jonas } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

beforeEach(async () => {
  const { backend, openChats } = await createMessagingFixture();
  backend.sendText(jonas.id, backend.createDirectChat(jonas.id, elena.id), 'Draft ready');
  await openChats();
  await userEvent.longPress(await screen.findByRole('button', { name: /Draft ready/ }));
});

it('marks a chat as read without opening it', async () => {
  await pressButton('Mark as read');

  await waitFor(() => expect(screen.queryAllByLabelText('1 unread message').length).toBe(0));
});

it('mutes a chat', async () => {
  await pressButton('Mute');

  expect(await screen.findByLabelText('Muted')).toBeOnTheScreen();
});
