import { buildApiError } from '@test/account.builders';
import {
  confirmQuestion,
  createMessagingFixture,
  elena,
  inactiveNoah,
  jonas,
  mei,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { screen, waitFor } from '@testing-library/react-native';

let fixture: MessagingFixture;
let groupId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  groupId = fixture.backend.createGroup(elena.id, 'Project Atlas', [jonas.id, inactiveNoah.id]);
});

async function openInfo(title = /Project Atlas/) {
  await fixture.openConversation(title);
  await pressButton(title);
  await screen.findByText(/^(Group|Chat) info$/);
}

it('lists the members with the owner and the inactive marked', async () => {
  await openInfo();

  expect(await screen.findByRole('button', { name: /Elena Rossi/ })).toHaveTextContent(/Owner/);
  expect(screen.getByText('Noah Brandt (inactive)')).toBeOnTheScreen();
});

it('shows the archive status of a direct chat', async () => {
  const chatId = fixture.backend.createDirectChat(elena.id, mei.id);
  fixture.backend.sendText(mei.id, chatId, 'Hello');
  Object.assign(fixture.backend.getAccess(elena.id, chatId).conversation.fields, {
    archived: true,
    archivedSince: '2026-11-02T12:00:00.000Z',
  });

  await openInfo(/Mei Tanaka/);

  expect(screen.getByText('Archived since 2 Nov 2026')).toBeOnTheScreen();
  expect(screen.getByText('Messages here are kept in the company archive')).toBeOnTheScreen();
});

it('offers a retry when the members fail to load', async () => {
  fixture.server.reject('get', '/conversations/{id}/members', buildApiError('forbidden'));

  await openInfo();

  expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
});

it('mutes the conversation', async () => {
  await openInfo();

  await pressButton('Mute');

  expect(await screen.findByLabelText('Unmute')).toBeOnTheScreen();
});

it('searches only this conversation', async () => {
  fixture.backend.sendText(mei.id, fixture.backend.createDirectChat(mei.id, elena.id), 'Clause 9');
  fixture.backend.sendText(jonas.id, groupId, 'Clause 14');
  await openInfo();
  await pressButton('Search');

  await fillField('Search this chat', 'clause');

  expect(await screen.findByRole('button', { name: /Clause/ })).toHaveTextContent(/Clause 14/);
});

describe('the owner', () => {
  beforeEach(() => openInfo());

  it('renames the group', async () => {
    await pressButton('Rename group');
    await fillField('Group name', 'Project Birch');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Project Birch' })).toBeOnTheScreen();
  });

  it('adds a member', async () => {
    await pressButton('Add members');
    await pressByRole('checkbox', /Mei Tanaka/);
    await pressButton('Add');

    expect(await screen.findByText('4 members')).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    await pressButton(/Jonas Weber/);
    await pressButton('Remove from group');
    await confirmQuestion('Remove Jonas Weber?', 'Remove from group');

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  it('transfers the ownership', async () => {
    await pressButton(/Jonas Weber/);
    await pressButton('Make owner');
    await confirmQuestion('Make Jonas Weber the owner?', 'Make owner');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Jonas Weber/ })).toHaveTextContent(/Owner/),
    );
  });

  it('must transfer the ownership before leaving', async () => {
    await pressButton('Leave group');

    expect(await screen.findByText('Make someone else the owner before you leave.')).toBeOnTheScreen();
  });
});

describe('another member', () => {
  beforeEach(() => {
    fixture.backend.transferOwnership(elena.id, groupId, jonas.id);
    return openInfo();
  });

  it('can neither rename the group nor add members', async () => {
    await screen.findByText('Leave group');

    expect(screen.queryByText(/^(Rename group|Add members)$/)).toBeNull();
  });

  it('leaves the group and returns to Chats', async () => {
    await pressButton('Leave group');
    await confirmQuestion('Leave “Project Atlas”?', 'Leave group');

    expect(await screen.findByText('No conversations yet – start one.')).toBeOnTheScreen();
  });
});
