export const BINARY_MIME = 'application/octet-stream';

const UNIT_STEP = 1024;
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];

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
