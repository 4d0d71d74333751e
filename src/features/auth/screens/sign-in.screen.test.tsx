import { buildApiError } from '@test/account.builders';
import { renderSignedInApp, renderSignedOutApp } from '@test/render-app';
import { submitCredentials } from '@test/sign-in.actions';
import { startStubServer } from '@test/stub-server';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

it('normalises the username and sends the password as typed', async () => {
  const server = await startStubServer();
  server.handle('post', '/auth/login', () => ({ challengeId: 'challenge' }));
  await renderSignedOutApp(server);

  await submitCredentials(' Elena.Rossi@Halden.example ', ' Correct Horse ');
  await screen.findByLabelText('One-time code');

  expect(server.getRequests('post', '/auth/login')).toMatchObject([
    { body: { username: 'elena.rossi@halden.example', password: ' Correct Horse ' } },
  ]);
});

it('fixes the writing direction of the username, which is an email address', async () => {
  await renderSignedOutApp(await startStubServer());

  expect(screen.getByLabelText('Username')).toHaveStyle({ writingDirection: 'ltr' });
});

it('names each empty field', async () => {
  await renderSignedOutApp(await startStubServer());

  await pressButton('Continue');

  expect(await screen.findByRole('alert', { name: 'Enter your work email address.' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Enter your password.' })).toBeOnTheScreen();
});

it('keeps the form after wrong credentials', async () => {
  const server = await startStubServer();
  server.reject('post', '/auth/login', buildApiError('invalid_credentials'));
  await renderSignedOutApp(server);

  await submitCredentials('elena.rossi@halden.example', 'wrong');

  expect(
    await screen.findByRole('alert', { name: 'The username or password isn’t right.' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('elena.rossi@halden.example');
});

it('says how long to wait when throttled', async () => {
  const server = await startStubServer();
  server.reject('post', '/auth/login', buildApiError('rate_limited', { retryAfterSeconds: 900 }));
  await renderSignedOutApp(server);

  await submitCredentials();

  expect(await screen.findByRole('alert', { name: /Try again in 15 minutes/ })).toBeOnTheScreen();
});

it('explains that an admin resets a forgotten password', async () => {
  await renderSignedOutApp(await startStubServer());

  await pressButton('Forgot your password?');

  expect(screen.getByText(/Only an admin can reset your password/)).toBeOnTheScreen();
});

it('tells a member why the session ended', async () => {
  const server = await startStubServer();
  server.realtime.refuseConnections('account_deactivated');

  await renderSignedInApp(server);

  expect(await screen.findByRole('alert', { name: /Your account has been deactivated/ })).toBeOnTheScreen();
});
