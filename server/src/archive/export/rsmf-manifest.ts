import { getEntryFiles } from '../entry-file.js';
import type { Person, StoredEntry } from '../entry.schemas.js';
import type { ExportHeader, FolderSource } from './export-source.js';
import {
  formatZonedTime,
  getEntryText,
  getEventLabel,
  getFolderNotices,
  LOST_FILE_LABEL,
} from './export-text.js';
import { getExportedFileName } from './file-names.js';

const RSMF_VERSION = '2.0.0';

interface CustomField {
  name: string;
  value: string;
}

interface RsmfEvent {
  id: string;
  type: 'message' | 'disclaimer' | 'join' | 'leave' | 'history';
  conversation: string;
  participant: string;
  timestamp: string;
  body: string;
  parent?: string;
  attachments: { id: string; display: string; size: number }[];
  edits: { participant: string; timestamp: string; previous: string; new: string }[];
  reactions: { value: string; count: number; participants: string[] }[];
  custom: CustomField[];
}

export interface RsmfManifest {
  version: string;
  eventcollectionid: string;
  participants: { id: string; display: string; email: string }[];
  conversations: {
    id: string;
    display: string;
    platform: string;
    type: 'direct' | 'channel';
    participants: string[];
    custodian?: string;
    custom: CustomField[];
  }[];
  events: RsmfEvent[];
}

/** A join or leave event names one participant, so adding several at once is a history event. */
function classifyEntry({ action, senderId, details }: StoredEntry): Pick<RsmfEvent, 'type' | 'participant'> {
  const { systemEvent, people = [] } = details;
  const affectedId = people[0]?.id ?? senderId;
  switch (systemEvent?.type) {
    case undefined:
      return { type: action === 'sent' ? 'message' : 'history', participant: senderId };
    case 'archiving_enabled':
    case 'archiving_disabled':
      return { type: 'disclaimer', participant: senderId };
    case 'member_left':
    case 'member_removed':
      return { type: 'leave', participant: affectedId };
    default:
      return systemEvent?.type === 'members_added' && people.length === 1
        ? { type: 'join', participant: affectedId }
        : { type: 'history', participant: senderId };
  }
}

function toEvent(entry: StoredEntry, source: FolderSource, timeZone: string): RsmfEvent {
  const { type, participant } = classifyEntry(entry);
  const label = getEventLabel(entry);
  const text = getEntryText(entry);
  const files = getEntryFiles([entry]);
  const lostFiles = files.filter((file) => source.isFileLost(file));
  const includedFiles = files.filter((file) => !lostFiles.includes(file));
  return {
    id: String(entry.entryNumber),
    type,
    conversation: entry.folderId,
    participant,
    timestamp: formatZonedTime(entry.recordedAt, timeZone),
    body: type === 'message' ? text : `${label}\n${text}`.trimEnd(),
    attachments: includedFiles.map((file) => ({
      id: getExportedFileName(file),
      display: file.fileName,
      size: file.sizeBytes,
    })),
    edits: [],
    reactions: [],
    custom: [
      { name: 'Event', value: label },
      { name: 'Author', value: entry.senderName },
      { name: 'Hash', value: entry.hash },
      ...lostFiles.map(({ fileName }) => ({ name: LOST_FILE_LABEL, value: fileName })),
    ],
  };
}

function applyReaction(message: RsmfEvent, emoji: string, { action, senderId }: StoredEntry): void {
  const current = message.reactions.find(({ value }) => value === emoji);
  const otherIds = current?.participants.filter((id) => id !== senderId) ?? [];
  const participants = action === 'reaction_added' ? [...otherIds, senderId] : otherIds;
  message.reactions = message.reactions.filter((reaction) => reaction !== current);
  if (participants.length > 0) {
    message.reactions.push({ value: emoji, count: participants.length, participants });
  }
}

/** Each entry is one event. An edit or reaction also shows on its message, if that is in the same file. */
function toEvents(entries: StoredEntry[], source: FolderSource, timeZone: string): RsmfEvent[] {
  const messageEvents = new Map<string, RsmfEvent>();
  return entries.map((entry) => {
    const { replyToId, previousBody, emoji } = entry.details;
    const event = toEvent(entry, source, timeZone);
    const target = messageEvents.get(replyToId ?? entry.messageId);
    event.parent = target?.id;
    if (entry.action === 'sent') {
      messageEvents.set(entry.messageId, event);
    }
    if (previousBody !== undefined) {
      const edited = target ?? event;
      edited.body = entry.body ?? '';
      edited.edits.push({
        participant: entry.senderId,
        timestamp: event.timestamp,
        previous: previousBody,
        new: edited.body,
      });
    }
    if (target && emoji !== undefined) {
      applyReaction(target, emoji, entry);
    }
    return event;
  });
}

/** A name that an entry recorded replaces the account's current one. */
function collectPeople(members: Person[], entries: StoredEntry[]): Person[] {
  const recordedPeople = entries.flatMap(
    ({ senderId, senderName, senderEmail, details: { people = [] } }) => [
      { id: senderId, name: senderName, email: senderEmail },
      ...people,
    ],
  );
  return [...new Map([...members, ...recordedPeople].map((person) => [person.id, person])).values()];
}

export function createRsmfManifest(
  header: ExportHeader,
  source: FolderSource,
  entries: StoredEntry[],
): RsmfManifest {
  const { folder } = source;
  const people = collectPeople(source.members, entries);
  return {
    version: RSMF_VERSION,
    eventcollectionid: folder.id,
    participants: people.map(({ id, name, email }) => ({ id, display: name, email })),
    conversations: [
      {
        id: folder.id,
        display: folder.name,
        platform: 'Sotto',
        type: folder.type === 'direct' ? 'direct' : 'channel',
        participants: people.map((person) => person.id),
        custodian: header.scope.type === 'participant' ? header.scope.id : undefined,
        custom: getFolderNotices(header, source).map((value, index) => ({
          name: `Notice ${index + 1}`,
          value,
        })),
      },
    ],
    events: toEvents(entries, source, header.timeZone),
  };
}
