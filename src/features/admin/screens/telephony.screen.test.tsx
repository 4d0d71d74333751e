import { buildUser } from '@test/account.builders';
import { renderSignedInApp } from '@test/render-app';
import { startStubServer } from '@test/stub-server';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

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
  server.handle('put', '/admin/telephony', ({ body }) => Object.assign(settings, body));
  await renderSignedInApp(server, { user: buildUser({ roles: ['admin'] }) });
  await pressByRole('tab', 'Telephony');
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
