import { buildApiError, buildUser } from '@test/account.builders';
import { renderSignedOutApp } from '@test/render-app';
import { submitCredentials } from '@test/sign-in.actions';
import { startStubServer } from '@test/stub-server';
import { stubAccount } from '@test/test-session';
import { fillField, pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

async function openCodeScreen() {
  const server = await startStubServer();
  const user = buildUser();
  const { accessToken, deviceId } = stubAccount(server, user).credentials;
  server.handle('post', '/auth/login', () => ({ challengeId: 'first-challenge' }));
  server.handle('post', '/auth/resend', () => ({ challengeId: 'second-challenge' }));
  server.handle('post', '/auth/verify', () => ({ accessToken, deviceId, user }));
  await renderSignedOutApp(server);
  await submitCredentials();
  await screen.findByLabelText('One-time code');
  return server;
}

function skipResendDelay() {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

it('opens Chats once the code is complete', async () => {
  await openCodeScreen();

  await fillField('One-time code', '042817');

  expect(await screen.findByText(/No conversations yet/)).toBeOnTheScreen();
});

it.each([' 042 817\n', '042-817', '０４２８１７', '٠٤٢ ٨١٧'])(
  'reads the pasted text %j as its digits',
  async (text) => {
    const server = await openCodeScreen();

    await fillField('One-time code', text);
    await screen.findByText(/No conversations yet/);

    expect(server.getRequests('post', '/auth/verify')).toMatchObject([
      { body: { oneTimeCode: '042817', platform: Platform.OS } },
    ]);
  },
);

it.each([
  ['invalid_one_time_code', /That code isn’t right/],
  ['challenge_expired', /This code is no longer valid/],
] as const)('clears the field and explains %s', async (code, message) => {
  const server = await openCodeScreen();
  server.reject('post', '/auth/verify', buildApiError(code));

  await fillField('One-time code', '042817');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('');
});

it('keeps the code when throttled', async () => {
  const server = await openCodeScreen();
  server.reject('post', '/auth/verify', buildApiError('rate_limited', { retryAfterSeconds: 20 }));

  await fillField('One-time code', '042817');

  expect(await screen.findByRole('alert', { name: /Try again in 20 seconds/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('042817');
});

it('counts down before it offers a new code', async () => {
  await openCodeScreen();

  expect(screen.getByText(/You can request a new code in \d+ seconds/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('verifies against the new challenge after a resend', async () => {
  const server = await openCodeScreen();
  skipResendDelay();
  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way.');

  await fillField('One-time code', '042817');
  await screen.findByText(/No conversations yet/);

  expect(server.getRequests('post', '/auth/verify')[0]?.body.challengeId).toBe('second-challenge');
});

it('returns to the password when it is too late to resend', async () => {
  const server = await openCodeScreen();
  server.reject('post', '/auth/resend', buildApiError('challenge_expired'));
  skipResendDelay();

  await pressButton('Send a new code');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
