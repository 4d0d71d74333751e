import { createMessagingFixture, elena, jonas } from '@test/messaging/screen.actions';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import * as chatFilterRules from '@/features/chats/chat-filter.rules';

it('keeps the navigation rail when the list pane fails to render', async () => {
  const { backend, openChats } = await createMessagingFixture();
  backend.createGroup(elena.id, 'Project Atlas', [jonas.id]);
  await openChats();
  await screen.findByText('Project Atlas');
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(chatFilterRules, 'matchesChatFilter').mockImplementation(() => {
    throw new Error('rendering failed');
  });

  await act(async () => Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale: 1 } }));

  await screen.findByText('This didn’t load');
  expect(screen.getByRole('tab', { name: 'Contacts' })).toBeOnTheScreen();
});
