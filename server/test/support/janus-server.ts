import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WebSocket } from 'ws';
import { getMediaAddress, MEDIA_INTERFACE_NAME } from './network-namespace.js';
import { SupervisedProcess } from './supervised-process.js';

const ADMIN_PORT = 7188;
const ADMIN_SETTINGS = `admin_ws = true\nadmin_ws_ip = "127.0.0.1"\nadmin_ws_port = ${ADMIN_PORT}`;

interface Reply {
  data: { id: number };
  sessions: number[];
  plugindata: { data: { list: { room: string }[] } };
}

/** Runs `callback` with a function that sends one request at a time. */
async function runWithConnection<Result>(
  url: string,
  protocol: string,
  callback: (sendRequest: (request: object) => Promise<Reply>) => Promise<Result>,
) {
  const socket = new WebSocket(url, protocol);
  await once(socket, 'open');
  return callback(async (request) => {
    socket.send(JSON.stringify({ ...request, transaction: randomUUID() }));
    return JSON.parse(String((await once(socket, 'message'))[0])) as Reply;
  }).finally(() => socket.close());
}

/** Janus with the operator's configuration, plus the admin API. `stop` kills it, as a crash does. */
export class JanusServer extends SupervisedProcess {
  readonly url = 'ws://127.0.0.1:8188';

  private constructor(
    configDirectory: string,
    readonly apiSecret: string,
  ) {
    super({
      command: 'janus',
      args: [
        `--configs-folder=${configDirectory}`,
        `--config=${join(configDirectory, 'janus.jcfg')}`,
        `--apisecret=${apiSecret}`,
        `--interface=${getMediaAddress()}`,
        `--ice-enforce-list=${MEDIA_INTERFACE_NAME}`,
      ],
      readyText: 'WebSockets thread started',
      killSignal: 'SIGKILL',
    });
  }

  static async create(configDirectory: string, temporaryDirectory: string) {
    await cp(configDirectory, temporaryDirectory, { recursive: true });
    const transportFile = join(temporaryDirectory, 'janus.transport.websockets.jcfg');
    const transportConfig = await readFile(transportFile, 'utf8');
    await writeFile(transportFile, transportConfig.replace('admin_ws = false', ADMIN_SETTINGS));
    return new JanusServer(temporaryDirectory, randomUUID());
  }

  /** Every handle belongs to a session. */
  countSessions() {
    return runWithConnection(`ws://127.0.0.1:${ADMIN_PORT}`, 'janus-admin-protocol', async (sendRequest) => {
      return (await sendRequest({ janus: 'list_sessions' })).sessions.length;
    });
  }

  listRoomIds(plugin: 'audiobridge' | 'videoroom') {
    return runWithConnection(this.url, 'janus-protocol', async (sendRequest) => {
      const session = await sendRequest({ janus: 'create', apisecret: this.apiSecret });
      const address = { apisecret: this.apiSecret, session_id: session.data.id };
      const handle = await sendRequest({ ...address, janus: 'attach', plugin: `janus.plugin.${plugin}` });
      const body = { request: 'list' };
      const reply = await sendRequest({ ...address, janus: 'message', handle_id: handle.data.id, body });
      return reply.plugindata.data.list.map(({ room }) => room);
    });
  }
}
