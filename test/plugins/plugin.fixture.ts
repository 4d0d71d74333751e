import type { Plugin, ProviderId } from '@/infrastructure/api/api.generated';

import { buildOrganisation } from '../account.builders';
import { createMessagingFixture, elena, jonas } from '../messaging/screen.actions';

function buildPlugin(provider: ProviderId, name: string): Plugin {
  const link = {
    id: provider,
    userId: elena.id,
    provider,
    accountLabel: 'e.rossi',
    connectedAt: new Date().toISOString(),
  };
  return { provider, name, enabled: true, link };
}

export type PluginFixture = Awaited<ReturnType<typeof createPluginFixture>>;

/** Starts a server on which Elena has a chat with Jonas, a drive and a mailbox. */
export async function createPluginFixture() {
  const fixture = await createMessagingFixture();
  const { server, backend } = fixture;
  const drive = buildPlugin('drive_a', 'Halden Drive');
  server.handle('get', '/org', () => buildOrganisation({ pluginsEnabled: ['drive_a', 'mail'] }));
  server.handle('get', '/plugins', () => ({
    items: [drive, buildPlugin('mail', 'Halden Mail')],
    nextCursor: null,
  }));
  return { ...fixture, drive, chatId: backend.createDirectChat(elena.id, jonas.id) };
}
