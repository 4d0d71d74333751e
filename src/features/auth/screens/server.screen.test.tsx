import { buildOrganisation } from '@test/account.builders';
import { createFakeDependencies } from '@test/fake-dependencies';
import { renderApp, renderSignedOutApp, restartApp } from '@test/render-app';
import { startStubServer } from '@test/stub-server';
import { fillField, pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

async function submitAddress(address: string) {
  await fillField('Server address', address);
  await pressButton('Continue');
}

it('shows the organisation of an address typed with capitals, spaces and a trailing slash', async () => {
  const server = await startStubServer();
  await renderApp();

  await submitAddress(` ${server.url.toUpperCase()}/ `);

  expect(await screen.findByText('Halden Capital')).toBeOnTheScreen();
});

it('keeps the address when the server is not reachable', async () => {
  const server = await startStubServer();
  server.setReachable(false);
  await renderApp();

  await submitAddress(server.url);

  expect(await screen.findByRole('alert', { name: 'Server not reachable' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.url);
});

it('asks for the address when the field is empty', async () => {
  await renderApp();

  await pressButton('Continue');

  expect(await screen.findByRole('alert', { name: 'Enter your server’s address.' })).toBeOnTheScreen();
});

it('connects to the last server after a restart', async () => {
  const server = await startStubServer();
  const dependencies = createFakeDependencies();
  await renderApp(dependencies);
  await submitAddress(server.url);
  await screen.findByText('Halden Capital');

  await restartApp(dependencies);

  expect(await screen.findByText('Halden Capital')).toBeOnTheScreen();
});

it('changes to another server from the sign-in screen', async () => {
  const otherServer = await startStubServer();
  otherServer.handle('get', '/org', () => buildOrganisation({ name: 'Norrby Law' }));
  await renderSignedOutApp(await startStubServer());

  await pressButton('Change');
  await submitAddress(otherServer.url);

  expect(await screen.findByText('Norrby Law')).toBeOnTheScreen();
});

it('offers no other server in a build that is bound to one', async () => {
  const dependencies = { ...createFakeDependencies(), canChangeServer: false };

  await renderSignedOutApp(await startStubServer(), { dependencies });

  expect(screen.queryByRole('button', { name: 'Change' })).not.toBeOnTheScreen();
});
