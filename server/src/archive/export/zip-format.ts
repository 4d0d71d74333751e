import { createHash, type Hash } from 'node:crypto';
import { getEntryFiles } from '../entry-file.js';
import type { Content, ExportFormat, ExportSource, FolderSource } from './export-source.js';
import {
  ATTACHMENTS_DIRECTORY,
  ENTRIES_FILE_NAME,
  MANIFEST_PATH,
  SIGNATURE_PATH,
  type Manifest,
} from './export.schemas.js';
import { getExportedFileName, getExportedFolderName } from './file-names.js';
import { renderTranscript } from './html-transcript.js';
import { createKeepAliveFile, createZipStream, ZIP_MIME, type ZipFile } from './zip-stream.js';

type ManifestFolder = Manifest['folders'][number];

async function* formatJsonLines(source: FolderSource): AsyncGenerator<string> {
  for await (const batch of source.readEntries()) {
    yield batch.map((entry) => `${JSON.stringify(entry)}\n`).join('');
  }
}

/** Yields the folder's files, and returns its manifest item. */
async function* listFolderFiles(
  source: ExportSource,
  folder: FolderSource,
  directory: string,
): AsyncGenerator<ZipFile, ManifestFolder> {
  yield { path: `${directory}/${ENTRIES_FILE_NAME}`, content: formatJsonLines(folder) };
  yield { path: `${directory}/transcript.html`, content: renderTranscript(source.header, folder) };
  const lostFileEntryNumbers: number[] = [];
  for await (const batch of folder.readEntriesWithFiles()) {
    for (const file of getEntryFiles(batch)) {
      if (folder.isFileLost(file)) {
        lostFileEntryNumbers.push(file.entryNumber);
      } else {
        const path = `${directory}/${ATTACHMENTS_DIRECTORY}/${getExportedFileName(file)}`;
        yield { path, content: source.readFile(file), skipsCompression: true };
      }
    }
  }
  const { id, conversationId, type, name, gaps, discontinuities } = folder.folder;
  const { entryCount: exportedEntryCount, integrity, headHash } = folder;
  return {
    id,
    conversationId,
    type,
    name,
    gaps,
    discontinuities,
    lostFileEntryNumbers,
    directory,
    exportedEntryCount,
    integrity,
    headHash,
  };
}

/** Yields every file that the manifest lists, and adds the folders to `manifest`. */
async function* listContentFiles(source: ExportSource, manifest: Manifest): AsyncGenerator<ZipFile> {
  const folders = yield* source.openFolders(createKeepAliveFile);
  for (const [index, folder] of folders.entries()) {
    manifest.folders.push(yield* listFolderFiles(source, folder, getExportedFolderName(folder, index)));
  }
}

async function* hashContent(content: Content, hash: Hash): AsyncGenerator<string | Uint8Array> {
  for await (const chunk of content) {
    hash.update(chunk);
    yield chunk;
  }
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
  for await (const file of listContentFiles(source, manifest)) {
    const hash = createHash('sha256');
    yield { ...file, content: hashContent(file.content, hash) };
    manifest.files.push({ path: file.path, sha256: hash.digest('hex') });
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
