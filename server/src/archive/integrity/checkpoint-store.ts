import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../../common/clock.js';
import { uuidSchema } from '../../common/common.schemas.js';
import { Config } from '../../config/config.js';
import { ArchiveSigner } from './archive-signer.js';
import type { ChainHead } from './entry-hash.js';
import { appendJsonLines, parseJsonLine } from './json-lines.js';

const FILE_EXTENSION = '.jsonl';
/** Holds several checkpoints with the longest folder name. */
const TAIL_SIZE_BYTES = 8192;

const checkpointSchema = z.object({
  folderId: z.string(),
  folderName: z.string(),
  entryNumber: z.int(),
  hash: z.string(),
  signedAt: z.string(),
  signature: z.string(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

function encodeSignedValues(checkpoint: Omit<Checkpoint, 'signature'>): Buffer {
  const { folderId, folderName, entryNumber, hash, signedAt } = checkpoint;
  return Buffer.from(
    JSON.stringify(['sotto-archive-checkpoint', folderId, folderName, entryNumber, hash, signedAt]),
  );
}

/** Signed chain heads, in one append-only file for each folder, outside the database. */
@Injectable()
export class CheckpointStore {
  private readonly directory: string;

  constructor(
    config: Config,
    private readonly clock: Clock,
    private readonly signer: ArchiveSigner,
  ) {
    this.directory = join(config.storageDirectory, 'archive-checkpoints');
  }

  async appendCheckpoint({ folderId, entryNumber, hash }: ChainHead, folderName: string): Promise<void> {
    const values = { folderId, folderName, entryNumber, hash, signedAt: this.clock.now().toISOString() };
    const signature = this.signer.signBytes(encodeSignedValues(values)).toString('base64');
    await mkdir(this.directory, { recursive: true });
    await appendJsonLines(this.getPath(folderId), [{ ...values, signature }]);
  }

  /** Moves the checkpoints of entries that a restore lost to a file of their own. Safe to repeat after a crash. */
  async supersedeCheckpointsAfter({ folderId, entryNumber }: ChainHead, restoreId: string): Promise<void> {
    const { reached, unreached } = await this.splitCheckpoints(folderId, entryNumber);
    await appendJsonLines(this.getPath(`${folderId}.before-${restoreId}`), unreached);
    const path = this.getPath(folderId);
    if (reached.length === 0) {
      await rm(path);
      return;
    }
    const partialPath = `${path}.partial`;
    await rm(partialPath, { force: true });
    await appendJsonLines(partialPath, reached);
    await rename(partialPath, path);
  }

  isAuthentic(checkpoint: Checkpoint, folderId: string): boolean {
    const signature = Buffer.from(checkpoint.signature, 'base64');
    return this.signer.verifySignature(encodeSignedValues({ ...checkpoint, folderId }), signature);
  }

  /** Yields the folder's checkpoints in order, or only those in the last `tailSizeBytes` of its file. */
  async *readCheckpoints(folderId: string, tailSizeBytes = Infinity): AsyncGenerator<Checkpoint, undefined> {
    if (!existsSync(this.getPath(folderId))) {
      return;
    }
    const file = await open(this.getPath(folderId));
    try {
      const start = Math.max(0, (await file.stat()).size - tailSizeBytes);
      for await (const line of file.readLines({ start })) {
        const checkpoint = parseJsonLine(line, checkpointSchema);
        if (checkpoint) {
          yield checkpoint;
        }
      }
    } finally {
      await file.close();
    }
  }

  async findLatestCheckpoint(folderId: string): Promise<Checkpoint | null> {
    let latest: Checkpoint | null = null;
    for await (const checkpoint of this.readCheckpoints(folderId, TAIL_SIZE_BYTES)) {
      latest = checkpoint;
    }
    return latest;
  }

  /** Separates the checkpoints that a chain of `entryCount` entries reaches from the later ones. */
  async splitCheckpoints(
    folderId: string,
    entryCount: number,
  ): Promise<{ reached: Checkpoint[]; unreached: Checkpoint[] }> {
    const reached: Checkpoint[] = [];
    const unreached: Checkpoint[] = [];
    for await (const checkpoint of this.readCheckpoints(folderId)) {
      (checkpoint.entryNumber <= entryCount ? reached : unreached).push(checkpoint);
    }
    return { reached, unreached };
  }

  async listFolderIds(): Promise<string[]> {
    const fileNames = existsSync(this.directory) ? await readdir(this.directory) : [];
    return fileNames
      .map((name) => basename(name, FILE_EXTENSION))
      .filter((id) => uuidSchema.safeParse(id).success);
  }

  private getPath(fileStem: string): string {
    return join(this.directory, fileStem + FILE_EXTENSION);
  }
}
