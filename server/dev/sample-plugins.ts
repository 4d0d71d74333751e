import type { INestApplicationContext } from '@nestjs/common';
import { join } from 'node:path';
import { OPERATOR_ACTOR } from '../src/audit-log/audit-actor.js';
import { Config } from '../src/config/config.js';
import { Database } from '../src/database/database.js';
import { AdminPluginsService } from '../src/plugins/admin-plugins.service.js';
import { PluginLinksService } from '../src/plugins/plugin-links.service.js';
import { PluginsRepository } from '../src/plugins/plugins.repository.js';
import { SAMPLE_PEOPLE } from './sample-people.js';
import { startSampleServers } from './sample-plugins/sample-servers.js';

/** Starts the sample servers and points the plug-ins at them. A plug-in that was renamed is left alone. */
export async function startSamplePlugins(app: INestApplicationContext): Promise<void> {
  const plugins = await app.get(PluginsRepository).findPlugins();
  const servers = await startSampleServers(
    join(app.get(Config).storageDirectory, 'sample-plugins'),
    Object.fromEntries(plugins.map(({ provider, address }) => [provider, address])),
  );
  const elena = await app
    .get(Database)
    .queryOptional<{ id: string }>('SELECT id FROM users WHERE email = $1', [SAMPLE_PEOPLE.elena.email]);

  console.log('\nSample drives and mailbox, for Settings > Drives and mail\n');
  for (const { provider, name, address, credentials, isConnected } of servers) {
    console.log(`  ${name.padEnd(17)}${credentials.username} / ${credentials.password}`);
    const plugin = plugins.find((candidate) => candidate.provider === provider);
    const hasMoved = plugin?.address.url !== address.url || plugin.address.smtpUrl !== address.smtpUrl;
    if (hasMoved && (plugin?.name ?? name) === name) {
      await app
        .get(AdminPluginsService)
        .updatePlugin(OPERATOR_ACTOR, provider, { name, address, enabled: true });
      if (isConnected && elena) {
        await app.get(PluginLinksService).connectAccount(elena.id, provider, credentials);
      }
    }
  }
}
