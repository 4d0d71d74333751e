import type { MessagePage } from '../../../src/messages/message-history.schemas.js';
import type { Message } from '../../../src/messages/messages.schemas.js';

/** One client's copy of a conversation. */
export class ConversationReplica {
  /** Every revision up to this one has been applied. */
  cursor = 0;
  /** Keyed by id, so a message that was published but never committed stays visible to the assertions. */
  private readonly sequencesById = new Map<string, number>();
  private readonly revisionsAfterGap = new Set<number>();

  applyMessage({ id, sequence, revision }: Message) {
    this.sequencesById.set(id, sequence);
    if (revision > this.cursor) {
      this.revisionsAfterGap.add(revision);
    }
    while (this.revisionsAfterGap.delete(this.cursor + 1)) {
      this.cursor += 1;
    }
  }

  applyPage({ items, throughRevision }: MessagePage) {
    items.forEach((message) => this.applyMessage(message));
    this.cursor = Math.max(this.cursor, throughRevision);
  }

  getOrderedMessageIds() {
    return [...this.sequencesById].sort(([, left], [, right]) => left - right).map(([id]) => id);
  }
}
