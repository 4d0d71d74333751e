import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect as connectTcp, isIP, isIPv6 } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { removeIpv6Brackets } from '../common/network.js';

const DEFAULT_PORT = 3478;
const DEFAULT_TLS_PORT = 5349;
/** RFC 8656: the Allocate method, 8 bytes of attributes and the magic cookie. */
const ALLOCATE_HEADER = Buffer.from('000300082112a442', 'hex');
const REQUESTED_TRANSPORT_UDP = Buffer.from('0019000411000000', 'hex');
const TRANSACTION_ID_SIZE_BYTES = 12;

interface TurnAddress {
  host: string;
  port: number;
  transport: 'udp' | 'tcp' | 'tls';
}

function parseTurnUri(uri: string): TurnAddress {
  const { protocol, hostname, port, searchParams } = new URL(uri.replace(':', '://'));
  const host = removeIpv6Brackets(hostname);
  if (protocol === 'turns:') {
    return { host, port: Number(port || DEFAULT_TLS_PORT), transport: 'tls' };
  }
  const transport = searchParams.get('transport') === 'tcp' ? 'tcp' : 'udp';
  return { host, port: Number(port || DEFAULT_PORT), transport };
}

async function sendOverUdp(
  { host, port }: TurnAddress,
  request: Buffer,
  signal: AbortSignal,
): Promise<unknown> {
  const socket = createSocket(isIPv6(host) ? 'udp6' : 'udp4');
  try {
    socket.connect(port, host);
    await once(socket, 'connect', { signal });
    socket.send(request);
    return (await once(socket, 'message', { signal }))[0];
  } finally {
    socket.close();
  }
}

async function sendOverTcp(address: TurnAddress, request: Buffer, signal: AbortSignal): Promise<unknown> {
  const { host, port, transport } = address;
  const servername = isIP(host) ? undefined : host;
  const socket = transport === 'tls' ? connectTls({ host, port, servername }) : connectTcp({ host, port });
  try {
    socket.write(request);
    return (await once(socket, 'data', { signal }))[0];
  } finally {
    socket.destroy();
  }
}

/** Rejects unless a TURN server answers at `uri`. The request has no credentials, so it allocates nothing. */
export async function probeTurnServer(uri: string, signal: AbortSignal): Promise<void> {
  const address = parseTurnUri(uri);
  const transactionId = randomBytes(TRANSACTION_ID_SIZE_BYTES);
  const request = Buffer.concat([ALLOCATE_HEADER, transactionId, REQUESTED_TRANSPORT_UDP]);
  const sendRequest = address.transport === 'udp' ? sendOverUdp : sendOverTcp;
  const reply = await sendRequest(address, request, signal);
  if (!Buffer.isBuffer(reply) || !reply.includes(transactionId)) {
    throw new Error(`the reply from ${uri} is not a TURN message`);
  }
}
