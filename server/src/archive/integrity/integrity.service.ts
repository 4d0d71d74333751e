import { Readable } from 'node:stream';
import { Injectable, Logger } from '@nestjs/common';
import { AttachmentsRepository } from '../../attachments/attachments.repository.js';
import { FileStorage } from '../../attachments/storage/file-storage.js';
import { Clock } from '../../common/clock.js';
import { describeError } from '../../logging/describe-error.js';
import { EntriesRepository } from '../entries.repository.js';
import { getEntryFiles, isSameFile, type EntryFile } from '../entry-file.js';
import type { FailedFolder, Folder } from '../folder.schemas.js';
import { createFolderNotFoundError, FoldersRepository } from '../folders.repository.js';
import { RestoreStore } from '../restores/restore-store.js';
import { getLostStorageKeys } from '../restores/restore-summaries.js';
import { CheckpointStore, type Checkpoint } from './checkpoint-store.js';
import { createEmptyHead, type ChainHead } from './entry-hash.js';
import type { IntegrityFailure, IntegrityResult } from './integrity.schemas.js';
import { verifyChain, type ChainResult } from './verify-chain.js';

type CheckedFolder = Pick<Folder, 'id' | 'name' | 'entryCount'>;

export interface FolderCheck extends Omit<ChainResult, 'failure'> {
  folder: CheckedFolder;
  result: IntegrityResult;
}

/** An I/O error other than a missing file says nothing about the file's content. */
function isStorageFault(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error && 'code' in error && error.code !== 'ENOENT';
}

@Injectable()
export class IntegrityService {
  private readonly logger = new Logger(IntegrityService.name);

  constructor(
    private readonly attachmentsRepository: AttachmentsRepository,
    private readonly checkpoints: CheckpointStore,
    private readonly clock: Clock,
    private readonly entriesRepository: EntriesRepository,
    private readonly fileStorage: FileStorage,
    private readonly foldersRepository: FoldersRepository,
    private readonly restores: RestoreStore,
  ) {}

  /** Verifies every entry against the hash chain and the checkpoints, and signs the head of an intact chain. */
  async checkFolder(folderId: string, { includesFiles = false } = {}): Promise<FolderCheck> {
    // In this order, a checkpoint that is appended meanwhile cannot be ahead of the entries that are read.
    const latest = await this.checkpoints.findLatestCheckpoint(folderId);
    const storedFolder = await this.foldersRepository.findFolder(folderId);
    if (!storedFolder) {
      if (!latest) {
        throw createFolderNotFoundError(folderId);
      }
      const folder = { id: folderId, name: latest.folderName, entryCount: latest.entryNumber };
      const failure: IntegrityFailure = { entryNumber: 1, reason: 'entry_missing' };
      return this.createFolderCheck(folder, { head: createEmptyHead(folderId), failure });
    }
    const checkpoints = this.checkpoints.readCheckpoints(folderId);
    const chain = await this.verifyAndSign(
      storedFolder,
      latest,
      createEmptyHead(folderId),
      checkpoints,
    ).finally(() => checkpoints.return(undefined));
    // A row with a duplicate number, or one below 1, is outside the chain, so reading the chain can miss it.
    if (
      !chain.failure &&
      (await this.entriesRepository.countRows(folderId, chain.head.entryNumber)) !== chain.head.entryNumber
    ) {
      chain.failure = { entryNumber: 1, reason: 'checkpoint_mismatch' };
    }
    // A check without the files must not clear a failure that the files caused.
    if (!chain.failure && (includesFiles || storedFolder.lastCheck?.failureReason === 'attachment_changed')) {
      chain.failure = await this.findChangedFile(folderId);
    }
    const check = this.createFolderCheck(storedFolder, chain);
    await this.foldersRepository.updateLastCheck(folderId, check.result);
    return check;
  }

  /** Signs the entries after the latest checkpoint. Returns false, and signs nothing, unless they extend it. */
  async signNewEntries(folder: CheckedFolder): Promise<boolean> {
    const latest = await this.checkpoints.findLatestCheckpoint(folder.id);
    const chain = await this.verifyAndSign(folder, latest, latest ?? createEmptyHead(folder.id));
    return chain.failure === null;
  }

