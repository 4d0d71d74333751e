import { buildApiError } from '@test/account.builders';
import {
  confirmQuestion,
  createMessagingFixture,
  jonas,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  await fixture.openChats();
  await pressButton('New');
  await pressButton('New group');
});

async function submitGroup() {
  await fillField('Group name', ' Project Birch ');
  await pressByRole('checkbox', /Jonas Weber/);
  await pressButton('Create');
}

it('creates the group with a trimmed name and opens it', async () => {
  await submitGroup();

  await screen.findByRole('heading', { name: 'Project Birch' });
  expect(fixture.backend.listConversations(jonas.id)).toMatchObject([
    { title: 'Project Birch', memberCount: 2 },
  ]);
});

it('requires a name and a member', async () => {
  await pressButton('Create');

  expect(screen.getByText('Give the group a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one other member.')).toBeOnTheScreen();
});

it('keeps the input after a failure', async () => {
  fixture.server.reject('post', '/conversations', buildApiError('group_full'));

  await submitGroup();

  await screen.findByText('A group can have up to 500 members.');
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue(/Project Birch/);
  expect(screen.getByRole('checkbox', { name: /Jonas Weber/ })).toBeChecked();
});

it('keeps a typed name when Back is cancelled', async () => {
  await fillField('Group name', 'Project Birch');
  await pressButton('Back');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Project Birch');
});

it('discards a selection when Back is confirmed', async () => {
  await pressByRole('checkbox', /Jonas Weber/);
  await pressButton('Back');

  await confirmQuestion('Discard your changes?', 'Discard');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});
