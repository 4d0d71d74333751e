import { execFile, type ExecFileOptions } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './free-port.js';
import { SupervisedProcess } from './supervised-process.js';

interface Account {
  uid: number;
  gid: number;
}

async function runProgram(command: string, args: string[], options: ExecFileOptions = {}) {
  const { stdout } = await promisify(execFile)(command, args, { ...options, encoding: 'utf8' });
  return stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner(): Promise<Account> {
  const { uid, gid } = userInfo();
  if (uid !== 0) {
    return { uid, gid };
  }
  return {
    uid: Number(await runProgram('id', ['-u', 'postgres'])),
    gid: Number(await runProgram('id', ['-g', 'postgres'])),
  };
}

/** A temporary PostgreSQL cluster on a loopback port. `stop` skips the checkpoint, as a crash does. */
export class PostgresCluster extends SupervisedProcess {
  readonly url: string;

  private constructor(
    binaryDirectory: string,
    private readonly dataDirectory: string,
    owner: Account,
    port: number,
  ) {
    super({
      command: join(binaryDirectory, 'postgres'),
      args: [
        '-D',
        dataDirectory,
        `--port=${port}`,
        '--listen_addresses=127.0.0.1',
        '--unix_socket_directories=',
      ],
      readyText: 'ready to accept connections',
      killSignal: 'SIGQUIT',
      cwd: dataDirectory,
      ...owner,
    });
    this.url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  static async create() {
    const binaryDirectory = await runProgram('pg_config', ['--bindir']);
    const owner = await getClusterOwner();
    const dataDirectory = await mkdtemp(join(tmpdir(), 'sotto-postgres-'));
    await chown(dataDirectory, owner.uid, owner.gid);
    await runProgram(
      join(binaryDirectory, 'initdb'),
      ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync', dataDirectory],
      { cwd: dataDirectory, ...owner },
    );
    return new PostgresCluster(binaryDirectory, dataDirectory, owner, await findFreePort());
  }

  async destroy() {
    await this.stop();
    await rm(this.dataDirectory, { recursive: true });
  }
}
