import { createMessagingFixture, elena, jonas, sendText } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

it('reports a message that was written offline for a group that the user was removed from', async () => {
  const { backend, openConversation, setOnline } = await createMessagingFixture();
  const groupId = backend.createGroup(jonas.id, 'Project Atlas', [elena.id]);
  await openConversation(/Project Atlas/);
  await setOnline(false);
  await sendText('Release the funds');
  await pressButton('Back');

  backend.removeMember(jonas.id, groupId, elena.id);
  await setOnline(true);

  expect(await screen.findByText(/no longer in the group: “Release the funds”/)).toBeOnTheScreen();
});
