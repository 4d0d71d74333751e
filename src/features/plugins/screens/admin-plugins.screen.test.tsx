import { buildApiError, buildUser } from '@test/account.builders';
import { renderSignedInApp } from '@test/render-app';
import { startStubServer } from '@test/stub-server';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { fireEventAsync, screen } from '@testing-library/react-native';

import type { AdminPlugin } from '@/infrastructure/api/api.generated';

const PLUGIN_PATH = '/admin/plugins/{provider}';
const TEST_PATH = '/admin/plugins/{provider}/connection-test';

async function openPlugins() {
  const server = await startStubServer();
  const plugin: AdminPlugin = {
    provider: 'drive_a',
    name: 'Halden Drive',
    address: { url: 'https://cloud.halden.example' },
    enabled: true,
    linkCount: 12,
  };
  server.handle('get', '/admin/plugins', () => ({ items: [plugin], nextCursor: null }));
  server.handle('patch', PLUGIN_PATH, ({ body }) => {
    Object.assign(plugin, body);
  });
  server.handle('post', TEST_PATH, () => undefined);
  await renderSignedInApp(server, { user: buildUser({ roles: ['admin'] }) });
  await pressByRole('tab', 'Plug-ins');
  return server;
}

async function openEditor() {
  const server = await openPlugins();
  await pressButton('Edit');
  return server;
}

it('turns a plug-in off without sending its address', async () => {
  const server = await openPlugins();

  await fireEventAsync(
    await screen.findByRole('switch', { name: 'Halden Drive', checked: true }),
    'valueChange',
    false,
  );

  await screen.findByRole('switch', { name: 'Halden Drive', checked: false });
  expect(server.getRequests('patch', PLUGIN_PATH).map(({ body }) => body)).toEqual([{ enabled: false }]);
});

it('asks before a new address disconnects the members', async () => {
  const server = await openEditor();

  await fillField('Server address', 'https://files.halden.example');
  await pressButton('Save');

  expect(await screen.findByText(/12 members will have to connect again/)).toBeOnTheScreen();
  expect(server.getRequests('patch', PLUGIN_PATH)).toEqual([]);
});

it('renames a plug-in without sending its address', async () => {
  const server = await openEditor();

  await fillField('Name', 'Deal files');
  await pressButton('Save');

  await screen.findByRole('alert');
  expect(server.getRequests('patch', PLUGIN_PATH).map(({ body }) => body)).toEqual([{ name: 'Deal files' }]);
});

it('says why a connection test failed', async () => {
  const server = await openEditor();
  server.reject('post', TEST_PATH, buildApiError('plugin_unreachable'));

  await pressButton('Test connection');

  expect(await screen.findByText(/No server answers at this address/)).toBeOnTheScreen();
});

it('hides the result of a connection test when the address changes', async () => {
  await openEditor();
  await pressButton('Test connection');
  await screen.findByText('The connection works.');

  await fillField('Server address', 'https://files.halden.example');

  expect(screen.queryByText('The connection works.')).toBeNull();
});
