import MailComposer from 'nodemailer/lib/mail-composer';
import type { SelectionSize } from '../entries.repository.js';
import { getEntryFiles } from '../entry-file.js';
import type { StoredEntry } from '../entry.schemas.js';
import type { ExportFormat, ExportSource, FolderSource } from './export-source.js';
import { getFolderNotices } from './export-text.js';
import { getExportedFileName, getExportedFolderName } from './file-names.js';
import { createRsmfManifest, type RsmfManifest } from './rsmf-manifest.js';
import { createKeepAliveFile, createZipStream, ZIP_MIME, type ZipFile } from './zip-stream.js';

/** Relativity's recommended limit for one file. */
const MAX_EVENT_COUNT = 10_000;

function fitsOneFile(folders: SelectionSize[]): boolean {
  return folders.length === 1 && folders.every(({ entryCount }) => entryCount <= MAX_EVENT_COUNT);
}

/** Yields at least one part, so that a folder without a matching entry still states its notices. */
async function* splitIntoParts(
  batches: AsyncIterable<StoredEntry[]>,
  maxEventCount: number,
): AsyncGenerator<StoredEntry[]> {
  const pending: StoredEntry[] = [];
  for await (const batch of batches) {
    pending.push(...batch);
    while (pending.length > maxEventCount) {
      yield pending.splice(0, maxEventCount);
    }
  }
  yield pending;
}

/** Nodemailer omits a header whose value is empty. */
function getHeaders(
  manifest: RsmfManifest,
  { header }: ExportSource,
  fileCount: number,
): Record<string, string> {
  return {
    'X-RSMF-Version': manifest.version,
    'X-RSMF-Generator': 'Sotto',
    'X-RSMF-Application': 'Sotto',
    'X-RSMF-EventCollectionID': manifest.eventcollectionid,
    'X-RSMF-EventCount': String(manifest.events.length),
    'X-RSMF-AttachmentCount': String(fileCount),
    'X-RSMF-BeginDate': manifest.events.at(0)?.timestamp ?? '',
    'X-RSMF-EndDate': manifest.events.at(-1)?.timestamp ?? '',
    'X-RSMF-Custodian': header.scope.type === 'participant' ? header.scope.name : '',
    'X-RSMF-Participants': manifest.participants.map(({ display }) => display).join(', '),
  };
}

/** Review tools index the message's text part, so it repeats the events. */
function formatEvents({ participants, events }: RsmfManifest): string[] {
  const names = new Map(participants.map(({ id, display }) => [id, display]));
  return events.map(({ participant, timestamp, body, attachments }) =>
    [names.get(participant), timestamp, body, ...attachments.map(({ display }) => display)].join('\n'),
  );
}

async function* createMessage(
  source: ExportSource,
  folder: FolderSource,
  entries: StoredEntry[],
): AsyncGenerator<Buffer> {
  const { header } = source;
  const manifest = createRsmfManifest(header, folder, entries);
  const files = getEntryFiles(entries).filter((file) => !folder.isFileLost(file));
  const headers = getHeaders(manifest, source, files.length);
  const zip = createZipStream([
    { path: 'rsmf_manifest.json', content: [JSON.stringify(manifest)] },
    ...files.map((file) => ({
      path: getExportedFileName(file),
      content: source.readFile(file),
      skipsCompression: true,
    })),
  ]);
  const message = new MailComposer({
    from: { name: header.exportedBy.name, address: header.exportedBy.email },
    to: manifest.participants.map(({ display, email }) => ({ name: display, address: email })),
    subject: folder.folder.name,
    date: new Date(header.exportedAt),
    headers,
    // Nodemailer would write "X-Rsmf-Version".
    normalizeHeaderKey: (key) =>
      Object.keys(headers).find((name) => name.toLowerCase() === key.toLowerCase()) ?? key,
    text: [getFolderNotices(header, folder).join('\n'), ...formatEvents(manifest)].join('\n\n'),
    textEncoding: 'base64',
    newline: 'windows',
    attachments: [{ filename: 'rsmf.zip', contentType: ZIP_MIME, content: zip }],
  });
  try {
    yield* message.compile().createReadStream();
  } finally {
    zip.destroy();
  }
}

async function* listMessages(source: ExportSource): AsyncGenerator<ZipFile> {
  const folders = yield* source.openFolders(createKeepAliveFile);
  for (const [index, folder] of folders.entries()) {
    let partNumber = 0;
    for await (const entries of splitIntoParts(folder.readEntries(), MAX_EVENT_COUNT)) {
      partNumber += 1;
      const path = `${getExportedFolderName(folder, index)}-${partNumber}.rsmf`;
      yield { path, content: createMessage(source, folder, entries) };
    }
  }
}

/** Entries that arrive during the check stay in this file, even if they exceed MAX_EVENT_COUNT. */
async function* createSingleMessage(source: ExportSource): AsyncGenerator<string | Uint8Array> {
  const folders = yield* source.openFolders((notice) => `X-Sotto-Progress: ${notice}\r\n`);
  for (const folder of folders) {
    for await (const entries of splitIntoParts(folder.readEntries(), Infinity)) {
      yield* createMessage(source, folder, entries);
    }
  }
}

/** One RSMF file, or a ZIP with one for each folder and every 10,000 events. */
export const rsmfFormat: ExportFormat = {
  passCount: 1,
  includesFiles: true,
  getFileType: (folders) =>
    fitsOneFile(folders)
      ? { extension: 'rsmf', mime: 'message/rfc822' }
      : { extension: 'rsmf.zip', mime: ZIP_MIME },
  createContent: (source) =>
    fitsOneFile(source.sizes) ? createSingleMessage(source) : createZipStream(listMessages(source)),
};
