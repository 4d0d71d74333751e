import { simpleParser } from 'mailparser';
import { expect, it } from 'vitest';
import { composeMessageMail } from './message-mail.js';

async function composeText(language: string) {
  const source = await composeMessageMail({
    transferId: 'transfer-1',
    recipients: ['counsel@firm.example'],
    subject: 'Terms',
    sender: { displayName: 'Anna', language },
    senderAddress: 'anna@bank.example',
    message: {
      body: 'Agreed',
      placeLabel: null,
      lat: null,
      lng: null,
      attachment: null,
      createdAt: '2027-01-08T09:00:00.000Z',
    },
    authorName: 'Ben',
    content: null,
  });
  return (await simpleParser(source)).text;
}

it.each(['fa', 'th'])('states the Gregorian year for a sender whose language is %s', async (language) => {
  expect(await composeText(language)).toContain('2027');
});

it('composes the mail of a sender whose language tag Intl rejects', async () => {
  expect(await composeText('zh-yue')).toContain('> Agreed');
});
