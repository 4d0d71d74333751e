import type { Message } from '@/infrastructure/api/api.generated';

import type { MessageEdit, MessagingState } from './messaging.store';

export function getServerTimeMs({ serverClockOffsetMs }: MessagingState): number {
  return Date.now() + serverClockOffsetMs;
}

/** Returns the latest confirmed version of `message`, or `message` itself when its timeline lacks that revision. */
export function getStoredMessage({ timelines }: MessagingState, message: Message): Message {
  const storedMessage = timelines[message.conversationId]?.messages.findLast(({ id }) => id === message.id);
  return storedMessage !== undefined && storedMessage.revision >= message.revision ? storedMessage : message;
}

export function isMessageDeleted(state: MessagingState, message: Message): boolean {
  return getStoredMessage(state, message).deletedAt !== null;
}

/** The deletion of its message ends an edit. */
export function getOpenEdit(state: MessagingState, conversationId: string): MessageEdit | null {
  const edit = state.openEdits[conversationId];
  return edit === undefined || isMessageDeleted(state, edit.message) ? null : edit;
}
