import { Injectable } from '@nestjs/common';
import { createBatchLoader } from '../common/batch-loader.js';
import { Clock } from '../common/clock.js';
import { SyncRepository } from './sync.repository.js';
import type { SyncState } from './sync.schemas.js';

@Injectable()
export class SyncService {
  private readonly entryLoader = createBatchLoader((userIds: readonly string[]) =>
    this.repository.findSyncEntries(userIds),
  );

  constructor(
    private readonly clock: Clock,
    private readonly repository: SyncRepository,
  ) {}

  /** Returns what a client compares with its cache to detect every event that it missed. */
  async getSyncState(userId: string): Promise<SyncState> {
    const items = await this.entryLoader.load(userId);
    return { items, serverTime: this.clock.now().toISOString() };
  }
}
