import { parse } from 'node:path/posix';
import sanitizeFileName from 'sanitize-filename';
import type { EntryFile } from '../entry-file.js';
import type { FolderSource } from './export-source.js';

/** At four bytes each, this leaves room for a suffix and an extension within the usual limit of 255 bytes. */
const MAX_STEM_CODE_POINTS = 56;

/** Returns `text` as the start of a file name that every platform accepts. */
export function toFileStem(text: string): string {
  return sanitizeFileName(Array.from(text).slice(0, MAX_STEM_CODE_POINTS).join(''), { replacement: '_' });
}

/** The entry number makes the name unique in its folder. */
export function getExportedFileName({ entryNumber, fileName }: EntryFile): string {
  const { name, ext } = parse(fileName);
  return sanitizeFileName(toFileStem(`${entryNumber}-${name}`) + ext);
}

/** `index` makes the name unique in the export. */
export function getExportedFolderName({ folder }: FolderSource, index: number): string {
  return toFileStem(`${index + 1}-${folder.name}`);
}
