import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { TestMember } from '../../support/test-member.js';
import type { TestSocket } from '../../support/test-socket.js';
import type { FieldValues } from './input-arbitraries.js';
import { RAW_JSON } from './malformed-values.js';
import type { Operation } from './operations.js';

export interface Input {
  pathParameters?: FieldValues;
  queryParameters?: FieldValues;
  content?: unknown;
}

export const ACCEPTED = 'accepted';

/** The server connects to these addresses. */
const ADDRESS_FIELDS = ['url', 'smtpUrl'];
/** Above the ids that socket.io-client assigns. */
const ACKNOWLEDGEMENT_ID = 1_000_000;

/** A generated text becomes the path of the address in `knownValues`, so it never names another host. */
export function serializeJson(value: unknown, knownValues: FieldValues) {
  if (value === undefined) {
    return '';
  }
  return JSON.stringify(value, (name, field: unknown) =>
    ADDRESS_FIELDS.includes(name) && typeof field === 'string' && field !== knownValues[name]
      ? `${new URL(String(knownValues[name])).href.replace(/\/$/, '')}/${field}`
      : field,
  ).replace(/"(@\w+)"/g, (match, placeholder: string) => RAW_JSON[placeholder] ?? match);
}

/** `encodeURIComponent` throws on an unpaired surrogate, which is sent as its ill-formed UTF-8. */
function encodeParameter(value: unknown) {
  return encodeURIComponent(String(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

/** Returns ACCEPTED, the error code, or the status of a refusal by Node's HTTP parser. */
export async function sendRequest(caller: TestMember, operation: Operation, input: Input, body: string) {
  const [method, pathTemplate = ''] = operation.name.split(' ');
  const pathname = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeParameter(input.pathParameters?.[name]),
  );
  const query = Object.entries(input.queryParameters ?? {})
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeParameter(item)}`))
    .join('&');
  const headers = {
    Authorization: `Bearer ${caller.accessToken}`,
    ...(operation.contentType && { 'Content-Type': operation.contentType }),
  };
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request(caller.serverUrl, { method, path: `${pathname}?${query}`, headers }, resolve)
      .on('error', reject)
      .end(body),
  );
  const responseBody = await text(response);
  if (Number(response.statusCode) < 400) {
    return ACCEPTED;
  }
  return String(responseBody ? JSON.parse(responseBody).code : response.statusCode);
}

/** Writes the packet itself, because the client's encoder overflows its stack on deep nesting. */
export async function sendEvent({ client }: TestSocket, name: string, json: string) {
  const acknowledgementPrefix = `3${ACKNOWLEDGEMENT_ID}`;
  const { engine } = client.io;
  const packet = await new Promise<string>((resolve) => {
    const handlePacket = (data: unknown) => {
      if (typeof data === 'string' && data.startsWith(acknowledgementPrefix)) {
        engine.off('data', handlePacket);
        resolve(data);
      }
    };
    engine.on('data', handlePacket).write(`2${ACKNOWLEDGEMENT_ID}["${name}"${json && `,${json}`}]`);
  });
  const [result] = JSON.parse(packet.slice(acknowledgementPrefix.length));
  return result.ok ? ACCEPTED : String(result.error.code);
}
