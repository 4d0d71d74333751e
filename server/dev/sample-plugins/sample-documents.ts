import { readFile } from 'node:fs/promises';
import { posix } from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { DAY_MS } from '../../src/common/clock.js';
import { getSampleFilePath, type SampleFileName } from '../sample-conversations/sample-files.js';
import type { LocalDrive } from './local-server.js';

/** `content` is the text of a PDF or text file, or a file in dev/sample-files. */
type SampleDocument = [path: string, ageDays: number, content: string | { copyOf: SampleFileName }];

export const DRIVE_DOCUMENTS: SampleDocument[] = [
  [
    'Deal pipeline.csv',
    1,
    'Project,Stage,Lead\nAtlas,Signing,Elena Rossi\nBorealis,Due diligence,Aisha Rahman\n',
  ],
  ['Fund III overview.pdf', 19, 'Fund III has called 64% of its commitments and holds nine companies.'],
  ['NDA template.pdf', 74, 'The recipient keeps the information confidential for 24 months.'],
  ['Q4 exposure.xlsx', 3, { copyOf: 'q4-exposure.xlsx' }],
  [
    'Deals/Project Atlas/Closing checklist.txt',
    0,
    '[x] Board approval\n[x] Financing\n[ ] Merger clearance\n',
  ],
  [
    'Deals/Project Atlas/Disclosure letter.pdf',
    2,
    'The seller discloses the matters below against the warranties.',
  ],
  ['Deals/Project Atlas/Funds flow.csv', 1, 'Payee,Amount (EUR)\nSeller,208800000\nEscrow,23200000\n'],
  ['Deals/Project Atlas/SPA redline v7.pdf', 0, { copyOf: 'spa-redline.pdf' }],
  ['Deals/Project Atlas/Term sheet (signed).pdf', 29, 'The buyer has exclusivity until signing.'],
  ['Deals/Project Atlas/Whiteboard.jpg', 12, { copyOf: 'whiteboard.jpg' }],
  [
    'Deals/Project Atlas/Due diligence/Legal report.pdf',
    26,
    'Two customer contracts end on a change of control.',
  ],
  ['Deals/Project Atlas/Due diligence/Prüfbericht München.pdf', 31, 'Die Prüfung ergab keine Einwände.'],
  ['Deals/Project Atlas/Due diligence/Site visit.jpg', 33, { copyOf: 'harbour.jpg' }],
  ['Deals/Project Borealis/Teaser.pdf', 9, 'A Nordic maker of heat pumps, with three factories.'],
  ['Investment committee/Atlas final memo.pdf', 5, 'The deal team recommends signing on the agreed terms.'],
  ['Investor relations/Quarterly letter.pdf', 22, 'Net asset value rose by 3.1% in the quarter.'],
];

export const RECORD_DOCUMENTS: SampleDocument[] = [
  ['Retention schedule.pdf', 0, 'Deal records are kept for ten years after the exit.'],
  ['Audited accounts/Fund II.pdf', 0, 'The accounts give a true and fair view.'],
  ['Executed agreements/Fund III partnership agreement.pdf', 0, 'The partnership has a term of ten years.'],
];

export function readSampleFile(name: SampleFileName): Promise<Buffer> {
  return readFile(getSampleFilePath(name));
}

export async function createPdf(title: string, text: string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(title, { x: 64, y: 760, size: 22 });
  page.drawText(text, { x: 64, y: 720, size: 12, lineHeight: 18, maxWidth: 470 });
  return Buffer.from(await pdf.save());
}

export async function writeDocuments(drive: LocalDrive, documents: SampleDocument[]): Promise<void> {
  for (const [path, ageDays, content] of documents) {
    const { name, ext } = posix.parse(path);
    const modifiedAt = new Date(Date.now() - ageDays * DAY_MS);
    if (typeof content === 'string') {
      await drive.writeFile(path, ext === '.pdf' ? await createPdf(name, content) : content, modifiedAt);
    } else {
      await drive.writeFile(path, await readSampleFile(content.copyOf), modifiedAt);
    }
  }
}
