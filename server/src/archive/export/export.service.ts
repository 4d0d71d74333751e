import { randomUUID } from 'node:crypto';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import { FileStorage } from '../../attachments/storage/file-storage.js';
import type { UserActor } from '../../audit-log/audit-actor.js';
import { Clock } from '../../common/clock.js';
import { OrganisationService } from '../../organisation/organisation.service.js';
import { RealtimePublisher } from '../../realtime/realtime.publisher.js';
import { ArchiveAccessLog } from '../archive-access-log.js';
import { EntriesRepository, type EntrySelection, type SelectionSize } from '../entries.repository.js';
import { entryFilterSchema, type EntryFilter, type StoredEntry } from '../entry.schemas.js';
import type { StoredFolder } from '../folder.schemas.js';
import { FoldersRepository } from '../folders.repository.js';
import { ArchiveSigner } from '../integrity/archive-signer.js';
import { IntegrityService } from '../integrity/integrity.service.js';
import { PeopleRepository } from '../people.repository.js';
import { RestoreStore } from '../restores/restore-store.js';
import { addDiscontinuities, summarizeRestore } from '../restores/restore-summaries.js';
import { csvFormat } from './csv-format.js';
import { ExportProgress } from './export-progress.js';
import type { Content, ExportFormat, ExportHeader, FolderSource } from './export-source.js';
import {
  exportFormatSchema,
  type ExportFile,
  type ExportFormatName,
  type ExportRequest,
  type ExportSelection,
  type ExportSummary,
} from './export.schemas.js';
import { toFileStem } from './file-names.js';
import { yieldKeepAlives } from './keep-alive.js';
import { readVerifiedEntries } from './read-verified-entries.js';
import { rsmfFormat } from './rsmf-format.js';
import { zipFormat } from './zip-format.js';

const FORMATS: Record<ExportFormatName, ExportFormat> = { zip: zipFormat, csv: csvFormat, rsmf: rsmfFormat };

function sumSizes(sizes: SelectionSize[]): SelectionSize {
  return {
    entryCount: sizes.reduce((sum, size) => sum + size.entryCount, 0),
    attachmentBytes: sizes.reduce((sum, size) => sum + size.attachmentBytes, 0),
  };
}

function toExportFile(format: ExportFormatName, scopeName: string, sizes: SelectionSize[]): ExportFile {
  const { extension, mime } = FORMATS[format].getFileType(sizes);
  return { format, fileName: `${toFileStem(scopeName)}.${extension}`, mime };
}

@Injectable()
export class ExportService {
  constructor(
    private readonly accessLog: ArchiveAccessLog,
    private readonly clock: Clock,
    private readonly entriesRepository: EntriesRepository,
    private readonly fileStorage: FileStorage,
    private readonly foldersRepository: FoldersRepository,
    private readonly integrity: IntegrityService,
    private readonly organisation: OrganisationService,
    private readonly peopleRepository: PeopleRepository,
    private readonly publisher: RealtimePublisher,
    private readonly restores: RestoreStore,
    private readonly signer: ArchiveSigner,
  ) {}

  /** The count of a filter's matches discloses content, so this is logged like a search. */
  async summarizeExport(actor: UserActor, { scope, id, ...filter }: ExportSelection): Promise<ExportSummary> {
    const { name, folders } = await this.resolveScope({ scope, id });
    await this.accessLog.recordRead(actor, scope === 'folder' ? { id, name } : null, filter);
    const sizes = await this.measureFolders(folders, filter);
    const files = exportFormatSchema.options.map((format) => toExportFile(format, name, sizes));
    const hasFailedCheck = folders.some(({ lastCheck }) => lastCheck?.isValid === false);
    return { folderCount: folders.length, hasFailedCheck, ...sumSizes(sizes), files };
  }

  /** A failure after the first byte destroys the output, so that a partial file never looks complete. */
  async writeExport(
    actor: UserActor,
    request: ExportRequest,
    openOutput: (file: ExportFile) => Writable,
  ): Promise<void> {
    const { exportId = randomUUID() } = request;
    let isComplete = false;
    try {
      const { file, content } = await this.createExport(actor, request, (percent) =>
        this.publisher.publishToUsers([actor.userId], 'archive:export-progress', { exportId, percent }),
      );
      await pipeline(Readable.from(content, { objectMode: false }), openOutput(file));
      isComplete = true;
    } finally {
      this.publisher.publishToUsers([actor.userId], 'archive:export-ended', { exportId, isComplete });
    }
  }

