import { HOUR_MS } from '../../src/common/clock.js';
import { SAMPLE_PEOPLE, type SamplePerson } from '../sample-people.js';
import type { LocalMail } from './local-mail-server.js';
import { createPdf, readSampleFile } from './sample-documents.js';

const COUNSEL = 'Charlotte Whitfield <c.whitfield@whitfield-crane.example>';

function formatAddress({ displayName, email }: SamplePerson): string {
  return `${displayName} <${email}>`;
}

function createMail(ageHours: number, from: string, subject: string, fields: LocalMail): LocalMail {
  return {
    date: new Date(Date.now() - ageHours * HOUR_MS),
    from,
    to: formatAddress(SAMPLE_PEOPLE.elena),
    subject,
    ...fields,
  };
}

/** Returns Elena's mails, oldest first. */
export async function createSampleMails(): Promise<LocalMail[]> {
  const { amara, claire, elena, lucas, sofia } = SAMPLE_PEOPLE;
  return [
    createMail(700, COUNSEL, 'Atlas: exclusivity confirmed', {
      mailbox: 'Archive',
      text: 'Dear Elena,\n\nOur client has countersigned the term sheet.\n\nCharlotte',
    }),
    createMail(220, formatAddress(sofia), 'Annual conflicts declaration', {
      text: 'Elena,\n\nPlease return your declaration by the end of the month.\n\nSofia',
    }),
    createMail(125, 'Jürgen Köhler <koehler@koehler-treuhand.example>', 'Prüfbericht München', {
      text: 'Sehr geehrte Frau Rossi,\n\nanbei erhalten Sie unseren Prüfbericht.\n\nMit freundlichen Grüßen\nJürgen Köhler',
      attachments: [
        { filename: 'Prüfbericht München.pdf', content: await createPdf('Prüfbericht', 'Keine Einwände.') },
      ],
    }),
    createMail(76, formatAddress(lucas), 'Q4 exposure by counterparty', {
      text: 'Elena,\n\nAll counterparties are within their limits.\n\nLucas',
      attachments: [{ filename: 'Q4 exposure.xlsx', content: await readSampleFile('q4-exposure.xlsx') }],
    }),
    createMail(
      52,
      'Meridian Data Room <updates@meridian-dataroom.example>',
      '2 new documents in Project Borealis',
      {
        html: '<p>The seller has added:</p><ul><li>Lease schedule</li><li>Management accounts</li></ul><p>Questions close on <b>Friday</b>.</p>',
      },
    ),
    createMail(30, formatAddress(elena), 'Atlas: indemnity cap', {
      mailbox: 'Sent',
      to: COUNSEL,
      text: 'Charlotte,\n\nThe cap is our last open point. Could you come back to us tomorrow morning?\n\nElena',
    }),
    createMail(27, formatAddress(claire), 'Signing: room and timings', {
      text: 'The boardroom is booked from 14:00, and the notary arrives at 14:30.\n\nClaire',
    }),
    createMail(
      3.4,
      'Marcus Lindqvist <m.lindqvist@nordhavn-bank.example>',
      'Commitment letter, countersigned',
      {
        isUnread: true,
        text: 'Dear Elena,\n\nOur credit committee has approved the facility. The letter is attached.\n\nMarcus',
        attachments: [
          {
            filename: 'Commitment letter.pdf',
            content: await createPdf('Commitment letter', 'The facility is available for 90 days.'),
          },
        ],
      },
    ),
    createMail(1.2, COUNSEL, 'RE: Atlas: indemnity cap', {
      isUnread: true,
      cc: formatAddress(amara),
      text: 'Dear Elena,\n\nOur client can accept a cap of 15%, provided that the claim period drops to 18 months. Clause 14 of the attached redline reflects this.\n\nIf you agree, we will circulate the execution version this afternoon.\n\nKind regards,\nCharlotte Whitfield\nPartner, Whitfield Crane LLP',
      attachments: [{ filename: 'SPA redline v7.pdf', content: await readSampleFile('spa-redline.pdf') }],
    }),
  ];
}
