import type { DeliveryState } from '../messages/messages.schemas.js';
import type { Watermarks } from '../receipts/receipts.schemas.js';
import { groupByConversation, type Member } from './member.js';

type WatermarkName = 'lastDeliveredSequence' | 'lastReadSequence';

export function getDeliveryState(sequence: number, watermarks: Watermarks): DeliveryState {
  if (sequence <= watermarks.readSequence) {
    return 'read';
  }
  return sequence <= watermarks.deliveredSequence ? 'delivered' : 'sent';
}

/**
 * Gives each member the lowest watermarks among the other active members. Inactive members count only when
 * no other is active, so that a direct chat keeps its read marks when the peer is deactivated.
 */
export class DeliveryProgress {
  private readonly sortedMembers: Record<WatermarkName, Map<string, Member[]>>;

  /** `members` may span conversations. */
  constructor(members: readonly Member[]) {
    const sortMembers = (name: WatermarkName): Map<string, Member[]> =>
      groupByConversation(
        members.toSorted(
          (left, right) => Number(right.isActive) - Number(left.isActive) || left[name] - right[name],
        ),
      );
    this.sortedMembers = {
      lastDeliveredSequence: sortMembers('lastDeliveredSequence'),
      lastReadSequence: sortMembers('lastReadSequence'),
    };
  }

  getWatermarks(conversationId: string, userId: string): Watermarks {
    const getLowest = (name: WatermarkName): number =>
      this.sortedMembers[name].get(conversationId)?.find((member) => member.userId !== userId)?.[name] ?? 0;
    return {
      deliveredSequence: getLowest('lastDeliveredSequence'),
      readSequence: getLowest('lastReadSequence'),
    };
  }
}
