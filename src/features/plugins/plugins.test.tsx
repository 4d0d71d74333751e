import { buildApiError } from '@test/account.builders';
import { buildAttachment } from '@test/messaging/messaging.builders';
import { confirmQuestion, jonas, selectMessageAction } from '@test/messaging/screen.actions';
import { buildFileEntry, buildTransferStatus } from '@test/plugins/plugin.builders';
import { createPluginFixture, type PluginFixture } from '@test/plugins/plugin.fixture';
import type { StubServer } from '@test/stub-server';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { DriveEntry, MailDetails } from '@/infrastructure/api/api.generated';

const ENTRIES_PATH = '/plugins/drives/{provider}/entries';
const LINK_PATH = '/plugins/links/{provider}';
const TRANSFER_PATH = '/plugins/transfers/{id}';
const DEALS: DriveEntry = { name: 'Deals', path: 'Deals', modifiedAt: null, file: null };

let fixture: PluginFixture;
let server: StubServer;

beforeEach(async () => {
  fixture = await createPluginFixture();
  server = fixture.server;
});

function stubRootDirectory(items: DriveEntry[]) {
  server.handle('get', ENTRIES_PATH, ({ query }) => ({ items: query.path ? [] : items, nextCursor: null }));
}

async function openPlugin(name: string) {
  fixture.backend.sendText(jonas.id, fixture.chatId, 'Could you send it?');
  await fixture.openConversation(/Jonas Weber/);
  await pressButton('Attach');
  await pressButton(name);
}

function expectTransfer(body: object) {
  return waitFor(() => expect(server.getRequests('put', TRANSFER_PATH)).toMatchObject([{ body }]));
}

