import { createMessagingFixture, elena, jonas, mei } from '@test/messaging/screen.actions';
import { screen } from '@testing-library/react-native';

it.each([
  ['You created the group “Project Atlas”', elena.id, jonas.id],
  ['Jonas Weber created the group “Project Atlas”', jonas.id, elena.id],
])('reads %s', async (expected, ownerId, memberId) => {
  const { backend, openChats } = await createMessagingFixture();
  backend.createGroup(ownerId, 'Project Atlas', [memberId]);

  await openChats();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('addresses the member who became the owner', async () => {
  const { backend, openChats } = await createMessagingFixture();
  backend.transferOwnership(mei.id, backend.createGroup(mei.id, 'Project Atlas', [elena.id]), elena.id);

  await openChats();

  expect(await screen.findByText('You’re now the owner')).toBeOnTheScreen();
});
