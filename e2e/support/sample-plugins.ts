import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { ApiClient } from '@/infrastructure/api/api.client';
import type { PluginAddress, PluginCredentials, ProviderId } from '@/infrastructure/api/api.generated';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const NODE_ARGUMENTS = [
  '--import',
  '@swc-node/register/esm-register',
  'dev/sample-plugins/sample-servers.command.ts',
];

interface SampleServer {
  provider: ProviderId;
  name: string;
  address: PluginAddress;
  credentials: PluginCredentials;
  isConnected: boolean;
}

/** The sample drives and mailbox of `npm run dev`, in a process of their own. */
export class SamplePlugins {
  private servers: SampleServer[] = [];
  private stopProcess?: () => Promise<void>;

  async start() {
    const directory = await mkdtemp(path.join(tmpdir(), 'sotto-e2e-plugins-'));
    const child = spawn(process.execPath, [...NODE_ARGUMENTS, directory], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    this.stopProcess = async () => {
      child.kill();
      await exit;
      await rm(directory, { recursive: true });
    };
    for await (const line of createInterface({ input: child.stdout })) {
      this.servers = JSON.parse(line);
      return;
    }
    throw new Error('sample-servers.command.ts exited before it printed its servers');
  }

  async stop() {
    await this.stopProcess?.();
  }

  getServer(provider: ProviderId) {
    return this.servers.find((server) => server.provider === provider)!;
  }

  /** Enables every plug-in, and connects a member to the WebDAV drive and the mailbox. */
  async connectMember(adminApi: ApiClient, memberApi: ApiClient) {
    for (const { provider, name, address, credentials, isConnected } of this.servers) {
      await adminApi.patch('/admin/plugins/{provider}', {
        path: { provider },
        body: { name, address, enabled: true },
      });
      if (isConnected)
        await memberApi.put('/plugins/links/{provider}', { path: { provider }, body: credentials });
    }
  }

  async disablePlugins(adminApi: ApiClient) {
    const { pluginsEnabled } = await adminApi.get('/org');
    for (const { provider } of this.servers) {
      if (!pluginsEnabled.includes(provider)) continue;
      await adminApi.patch('/admin/plugins/{provider}', { path: { provider }, body: { enabled: false } });
    }
  }
}
