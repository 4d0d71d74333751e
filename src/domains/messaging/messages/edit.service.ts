import type { Message } from '@/infrastructure/api/api.generated';

import { trimBody } from '../mention.rules';
import { canEditMessage } from '../message.rules';
import { getOpenEdit, getServerTimeMs, getStoredMessage } from '../messaging.selectors';
import type { MessageEdit, MessagingStore } from '../messaging.store';
import { omitKeys } from '../record.utils';
import type { MessageService } from './message.service';
import { applyMessageChange } from './message-change.rules';

/** Keeps the text of an edit in the store, so that it survives leaving the conversation and a failed request. */
export class EditService {
  constructor(
    private readonly store: MessagingStore,
    private readonly messages: MessageService,
    private readonly userId: string,
  ) {}

  /** Returns the user's latest editable message, or undefined when a newer one may be unsent or not loaded. */
  findEditableMessage(conversationId: string): Message | undefined {
    const state = this.store.getState();
    const timeline = state.timelines[conversationId];
    const hasOutboxEntry = state.outbox.some((entry) => entry.conversationId === conversationId);
    if (timeline === undefined || timeline.hasNewer || hasOutboxEntry) return undefined;
    return timeline.messages.findLast((message) =>
      canEditMessage(message, this.userId, getServerTimeMs(state)),
    );
  }

  /** Starts with the text of a failed edit of `message`, if there is one. */
  startEdit(message: Message): void {
    const failedEdit = this.getFailedEdits(message).find((edit) => edit.message.id === message.id);
    const optimisticMessage = this.getOptimisticMessage(message);
    const { body, mentions } = failedEdit ?? optimisticMessage;
    this.setFailedEdit(message, null);
    this.setOpenEdit({ message: optimisticMessage, body: body ?? '', mentions });
  }

  setOpenEdit(edit: MessageEdit): void {
    this.store.setState(({ openEdits }) => ({
      openEdits: { ...openEdits, [edit.message.conversationId]: edit },
    }));
  }

  closeEdit(conversationId: string): void {
    this.store.setState(({ openEdits }) => ({ openEdits: omitKeys(openEdits, conversationId) }));
  }

  /** Closes `edit` at once. A failure reopens it, unless the user has since typed, or opened or saved another edit. */
  async saveEdit(edit: MessageEdit): Promise<void> {
    const { message } = edit;
    const { conversationId } = message;
    const { body, mentions } = trimBody(edit);
    this.closeEdit(conversationId);
    this.setFailedEdit(message, null);
    const requestState = this.store.getState();
    if (body === this.getOptimisticMessage(message).body) return;

    try {
      await this.messages.editMessage(message.id, body, mentions);
      this.setFailedEdit(message, null);
    } catch (error) {
      if (this.hasPendingEdit(message)) throw error;
      this.setFailedEdit(message, edit);
      const state = this.store.getState();
      const isDraftUnchanged =
        state.drafts[conversationId]?.body === requestState.drafts[conversationId]?.body;
      if (isDraftUnchanged && getOpenEdit(state, conversationId) === null) this.startEdit(message);
      throw error;
    }
  }

  private hasPendingEdit({ id }: Message): boolean {
    return this.messages.pendingChanges
      .getState()
      .some((change) => change.type === 'edit' && change.messageId === id);
  }

  private getOptimisticMessage(message: Message): Message {
    const storedMessage = getStoredMessage(this.store.getState(), message);
    return this.messages.pendingChanges.getState().reduce(applyMessageChange, storedMessage);
  }

  private getFailedEdits({ conversationId }: Message): MessageEdit[] {
    return this.store.getState().failedEdits[conversationId] ?? [];
  }

  private setFailedEdit(message: Message, edit: MessageEdit | null): void {
    const edits = this.getFailedEdits(message)
      .filter((failedEdit) => failedEdit.message.id !== message.id)
      .concat(edit ?? []);
    this.store.setState(({ failedEdits }) => ({
      failedEdits: { ...failedEdits, [message.conversationId]: edits },
    }));
  }
}