  /** Returns the missing folders and those whose last check failed. */
  async findFailedFolders(): Promise<FailedFolder[]> {
    return [...(await this.findMissingFolders()), ...(await this.foldersRepository.findFailedFolders())];
  }

  /** The predicate is true for a file that a restore recorded as lost and that is still missing. */
  async createLostFilePredicate(): Promise<(file: EntryFile) => boolean> {
    const lostStorageKeys = getLostStorageKeys(await this.restores.readRecords());
    return ({ storageKey }) => lostStorageKeys.has(storageKey) && !this.fileStorage.hasFile(storageKey);
  }

  /** Returns the folders that have checkpoints but are no longer in the database. */
  async findMissingFolders(): Promise<FailedFolder[]> {
    const signedIds = await this.checkpoints.listFolderIds();
    const storedIds = new Set(await this.foldersRepository.findFolderIds());
    const missingFolders: FailedFolder[] = [];
    for (const id of signedIds.filter((signedId) => !storedIds.has(signedId))) {
      const latest = await this.checkpoints.findLatestCheckpoint(id);
      missingFolders.push({ id, name: latest?.folderName ?? id, failedEntryNumber: 1, isMissing: true });
    }
    return missingFolders;
  }

  /** The latest checkpoint's hash depends on every earlier entry, so its signature is the one to verify. */
  private async verifyAndSign(
    folder: CheckedFolder,
    latest: Checkpoint | null,
    start: ChainHead,
    checkpoints?: AsyncIterator<ChainHead, undefined>,
  ): Promise<ChainResult> {
    if (latest && !this.checkpoints.isAuthentic(latest, folder.id)) {
      return { head: createEmptyHead(folder.id), failure: { entryNumber: 1, reason: 'checkpoint_forged' } };
    }
    const signedEntryCount = latest?.entryNumber ?? 0;
    const chain = await verifyChain({
      start,
      // The stream reads ahead, so the database prepares a batch while the previous one is hashed.
      batches: Readable.from(
        this.entriesRepository.readBatches({ folderId: folder.id, fromEntryNumber: start.entryNumber + 1 }),
      ),
      checkpoints,
      minEntryCount: Math.max(folder.entryCount, signedEntryCount),
    });
    if (!chain.failure && chain.head.entryNumber > signedEntryCount) {
      await this.foldersRepository.runWithCheckpointLock(folder.id, async () => {
        const current = await this.checkpoints.findLatestCheckpoint(folder.id);
        if (current?.hash === latest?.hash) {
          await this.checkpoints.appendCheckpoint(chain.head, folder.name);
        }
      });
    }
    return chain;
  }

  private async findChangedFile(folderId: string): Promise<IntegrityFailure | null> {
    const isFileLost = await this.createLostFilePredicate();
    for await (const batch of this.entriesRepository.readBatches({ folderId, hasAttachment: true })) {
      for (const file of getEntryFiles(batch)) {
        if (!isFileLost(file) && !(await this.isFileIntact(file))) {
          return { entryNumber: file.entryNumber, reason: 'attachment_changed' };
        }
      }
    }
    return null;
  }

  private async isFileIntact(file: EntryFile): Promise<boolean> {
    const { id, storageKey, sha256 } = file;
    if (!isSameFile(file, await this.attachmentsRepository.findStoredAttachment(id))) {
      return false;
    }
    try {
      return (await this.fileStorage.computeSha256(storageKey)) === sha256;
    } catch (error) {
      if (isStorageFault(error)) {
        throw error;
      }
      this.logger.warn(`file with storageKey ${storageKey} is unreadable: ${describeError(error)}`);
      return false;
    }
  }

  private createFolderCheck(folder: CheckedFolder, { head, failure, batchHeads }: ChainResult): FolderCheck {
    const result = {
      isValid: failure === null,
      entryCount: Math.max(head.entryNumber, folder.entryCount),
      failedEntryNumber: failure?.entryNumber ?? null,
      failureReason: failure?.reason ?? null,
      checkedAt: this.clock.now().toISOString(),
    };
    return { folder, result, head, batchHeads };
  }
}
