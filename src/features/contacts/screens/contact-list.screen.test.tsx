import { buildApiError } from '@test/account.builders';
import { createMessagingFixture, jonas, type MessagingFixture } from '@test/messaging/screen.actions';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen, within } from '@testing-library/react-native';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
});

async function openContacts() {
  await fixture.openChats();
  await pressByRole('tab', 'Contacts');
}

it('lists a member with title, department, extension and presence', async () => {
  fixture.server.realtime.handle('presence:subscribe', () => ({
    ok: true,
    items: [{ userId: jonas.id, presence: 'online' }],
  }));

  await openContacts();

  const row = await screen.findByRole('button', { name: /Jonas Weber/ });
  expect(row).toHaveTextContent(/Director · M&A.*ext\. 2140/);
  expect(await within(row).findByLabelText('Online')).toBeOnTheScreen();
});

it('narrows the list to the search', async () => {
  await openContacts();
  await screen.findByText('Jonas Weber');

  await fillField('Name, department or extension', 'mei');

  await waitUntil(() => screen.queryByText('Jonas Weber') === null);
  expect(screen.getByText('Mei Tanaka')).toBeOnTheScreen();
});

it('says when nobody matches', async () => {
  await openContacts();

  await fillField('Name, department or extension', 'zebra');

  expect(await screen.findByText('Nobody matches “zebra”')).toBeOnTheScreen();
});

it('loads the directory again after a failure', async () => {
  fixture.server.reject('get', '/users', buildApiError('internal_error'));
  await openContacts();
  await screen.findByText('This didn’t load');
  fixture.server.handle('get', '/users', () => ({ items: [jonas], nextCursor: null }));

  await pressButton('Retry');

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});
