import {
  createMessagingFixture,
  elena,
  findThread,
  jonas,
  mei,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { pressButton, pressByRole } from '@test/user-actions';
import { screen, userEvent } from '@testing-library/react-native';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
});

async function openProfile(name: RegExp) {
  await fixture.openChats();
  await pressByRole('tab', 'Contacts');
  await pressButton(name);
  await screen.findByText('Profile');
}

/** Returns a link to the profile of a user whom the app has not loaded. */
async function findMentionLink(userId: string) {
  const chatId = fixture.backend.createDirectChat(elena.id, jonas.id);
  fixture.backend.sendText(jonas.id, chatId, 'Ask @Someone', { mentions: [{ userId, start: 4, length: 8 }] });
  await fixture.openConversation(/Jonas Weber/);
  return (await findThread()).findByRole('link');
}

it('shows the contact details', async () => {
  await openProfile(/Jonas Weber/);

  expect(screen.getByText('2140')).toBeOnTheScreen();
  expect(screen.getByText('jonas.weber@halden.example')).toBeOnTheScreen();
});

it('opens a direct chat', async () => {
  await openProfile(/Jonas Weber/);

  await pressButton('Chat');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('offers no chat on one’s own profile', async () => {
  await openProfile(/Elena Rossi/);

  expect(screen.queryByLabelText('Chat')).toBeNull();
});

it('says that the profile of an unknown id is unavailable', async () => {
  await userEvent.press(await findMentionLink('unknown-user'));

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});

it('reports the connection when an uncached profile is opened offline', async () => {
  const link = await findMentionLink(mei.id);
  await fixture.setOnline(false);

  await userEvent.press(link);

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});
