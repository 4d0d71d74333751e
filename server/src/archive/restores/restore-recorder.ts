import { Injectable } from '@nestjs/common';
import { FileStorage } from '../../attachments/storage/file-storage.js';
import { Clock, MAX_CLOCK_SKEW_MS } from '../../common/clock.js';
import { EntriesRepository } from '../entries.repository.js';
import { getEntryFiles } from '../entry-file.js';
import type { FailedFolder } from '../folder.schemas.js';
import { FoldersRepository } from '../folders.repository.js';
import { CheckpointStore, type Checkpoint } from '../integrity/checkpoint-store.js';
import { createEmptyHead } from '../integrity/entry-hash.js';
import { IntegrityService } from '../integrity/integrity.service.js';
import { verifyChain, type ChainResult } from '../integrity/verify-chain.js';
import { RestoreStore } from './restore-store.js';
import { summarizeRestore } from './restore-summaries.js';
import type { FolderLoss, Restore } from './restore.schemas.js';

export interface RestoreReport {
  restore: Restore;
  unconfirmedEntryCount: number;
  /** Folders that differ from their checkpoints in a way that no restore explains. */
  failedFolders: FailedFolder[];
}

/** A backup has every entry that was signed before its last activity. */
function isSignedBeforeBackup({ signedAt }: Checkpoint, lastActivityAt: Date): boolean {
  return Date.parse(signedAt) + MAX_CLOCK_SKEW_MS < lastActivityAt.getTime();
}

/** Compares a restored database with the checkpoints, and signs what it lacks. No node may run meanwhile. */
@Injectable()
export class RestoreRecorder {
  constructor(
    private readonly checkpoints: CheckpointStore,
    private readonly clock: Clock,
    private readonly entriesRepository: EntriesRepository,
    private readonly fileStorage: FileStorage,
    private readonly foldersRepository: FoldersRepository,
    private readonly integrity: IntegrityService,
    private readonly restores: RestoreStore,
  ) {}

  async recordRestore(lastActivityAt: Date): Promise<RestoreReport> {
    await this.reapplyEarlierRecords();
    const losses = await this.excludeDeletedFiles(await this.measureLosses(lastActivityAt));
    const unarchivedKeys = await this.entriesRepository.findUnarchivedStorageKeys();
    // The record comes first, so that a crash cannot leave a loss unrecorded.
    const record = await this.restores.addRecord({
      from: lastActivityAt.toISOString(),
      until: this.clock.now().toISOString(),
      folders: losses,
      lostUnarchivedKeys: unarchivedKeys.filter((storageKey) => !this.fileStorage.hasFile(storageKey)),
    });
    for (const loss of losses) {
      await this.resumeChain(loss, record.id);
    }
    return {
      restore: summarizeRestore(record),
      unconfirmedEntryCount: losses.reduce((sum, loss) => sum + loss.unconfirmedEntryCount, 0),
      failedFolders: await this.integrity.findFailedFolders(),
    };
  }

  /** An interrupted run, or a storage from before a record, still has the checkpoints that it states as lost. */
  private async reapplyEarlierRecords(): Promise<void> {
    for (const record of await this.restores.readRecords()) {
      for (const loss of record.folders) {
        const { unreached } = await this.checkpoints.splitCheckpoints(loss.id, loss.lastKeptEntryNumber);
        if (unreached.some(({ signature }) => signature === loss.firstLostSignature)) {
          await this.resumeChain(loss, record.id);
        }
      }
    }
  }

  /** Also stores the failed check of each folder whose state no restore explains. */
  private async measureLosses(lastActivityAt: Date): Promise<FolderLoss[]> {
    const folderIds = new Set([
      ...(await this.foldersRepository.findFolderIds()),
      ...(await this.checkpoints.listFolderIds()),
    ]);
    const losses: FolderLoss[] = [];
    for (const folderId of folderIds) {
      const loss = await this.measureLoss(folderId, lastActivityAt);
      if (!loss) {
        await this.integrity.checkFolder(folderId);
      } else if (loss.lostEntryCount > 0 || loss.unconfirmedEntryCount > 0) {
        losses.push(loss);
      }
    }
    return losses;
  }

