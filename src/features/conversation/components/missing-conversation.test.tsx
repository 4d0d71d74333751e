import { createMessagingFixture, elena, jonas } from '@test/messaging/screen.actions';
import { restartApp } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';

it('keeps loading a conversation that only the cached list lacks', async () => {
  const { server, backend, dependencies, openChats } = await createMessagingFixture();
  await openChats();
  await screen.findByText('No conversations yet – start one.');
  await act(async () => dependencies.appActivity.state.setState('background'));
  await act(async () => dependencies.appActivity.state.setState('active'));
  server.handle('get', '/sync', () => new Promise(() => {}));
  await restartApp(dependencies);
  await screen.findByText('No conversations yet – start one.');
  const conversationId = backend.createDirectChat(jonas.id, elena.id);

  await act(async () =>
    dependencies.pushGateway.emitAction({
      type: 'open',
      notification: { kind: 'message', conversationId, sequence: 1 },
    }),
  );

  await screen.findByLabelText('Back');
  expect(screen.queryByText('This chat isn’t available')).toBeNull();
});
