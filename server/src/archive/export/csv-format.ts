import { stringify, type Options } from 'csv-stringify/sync';
import type { StoredEntry } from '../entry.schemas.js';
import type { ExportFormat, ExportSource } from './export-source.js';
import { formatZonedTime, getEntryText, getEventLabel, getFolderNotices } from './export-text.js';

const COLUMNS = [
  'Folder',
  'Entry',
  'Time',
  'Sender',
  'Email',
  'Event',
  'Text',
  'Previous text',
  'File',
  'File SHA-256',
  'Message ID',
  'Reply to message ID',
  'Hash',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Quoting every text keeps a spreadsheet that splits at semicolons from finding a formula inside one. */
const CSV_OPTIONS: Options = {
  columns: COLUMNS,
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

function toRow(entry: StoredEntry, folderName: string, timeZone: string): Row {
  return {
    Folder: folderName,
    Entry: entry.entryNumber,
    Time: formatZonedTime(entry.recordedAt, timeZone),
    Sender: entry.senderName,
    Email: entry.senderEmail,
    Event: getEventLabel(entry),
    Text: getEntryText(entry),
    'Previous text': entry.details.previousBody,
    File: entry.details.attachment?.fileName,
    'File SHA-256': entry.details.attachment?.sha256,
    'Message ID': entry.messageId,
    'Reply to message ID': entry.details.replyToId,
    Hash: entry.hash,
  };
}

function formatNotices(notices: string[], folderName?: string): string {
  const rows = notices.map((notice): Row => ({ Folder: folderName, Event: 'Notice', Text: notice }));
  return stringify(rows, CSV_OPTIONS);
}

/** The notices follow a folder's entries as rows, so the file stays one table with one header. */
async function* createCsv(exportSource: ExportSource): AsyncGenerator<string> {
  const { header } = exportSource;
  yield stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  const folders = yield* exportSource.openFolders((notice) => formatNotices([notice]));
  for (const source of folders) {
    const { name } = source.folder;
    for await (const batch of source.readEntries()) {
      yield stringify(
        batch.map((entry) => toRow(entry, name, header.timeZone)),
        CSV_OPTIONS,
      );
    }
    yield formatNotices(getFolderNotices(header, source), name);
  }
}

export const csvFormat: ExportFormat = {
  passCount: 1,
  includesFiles: false,
  getFileType: () => ({ extension: 'csv', mime: 'text/csv' }),
  createContent: createCsv,
};
