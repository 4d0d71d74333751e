import { createMessagingFixture, elena, findThread, jonas } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { waitFor } from '@testing-library/react-native';

it('stops a playing note when its sender deletes it', async () => {
  const { backend, dependencies, openConversation } = await createMessagingFixture();
  const conversationId = backend.createGroup(elena.id, 'Project Atlas', [jonas.id]);
  const message = backend.sendFile(jonas.id, conversationId, { kind: 'voice', durationMs: 5000 });
  await openConversation(/Project Atlas/);
  const thread = await findThread();
  await pressButton('Play voice message');
  await waitFor(() => expect(dependencies.audioPlayer.activePlaybacks).toHaveLength(1));

  backend.deleteMessage(jonas.id, message.id);

  await thread.findByText('Message deleted');
  expect(dependencies.audioPlayer.activePlaybacks).toEqual([]);
});
