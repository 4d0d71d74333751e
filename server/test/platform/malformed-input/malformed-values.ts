import { encodeCursor } from '../../../src/common/pagination.js';
import type { Schema } from './operations.js';

/** Deeper than Node's call stack. */
const NESTING_DEPTH = 20_000;
const MAX_TEXT_LENGTH = 4000;

/** JSON that `JSON.stringify` cannot produce, by the placeholder that stands for it. */
export const RAW_JSON: Record<string, string> = {
  '@deepNesting': `${'{"a":['.repeat(NESTING_DEPTH / 2)}${']}'.repeat(NESTING_DEPTH / 2)}`,
  '@infinity': '1e999',
  '@prototype': '{"__proto__":null,"constructor":1,"toString":1}',
};

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const NUL_TEXT = 'a\0b';
const TEXTS = [NUL_TEXT, 'a\ud800', ''];
const EMPTY_STRUCTURES = [null, undefined, []];
const NUMBERS = [-1, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MIN_VALUE];
const OUT_OF_RANGE_TIMES = ['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'];
const TIME = '2027-01-01T00:00:00Z';

/** Each shape of sort key that a list uses, with a value that PostgreSQL refuses. */
const CURSORS = [
  [NUL_TEXT, UNKNOWN_ID],
  [true, NUL_TEXT, UNKNOWN_ID],
  ...OUT_OF_RANGE_TIMES.flatMap((time) => [
    [time, UNKNOWN_ID],
    [time, 1, UNKNOWN_ID],
  ]),
  Number.MAX_SAFE_INTEGER,
  [TIME, Number.MAX_SAFE_INTEGER, UNKNOWN_ID],
  { beforeSequence: Number.MAX_SAFE_INTEGER },
].map(encodeCursor);

const TEXTS_BY_FORMAT: Record<string, string[]> = {
  uuid: [UNKNOWN_ID, NUL_TEXT],
  'date-time': [...OUT_OF_RANGE_TIMES, '9999-12-31T23:59:59Z', '2027-02-30T00:00:00Z'],
};

const EXTRA_TEXTS_BY_FIELD: Record<string, string[]> = {
  cursor: CURSORS,
  month: ['0000-01', '9999-12'],
  timeZone: ['+23:59', 'Factory'],
};

function getMalformedTexts({ format = '', maxLength = 1000 }: Schema, fieldName: string) {
  // U+FDFA has the longest NFKC expansion, 18 code points.
  const longestText = 'ﷺ'.repeat(Math.min(maxLength, MAX_TEXT_LENGTH));
  return (
    TEXTS_BY_FORMAT[format] ?? [[1, 2], ...TEXTS, longestText, ...(EXTRA_TEXTS_BY_FIELD[fieldName] ?? [])]
  );
}

/** Only a number within the bounds passes validation and reaches PostgreSQL. */
function getExtremeNumbers({ minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE }: Schema) {
  return [minimum, maximum, ...NUMBERS.filter((number) => number > minimum && number < maximum)];
}

/** Deep nesting is slow to parse. Validation removes it from a field that declares its properties or items. */
function getMalformedStructures({ properties, items }: Schema, fieldName: string) {
  if (fieldName === 'content') {
    return [...EMPTY_STRUCTURES, '@deepNesting', '@prototype'];
  }
  return (properties ?? items) ? EMPTY_STRUCTURES : [...EMPTY_STRUCTURES, '@deepNesting'];
}

/** Returns values of the wrong type, and values at and beyond the bounds of `schema`. */
export function getMalformedValues(schema: Schema, fieldName: string): unknown[] {
  if (schema.enum ?? schema.type === 'boolean') {
    return ['__proto__'];
  }
  switch (schema.type) {
    case 'string':
      return getMalformedTexts(schema, fieldName);
    case 'integer':
    case 'number':
      return ['NaN', '@infinity', ...getExtremeNumbers(schema)];
    default:
      return getMalformedStructures(schema, fieldName);
  }
}
