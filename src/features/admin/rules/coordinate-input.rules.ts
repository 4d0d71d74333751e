import type { MapArea } from '@/infrastructure/api/api.generated';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';
import { normaliseSeparators } from '@/infrastructure/text/punctuation.utils';

const DEGREES = String.raw`([-+]?\d+(?:[.,]\d+)?)\s*°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}\s*([NS])?\s*[,;\s]\s*${DEGREES}\s*([EW])?\)?$`,
);

function parseDegrees(digits: string, hemisphere: string | undefined): number {
  const degrees = Number(digits.replace(',', '.'));
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

/** Reads decimal degrees as map apps copy them: "47.37, -8.54", "47,37; -8,54" or "47.37° N, 8.54° W". */
export function parseCoordinates(text: string): Pick<MapArea, 'lat' | 'lng'> | null {
  const asciiText = normaliseSeparators(normaliseDigits(text)).replaceAll('−', '-');
  const match = COORDINATES_PATTERN.exec(asciiText.trim().toUpperCase());
  const [, latDigits, latHemisphere, lngDigits, lngHemisphere] = match ?? [];
  if (latDigits === undefined || lngDigits === undefined) return null;
  const lat = parseDegrees(latDigits, latHemisphere);
  const lng = parseDegrees(lngDigits, lngHemisphere);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
