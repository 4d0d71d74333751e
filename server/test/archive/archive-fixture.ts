import { createPublicKey, randomUUID, type KeyObject } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { beforeAll } from 'vitest';
import type { Entry, EntryListQuery } from '../../src/archive/entry.schemas.js';
import { verifyExport } from '../../src/archive/export/verify-export.js';
import type { Folder, Overview } from '../../src/archive/folder.schemas.js';
import { computeEntryHash, createEmptyHead } from '../../src/archive/integrity/entry-hash.js';
import type { IntegrityResult } from '../../src/archive/integrity/integrity.schemas.js';
import { readBody, sendFile } from '../attachments/file-transfers.js';
import { createGroup, type Participant } from '../messaging/participants.js';
import type { TestMember } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';

export const DOCUMENT_BYTES = Buffer.from('%PDF-1.7 signed');

export function sendDocument(sender: Participant, fileName = 'SPA v7.pdf') {
  return sendFile(sender, { fileName, content: DOCUMENT_BYTES });
}

export async function readZip(bytes: Uint8Array) {
  const files = new Map<string, Buffer>();
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries()) {
    if (!entry.directory) {
      files.set(entry.filename, Buffer.from(await entry.arrayBuffer()));
    }
  }
  return files;
}

/** An admin who archives conversations, and an auditor-only account that reads them. */
class ArchiveFixture {
  admin!: TestMember;
  auditor!: TestMember;

  constructor(private readonly server: TestServer) {}

  /** Returns the folder's id. */
  async setArchiving({ conversationId }: Participant, enabled: boolean): Promise<string> {
    const response = await this.admin
      .put(`/admin/conversations/${conversationId}/archiving`, { enabled })
      .expect(200);
    return response.body.archiveFolderId;
  }

  /** The folder starts with one entry, which records that archiving was turned on. */
  async createArchivedGroup() {
    const group = await createGroup(this.server);
    return { ...group, folderId: await this.setArchiving(group.owner, true) };
  }

  async getOverview(): Promise<Overview> {
    return (await this.auditor.get('/archive/overview').expect(200)).body;
  }

  async getFolder(folderId: string): Promise<Folder> {
    return (await this.auditor.get(`/archive/folders/${folderId}`).expect(200)).body;
  }

  async getEntries(folderId: string, query: Partial<EntryListQuery> = {}): Promise<Entry[]> {
    return (await this.auditor.get(`/archive/folders/${folderId}/entries`).query(query).expect(200)).body
      .items;
  }

  async getLastEntry(folderId: string) {
    return (await this.getEntries(folderId)).at(-1);
  }

  async checkIntegrity(folderId: string): Promise<IntegrityResult> {
    return (await this.auditor.get(`/archive/folders/${folderId}/integrity`).expect(200)).body;
  }

  /** `scopePath` is `folders/ID` or `participants/ID`. */
  startExport(scopePath: string, query: Record<string, string>) {
    const url = `${this.server.url}/archive/${scopePath}/export?${new URLSearchParams(query).toString()}`;
    return fetch(url, { headers: { Authorization: `Bearer ${this.auditor.accessToken}` } });
  }

  async downloadExport(scopePath: string, query: Record<string, string>) {
    return readBody(await this.startExport(scopePath, query));
  }

  /** Verifies a ZIP export, by default with the server's public key. */
  async verifyZip(bytes: Buffer, publicKey?: KeyObject) {
    const path = join(this.server.storageDirectory, `${randomUUID()}.zip`);
    await writeFile(path, bytes);
    const serverKey = await (await fetch(`${this.server.url}/archive/public-key`)).text();
    return verifyExport(path, publicKey ?? createPublicKey(serverKey));
  }

  async verifyFolderExport(folderId: string) {
    return this.verifyZip(await this.downloadExport(`folders/${folderId}`, { format: 'zip' }));
  }

  getCheckpointPath(folderId: string) {
    return join(this.server.storageDirectory, 'archive-checkpoints', `${folderId}.jsonl`);
  }

  changeBody(folderId: string, entryNumber: number) {
    return this.runAsSuperuser(
      "UPDATE archive_entries SET body = 'Forged' WHERE folder_id = $1 AND entry_number = $2",
      [folderId, entryNumber],
    );
  }

  /** Makes the hashes and the folder's head agree with the rows, so that the database alone shows no change. */
  async recomputeChain(folderId: string) {
    let head = createEmptyHead(folderId);
    for (const entry of await this.getEntries(folderId)) {
      const previousHash = head.hash;
      head = { ...entry, hash: computeEntryHash({ ...entry, previousHash }) };
      await this.runAsSuperuser(
        "UPDATE archive_entries SET previous_hash = decode($2, 'hex'), hash = decode($3, 'hex') WHERE id = $1",
        [entry.id, previousHash, head.hash],
      );
    }
    await this.runAsSuperuser(
      "UPDATE archive_folders SET entry_count = $2, head_hash = decode($3, 'hex') WHERE id = $1",
      [folderId, head.entryNumber, head.hash],
    );
  }

  async truncateChain(folderId: string, entryCount: number) {
    await this.runAsSuperuser('DELETE FROM archive_entries WHERE folder_id = $1 AND entry_number > $2', [
      folderId,
      entryCount,
    ]);
    await this.recomputeChain(folderId);
  }

  async dropFolder(folderId: string) {
    await this.runAsSuperuser('DELETE FROM archive_entries WHERE folder_id = $1', [folderId]);
    await this.runAsSuperuser('DELETE FROM archive_folders WHERE id = $1', [folderId]);
  }

  /** Runs `statement` as the database's superuser can: with triggers and foreign keys off. */
  runAsSuperuser(statement: string, values: unknown[]) {
    return this.server.database.runTransaction(async (transaction) => {
      await transaction.query('SET LOCAL session_replication_role = replica');
      await transaction.query(statement, values);
    });
  }
}

export function useArchiveFixture(server: TestServer) {
  const fixture = new ArchiveFixture(server);
  beforeAll(async () => {
    fixture.admin = await server.createAdmin({ displayName: 'Amara' });
    fixture.auditor = await server.createMember({ displayName: 'Ruth', roles: ['auditor'] });
  });
  return fixture;
}
