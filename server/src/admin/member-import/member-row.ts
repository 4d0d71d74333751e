import { createUserRequestSchema, type CreateUserRequest } from '../admin-users.schemas.js';
import { importColumnSchema, type ImportRowError } from './member-import.schemas.js';
import type { TableRow } from './member-table.js';

const ROLE_BY_SYNONYM = new Map([
  ['mitglied', 'member'],
  ['administrator', 'admin'],
  ['prüfer', 'auditor'],
]);

const ACTIVE_BY_WORD = new Map([
  ...['true', 'yes', 'y', '1', 'active', 'invited', 'wahr', 'ja', 'aktiv'].map(
    (word) => [word, true] as const,
  ),
  ...['false', 'no', 'n', '0', 'inactive', 'falsch', 'nein', 'inaktiv'].map((word) => [word, false] as const),
]);

/** Spreadsheets keep leading zeros in a cell that is written `'007` or `="007"`. */
const TEXT_MARKER_PATTERN = /^(?:'|=")(\d+)"?$/;

export interface ParsedRow {
  rowNumber: number;
  /** Null when the row has an error. */
  member: CreateUserRequest | null;
  /** Defined whenever the cell is valid, so that one preview reports a row's duplicates with its other errors. */
  email: string | undefined;
  extension: string | undefined;
  errors: ImportRowError[];
}

function parseRoles(cell: string): string[] {
  const words = cell.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => ROLE_BY_SYNONYM.get(word) ?? word);
}

/** Validates a row by the rules of POST /admin/users. */
export function parseMemberRow({ rowNumber, cells, extraCell }: TableRow): ParsedRow {
  const { extension, roles = 'member', active = 'true', language } = cells;
  const input = {
    ...cells,
    extension: extension?.replace(TEXT_MARKER_PATTERN, '$1'),
    roles: parseRoles(roles),
    active: ACTIVE_BY_WORD.get(active.toLowerCase()) ?? active,
    language: language?.replace('_', '-').replace(/^[a-z]+/i, (primaryTag) => primaryTag.toLowerCase()),
  };
  const result = createUserRequestSchema.safeParse(input);
  const errors = importColumnSchema.options
    .filter((column) => result.error?.issues.some(({ path }) => path[0] === column))
    .map((column): ImportRowError => {
      const value = cells[column] ?? '';
      return { code: value === '' ? 'missing' : 'invalid', rowNumber, column, value };
    });
  if (extraCell !== undefined) {
    errors.unshift({ code: 'extra_cell', rowNumber, value: extraCell });
  }
  return {
    rowNumber,
    member: result.success && errors.length === 0 ? result.data : null,
    email: createUserRequestSchema.shape.email.safeParse(input.email).data,
    extension: createUserRequestSchema.shape.extension.safeParse(input.extension).data,
    errors,
  };
}
