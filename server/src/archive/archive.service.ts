import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { UserActor } from '../audit-log/audit-actor.js';
import { createTextSchema, uuidSchema } from '../common/common.schemas.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { findHighlights, getQueryTerms } from '../search/search-tokenizer.js';
import { ArchiveAccessLog } from './archive-access-log.js';
import { EntriesRepository, type ListedEntry } from './entries.repository.js';
import type { Entry, EntryList, EntryListQuery, EntrySearchQuery } from './entry.schemas.js';
import type {
  Folder,
  FolderList,
  FolderListQuery,
  Overview,
  ParticipantList,
  ParticipantListQuery,
} from './folder.schemas.js';
import { FoldersRepository } from './folders.repository.js';
import { ArchiveSigner, getKeyFingerprint } from './integrity/archive-signer.js';
import type { IntegrityResult } from './integrity/integrity.schemas.js';
import { IntegrityService } from './integrity/integrity.service.js';
import { PeopleRepository } from './people.repository.js';
import { RestoreStore } from './restores/restore-store.js';
import { addDiscontinuities, summarizeRestore } from './restores/restore-summaries.js';

const MAX_NAME_LENGTH = 1000;

const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH });
const folderSortKeySchema = z.tuple([z.boolean(), nameSchema, uuidSchema]);
const personSortKeySchema = z.tuple([nameSchema, uuidSchema]);

function addHighlights(entries: ListedEntry[], query = ''): Entry[] {
  const terms = getQueryTerms(query);
  return entries.map((entry) => ({
    ...entry,
    highlights: terms.length > 0 ? findHighlights(entry.body ?? '', terms) : [],
  }));
}

/** Browsing, searching and checking. Every page is logged, since a caller can start at any cursor. */
@Injectable()
export class ArchiveService {
  constructor(
    private readonly accessLog: ArchiveAccessLog,
    private readonly entriesRepository: EntriesRepository,
    private readonly foldersRepository: FoldersRepository,
    private readonly integrity: IntegrityService,
    private readonly peopleRepository: PeopleRepository,
    private readonly restores: RestoreStore,
    private readonly signer: ArchiveSigner,
  ) {}

  async getOverview(): Promise<Overview> {
    return {
      ...(await this.foldersRepository.countFolders()),
      failedFolders: await this.integrity.findFailedFolders(),
      restores: (await this.restores.readRecords()).map(summarizeRestore),
      publicKeyFingerprint: getKeyFingerprint(this.signer.getPublicKey()),
    };
  }

  async getFolder(id: string): Promise<Folder> {
    return addDiscontinuities(await this.foldersRepository.getFolder(id), await this.restores.readRecords());
  }

  async listFolders(actor: UserActor, { cursor, limit, ...filter }: FolderListQuery): Promise<FolderList> {
    const folders = await this.foldersRepository.findFolders(
      filter,
      decodeCursor(cursor, folderSortKeySchema),
      limit + 1,
    );
    await this.accessLog.recordRead(actor, null, { query: filter.query });
    const records = await this.restores.readRecords();
    const items = folders.map((folder) => addDiscontinuities(folder, records));
    return createPage(items, limit, ({ type, name, id }) => [type === 'direct', name, id]);
  }

  async listEntries(
    actor: UserActor,
    folderId: string,
    { cursor, limit, order, ...filter }: EntryListQuery,
  ): Promise<EntryList> {
    const cursorEntryNumber = decodeCursor(cursor, z.int32());
    await this.accessLog.recordRead(actor, await this.foldersRepository.getFolder(folderId), filter);
    const entries = await this.entriesRepository.findFolderEntries(
      { ...filter, folderId },
      order,
      cursorEntryNumber,
      limit + 1,
    );
    return createPage(addHighlights(entries, filter.query), limit, (entry) => entry.entryNumber);
  }

  async searchEntries(actor: UserActor, { cursor, limit, ...filter }: EntrySearchQuery): Promise<EntryList> {
    const entries = await this.entriesRepository.findNewestEntries(
      filter,
      decodeCursor(cursor, z.int()),
      limit + 1,
    );
    await this.accessLog.recordRead(actor, null, filter);
    return createPage(addHighlights(entries, filter.query), limit, (entry) => entry.id);
  }

  async checkIntegrity(actor: UserActor, folderId: string): Promise<IntegrityResult> {
    const { folder, result } = await this.integrity.checkFolder(folderId);
    await this.accessLog.recordCheck(actor, folder, result.isValid);
    return result;
  }

  async listParticipants({ cursor, limit, ...filter }: ParticipantListQuery): Promise<ParticipantList> {
    const people = await this.peopleRepository.findParticipants(
      filter,
      decodeCursor(cursor, personSortKeySchema),
      limit + 1,
    );
    return createPage(people, limit, ({ name, id }) => [name, id]);
  }
}
