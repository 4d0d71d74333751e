import { createHash, verify, type KeyObject } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';
import { Reader, ZipReader, type FileEntry } from '@zip.js/zip.js';
import split from 'split2';
import { OperatorError } from '../../errors/operator-error.js';
import { getEntryFiles } from '../entry-file.js';
import type { StoredEntry } from '../entry.schemas.js';
import type { Gap } from '../folder.schemas.js';
import { createEmptyHead, type ChainHead } from '../integrity/entry-hash.js';
import { findLinkFailure } from '../integrity/verify-chain.js';
import {
  ATTACHMENTS_DIRECTORY,
  ENTRIES_FILE_NAME,
  MANIFEST_PATH,
  manifestSchema,
  SIGNATURE_PATH,
  type Manifest,
} from './export.schemas.js';
import { getExportedFileName } from './file-names.js';

type ZipFiles = ReadonlyMap<string, FileEntry>;

/** Gives zip.js random access to a file of any size. */
class FileHandleReader extends Reader<FileHandle> {
  constructor(private readonly file: FileHandle) {
    super();
  }

  override async init(): Promise<void> {
    await super.init();
    this.size = (await this.file.stat()).size;
  }

  override async readUint8Array(index: number, length: number): Promise<Uint8Array> {
    const { buffer, bytesRead } = await this.file.read(new Uint8Array(length), 0, length, index);
    return buffer.subarray(0, bytesRead);
  }
}

export function isFiltered({ filter }: Manifest): boolean {
  return Object.values(filter).some(Boolean);
}

function getFile(files: ZipFiles, path: string): FileEntry {
  const file = files.get(path);
  if (!file) {
    throw new OperatorError(`${path} is missing.`);
  }
  return file;
}

async function readSignedManifest(files: ZipFiles, publicKey: KeyObject): Promise<Manifest> {
  const manifestBytes = Buffer.from(await getFile(files, MANIFEST_PATH).arrayBuffer());
  const signature = Buffer.from(await getFile(files, SIGNATURE_PATH).arrayBuffer());
  if (!verify(null, manifestBytes, publicKey, signature)) {
    throw new OperatorError(`${MANIFEST_PATH} was changed, or was signed with another key.`);
  }
  return manifestSchema.parse(JSON.parse(manifestBytes.toString()));
}

async function verifyFileHashes(files: ZipFiles, hashesByPath: ReadonlyMap<string, string>): Promise<void> {
  for (const path of files.keys()) {
    if (!hashesByPath.has(path) && path !== MANIFEST_PATH && path !== SIGNATURE_PATH) {
      throw new OperatorError(`${path} is not in the manifest.`);
    }
  }
  for (const [path, expectedHash] of hashesByPath) {
    const hash = createHash('sha256');
    for await (const chunk of getFile(files, path).createReadable()) {
      hash.update(chunk);
    }
    if (hash.digest('hex') !== expectedHash) {
      throw new OperatorError(`${path} was changed.`);
    }
  }
}

/** `readline` would also split at U+2028, which a message can contain. */
function readEntries(file: FileEntry): AsyncIterable<StoredEntry> {
  return Readable.from(file.createReadable()).compose<Readable>(split(JSON.parse));
}

/** Where a filter skipped entries, the one before `entry` is known only by `previousHash`. */
function getClaimedPredecessor({ folderId, entryNumber, previousHash }: StoredEntry): ChainHead {
  return { folderId, entryNumber: entryNumber - 1, hash: previousHash };
}

/** Entry 1 states the first period without archiving, and each later one lasts until the next entry. */
function updateGaps(gaps: Gap[], { entryNumber, recordedAt, details }: StoredEntry): void {
  const lastGap = gaps.at(-1);
  if (lastGap) {
    lastGap.until ??= recordedAt;
  }
  if (entryNumber === 1 && details.offSince) {
    gaps.push({ from: details.offSince, until: recordedAt });
  }
  if (details.systemEvent?.type === 'archiving_disabled') {
    gaps.push({ from: recordedAt, until: null });
  }
}

async function verifyFolder(
  folder: Manifest['folders'][number],
  entriesFile: FileEntry,
  hashesByPath: ReadonlyMap<string, string>,
  allowsSkips: boolean,
): Promise<void> {
  const createIntegrityError = (entryNumber: number): OperatorError =>
    new OperatorError(`${folder.name}: Integrity check failed at entry ${entryNumber}.`);
  if (folder.integrity.failedEntryNumber !== null) {
    throw createIntegrityError(folder.integrity.failedEntryNumber);
  }
  const lostFileEntryNumbers = new Set(folder.lostFileEntryNumbers);
  const gaps: Gap[] = [];
  let entryCount = 0;
  let head = createEmptyHead(folder.id);
  for await (const entry of readEntries(entriesFile)) {
    const followsSkip = allowsSkips && entry.entryNumber > head.entryNumber + 1;
    const linkFailure = findLinkFailure(followsSkip ? getClaimedPredecessor(entry) : head, entry);
    const changedFile = getEntryFiles([entry]).find(
      (file) =>
        !lostFileEntryNumbers.has(file.entryNumber) &&
        hashesByPath.get(`${folder.directory}/${ATTACHMENTS_DIRECTORY}/${getExportedFileName(file)}`) !==
          file.sha256,
    );
    const failedEntryNumber = (linkFailure ?? changedFile)?.entryNumber;
    if (failedEntryNumber !== undefined) {
      throw createIntegrityError(failedEntryNumber);
    }
    updateGaps(gaps, entry);
    head = entry;
    entryCount += 1;
  }
  if (entryCount !== folder.exportedEntryCount) {
    throw new OperatorError(
      `${folder.name}: has ${entryCount} of ${folder.exportedEntryCount} exported entries.`,
    );
  }
  if (!allowsSkips && head.hash !== folder.headHash) {
    throw new OperatorError(`${folder.name}: the last entry is not the one that the server checked.`);
  }
  if (!allowsSkips && !isDeepStrictEqual(gaps, folder.gaps)) {
    throw new OperatorError(
      `${folder.name}: the periods without archiving differ from what the entries show.`,
    );
  }
}

/** Verifies a `zip` export with nothing but the public key. Throws at the first difference. */
export async function verifyExport(zipPath: string, publicKey: KeyObject): Promise<Manifest> {
  const zipFile = await open(zipPath);
  try {
    // "strict" refuses a ZIP that another tool would read differently, such as one with a duplicate name.
    const zipEntries = await new ZipReader(new FileHandleReader(zipFile), {
      strictness: 'strict',
    }).getEntries();
    const files = new Map(
      zipEntries.filter((entry) => !entry.directory).map((file) => [file.filename, file]),
    );
    const manifest = await readSignedManifest(files, publicKey);
    const hashesByPath = new Map(manifest.files.map(({ path, sha256 }) => [path, sha256]));
    await verifyFileHashes(files, hashesByPath);
    for (const folder of manifest.folders) {
      const entriesFile = getFile(files, `${folder.directory}/${ENTRIES_FILE_NAME}`);
      await verifyFolder(folder, entriesFile, hashesByPath, isFiltered(manifest));
    }
    return manifest;
  } finally {
    await zipFile.close();
  }
}
