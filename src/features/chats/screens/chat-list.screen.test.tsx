import { buildApiError } from '@test/account.builders';
import {
  createMessagingFixture,
  elena,
  findThread,
  jonas,
  mei,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { addTeardown } from '@test/teardown';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { uniq } from 'es-toolkit/array';

import * as titleHook from '@/domains/messaging/hooks/use-conversation-title.hook';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
});

it('offers to start a chat when there is none', async () => {
  await fixture.openChats();
  await screen.findByText('No conversations yet – start one.');

  await pressButton('Start a chat');

  expect(await screen.findByRole('heading', { name: 'New direct chat' })).toBeOnTheScreen();
});

it('loads the list again after a failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockReturnValue();
  addTeardown(() => warn.mockRestore());
  fixture.server.reject('get', '/sync', buildApiError('internal_error'));
  await fixture.openChats();
  await screen.findByText('The server ran into a problem. Please try again.');
  const retryButton = screen.getByLabelText('Retry');
  fixture.server.handle('get', '/sync', () => ({ items: [], serverTime: new Date().toISOString() }));

  await userEvent.press(retryButton);

  expect(await screen.findByText('No conversations yet – start one.')).toBeOnTheScreen();
});

it('explains that messages wait while offline', async () => {
  await fixture.openChats();

  await fixture.setOnline(false);

  expect(await screen.findByText('Offline. Messages will send when you’re back.')).toBeOnTheScreen();
});

describe('with conversations', () => {
  let chatId: string;

  beforeEach(async () => {
    const { backend } = fixture;
    chatId = backend.createDirectChat(elena.id, jonas.id);
    backend.sendText(elena.id, chatId, 'Draft ready', { createdAt: '2026-03-02T09:00:00Z' });
    backend.sendText(mei.id, backend.createDirectChat(mei.id, elena.id), 'Lunch?', {
      createdAt: '2026-03-02T10:00:00Z',
    });
    backend.sendText(mei.id, backend.createGroup(mei.id, 'Project Atlas', [elena.id]), '@Elena please sign', {
      mentions: [{ userId: elena.id, start: 0, length: 6 }],
    });
    await fixture.openChats();
    await screen.findByText('Jonas Weber');
    await screen.findByText('Mei Tanaka');
    await waitUntil(() => fixture.server.realtime.getPayloads('message:delivered').length >= 2);
  });

  function getTitles() {
    return screen
      .queryAllByText(/^(Jonas Weber|Mei Tanaka|Project Atlas)$/)
      .map(({ props }) => props.children);
  }

  it('lists the latest activity first', () => {
    expect(getTitles()).toEqual(['Project Atlas', 'Mei Tanaka', 'Jonas Weber']);
  });

  it('names the sender in the preview of a group', () => {
    expect(screen.getByRole('button', { name: /please sign/ })).toHaveTextContent(/Mei:@Elena please sign/);
  });

  it('renders no other row when a message arrives', async () => {
    // Receipts are sent in series, so after this one the earlier acknowledgements have updated their rows.
    const { id } = fixture.backend.sendText(jonas.id, chatId, 'One moment');
    await waitUntil(() =>
      fixture.server.realtime.getPayloads('message:delivered').some(({ messageId }) => messageId === id),
    );
    await screen.findByText('One moment');
    // ChatRow calls this once in each render.
    const { mock } = jest.spyOn(titleHook, 'useConversationTitle');

    fixture.backend.sendText(jonas.id, chatId, 'Thank you');
    await screen.findByText('Thank you');

    expect(uniq(mock.calls.map(([conversation]) => conversation?.id))).toEqual([chatId]);
  });

  it('updates the preview and the unread count when a message arrives', async () => {
    fixture.backend.sendText(jonas.id, chatId, 'Thank you');

    const row = await screen.findByRole('button', { name: /Thank you/ });
    expect(within(row).getByLabelText('1 unread message')).toBeOnTheScreen();
  });

  it.each([
    ['Unread', ['Mei Tanaka', 'Project Atlas']],
    ['Groups', ['Project Atlas']],
    ['Mentions', ['Project Atlas']],
  ])('filters by %s', async (filter, expectedTitles) => {
    await pressByRole('tab', filter);

    await waitFor(() => expect(getTitles().sort()).toEqual(expectedTitles));
  });

  it('finds a chat by its name, whatever the case and spaces', async () => {
    await fillField('Search chats and messages', '  ATLAS ');

    await waitFor(() => expect(getTitles()).toEqual(['Project Atlas']));
  });

  it('opens the conversation of a matching message', async () => {
    await fillField('Search chats and messages', 'ready');

    await pressButton(/Elena Rossi › Jonas Weber/);

    expect(await (await findThread()).findByText(/Draft ready/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await fillField('Search chats and messages', 'zebra');

    expect(await screen.findByText('No results for “zebra”')).toBeOnTheScreen();
  });

  it('keeps the matching chats when the message search fails', async () => {
    fixture.server.reject('get', '/search/messages', buildApiError('forbidden'));

    await fillField('Search chats and messages', 'atlas');

    await screen.findByText(/^Messages can’t be searched right now/);
    expect(getTitles()).toEqual(['Project Atlas']);
  });
});
