import { describe, expect, it } from 'vitest';
import { planImport } from './import-plan.js';
import { parseMemberRow } from './member-row.js';
import { readMemberTable } from './member-table.js';

const HEADER = 'Name,Email,Extension';
const ZOE = {
  displayName: 'Zoë Ito',
  email: 'zoe@bank.example',
  extension: '007',
  roles: ['member'],
  active: true,
};

function planCsv(csv: string, accounts: { email: string; extension: string }[] = []) {
  return planImport(readMemberTable(Buffer.from(csv)).rows.map(parseMemberRow), accounts);
}

describe('a file as a spreadsheet saves it', () => {
  it.each([
    ['commas', `${HEADER}\nZoë Ito,zoe@bank.example,007`],
    ['semicolons', 'Name;Email;Extension\nZoë Ito;zoe@bank.example;007\n'],
    ['tabs', 'Name\tTitle\tEmail\tExtension\nZoë Ito\t\tzoe@bank.example\t007\n'],
    ['a byte-order mark and CRLF', `\uFEFF"Name",Email,Extension\r\nZoë Ito,zoe@bank.example,007\r\n`],
    ['another header case and order', 'EXT.,e-mail address,Display_Name\n007,zoe@bank.example,Zoë Ito'],
    ['German headings', 'Name;E-Mail;Durchwahl;Rolle;Status\nZoë Ito;zoe@bank.example;007;Mitglied;Aktiv'],
    ['blank rows', `\n${HEADER}\n\n,,\nZoë Ito,zoe@bank.example,007\n , ,\n`],
    [
      'a title with another delimiter',
      'Staff, by name, 2027\n;;\nName;Email;Extension\nZoë Ito;zoe@bank.example;007',
    ],
    ['padded and quoted cells', `${HEADER}\n Zoë  Ito , " ZOE@Bank.Example", 007\u00A0,`],
    ['an apostrophe before the extension', `${HEADER}\nZoë Ito,zoe@bank.example,'007`],
    ['a text formula as the extension', `${HEADER}\nZoë Ito,zoe@bank.example,="007"`],
  ])('is read with %s', (_description, csv) => {
    expect(planCsv(csv)).toEqual({ newMembers: [ZOE], existingCount: 0, rowErrors: [] });
  });

  it('has its optional columns read', () => {
    const csv = `${HEADER},Title,Department,Roles,Active,Language\nAda,a@b.example,100,CFO,"M&A, EU","Admin; Member",No,PT_BR`;

    expect(planCsv(csv).newMembers).toMatchObject([
      { title: 'CFO', department: 'M&A, EU', roles: ['member', 'admin'], active: false, language: 'pt-BR' },
    ]);
  });

  it('has its unknown columns named', () => {
    const table = readMemberTable(Buffer.from(`${HEADER},Office\nAda,a@b.example,100,Oslo`));

    expect(table.ignoredColumns).toEqual(['Office']);
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['Windows-1252', Buffer.from(`${HEADER}\nZoë,z@b.example,100`, 'latin1'), { code: 'not_utf8' }],
    ['UTF-16', Buffer.from(HEADER, 'utf16le'), { code: 'not_utf8' }],
    ['no bytes', '', { code: 'no_rows' }],
    ['only a header', HEADER, { code: 'no_rows' }],
    [
      'no extension column',
      'Name,Email\nAda,a@b.example',
      { code: 'missing_columns', columns: ['extension'] },
    ],
    ['two e-mail columns', `${HEADER},E-Mail`, { code: 'repeated_columns', columns: ['email'] }],
    ['an unclosed quote', `${HEADER}\n\n"Ada,a@b.example,100\nBen`, { code: 'unclosed_quote', rowNumber: 3 }],
    ['10,001 rows', HEADER + '\nAda,a@b.example,100'.repeat(10_001), { code: 'too_many_rows' }],
  ])('is rejected with the cause for %s', (_description, content, fileError) => {
    expect(readMemberTable(Buffer.from(content)).fileError).toEqual(fileError);
  });
});

describe('an invalid row', () => {
  it.each([
    [',a@b.example,100', { code: 'missing', column: 'displayName' }],
    ['Ada,a.example,100', { code: 'invalid', column: 'email', value: 'a.example' }],
    ['Ada,a@b.example,7', { code: 'invalid', column: 'extension', value: '7' }],
    ['Ada,a@b.example,100,admin auditor', { code: 'invalid', column: 'roles' }],
    ['Ada,a@b.example,100,member,maybe', { code: 'invalid', column: 'active' }],
    ['Ada,a@b.example,100,member,yes,Oslo', { code: 'extra_cell', value: 'Oslo' }],
  ])('%s is reported with its spreadsheet row', (row, error) => {
    expect(planCsv(`Staff\n${HEADER},Role,Active\n\n${row}`).rowErrors).toMatchObject([
      { rowNumber: 4, ...error },
    ]);
  });

  it('names the earlier row of a duplicate address', () => {
    expect(planCsv(`${HEADER}\nAda,a@b.example,100\nBen,A@B.example,101`).rowErrors).toEqual([
      { code: 'duplicate', rowNumber: 3, column: 'email', value: 'a@b.example', firstRowNumber: 2 },
    ]);
  });

  it("is reported when it has another account's extension", () => {
    const plan = planCsv(`${HEADER}\nAda,a@b.example,100`, [{ email: 'b@b.example', extension: '100' }]);

    expect(plan.rowErrors).toEqual([{ code: 'taken', rowNumber: 2, column: 'extension', value: '100' }]);
  });
});
