import { afterAll, describe, expect, it } from 'vitest';
import { getRange } from '../messaging/participants.js';
import { defineMailTests, getSubjects, listMails } from '../plugins/mail-contract.js';
import { createConnectedChat } from '../plugins/plugin-actions.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer } from '../support/test-server.js';
import { startDovecot } from './plugin-support/dovecot-server.js';

const server = useTestServer();
const dovecot = await startDovecot(useTemporaryDirectory());
afterAll(() => dovecot.stop());

describe('Dovecot', () => {
  defineMailTests(server, dovecot);

  it('reports a mailbox that does not exist', async () => {
    const { alice } = await createConnectedChat(server, dovecot);

    const { body } = await alice.get('/plugins/mail/messages').query({ mailbox: 'Missing' });

    expect(body.code).toBe('plugin_item_missing');
  });

  it.each(['ZÜRICH', '合同'])('finds %s in an encoded mail', async (query) => {
    const { alice } = await createConnectedChat(server, dovecot);
    await dovecot.addMail({ subject: 'Termin in Zürich', text: '请明天签署合同文件' });
    await dovecot.addMail({ subject: 'Other', text: 'Text' });

    expect(getSubjects(await listMails(alice, { query, limit: 1 }))).toEqual(['Termin in Zürich']);
  });

  it('pages through 2,500 mails in a mailbox with a name outside ASCII', async () => {
    const { alice } = await createConnectedChat(server, dovecot);
    const expectedSubjects = getRange(1, 2500).map((number) => `Vertrag ${number}`);
    await Promise.all(
      expectedSubjects.map((subject) => dovecot.addMail({ mailbox: 'Verträge', subject, text: 'Text' })),
    );

    const subjects: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await listMails(alice, { mailbox: 'Verträge', limit: 200, cursor });
      subjects.push(...getSubjects(page));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    expect(subjects.sort()).toEqual(expectedSubjects.sort());
  }, 180_000);
});
