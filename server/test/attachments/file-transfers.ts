import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type {
  AttachmentUpload,
  CreateAttachmentRequest,
  FileVariant,
} from '../../src/attachments/attachments.schemas.js';
import type { Participant } from '../messaging/participants.js';
import type { RestClient } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';

export const DEFAULT_CONTENT = Buffer.from('The purchase price is 480 million.');

export type FileFields = Partial<CreateAttachmentRequest> & { content?: Buffer };

/** Links name PUBLIC_URL, while a test server listens on a random port. */
export function resolveLink({ serverUrl }: RestClient, url: string) {
  const { pathname, search } = new URL(url);
  return serverUrl + pathname + search;
}

export function postAttachment(
  sender: Participant,
  { content = DEFAULT_CONTENT, ...fields }: FileFields = {},
) {
  const defaults = { kind: 'document', fileName: 'Term sheet.pdf', mime: 'application/pdf' };
  return sender.post('/attachments', {
    ...defaults,
    conversationId: sender.conversationId,
    sizeBytes: content.length,
    ...fields,
  });
}

export async function registerFile(sender: Participant, fields: FileFields = {}) {
  const upload: AttachmentUpload = (await postAttachment(sender, fields).expect(201)).body;
  return { ...upload, uploadUrl: resolveLink(sender, upload.uploadUrl) };
}

export function putContent(
  url: string,
  content: Buffer = DEFAULT_CONTENT,
  headers: Record<string, string> = {},
) {
  return fetch(url, { method: 'PUT', body: new Uint8Array(content), headers });
}

export async function uploadFile(sender: Participant, fields: FileFields = {}) {
  const { id, uploadUrl } = await registerFile(sender, fields);
  await putContent(uploadUrl, fields.content);
  return id;
}

export async function sendFile(sender: Participant, fields: FileFields = {}) {
  const attachmentId = await uploadFile(sender, fields);
  return { ...(await sender.sendText('', { kind: fields.kind ?? 'document', attachmentId })), attachmentId };
}

export async function getLinkUrl(reader: RestClient, attachmentId: string, variant: FileVariant = 'content') {
  const { body } = await reader.get(`/attachments/${attachmentId}/link`).query({ variant }).expect(200);
  return resolveLink(reader, body.url);
}

export async function readBody(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}

export async function downloadFile(reader: RestClient, attachmentId: string, variant?: FileVariant) {
  return readBody(await fetch(await getLinkUrl(reader, attachmentId, variant)));
}

export async function listStoredPaths(server: TestServer, attachmentId: string) {
  const directory = join(server.storageDirectory, 'files', attachmentId.slice(0, 2), attachmentId);
  return existsSync(directory) ? (await readdir(directory)).map((name) => join(directory, name)) : [];
}

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } }).jpeg();
}
