import { buildUser } from '@test/account.builders';
import { renderSignedInApp } from '@test/render-app';
import { startStubServer } from '@test/stub-server';
import { pressButton, pressByRole } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import type { EndpointStatus } from '@/infrastructure/api/api.generated';

/** Each check returns the next of `results`. */
async function openServices(...results: EndpointStatus[][]) {
  const server = await startStubServer();
  server.handle('get', '/admin/services', () => ({
    items: [{ service: 'conferencing' as const, endpoints: results.shift()! }],
    nextCursor: null,
  }));
  await renderSignedInApp(server, { user: buildUser({ roles: ['admin'] }) });
  await pressByRole('tab', 'Services');
}

it('states the limit of 8 and the missing settings while conferencing is not set up', async () => {
  await openServices([]);

  expect(await screen.findByLabelText('Conferencing')).toHaveTextContent(
    /up to 8 people.*JANUS_URL.*Not set up/,
  );
});

it('shows that a service has recovered after another check', async () => {
  const address = 'janus.halden.example';
  await openServices([{ address, state: 'unreachable' }], [{ address, state: 'reachable' }]);
  await screen.findByText('Not reachable');

  await pressButton('Check again');

  expect(await screen.findByText('Reachable')).toBeOnTheScreen();
});
