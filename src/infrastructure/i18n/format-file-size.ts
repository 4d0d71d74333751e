import type { TFunction } from 'i18next';

const UNIT_STEP = 1024;
const UNITS_LARGEST_FIRST = [
  { name: 'gigabytes', sizeBytes: UNIT_STEP ** 3 },
  { name: 'megabytes', sizeBytes: UNIT_STEP ** 2 },
  { name: 'kilobytes', sizeBytes: UNIT_STEP },
] as const;

/** Returns "2.4 MB" or "2,4 Mo". The units are strings, because Hermes's Intl spells them out or converts them. */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  const unit = UNITS_LARGEST_FIRST.find((candidate) => sizeBytes >= candidate.sizeBytes);
  if (unit === undefined) return t('fileSize.bytes', { size: Math.round(sizeBytes) });
  const size = sizeBytes / unit.sizeBytes;
  return t(`fileSize.${unit.name}`, { size: Number(size.toFixed(size < 10 ? 1 : 0)) });
}
