import { createHash, type Hash } from 'node:crypto';
import { getEntryFiles } from '../entry-file.js';
import { type Content, type ExportFormat, type ExportSource, type FolderSource } from './export-source.js';
import {
  ATTACHMENTS_DIRECTORY,
  ENTRIES_FILE_NAME,
  MANIFEST_PATH,
  SIGNATURE_PATH,
  type Manifest,
} from './export.schemas.js';
import { getExportedFileName, getExportedFolderName } from './file-names.js';
import { renderTranscript } from './html-transcript.js';
import { createZipStream, ZIP_MIME, type ZipFile } from './zip-stream.js';

async function* formatJsonLines(source: FolderSource): AsyncGenerator<string> {
  for await (const batch of source.readEntries()) {
    yield batch.map((entry) => `${JSON.stringify(entry)}\n`).join('');
  }
}

async function* listFolderFiles(source: ExportSource, folder: FolderSource): AsyncGenerator<ZipFile> {
  yield { path: ENTRIES_FILE_NAME, content: formatJsonLines(folder) };
  yield { path: 'transcript.html', content: renderTranscript(source.header, folder) };
  for await (const batch of folder.readEntriesWithFiles()) {
    for (const file of getEntryFiles(batch)) {
      const path = `${ATTACHMENTS_DIRECTORY}/${getExportedFileName(file)}`;
      yield { path, content: source.readFile(file), isStored: true };
    }
  }
}

async function* hashContent(content: Content, hash: Hash): AsyncGenerator<string | Uint8Array> {
  for await (const chunk of content) {
    hash.update(chunk);
    yield chunk;
  }
}

function describeFolder(source: FolderSource, directory: string): Manifest['folders'][number] {
  const { id, conversationId, type, name, gaps } = source.folder;
  const { entryCount: exportedEntryCount, integrity, headHash } = source;
  return { id, conversationId, type, name, gaps, directory, exportedEntryCount, integrity, headHash };
}

/** The manifest comes last, because it lists the hash of every other file. */
async function* listFiles(source: ExportSource): AsyncGenerator<ZipFile> {
  const manifest: Manifest = {
    format: 'sotto-archive-export',
    version: 1,
    ...source.header,
    folders: [],
    files: [],
  };
  for (const [index, folder] of source.folders.entries()) {
    const directory = getExportedFolderName(folder, index);
    manifest.folders.push(describeFolder(folder, directory));
    for await (const file of listFolderFiles(source, folder)) {
      const path = `${directory}/${file.path}`;
      const hash = createHash('sha256');
      yield { ...file, path, content: hashContent(file.content, hash) };
      manifest.files.push({ path, sha256: hash.digest('hex') });
    }
  }
  const manifestBytes = Buffer.from(JSON.stringify(manifest, null, 2));
  yield { path: MANIFEST_PATH, content: [manifestBytes] };
  yield { path: SIGNATURE_PATH, content: [source.signBytes(manifestBytes)] };
}

export const zipFormat: ExportFormat = {
  passCount: 2,
  includesFiles: true,
  getFileType: () => ({ extension: 'zip', mime: ZIP_MIME }),
  createContent: (source) => createZipStream(listFiles(source)),
};
