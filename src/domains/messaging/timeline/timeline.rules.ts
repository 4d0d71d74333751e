import type { Message, MessagePage } from '@/infrastructure/api/api.generated';

import { mergeRevision } from '../revision.rules';

export const MAX_TIMELINE_MESSAGE_COUNT = 1000;

/** A contiguous window of one conversation's messages, ascending by sequence. */
export interface Timeline {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The cursor: the window reflects every change up to this revision, and possibly some later ones. */
  throughRevision: number;
}

export function createTimeline({ items, hasOlder, hasNewer, throughRevision }: MessagePage): Timeline {
  return { messages: items, hasOlder, hasNewer, throughRevision };
}

/** Returns the sequence before which older messages load, or -Infinity at the start of the history. */
export function getLowerBound({ messages, hasOlder }: Timeline): number {
  const firstMessage = messages.at(0);
  return hasOlder && firstMessage ? firstMessage.sequence : -Infinity;
}

/** Returns the sequence after which newer messages load, or Infinity at the end of the history. */
export function getUpperBound({ messages, hasNewer }: Timeline): number {
  const lastMessage = messages.at(-1);
  return hasNewer && lastMessage ? lastMessage.sequence : Infinity;
}

export function hasSequence(timeline: Timeline | undefined, sequence: number): boolean {
  return timeline?.messages.some((message) => message.sequence === sequence) ?? false;
}

function mergeRevisions(messages: Message[], changes: Message[]): Message[] {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const merged = messages.map((message) => {
    const updated = mergeRevision(message, changesById.get(message.id));
    return updated.quote ? mergeRevision(updated, changesById.get(updated.quote.id)) : updated;
  });
  return merged.every((message, index) => message === messages[index]) ? messages : merged;
}

function insertMissing(messages: Message[], candidates: Message[]): Message[] {
  const loadedIds = new Set(messages.map((message) => message.id));
  const missing = candidates.filter((candidate) => !loadedIds.has(candidate.id));
  if (missing.length === 0) return messages;
  return [...messages, ...missing].sort((first, second) => first.sequence - second.sequence);
}

export function keepNewest(timeline: Timeline, maxCount: number): Timeline {
  const excessCount = timeline.messages.length - maxCount;
  return excessCount > 0
    ? { ...timeline, messages: timeline.messages.slice(excessCount), hasOlder: true }
    : timeline;
}

function keepOldest(timeline: Timeline, maxCount: number): Timeline {
  if (timeline.messages.length <= maxCount) return timeline;
  return { ...timeline, messages: timeline.messages.slice(0, maxCount), hasNewer: true };
}

/** Every message that changed in the revisions (afterRevision, throughRevision], each once. */
export interface ChangeSet {
  messages: Message[];
  afterRevision: number;
  throughRevision: number;
}

/**
 * Applies `changes`. Only a set that continues from the cursor inserts messages and advances the cursor;
 * any other just updates the loaded messages, so that the window never has a hole.
 */
export function applyChanges(timeline: Timeline, changes: ChangeSet): Timeline {
  const cursor = timeline.throughRevision;
  if (changes.afterRevision > cursor || changes.throughRevision <= cursor) {
    const messages = mergeRevisions(timeline.messages, changes.messages);
    return messages === timeline.messages ? timeline : { ...timeline, messages };
  }

  const changesInWindow = changes.messages.filter(
    ({ sequence }) => sequence >= getLowerBound(timeline) && sequence <= getUpperBound(timeline),
  );
  const messages = mergeRevisions(insertMissing(timeline.messages, changesInWindow), changes.messages);
  return keepNewest(
    { ...timeline, messages, throughRevision: changes.throughRevision },
    MAX_TIMELINE_MESSAGE_COUNT,
  );
}

/**
 * Extends the window by a page that overlaps or adjoins it. The cursor becomes the older of the two
 * snapshots, so that the next catch-up brings both parts up to date.
 */
export function extendTimeline(timeline: Timeline, page: MessagePage): Timeline {
  const extended = {
    messages: mergeRevisions(insertMissing(timeline.messages, page.items), page.items),
    hasOlder: timeline.hasOlder && page.hasOlder,
    hasNewer: timeline.hasNewer && page.hasNewer,
    throughRevision: Math.min(timeline.throughRevision, page.throughRevision),
  };
  return getLowerBound(extended) < getLowerBound(timeline)
    ? keepOldest(extended, MAX_TIMELINE_MESSAGE_COUNT)
    : keepNewest(extended, MAX_TIMELINE_MESSAGE_COUNT);
}

/** Moves the window to `page`, keeping the loaded messages when the two overlap. */
export function moveTimeline(timeline: Timeline | undefined, page: MessagePage): Timeline {
  const pageIds = new Set(page.items.map((message) => message.id));
  return timeline?.messages.some((message) => pageIds.has(message.id))
    ? extendTimeline(timeline, page)
    : createTimeline(page);
}
