import { buildApiError, buildUser } from '@test/account.builders';
import { renderSignedInApp } from '@test/render-app';
import { startStubServer } from '@test/stub-server';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { screen, waitFor } from '@testing-library/react-native';

import type { TelephonySettings } from '@/infrastructure/api/api.generated';

async function openTelephony(overrides: Partial<TelephonySettings> = {}) {
  const server = await startStubServer();
  const settings: TelephonySettings = {
    state: 'registered',
    exchange: { url: 'sips:pbx.halden.example', username: 'sotto', isSecure: true, maxCallCount: 30 },
    activeCallCount: 0,
    numberPatterns: [],
    ...overrides,
  };
  server.handle('get', '/admin/telephony', () => settings);
  const acceptUpdates = () =>
    server.handle('put', '/admin/telephony', ({ body }) => Object.assign(settings, body));
  acceptUpdates();
  await renderSignedInApp(server, { user: buildUser({ roles: ['admin'] }) });
  await pressByRole('tab', 'Telephony');
  return { server, acceptUpdates };
}

it('names the missing settings while no exchange is set up', async () => {
  await openTelephony({ state: 'not_configured', exchange: null });

  expect(await screen.findByLabelText('Phone exchange')).toHaveTextContent(/Not set up.*SIP_URL/);
});

it('adds a pattern that was typed in lower case with spaces', async () => {
  await openTelephony();
  await fillField('Number or pattern', '3 xxx');

  await pressButton('Add');

  expect(await screen.findByRole('button', { name: 'Remove 3XXX' })).toBeOnTheScreen();
});

it('explains the syntax of an invalid pattern', async () => {
  await openTelephony();
  await fillField('Number or pattern', '3!X');

  await pressButton('Add');

  expect(await screen.findByText(/a ! only last/)).toBeOnTheScreen();
});

it('clears the error of a failed addition after a successful removal', async () => {
  const { server, acceptUpdates } = await openTelephony({ numberPatterns: ['3XXX'] });
  server.reject('put', '/admin/telephony', buildApiError('service_unavailable'));
  await fillField('Number or pattern', '4XXX');
  await pressButton('Add');
  await screen.findByText(/server is unavailable/);
  acceptUpdates();

  await pressButton('Remove 3XXX');

  await waitFor(() => expect(screen.queryAllByText('3XXX').length).toBe(0));
  expect(screen.queryByText(/server is unavailable/)).toBeNull();
});