describe('the drive browser', () => {
  async function attachFile() {
    stubRootDirectory([buildFileEntry('Memo.pdf')]);
    await openPlugin('Halden Drive');
    await pressByRole('checkbox', /Memo\.pdf/);
    await pressButton('Send');
  }

  it('attaches the selected file', async () => {
    server.handle('put', TRANSFER_PATH, () => new Promise(() => {}));

    await attachFile();

    await expectTransfer({
      type: 'attach',
      conversationId: fixture.chatId,
      remoteSource: { path: 'Memo.pdf' },
    });
  });

  it('says in the chat when the selected file no longer exists', async () => {
    server.reject('put', TRANSFER_PATH, buildApiError('plugin_item_missing'));

    await attachFile();

    expect(await screen.findByText('This has been moved or deleted.')).toBeOnTheScreen();
  });

  it('offers no file above the limit', async () => {
    stubRootDirectory([buildFileEntry('Scan.pdf', 150 * 1024 * 1024)]);

    await openPlugin('Halden Drive');

    expect(await screen.findByText(/Documents up to 100 MB/)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('returns from an empty directory through the breadcrumbs', async () => {
    stubRootDirectory([DEALS, buildFileEntry('Memo.pdf')]);
    await openPlugin('Halden Drive');
    await pressButton('Deals');
    await screen.findByText('This folder is empty');

    await pressButton('All files');

    expect(await screen.findByText('Memo.pdf')).toBeOnTheScreen();
  });

  it("goes up one directory on Android's back button", async () => {
    stubRootDirectory([DEALS, buildFileEntry('Memo.pdf')]);
    await openPlugin('Halden Drive');
    await pressButton('Deals');

    await fireEventAsync(await screen.findByText('This folder is empty'), 'requestClose');

    expect(await screen.findByText('Memo.pdf')).toBeOnTheScreen();
  });

  it.each([
    ['plugin_unreachable', 'Halden Drive can’t be reached'],
    ['plugin_timeout', 'Halden Drive is slow to answer'],
  ] as const)('has a state for %s', async (code, title) => {
    server.reject('get', ENTRIES_PATH, buildApiError(code));

    await openPlugin('Halden Drive');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('keeps the loaded rows when the drive then times out', async () => {
    stubRootDirectory([DEALS, buildFileEntry('Memo.pdf')]);
    await openPlugin('Halden Drive');
    await pressButton('Deals');
    server.reject('get', ENTRIES_PATH, buildApiError('plugin_timeout'));

    await pressButton('All files');

    await screen.findByText(/taking too long to answer/);
    expect(screen.getByText('Memo.pdf')).toBeOnTheScreen();
  });

  it('asks for a new password when the stored one has expired, and then continues', async () => {
    server.reject('get', ENTRIES_PATH, buildApiError('plugin_credentials_rejected'));
    server.handle('put', LINK_PATH, () => fixture.drive.link!);
    await openPlugin('Halden Drive');

    await fillField('Password', 'new password');
    stubRootDirectory([DEALS]);
    await pressButton('Connect');

    expect(await screen.findByText('Deals')).toBeOnTheScreen();
  });
});

describe('the mailbox', () => {
  it('shares one attachment of a mail', async () => {
    const reference = { mailbox: 'INBOX', uidValidity: '1', uid: 7 };
    const file = {
      ...buildFileEntry('Redline.pdf').file!,
      remoteSource: { ...reference, provider: 'mail', part: '2' },
    } as const;
    const mail: MailDetails = {
      ...reference,
      subject: 'Indemnity cap',
      from: [],
      to: [],
      cc: [],
      receivedAt: null,
      isUnread: false,
      text: 'Attached.',
      isTextTruncated: false,
      attachments: [file],
      original: buildFileEntry('Mail.eml').file!,
    };
    server.handle('get', '/plugins/mail/mailboxes', () => ({ items: [], nextCursor: null }));
    server.handle('get', '/plugins/mail/messages', () => ({ items: [mail], nextCursor: null }));
    server.handle('get', '/plugins/mail/messages/{uid}', () => mail);
    server.reject('put', TRANSFER_PATH, buildApiError('plugin_timeout'));
    await openPlugin('Halden Mail');

    await pressButton(/Indemnity cap/);
    await pressButton('Share Redline.pdf in chat');
    await confirmQuestion('Share only this file in the chat?', 'Share file');

    await expectTransfer({ remoteSource: file.remoteSource });
  });
});

describe('a message', () => {
  async function sendMail(recipients: string) {
    await selectMessageAction('Send by email');
    await fillField('To', recipients);
    await pressButton('Send email');
  }

  beforeEach(async () => {
    fixture.backend.sendText(jonas.id, fixture.chatId, 'Signed', {
      kind: 'document',
      attachment: buildAttachment(),
    });
    await fixture.openConversation(/Jonas Weber/);
  });

  it('is saved in the open directory, under the name that the server chose', async () => {
    stubRootDirectory([DEALS]);
    server.handle('put', TRANSFER_PATH, () => buildTransferStatus({ result: { fileName: 'Memo (2).pdf' } }));
    await selectMessageAction('Save to drive');

    await pressButton('Deals');
    await pressButton('Save here');

    expect(await screen.findByText('Deals / Memo (2).pdf')).toBeOnTheScreen();
    await expectTransfer({ type: 'save_to_drive', directoryPath: 'Deals' });
  });

  it('is mailed under the same transfer id when the first attempt failed', async () => {
    server.reject('put', TRANSFER_PATH, buildApiError('service_unavailable'));
    await sendMail('jk@counsel.example');
    await screen.findByText(/The server is unavailable/);
    server.handle('put', TRANSFER_PATH, () => buildTransferStatus({ result: {} }));

    await pressButton('Send email');

    await screen.findByText('Email sent');
    const [firstId, secondId] = server.getRequests('put', TRANSFER_PATH).map(({ path }) => path.id);
    expect(secondId).toBe(firstId);
  });

  it('keeps the refused recipients of its mail for a retry', async () => {
    server.handle('put', TRANSFER_PATH, () =>
      buildTransferStatus({ result: { rejectedRecipients: ['typo@counsel.example'] } }),
    );

    await sendMail('jk@counsel.example, typo@counsel.example');

    await screen.findByText(/the mail server refused them/);
    expect(screen.getByLabelText('To')).toHaveDisplayValue('typo@counsel.example');
  });
});

describe('Drives and mail', () => {
  async function pressDriveAction(label: string) {
    await fixture.openChats();
    await pressByRole('tab', 'Settings');
    await pressButton(/2 linked/);
    await userEvent.press((await screen.findAllByText(label))[0]!);
  }

  it('says that the drive rejected a password', async () => {
    server.reject('put', LINK_PATH, buildApiError('plugin_credentials_rejected'));
    await pressDriveAction('Update sign-in');

    await fillField('Password', 'wrong');
    await pressButton('Connect');

    expect(
      await screen.findByText('Halden Drive didn’t accept this username and password.'),
    ).toBeOnTheScreen();
  });

  it('disconnects after a confirmation', async () => {
    server.handle('delete', LINK_PATH, () => {
      fixture.drive.link = null;
    });
    await pressDriveAction('Disconnect');

    await confirmQuestion('Disconnect from Halden Drive?', 'Disconnect');

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  });
});