  private async createExport(
    actor: UserActor,
    request: ExportRequest,
    onPercentChanged: (percent: number) => void,
  ): Promise<{ file: ExportFile; content: Content }> {
    const { name, folders } = await this.resolveScope(request);
    await this.accessLog.recordExport(actor, request, name);
    const header = await this.createHeader(actor, request, name);
    const sizes = await this.measureFolders(folders, header.filter);
    const format = FORMATS[request.format];
    const progress = new ExportProgress(format, sumSizes(sizes), onPercentChanged);
    const content = format.createContent({
      header,
      sizes,
      openFolders: (createKeepAlive) =>
        yieldKeepAlives(this.openFolders(folders, header.filter, progress), this.clock, createKeepAlive),
      readFile: ({ storageKey }) => progress.trackFile(() => this.fileStorage.readFile(storageKey)),
      signBytes: (bytes) => this.signer.signBytes(bytes),
    });
    return { file: toExportFile(request.format, name, sizes), content };
  }

  private async measureFolders(folders: StoredFolder[], filter: EntryFilter): Promise<SelectionSize[]> {
    const sizes: SelectionSize[] = [];
    for (const folder of folders) {
      sizes.push(await this.entriesRepository.measureSelection({ ...filter, folderId: folder.id }));
    }
    return sizes;
  }

  private async resolveScope({
    scope,
    id,
  }: ExportSelection): Promise<{ name: string; folders: StoredFolder[] }> {
    if (scope === 'participant') {
      const { name } = await this.peopleRepository.getPerson(id);
      return { name, folders: await this.foldersRepository.findMemberFolders(id) };
    }
    const folder = await this.foldersRepository.getFolder(id);
    return { name: folder.name, folders: [folder] };
  }

  private async createHeader(actor: UserActor, request: ExportRequest, name: string): Promise<ExportHeader> {
    const sender = request.senderId ? await this.peopleRepository.getPerson(request.senderId) : undefined;
    const missingFolders = request.scope === 'participant' ? await this.integrity.findMissingFolders() : [];
    const restores = request.scope === 'participant' ? await this.restores.readRecords() : [];
    return {
      organisation: (await this.organisation.getOrganisation()).name,
      exportedAt: this.clock.now().toISOString(),
      exportedBy: await this.peopleRepository.getPerson(actor.userId),
      timeZone: request.timeZone,
      scope: { type: request.scope, id: request.id, name },
      filter: { ...entryFilterSchema.parse(request), senderName: sender?.name },
      missingFolderCount: missingFolders.length,
      lostFolderCount: restores.flatMap((record) => summarizeRestore(record).lostFolders).length,
    };
  }

  private async openFolders(
    folders: StoredFolder[],
    filter: EntryFilter,
    progress: ExportProgress,
  ): Promise<FolderSource[]> {
    const sources: FolderSource[] = [];
    for (const folder of folders) {
      const source = await this.openFolder(folder, filter);
      sources.push({ ...source, readEntries: () => progress.trackEntries(source.readEntries()) });
    }
    return sources;
  }

  /** Checks the folder first, so that the server never signs altered entries as intact. */
  private async openFolder(folder: StoredFolder, filter: EntryFilter): Promise<FolderSource> {
    const folderId = folder.id;
    const { result, head, batchHeads } = await this.integrity.checkFolder(folderId);
    const range = { folderId, throughEntryNumber: result.entryCount };
    // A folder that failed is exported as it is, with the failure stated.
    const readSelection = (selection: EntrySelection): AsyncIterable<StoredEntry[]> =>
      result.isValid && batchHeads
        ? readVerifiedEntries(this.entriesRepository, selection, batchHeads)
        : this.entriesRepository.readBatches({ ...selection, ...range });
    const gaps = await this.foldersRepository.findGaps(folderId, result.entryCount);
    return {
      folder: addDiscontinuities({ ...folder, gaps }, await this.restores.readRecords()),
      members: await this.peopleRepository.findFolderMembers(folderId),
      integrity: result,
      headHash: head.hash,
      ...(await this.entriesRepository.measureSelection({ ...filter, ...range })),
      readEntries: () => readSelection(filter),
      readEntriesWithFiles: () => readSelection({ ...filter, hasAttachment: true }),
      isFileLost: await this.integrity.createLostFilePredicate(),
    };
  }
}
