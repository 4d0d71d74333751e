export const BINARY_MIME = 'application/octet-stream';

/** A file system allows 255 bytes, which must also hold a suffix and the extension. */
const MAX_STEM_SIZE_BYTES = 235;

/** The extension is in lower case, and empty when the name has none. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const [, stem = fileName, extension = ''] = /^(.+)\.(\w{1,8})$/.exec(fileName) ?? [];
  return { stem, extension: extension.toLowerCase() };
}

/** Returns a name that a phone can store. On Android, expo-file-system rejects a URI with `[`, `]`, `|` or `^`. */
export function getLocalFileName(fileName: string, suffix: string = ''): string {
  const { stem } = splitFileName(fileName);
  const characters = [...stem.replaceAll('[', '(').replaceAll(']', ')').replaceAll(/[|^]/g, '_')];
  while (new TextEncoder().encode(characters.join('')).length > MAX_STEM_SIZE_BYTES) characters.pop();
  return characters.join('') + suffix + fileName.slice(stem.length);
}
