import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startWebDavServer } from '../../dev/sample-plugins/local-drives.js';
import { startMailServer } from '../../dev/sample-plugins/local-mail-server.js';
import type { LocalServer } from '../../dev/sample-plugins/local-server.js';
import { ArchiveRecorder } from '../../src/archive/recording/archive-recorder.js';
import { ApiError } from '../../src/errors/api-error.js';
import { WebDavDrive } from '../../src/plugins/drives/webdav.drive.js';
import { TransfersRepository } from '../../src/plugins/transfers/transfers.repository.js';
import type { SendMailRequest } from '../../src/plugins/transfers/transfers.schemas.js';
import { DEFAULT_CONTENT, sendFile } from '../attachments/file-transfers.js';
import { createDirectChat } from '../messaging/participants.js';
import { startStubSmtpServer } from '../support/stub-servers.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer } from '../support/test-server.js';
import { listNames } from './drive-contract.js';
import {
  createConnectedChat,
  CREDENTIALS,
  runTransfer,
  startTransfer,
  waitForTransfer,
} from './plugin-actions.js';

const server = useTestServer();
const drive = await startWebDavServer(useTemporaryDirectory(), CREDENTIALS);
const mailServer = await startMailServer({ ...CREDENTIALS, password: 'mail password' });
const { receivedMails } = mailServer;
beforeEach(() => void receivedMails.splice(0));
afterAll(() => Promise.all([drive.stop(), mailServer.stop()]));

function createMailRequest({ id }: { id: string }, fields: Partial<SendMailRequest> = {}): SendMailRequest {
  return {
    type: 'send_mail',
    messageId: id,
    recipients: ['jk@counsel.example'],
    subject: 'Atlas',
    ...fields,
  };
}

function createSaveRequest({ id }: { id: string }) {
  return { type: 'save_to_drive', messageId: id, provider: 'drive_a', directoryPath: '' } as const;
}

describe('sending by mail', () => {
  it('quotes the message below the note, from the linked account', async () => {
    const { alice, bob } = await createConnectedChat(server, mailServer);
    const message = await bob.sendText('Cap: 15%\n<b>Agreed</b>');

    await runTransfer(alice, createMailRequest(message, { note: 'For your file.' }));

    expect(receivedMails).toMatchObject([
      { from: { value: [{ address: CREDENTIALS.username }] }, html: false },
    ]);
    expect(receivedMails[0]?.text).toMatch(
      /^For your file\.\n\nMember .* UTC:\n> Cap: 15%\n> <b>Agreed<\/b>/,
    );
  });

  it('includes the label and coordinates of a location', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const message = await alice.sendText('', { kind: 'location', lat: 0, lng: 8.5, placeLabel: 'Notary' });

    await runTransfer(alice, createMailRequest(message));

    expect(receivedMails[0]?.text).toContain('> Notary\n> 0, 8.5');
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const { alice } = await createConnectedChat(server, mailServer);

    await runTransfer(
      alice,
      createMailRequest(await alice.sendText('Text'), { subject: 'Atlas\r\nCc: other@bank.example' }),
    );

    expect(receivedMails[0]?.subject).toBe('Atlas Cc: other@bank.example');
  });

  it('sends once when the request is repeated', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const request = createMailRequest(await alice.sendText('Text'));
    const id = randomUUID();

    await Promise.all([runTransfer(alice, request, id), runTransfer(alice, request, id)]);
    await runTransfer(alice, request, id);

    expect(receivedMails).toHaveLength(1);
  });

  it('sends once when its node dies between the SMTP reply and the end of the attempt', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const request = createMailRequest(await alice.sendText('Text'));
    const finishAttempt = vi
      .spyOn(server.app.get(TransfersRepository), 'finishAttempt')
      .mockResolvedValueOnce();
    const id = await startTransfer(alice, request);
    await expect.poll(() => finishAttempt).toHaveBeenCalled();
    server.clock.advanceMinutes(1);

    const { state } = await runTransfer(alice, request, id);

    expect([state, receivedMails.length]).toEqual(['completed', 1]);
  });

  it('repeats the Message-ID when a mail is sent again after a lost confirmation', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const request = createMailRequest(await alice.sendText('Text'));
    const id = randomUUID();
    await runTransfer(alice, request, id);
    await server.database.query("UPDATE plugin_transfers SET state = 'failed', result = NULL WHERE id = $1", [
      id,
    ]);

    await runTransfer(alice, request, id);

    expect(receivedMails).toMatchObject([{}, { messageId: receivedMails[0]?.messageId }]);
  });

  it('gives the mail of each transfer its own Message-ID', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const request = createMailRequest(await alice.sendText('Text'));

    await runTransfer(alice, request);
    await runTransfer(alice, request);

    expect(new Set(receivedMails.map(({ messageId }) => messageId)).size).toBe(2);
  });

  it('names the recipients that the server refused', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const recipients = ['jk@counsel.example', 'typo@counsel.invalid'];

    const { result } = await runTransfer(
      alice,
      createMailRequest(await alice.sendText('Text'), { recipients }),
    );

    expect(result).toEqual({ rejectedRecipients: ['typo@counsel.invalid'] });
  });

  it('fails when the server refuses every recipient', async () => {
    const { alice } = await createConnectedChat(server, mailServer);

    const status = await runTransfer(
      alice,
      createMailRequest(await alice.sendText('Text'), { recipients: ['typo@counsel.invalid'] }),
    );

    expect(status.errorCode).toBe('mail_rejected');
  });

  it('is cancelled while the server checks the recipient', async () => {
    const checkRecipient = vi.fn();
    const smtpUrl = await startStubSmtpServer({ onRcptTo: checkRecipient });
    const { alice } = await createConnectedChat(server, {
      ...mailServer,
      address: { ...mailServer.address, smtpUrl },
    });
    const id = await startTransfer(alice, createMailRequest(await alice.sendText('Text')));
    await expect.poll(() => checkRecipient).toHaveBeenCalled();

    await alice.delete(`/plugins/transfers/${id}`);

    expect((await waitForTransfer(alice, id)).state).toBe('cancelled');
  });

  it('keeps the content of a file with a multipart type', async () => {
    const { alice } = await createConnectedChat(server, mailServer);

    await runTransfer(
      alice,
      createMailRequest(await sendFile(alice, { fileName: 'Page.mhtml', mime: 'multipart/related' })),
    );

    expect(receivedMails[0]?.attachments).toMatchObject([{ content: DEFAULT_CONTENT }]);
  });

  it('refuses a file above 25 MB', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const message = await sendFile(alice, { content: Buffer.alloc(25 * 1024 * 1024 + 1) });

    expect((await runTransfer(alice, createMailRequest(message))).errorCode).toBe('payload_too_large');
  });

  it('refuses a message that the member cannot read', async () => {
    const { alice } = await createConnectedChat(server, mailServer);
    const message = await (await createDirectChat(server)).bob.sendText('Private');

    expect((await runTransfer(alice, createMailRequest(message))).errorCode).toBe('not_found');
  });
});

