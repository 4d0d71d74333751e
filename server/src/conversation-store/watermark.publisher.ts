import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { PeriodicTask } from '../common/periodic-task.js';
import { Database } from '../database/database.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import type { Watermarks } from '../receipts/receipts.schemas.js';
import { UserEvents, type AvailabilityChange } from '../users/user-events.js';
import { DeliveryProgress } from './delivery-progress.js';
import { getActiveUserIds, groupByConversation, type Member } from './member.js';
import { MembersRepository } from './members.repository.js';

const PUBLISH_INTERVAL_MS = 250;

function getMemberKey({ conversationId, userId }: Member): string {
  return `${conversationId}:${userId}`;
}

function getWatermarksKey({ deliveredSequence, readSequence }: Watermarks): string {
  return `${deliveredSequence}:${readSequence}`;
}

/**
 * Publishes `message:state` to the members whose watermarks moved. When 500 members read a message, only the
 * last reads move a minimum, so each member gets one event. A node compares the present with the state before
 * its own changes; two nodes can publish the same move, but none is missed.
 */
@Injectable()
export class WatermarkPublisher implements OnModuleInit, OnModuleDestroy {
  readonly publishTask = new PeriodicTask(WatermarkPublisher.name, PUBLISH_INTERVAL_MS, () =>
    this.publishChanges(),
  );
  private previousMembers = new Map<string, Member>();

  constructor(
    private readonly database: Database,
    private readonly publisher: RealtimePublisher,
    private readonly userEvents: UserEvents,
    private readonly membersRepository: MembersRepository,
  ) {}

  onModuleInit(): void {
    this.userEvents.onAvailabilityChanged((change) => this.recordAvailabilityChange(change));
    this.publishTask.start();
  }

  onModuleDestroy(): Promise<void> {
    return this.publishTask.stop();
  }

  /** Takes a member as they were before a committed receipt, removal or account change. */
  recordMemberChange(previousMember: Member): void {
    const key = getMemberKey(previousMember);
    if (!this.previousMembers.has(key)) {
      this.previousMembers.set(key, previousMember);
    }
  }

  private async recordAvailabilityChange({ userId, isActiveMember }: AvailabilityChange): Promise<void> {
    for (const member of await this.membersRepository.findMemberships(this.database, userId)) {
      this.recordMemberChange({ ...member, isActive: !isActiveMember });
    }
  }

  private async publishChanges(): Promise<void> {
    const { previousMembers } = this;
    if (previousMembers.size === 0) {
      return;
    }
    this.previousMembers = new Map();
    const conversationIds = new Set(Array.from(previousMembers.values(), (member) => member.conversationId));
    const members = await this.membersRepository
      .findMembers(this.database, [...conversationIds])
      .catch((error: unknown) => {
        // The next run publishes these changes. Of two states of one member, the earlier is kept.
        this.previousMembers = new Map([...this.previousMembers, ...previousMembers]);
        throw error;
      });
    const unchangedMembers = members.filter((member) => !previousMembers.has(getMemberKey(member)));
    const previous = new DeliveryProgress([...unchangedMembers, ...previousMembers.values()]);
    for (const [conversationId, conversationMembers] of groupByConversation(members)) {
      this.publishMovedWatermarks(conversationId, conversationMembers, previous);
    }
  }

  private publishMovedWatermarks(
    conversationId: string,
    members: Member[],
    previous: DeliveryProgress,
  ): void {
    const current = new DeliveryProgress(members);
    // Only a member who holds a minimum has different watermarks; the others share one broadcast.
    const broadcasts = new Map<string, { watermarks: Watermarks; userIds: string[] }>();
    for (const userId of getActiveUserIds(members)) {
      const watermarks = current.getWatermarks(conversationId, userId);
      const key = getWatermarksKey(watermarks);
      if (key !== getWatermarksKey(previous.getWatermarks(conversationId, userId))) {
        const broadcast = broadcasts.get(key) ?? { watermarks, userIds: [] };
        broadcast.userIds.push(userId);
        broadcasts.set(key, broadcast);
      }
    }
    for (const { watermarks, userIds } of broadcasts.values()) {
      this.publisher.publishToUsers(userIds, 'message:state', { conversationId, ...watermarks });
    }
  }
}
