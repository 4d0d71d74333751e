import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { getMediaAddress } from './network-namespace.js';
import { SupervisedProcess } from './supervised-process.js';

/** coturn with the operator's configuration, without TLS. */
export class CoturnServer extends SupervisedProcess {
  readonly urls = [`turn:${getMediaAddress()}`, `turn:${getMediaAddress()}?transport=tcp`];

  constructor(
    configFile: string,
    temporaryDirectory: string,
    readonly secret = randomUUID(),
  ) {
    super({
      command: 'turnserver',
      args: [
        '-c',
        configFile,
        '--no-tls',
        `--static-auth-secret=${secret}`,
        `--listening-ip=${getMediaAddress()}`,
        `--relay-ip=${getMediaAddress()}`,
        `--pidfile=${join(temporaryDirectory, 'turnserver.pid')}`,
        `--userdb=${join(temporaryDirectory, 'turnserver.sqlite')}`,
      ],
      readyText: 'Total General servers',
      killSignal: 'SIGKILL',
    });
  }
}
