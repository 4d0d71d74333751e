import { createMessagingFixture, elena, jonas, type MessagingFixture } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

let fixture: MessagingFixture;
let chatId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  chatId = fixture.backend.createDirectChat(jonas.id, elena.id);
  fixture.backend.sendText(jonas.id, chatId, 'Draft ready');
  await fixture.openChats();
  await userEvent.longPress(await screen.findByRole('button', { name: /Draft ready/ }));
});

it('marks a chat as read without opening it', async () => {
  await pressButton('Mark as read');

  await waitFor(() => expect(screen.queryAllByLabelText('1 unread message').length).toBe(0));
});

it('also marks a message that arrived after the sheet opened', async () => {
  fixture.backend.sendText(jonas.id, chatId, 'Any news?');
  await screen.findByText(/Any news/, { includeHiddenElements: true });

  await pressButton('Mark as read');

  await waitFor(() => expect(fixture.backend.getConversation(elena.id, chatId).unreadCount).toBe(0));
});

it('mutes a chat', async () => {
  await pressButton('Mute');

  expect(await screen.findByLabelText('Muted')).toBeOnTheScreen();
});
