import { TZDate } from '@date-fns/tz';
import type { MessageKind, SystemEvent } from '../../messages/messages.schemas.js';
import type { ArchiveAction, EntryDetails, StoredEntry } from '../entry.schemas.js';
import type { Discontinuity } from '../restores/restore.schemas.js';
import type { ExportHeader, FolderSource } from './export-source.js';

export const LOST_FILE_LABEL = 'File lost in a restore';

const KIND_LABELS: Record<MessageKind, string> = {
  text: 'Message',
  voice: 'Voice message',
  image: 'Photo',
  video: 'Video',
  document: 'Document',
  location: 'Location',
  system: 'System message',
};

const ACTION_LABELS: Record<Exclude<ArchiveAction, 'sent'>, string> = {
  edited: 'Edit',
  reaction_added: 'Reaction added',
  reaction_removed: 'Reaction removed',
  forwarded: 'Forwarded to another conversation',
  sent_by_mail: 'Sent by email',
  saved_to_drive: 'Saved to a drive',
  deletion_rejected: 'Deletion attempt refused',
};

/** "2027-01-08T09:14:03.120+01:00" */
export function formatZonedTime(timestamp: string, timeZone: string): string {
  return new TZDate(Date.parse(timestamp), timeZone).toISOString();
}

/** "2027-01-08 09:14:03 +01:00" */
export function formatReadableTime(timestamp: string, timeZone: string): string {
  return formatZonedTime(timestamp, timeZone).replace('T', ' ').replace(/\.\d+/, ' ');
}

export function formatPerson({ name, email }: { name: string; email: string }): string {
  return `${name} <${email}>`;
}

/** Turns "call_ended" into "Call ended" and "durationSeconds" into "Duration seconds". */
function formatIdentifier(identifier: string): string {
  const words = identifier.replaceAll(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Lists the parameters of any system event, so that a new type needs no change here. */
function describeParameters(event: SystemEvent): string[] {
  return Object.entries(event)
    .filter(([name, value]) => value !== false && name !== 'type' && !/Ids?$/.test(name))
    .map(([name, value]) => formatIdentifier(name) + (value === true ? '' : `: ${String(value)}`));
}

function describeDetails({
  emoji,
  location,
  systemEvent,
  people,
  destination,
  destinationId,
}: EntryDetails): (string | null | undefined)[] {
  return [
    emoji,
    location?.placeLabel,
    location && `Latitude ${location.lat}, longitude ${location.lng}`,
    ...(systemEvent ? describeParameters(systemEvent) : []),
    destination &&
      `To ${destination.targets.join(', ')} through ${destination.pluginName} (${destination.accountLabel})`,
    destinationId && `To conversation ${destinationId}`,
    people && `Members: ${people.map(formatPerson).join(', ')}`,
  ];
}

export function getEventLabel({ action, kind, details }: StoredEntry): string {
  if (action !== 'sent') {
    return ACTION_LABELS[action];
  }
  if (details.systemEvent) {
    return formatIdentifier(details.systemEvent.type);
  }
  return details.forwarded ? `${KIND_LABELS[kind]} (forwarded)` : KIND_LABELS[kind];
}

/** Returns the body, followed by what else the entry says apart from its file and previous text. */
export function getEntryText({ body, details }: StoredEntry): string {
  return [body, ...describeDetails(details)].filter(Boolean).join('\n');
}

function describeFilter({ filter, timeZone }: ExportHeader): string {
  const conditions = [
    filter.from && `from ${formatReadableTime(filter.from, timeZone)}`,
    filter.until && `before ${formatReadableTime(filter.until, timeZone)}`,
    filter.senderName && `sent by ${filter.senderName}`,
    filter.query && `matching "${filter.query}"`,
  ].filter(Boolean);
  return conditions.length > 0
    ? `Only entries ${conditions.join(', ')} are included.`
    : 'No filter was applied.';
}

export function describeMissingFolders({ missingFolderCount, lostFolderCount }: ExportHeader): string[] {
  return [
    missingFolderCount > 0 && `Folders removed from the archive: ${missingFolderCount}.`,
    lostFolderCount > 0 && `Folders lost in a restore from a backup: ${lostFolderCount}.`,
  ].flatMap((cause) => (cause ? `This export may be incomplete. ${cause}` : []));
}

export function describeDiscontinuity(discontinuity: Discontinuity, timeZone: string): string {
  const { from, until, lostEntryCount, unconfirmedEntryCount, lostFileCount } = discontinuity;
  const lastKeptEntry = `entry ${String(discontinuity.lastKeptEntryNumber)}`;
  return [
    `A backup was restored: everything from ${formatReadableTime(from, timeZone)} to ${formatReadableTime(until, timeZone)} was lost.`,
    lostEntryCount > 0 && `Signed entries lost after ${lastKeptEntry}: ${lostEntryCount}.`,
    unconfirmedEntryCount > 0 &&
      `Entries up to ${lastKeptEntry} that no checkpoint confirmed: ${unconfirmedEntryCount}.`,
    lostFileCount > 0 && `Files lost: ${lostFileCount}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the sentences that every format states about a folder. */
export function getFolderNotices(header: ExportHeader, { folder, integrity }: FolderSource): string[] {
  const formatTime = (timestamp: string): string => formatReadableTime(timestamp, header.timeZone);
  return [
    `Exported from the archive of ${header.organisation} by ${formatPerson(header.exportedBy)} at ${formatTime(header.exportedAt)}.`,
    `Times are in the time zone ${header.timeZone}.`,
    describeFilter(header),
    integrity.failedEntryNumber === null
      ? 'Integrity check passed.'
      : `Integrity check failed at entry ${integrity.failedEntryNumber}.`,
    ...describeMissingFolders(header),
    ...folder.gaps.map(({ from, until }) =>
      until === null
        ? `Archiving has been off since ${formatTime(from)}.`
        : `Archiving was off from ${formatTime(from)} to ${formatTime(until)}.`,
    ),
    ...folder.discontinuities.map((discontinuity) => describeDiscontinuity(discontinuity, header.timeZone)),
  ];
}
