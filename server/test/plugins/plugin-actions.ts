import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import type { LocalServer } from '../../dev/sample-plugins/local-server.js';
import type { RemoteSource } from '../../src/plugins/remote-file.schemas.js';
import type { TransferRequest, TransferStatus } from '../../src/plugins/transfers/transfers.schemas.js';
import { downloadFile } from '../attachments/file-transfers.js';
import { createDirectChat, type Participant } from '../messaging/participants.js';
import type { RestClient } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';

export const CREDENTIALS = { username: 'alice@bank.example', password: 'Pässwort für 契約' };

type ProviderServer = Omit<LocalServer, 'stop'>;

export function putLink(member: RestClient, { provider, credentials }: Omit<ProviderServer, 'address'>) {
  return member.put(`/plugins/links/${provider}`, credentials);
}

/** Returns the admin who enabled it. */
export async function enablePlugin(
  server: TestServer,
  { provider, address }: Omit<ProviderServer, 'credentials'>,
) {
  const admin = await server.createAdmin();
  await admin
    .patch(`/admin/plugins/${provider}`, { name: 'Bank server', address, enabled: true })
    .expect(204);
  return admin;
}

/** Returns a direct chat in which only `alice` is connected to `providerServer`. */
export async function createConnectedChat(server: TestServer, providerServer: ProviderServer) {
  const admin = await enablePlugin(server, providerServer);
  const chat = await createDirectChat(server);
  await putLink(chat.alice, providerServer).expect(200);
  return { admin, ...chat };
}

export async function startTransfer(member: RestClient, request: TransferRequest, id: string = randomUUID()) {
  await member.put(`/plugins/transfers/${id}`, request).expect(200);
  return id;
}

export async function getTransferStatus(member: RestClient, id: string): Promise<TransferStatus> {
  return (await member.get(`/plugins/transfers/${id}`).expect(200)).body;
}

export function waitForTransfer(member: RestClient, id: string) {
  return vi.waitUntil(
    async () => {
      const status = await getTransferStatus(member, id);
      return status.state !== 'running' && status.state !== 'cancelling' && status;
    },
    { timeout: 20_000, interval: 20 },
  );
}

export async function runTransfer(member: RestClient, request: TransferRequest, id?: string) {
  return waitForTransfer(member, await startTransfer(member, request, id));
}

export function attachFile(member: Participant, remoteSource: RemoteSource, id?: string) {
  return runTransfer(member, { type: 'attach', conversationId: member.conversationId, remoteSource }, id);
}

/** Attaches a remote file and returns the attachment's bytes. */
export async function readRemoteFile(member: Participant, remoteSource: RemoteSource) {
  const { result, errorCode } = await attachFile(member, remoteSource);
  expect(errorCode).toBeNull();
  return downloadFile(member, String(result?.attachmentId));
}
