import type { LockedConversation, MessageChange } from '../../conversation-store/locked-conversation.js';
import type { StoredMessage } from '../../conversation-store/stored-message.js';
import type { Reaction, SystemEvent } from '../../messages/messages.schemas.js';
import { hasReaction } from '../../messages/reactions.js';
import type { ArchiveAction, EntryDetails } from '../entry.schemas.js';

/**
 * What happened to a message, before it has a position in the chain. Only a send or an edit copies text, so
 * reacting to a message from before archiving began does not disclose it.
 */
export interface EntryDraft {
  action: ArchiveAction;
  actorId: string;
  message: StoredMessage;
  body?: string | null;
  attachmentKey?: string;
  details?: EntryDetails;
  /** Become `details.people`. */
  namedUserIds?: string[];
}

function getNamedUserIds(event: SystemEvent, conversation: LockedConversation): string[] | undefined {
  if (event.type === 'archiving_enabled') {
    return conversation.members.map((member) => member.userId);
  }
  if ('userIds' in event) {
    return event.userIds;
  }
  return 'userId' in event ? [event.userId] : undefined;
}

function draftSend(message: StoredMessage, conversation: LockedConversation): EntryDraft {
  const { attachment: file, lat, lng, placeLabel, systemEvent } = message;
  return {
    action: 'sent',
    actorId: message.senderId,
    message,
    body: message.body,
    attachmentKey: file?.storageKey,
    details: {
      attachment: file
        ? {
            id: file.id,
            fileName: file.fileName,
            mime: file.mime,
            sizeBytes: file.sizeBytes,
            sha256: file.sha256,
          }
        : undefined,
      location: lat !== null && lng !== null ? { lat, lng, placeLabel } : undefined,
      replyToId: message.replyToId ?? undefined,
      forwarded: message.forwarded || undefined,
      systemEvent: systemEvent ?? undefined,
    },
    namedUserIds: systemEvent ? getNamedUserIds(systemEvent, conversation) : undefined,
  };
}

/** Returns a draft for each reaction that is in `reactions` but not in `otherReactions`. */
function draftReactions(
  action: ArchiveAction,
  message: StoredMessage,
  reactions: Reaction[],
  otherReactions: Reaction[],
): EntryDraft[] {
  return reactions.flatMap(({ emoji, userIds }) =>
    userIds
      .filter((userId) => !hasReaction(otherReactions, userId, emoji))
      .map((actorId) => ({ action, actorId, message, details: { emoji } })),
  );
}

function draftChange({ message, previous }: MessageChange, conversation: LockedConversation): EntryDraft[] {
  if (!previous) {
    return [draftSend(message, conversation)];
  }
  const reactionDrafts = [
    ...draftReactions('reaction_added', message, message.reactions, previous.reactions),
    ...draftReactions('reaction_removed', message, previous.reactions, message.reactions),
  ];
  if (reactionDrafts.length > 0) {
    return reactionDrafts;
  }
  const details = { previousBody: previous.body ?? '' };
  return [{ action: 'edited', actorId: message.senderId, message, body: message.body, details }];
}

/** Returns what the archive records of the changes to `conversation` in this transaction. */
export function draftEntries(conversation: LockedConversation): EntryDraft[] {
  return [
    ...conversation.messageChanges.flatMap((change) => draftChange(change, conversation)),
    ...conversation.archivedActions,
  ];
}