  /** Returns null when the folder was changed, or lacks entries that the backup must have had. */
  private async measureLoss(folderId: string, lastActivityAt: Date): Promise<FolderLoss | null> {
    const folder = await this.foldersRepository.findFolder(folderId);
    const { head, failure } = await this.verifyKeptEntries(folderId, folder?.entryCount ?? 0);
    const { reached, unreached } = await this.checkpoints.splitCheckpoints(folderId, head.entryNumber);
    const [lastReached, firstLost, lastLost] = [reached.at(-1), unreached.at(0), unreached.at(-1)];
    const isForged = [lastReached, firstLost, lastLost].some(
      (checkpoint) => checkpoint && !this.checkpoints.isAuthentic(checkpoint, folderId),
    );
    const wasDeleted =
      folder?.lastCheck?.failureReason === 'entry_missing' ||
      (firstLost !== undefined && isSignedBeforeBackup(firstLost, lastActivityAt));
    if (failure || isForged || wasDeleted) {
      return null;
    }
    const signedEntryCount = (lastLost ?? lastReached)?.entryNumber ?? 0;
    return {
      id: folderId,
      name: folder?.name ?? lastLost?.folderName ?? folderId,
      lastKeptEntryNumber: head.entryNumber,
      lastKeptHash: head.hash,
      firstLostSignature: firstLost?.signature ?? null,
      lostEntryCount: Math.max(signedEntryCount - head.entryNumber, 0),
      unconfirmedEntryCount: head.entryNumber - (lastReached?.entryNumber ?? 0),
      lostStorageKeys: await this.findMissingStorageKeys(folderId, signedEntryCount + 1),
    };
  }

  private verifyKeptEntries(folderId: string, entryCount: number): Promise<ChainResult> {
    const checkpoints = this.checkpoints.readCheckpoints(folderId);
    return verifyChain({
      start: createEmptyHead(folderId),
      batches: this.entriesRepository.readBatches({ folderId }),
      checkpoints,
      minEntryCount: entryCount,
    }).finally(() => checkpoints.return(undefined));
  }

  private async findMissingStorageKeys(folderId: string, fromEntryNumber: number): Promise<string[]> {
    const storageKeys = new Set<string>();
    for await (const batch of this.entriesRepository.readBatches({
      folderId,
      fromEntryNumber,
      hasAttachment: true,
    })) {
      getEntryFiles(batch).forEach(({ storageKey }) => storageKeys.add(storageKey));
    }
    return [...storageKeys].filter((storageKey) => !this.fileStorage.hasFile(storageKey));
  }

  /** A file is stored before any of its entries is signed, so a storage with such a checkpoint had the file. */
  private async excludeDeletedFiles(losses: FolderLoss[]): Promise<FolderLoss[]> {
    const references = await this.entriesRepository.findFileReferences(
      losses.flatMap((loss) => loss.lostStorageKeys),
    );
    const deletedKeys = new Set<string>();
    for (const { folderId, entryNumber, storageKey } of references) {
      const latest = await this.checkpoints.findLatestCheckpoint(folderId);
      if (latest && entryNumber <= latest.entryNumber) {
        deletedKeys.add(storageKey);
      }
    }
    return losses.map((loss) => ({
      ...loss,
      lostStorageKeys: loss.lostStorageKeys.filter((storageKey) => !deletedKeys.has(storageKey)),
    }));
  }

  /** Makes the last kept entry the folder's latest checkpoint, from which new entries continue. */
  private async resumeChain(loss: FolderLoss, restoreId: string): Promise<void> {
    const head = { folderId: loss.id, entryNumber: loss.lastKeptEntryNumber, hash: loss.lastKeptHash };
    if (loss.unconfirmedEntryCount > 0) {
      await this.checkpoints.appendCheckpoint(head, loss.name);
    }
    // This comes last, because `reapplyEarlierRecords` recognises an unfinished folder by these checkpoints.
    if (loss.lostEntryCount > 0) {
      await this.checkpoints.supersedeCheckpointsAfter(head, restoreId);
    }
  }
}
