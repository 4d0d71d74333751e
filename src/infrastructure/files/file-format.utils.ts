export const BINARY_MIME = 'application/octet-stream';

const UNIT_STEP = 1024;
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];
/** A file system allows 255 bytes, which must also hold a suffix and the extension. */
const MAX_STEM_SIZE_BYTES = 235;

/** Returns, for example, "2.4 MB". Hermes spells units out or converts them, so Intl formats only the number. */
export function formatFileSize(sizeBytes: number, language: string): string {
  const magnitude = Math.floor(Math.log2(Math.max(sizeBytes, 1)) / Math.log2(UNIT_STEP));
  const unitIndex = Math.min(magnitude, SIZE_UNITS.length - 1);
  const value = sizeBytes / UNIT_STEP ** unitIndex;
  return `${value.toLocaleString(language, { maximumFractionDigits: value < 10 ? 1 : 0 })} ${SIZE_UNITS[unitIndex]}`;
}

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
