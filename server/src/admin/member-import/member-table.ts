import { CsvError, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import {
  importColumnSchema,
  MAX_IMPORT_ROW_COUNT,
  type ImportColumn,
  type ImportFileError,
} from './member-import.schemas.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_HEADER_SEARCH_LENGTH = 64 * 1024;
/** Bounds the work for a file of blank rows. */
const MAX_RECORD_COUNT = 3 * MAX_IMPORT_ROW_COUNT;
const REQUIRED_COLUMNS: ImportColumn[] = ['displayName', 'email', 'extension'];

const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** English and German headings, in lower case and without anything but letters and digits. */
const HEADINGS_BY_COLUMN: Record<ImportColumn, string[]> = {
  displayName: ['name', 'displayname', 'fullname', 'anzeigename'],
  email: ['email', 'emailaddress', 'mail', 'emailadresse'],
  extension: ['extension', 'ext', 'durchwahl'],
  title: ['title', 'jobtitle', 'position'],
  department: ['department', 'abteilung'],
  roles: ['role', 'roles', 'rolle', 'rollen'],
  active: ['active', 'status', 'aktiv'],
  language: ['language', 'sprache'],
};

export interface TableRow {
  rowNumber: number;
  /** Trimmed. An empty cell is absent. */
  cells: Partial<Record<ImportColumn, string>>;
  /** A value beyond the header's last column, as an unquoted delimiter causes. */
  extraCell: string | undefined;
}

export interface MemberTable {
  fileError: ImportFileError | null;
  ignoredColumns: string[];
  rows: TableRow[];
}

interface Header {
  delimiter: string;
  rowNumber: number;
  headings: string[];
  /** The column of each heading, by index. */
  columns: (ImportColumn | undefined)[];
}

function findColumn(heading: string): ImportColumn | undefined {
  const key = heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return importColumnSchema.options.find((column) => HEADINGS_BY_COLUMN[column].includes(key));
}

function countKnownColumns({ columns }: Header): number {
  return importColumnSchema.options.filter((column) => columns.includes(column)).length;
}

/** The header is the row, and the delimiter the one, that yields the most known columns. */
function findHeader(text: string): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, {
      ...PARSE_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).map((headings, index) => ({
      delimiter,
      rowNumber: index + 1,
      headings,
      columns: headings.map(findColumn),
    })),
  );
  return candidates.sort((left, right) => countKnownColumns(right) - countKnownColumns(left))[0];
}

function findHeaderError({ columns }: Header): ImportFileError | null {
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    return { code: 'missing_columns', columns: missingColumns };
  }
  const repeatedColumns = importColumnSchema.options.filter(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  return repeatedColumns.length > 0 ? { code: 'repeated_columns', columns: repeatedColumns } : null;
}

function toTableRow({ columns }: Header, values: string[], rowNumber: number): TableRow {
  const cells: TableRow['cells'] = {};
  for (const [index, value] of values.entries()) {
    const column = columns[index];
    if (column && value !== '') {
      cells[column] = value;
    }
  }
  return { rowNumber, cells, extraCell: values.slice(columns.length).find((value) => value !== '') };
}

function createRejectedTable(fileError: ImportFileError): MemberTable {
  return { fileError, ignoredColumns: [], rows: [] };
}

function readRows(text: string, header: Header): MemberTable {
  const records = parse(text, { ...PARSE_OPTIONS, delimiter: header.delimiter, to: MAX_RECORD_COUNT + 1 });
  const rows = records
    .map((record, index) => ({ rowNumber: index + 1, values: record.map((value) => value.trim()) }))
    .filter(({ rowNumber, values }) => rowNumber > header.rowNumber && values.some((value) => value !== ''))
    .map(({ rowNumber, values }) => toTableRow(header, values, rowNumber));
  if (rows.length > MAX_IMPORT_ROW_COUNT || records.length > MAX_RECORD_COUNT) {
    return createRejectedTable({ code: 'too_many_rows' });
  }
  if (rows.length === 0) {
    return createRejectedTable({ code: 'no_rows' });
  }
  const ignoredColumns = header.headings
    .map((heading) => heading.trim())
    .filter((heading) => heading !== '' && !findColumn(heading));
  return { fileError: null, ignoredColumns, rows };
}

/** Reads a CSV file as a spreadsheet saves it. Rows above the header and blank rows are left out. */
export function readMemberTable(bytes: Uint8Array): MemberTable {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    return createRejectedTable({ code: 'not_utf8' });
  }
  const text = new TextDecoder().decode(bytes).normalize();
  const header = findHeader(text.slice(0, MAX_HEADER_SEARCH_LENGTH));
  if (!header) {
    return createRejectedTable({ code: 'no_rows' });
  }
  const headerError = findHeaderError(header);
  if (headerError) {
    return createRejectedTable(headerError);
  }
  try {
    return readRows(text, header);
  } catch (error) {
    if (error instanceof CsvError) {
      return createRejectedTable({ code: 'unclosed_quote', rowNumber: Number(error.records) + 1 });
    }
    throw error;
  }
}
