import sanitizeFileName from 'sanitize-filename';
import { z } from 'zod';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { isValidSegment } from './drive-path.js';
import type { DriveItem } from './drive-provider.js';
import type { DriveEntryQuery } from './drives.schemas.js';

/** A name has at most 255 bytes, including its copy number and extension. */
const MAX_STEM_SIZE_BYTES = 230;
const EXTENSION_PATTERN = /\.\w{1,15}$/;

const sortKeySchema = z.object({ isDirectory: z.boolean(), name: z.string() });
type SortKey = z.infer<typeof sortKeySchema>;

const collator = new Intl.Collator('en', { numeric: true });

/** Directories first, then "v2" before "v10". Names that collate alike, as "1" and "01" do, still differ. */
function compareItems(left: SortKey, right: SortKey): number {
  return (
    Number(right.isDirectory) - Number(left.isDirectory) ||
    collator.compare(left.name, right.name) ||
    Buffer.from(left.name).compare(Buffer.from(right.name))
  );
}

function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Sorts `items`, without those that no path can name, such as the marker object of an S3 directory. */
export function sortItems(items: DriveItem[]): DriveItem[] {
  return items.filter((item) => isValidSegment(item.name)).sort(compareItems);
}

export function selectPage(
  sortedItems: DriveItem[],
  { query, cursor, limit }: Omit<DriveEntryQuery, 'path'>,
): Page<DriveItem> {
  const after = decodeCursor(cursor, sortKeySchema);
  const terms = foldName(query).split(/\s+/).filter(Boolean);
  const matches = sortedItems.filter(
    (item) =>
      (!after || compareItems(item, after) > 0) && terms.every((term) => foldName(item.name).includes(term)),
  );
  return createPage(matches, limit, ({ isDirectory, name }) => ({ isDirectory, name }));
}

/** Returns a valid name, numbered as in "name (2).pdf" if taken. Many drives ignore case and normalisation. */
export function findAvailableName(fileName: string, takenNames: string[]): string {
  const foldedNames = new Set(takenNames.map(foldName));
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  const fullStem = fileName.slice(0, fileName.length - extension.length);
  const stem = fullStem.slice(
    0,
    new TextEncoder().encodeInto(fullStem, new Uint8Array(MAX_STEM_SIZE_BYTES)).read,
  );
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const candidate = sanitizeFileName(stem, { replacement: '_' }) + suffix + extension;
    if (!foldedNames.has(foldName(candidate))) {
      return candidate;
    }
  }
}
