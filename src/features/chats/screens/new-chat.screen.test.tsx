import { buildApiError } from '@test/account.builders';
import { createMessagingFixture, elena, jonas, type MessagingFixture } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  await fixture.openChats();
  await pressButton('Start a chat');
});

it('opens an empty conversation with the chosen member', async () => {
  await pressButton(/Jonas Weber/);

  await screen.findByText('No messages yet');
  expect(fixture.backend.listConversations(elena.id)).toMatchObject([{ peerId: jonas.id }]);
});

it('does not offer a chat with oneself', async () => {
  await screen.findByText('You');

  expect(screen.queryByRole('button', { name: /Elena Rossi/ })).toBeNull();
});

it('gives the reason when the server refuses the chat', async () => {
  fixture.server.reject('post', '/conversations', buildApiError('member_unavailable'));

  await pressButton(/Jonas Weber/);

  expect(await screen.findByText('This person is no longer available.')).toBeOnTheScreen();
});
