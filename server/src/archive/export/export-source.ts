import type { SelectionSize } from '../entries.repository.js';
import type { EntryFile } from '../entry-file.js';
import type { Person, StoredEntry } from '../entry.schemas.js';
import type { Folder } from '../folder.schemas.js';
import type { IntegrityResult } from '../integrity/integrity.schemas.js';
import type { Manifest } from './export.schemas.js';

export type Content = AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;

/** The selected entries of one folder. Each read returns the same ones, however the folder grows meanwhile. */
export interface FolderSource extends SelectionSize {
  folder: Folder;
  members: Person[];
  integrity: IntegrityResult;
  headHash: string;
  readEntries(): AsyncIterable<StoredEntry[]>;
  readEntriesWithFiles(): AsyncIterable<StoredEntry[]>;
  /** True for a file that a restore lost, which the export names but cannot contain. */
  isFileLost(file: EntryFile): boolean;
}

export type ExportHeader = Omit<Manifest, 'format' | 'version' | 'folders' | 'files'>;

/** What a format needs, so that it depends on no service. */
export interface ExportSource {
  header: ExportHeader;
  /** The size of each folder's selection, measured before the check. */
  sizes: SelectionSize[];
  /** Checks the folders and returns them. A long check yields keep-alives, which a format writes at once. */
  openFolders<KeepAlive>(
    createKeepAlive: (notice: string, noticeNumber: number) => KeepAlive,
  ): AsyncGenerator<KeepAlive, FolderSource[]>;
  readFile(file: EntryFile): AsyncIterable<Buffer>;
  signBytes(bytes: Buffer): Buffer;
}

interface FileType {
  extension: string;
  mime: string;
}

export interface ExportFormat {
  /** How often `createContent` calls `readEntries` of each folder. */
  passCount: number;
  includesFiles: boolean;
  getFileType(folders: SelectionSize[]): FileType;
  createContent(source: ExportSource): Content;
}
