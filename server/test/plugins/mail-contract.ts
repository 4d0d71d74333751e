import { simpleParser } from 'mailparser';
import { randomBytes } from 'node:crypto';
import { assert, beforeAll, expect, it } from 'vitest';
import type { LocalMail, LocalMailServer } from '../../dev/sample-plugins/local-mail-server.js';
import type { MailDetails, MailList, MailListQuery } from '../../src/plugins/mail/mailbox.schemas.js';
import type { MailReference } from '../../src/plugins/remote-file.schemas.js';
import { DEFAULT_CONTENT, sendFile } from '../attachments/file-transfers.js';
import type { Participant } from '../messaging/participants.js';
import type { RestClient } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';
import { createConnectedChat, putLink, readRemoteFile, runTransfer } from './plugin-actions.js';

export async function listMails(member: RestClient, query: Partial<MailListQuery> = {}): Promise<MailList> {
  return (await member.get('/plugins/mail/messages').query(query).expect(200)).body;
}

export function getSubjects({ items }: MailList) {
  return items.map((mail) => mail.subject);
}

/** Defines the tests that every mail server must pass. */
export function defineMailTests(server: TestServer, mailServer: LocalMailServer) {
  let admin: RestClient;
  let alice: Participant;
  let bob: Participant;

  beforeAll(async () => {
    ({ admin, alice, bob } = await createConnectedChat(server, mailServer));
  });

  function getMail({ uid, mailbox, uidValidity }: MailReference) {
    return alice.get(`/plugins/mail/messages/${uid}`).query({ mailbox, uidValidity });
  }

  async function receiveMail(mail: LocalMail): Promise<MailDetails> {
    await mailServer.addMail({
      from: 'Jürgen Köhler <jk@counsel.example>',
      to: 'alice@bank.example',
      ...mail,
    });
    const [summary] = (await listMails(alice, { limit: 1 })).items;
    assert(summary);
    return (await getMail(summary).expect(200)).body;
  }

  it('passes the connection test', async () => {
    const response = await admin.post('/admin/plugins/mail/connection-test', { address: mailServer.address });

    expect(response.status).toBe(204);
  });

  it('rejects a wrong password without a 401', async () => {
    const response = await putLink(bob, {
      provider: 'mail',
      credentials: { ...mailServer.credentials, password: 'wrong' },
    });

    expect([response.status, response.body.code]).toEqual([424, 'plugin_credentials_rejected']);
  });

  it('lists the inbox and the sent mail first', async () => {
    const { body } = await alice.get('/plugins/mail/mailboxes');

    expect(body.items.slice(0, 2)).toMatchObject([{ path: 'INBOX', role: 'inbox' }, { role: 'sent' }]);
  });

  it('pages from the newest mail, unaffected by one that arrives in between', async () => {
    for (const subject of ['Paged 1', 'Paged 2', 'Paged 3']) {
      await receiveMail({ subject, text: 'Text' });
    }

    const firstPage = await listMails(alice, { limit: 2 });
    await receiveMail({ subject: 'Paged 4', text: 'Text' });
    const secondPage = await listMails(alice, { limit: 1, cursor: String(firstPage.nextCursor) });

    expect([firstPage, secondPage].map(getSubjects)).toEqual([['Paged 3', 'Paged 2'], ['Paged 1']]);
  });

  it('finds a phrase in the text', async () => {
    await receiveMail({ subject: 'Clause 14', text: 'The indemnity cap is agreed.' });

    expect(getSubjects(await listMails(alice, { query: ' Indemnity  CAP ' }))).toEqual(['Clause 14']);
  });

  it('returns an empty page for a search without a match', async () => {
    expect(await listMails(alice, { query: 'no "such" phrase' })).toEqual({ items: [], nextCursor: null });
  });

  it('decodes a sender, subject and text outside ASCII', async () => {
    const mail = await receiveMail({ subject: '契約書の件', text: 'Grüße aus München' });

    expect(mail).toMatchObject({
      from: [{ name: 'Jürgen Köhler' }],
      subject: '契約書の件',
      text: 'Grüße aus München',
    });
  });

  it('turns an HTML mail into text without its images and scripts', async () => {
    const mail = await receiveMail({
      html: '<script>track()</script><p>Price: <b>480</b> &euro;</p><img src="pixel.gif">',
    });

    expect(mail.text).toBe('Price: 480 €');
  });

  it('leaves a mail unread', async () => {
    await receiveMail({ text: 'Text', isUnread: true });

    expect((await listMails(alice, { limit: 1 })).items).toMatchObject([{ isUnread: true }]);
  });

  it.each([{ uid: 999_999 }, { uidValidity: '7' }])(
    'reports a mail that does not exist: %o',
    async (change) => {
      const mail = await receiveMail({ text: 'Text' });

      expect((await getMail({ ...mail, ...change })).body.code).toBe('plugin_item_missing');
    },
  );

  it('shares one attachment', async () => {
    const content = randomBytes(1_000_000);
    const {
      attachments: [file],
    } = await receiveMail({ text: 'Text', attachments: [{ filename: '契約 v2.pdf', content }] });
    assert(file);

    expect(file.fileName).toBe('契約 v2.pdf');
    expect(content.equals(await readRemoteFile(alice, file.remoteSource))).toBe(true);
  });

  it('shares a whole mail as a file', async () => {
    const { original } = await receiveMail({ subject: 'RE: Prüfung', text: 'Text' });

    const mail = await simpleParser(await readRemoteFile(alice, original.remoteSource));

    expect([original.fileName, mail.subject]).toEqual(['RE Prüfung.eml', 'RE: Prüfung']);
  });

  it('sends a file, and keeps a copy in the sent mail', async () => {
    const { id: messageId } = await sendFile(bob, { fileName: '契約 v2.pdf' });

    await runTransfer(alice, {
      type: 'send_mail',
      messageId,
      recipients: ['jk@counsel.example'],
      subject: 'Für Sie',
    });

    expect(mailServer.receivedMails.at(-1)?.attachments).toMatchObject([
      { filename: '契約 v2.pdf', content: DEFAULT_CONTENT },
    ]);
    expect(getSubjects(await listMails(alice, { mailbox: 'Sent', limit: 1 }))).toEqual(['Für Sie']);
  });
}