describe('saving to a drive', () => {
  it('takes the next name when another file gets the first one after the listing', async () => {
    const { alice } = await createConnectedChat(server, drive);
    vi.spyOn(WebDavDrive.prototype, 'listDirectory').mockResolvedValueOnce([]);
    await drive.writeFile('Memo.pdf', 'original');

    const { result } = await runTransfer(
      alice,
      createSaveRequest(await sendFile(alice, { fileName: 'Memo.pdf' })),
    );

    expect(result).toEqual({ fileName: 'Memo (2).pdf' });
  });

  it('shortens a long name but keeps its extension', async () => {
    const { alice } = await createConnectedChat(server, drive);

    const { result } = await runTransfer(
      alice,
      createSaveRequest(await sendFile(alice, { fileName: `${'契'.repeat(90)}.pdf` })),
    );

    expect(result).toEqual({ fileName: `${'契'.repeat(76)}.pdf` });
  });

  it('keeps a file named ".." inside the directory', async () => {
    const { alice, bob } = await createConnectedChat(server, drive);

    const { result } = await runTransfer(alice, createSaveRequest(await sendFile(bob, { fileName: '..' })));

    expect(result).toEqual({ fileName: '_' });
  });
});

describe('an archived conversation', () => {
  async function createArchivedFile(providerServer: LocalServer, fileName: string) {
    const { admin, alice, bob } = await createConnectedChat(server, providerServer);
    const { body } = await admin.put(`/admin/conversations/${alice.conversationId}/archiving`, {
      enabled: true,
    });
    const getLastEntry = async () =>
      (await admin.get(`/archive/folders/${body.archiveFolderId}/entries`)).body.items.at(-1);
    return { alice, message: await sendFile(bob, { fileName }), getLastEntry };
  }

  function failNextRecording() {
    vi.spyOn(server.app.get(ArchiveRecorder), 'recordChanges').mockRejectedValueOnce(
      new ApiError('service_unavailable', 'database is unavailable'),
    );
  }

  it('records who sent a message by mail, and to whom', async () => {
    const { alice, message, getLastEntry } = await createArchivedFile(mailServer, 'Mailed.pdf');

    await runTransfer(alice, createMailRequest(message));

    expect(await getLastEntry()).toMatchObject({
      action: 'sent_by_mail',
      senderId: alice.id,
      messageId: message.id,
      details: { destination: { accountLabel: CREDENTIALS.username, targets: ['jk@counsel.example'] } },
    });
  });

  it('records where a file was saved', async () => {
    const { alice, message, getLastEntry } = await createArchivedFile(drive, 'Saved.pdf');

    await runTransfer(alice, createSaveRequest(message));

    expect(await getLastEntry()).toMatchObject({
      action: 'saved_to_drive',
      details: { destination: { targets: [`${drive.address.url}/Saved.pdf`] } },
    });
  });

  it('sends no mail that it cannot record', async () => {
    const { alice, message } = await createArchivedFile(mailServer, 'Unrecorded.pdf');
    failNextRecording();

    const { state } = await runTransfer(alice, createMailRequest(message));

    expect([state, receivedMails]).toEqual(['failed', []]);
  });

  it('saves no file that it cannot record', async () => {
    const { alice, message } = await createArchivedFile(drive, 'Unrecorded.pdf');
    failNextRecording();

    await runTransfer(alice, createSaveRequest(message));

    expect(await listNames(alice, drive, {})).not.toContain('Unrecorded.pdf');
  });
});
