import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { Database } from '../database/database.js';
import { SyncRepository } from './sync.repository.js';
import type { SyncState } from './sync.schemas.js';

@Injectable()
export class SyncService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly repository: SyncRepository,
    private readonly members: MembersRepository,
  ) {}

  /** Returns what a client compares with its cache to detect every event that it missed. */
  getSyncState(userId: string): Promise<SyncState> {
    return this.database.readSnapshot(async (snapshot) => {
      const memberships = await this.repository.findMembershipRevisions(snapshot, userId);
      const conversationIds = memberships.map((membership) => membership.conversationId);
      const progress = await this.members.getDeliveryProgress(snapshot, conversationIds);
      const items = memberships.map((membership) => ({
        ...membership,
        ...progress.getWatermarks(membership.conversationId, userId),
      }));
      return { items, serverTime: this.clock.now().toISOString() };
    });
  }
}
