import { buildApiError } from '@test/account.builders';
import { createFakeDependencies } from '@test/fake-dependencies';
import { renderApp, renderSignedInApp } from '@test/render-app';
import { fillNewPassword } from '@test/sign-in.actions';
import { startStubServer } from '@test/stub-server';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

const PASSWORD = 'four quiet harbour lanterns';

async function openMailedLink() {
  const server = await startStubServer();
  server.handle('post', '/auth/set-password', () => ({ email: 'greta.holm@halden.example' }));
  await renderApp({
    ...createFakeDependencies(),
    defaultServerUrl: server.url,
    passwordToken: 'mailed-token',
  });
  return server;
}

async function savePassword(password: string, repeatedPassword?: string) {
  await fillNewPassword(password, repeatedPassword);
  await pressButton('Save password');
}

it('redeems the token and continues to sign-in with the username filled in', async () => {
  const server = await openMailedLink();

  await savePassword(PASSWORD);

  expect(await screen.findByLabelText('Username')).toHaveDisplayValue('greta.holm@halden.example');
  expect(server.getRequests('post', '/auth/set-password')[0]?.body).toEqual({
    token: 'mailed-token',
    password: PASSWORD,
  });
});

it('refuses a short password', async () => {
  await openMailedLink();

  await savePassword('too short');

  expect(await screen.findByRole('alert', { name: 'Use at least 12 characters.' })).toBeOnTheScreen();
});

it('refuses a repetition that differs', async () => {
  await openMailedLink();

  await savePassword(PASSWORD, `${PASSWORD}!`);

  expect(await screen.findByRole('alert', { name: 'The passwords don’t match.' })).toBeOnTheScreen();
});

it('explains an expired link', async () => {
  const server = await openMailedLink();
  server.reject('post', '/auth/set-password', buildApiError('invalid_password_token'));

  await savePassword(PASSWORD);

  expect(await screen.findByRole('alert', { name: /This link has expired/ })).toBeOnTheScreen();
});

it('returns to the open session when cancelled', async () => {
  const dependencies = { ...createFakeDependencies(), passwordToken: 'mailed-token' };
  await renderSignedInApp(await startStubServer(), { dependencies });

  await pressButton('Cancel');

  expect(await screen.findByText(/No conversations yet/)).toBeOnTheScreen();
});
