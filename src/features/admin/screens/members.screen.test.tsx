import { buildApiError } from '@test/account.builders';
import { buildAccount, createAdminFixture, invitedMei, jonas } from '@test/admin.fixture';
import { buildLocalFile } from '@test/fake-files';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ImportPreview } from '@/infrastructure/api/api.generated';

async function openMembers() {
  const fixture = await createAdminFixture();
  await fixture.openSection('Members');
  return fixture;
}

describe('the list', () => {
  it('filters by status', async () => {
    await openMembers();
    await screen.findByText('Jonas Weber');

    await pressButton('Any status');
    await pressByRole('radio', 'Invited');

    await waitFor(() => expect(screen.queryAllByText('Jonas Weber').length).toBe(0));
    expect(screen.getByText('Mei Tanaka')).toBeOnTheScreen();
  });

  it('refreshes without a pull for a screen reader', async () => {
    const accounts = [jonas];
    const { openSection } = await createAdminFixture(accounts);
    await openSection('Members');
    await screen.findByText('Jonas Weber');
    accounts.push(invitedMei);

    await pressButton('Refresh');

    expect(await screen.findByText('Mei Tanaka')).toBeOnTheScreen();
  });

  it('shows why it did not load', async () => {
    const { server, openSection } = await createAdminFixture();
    server.reject('get', '/admin/users', buildApiError('service_unavailable'));

    await openSection('Members');

    expect(await screen.findByText(/server is unavailable/)).toBeOnTheScreen();
  });

  it('has pages in a large window', async () => {
    const accounts = Array.from({ length: 26 }, (_, index) =>
      buildAccount({ displayName: `Clerk ${index + 1}` }),
    );
    const { launchApp } = await createAdminFixture(accounts);
    await launchApp({ width: 1360 });
    await pressByRole('tab', 'Admin');

    await pressButton('Next page');

    expect(screen.getByText('26–26 of 26')).toBeOnTheScreen();
    expect(screen.getByText('Clerk 26')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('names a duplicate extension and keeps the input', async () => {
    const { server } = await openMembers();
    server.reject('post', '/admin/users', buildApiError('extension_taken', { field: 'extension' }));
    await pressButton('New member');
    await fillField('Name', 'Ada Berg');
    await fillField('Email', 'ada@halden.example');
    await fillField('Extension', '2140');

    await pressButton('Create and invite');

    expect(await screen.findByText('Another member already has this extension.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada Berg');
  });

  it('sends only the changed field after a confirmed deactivation', async () => {
    const { server } = await openMembers();
    server.handle('patch', '/admin/users/{id}', () => jonas);
    await pressButton(/Jonas Weber/);
    fireEvent(screen.getByRole('switch', { name: 'Active' }), 'valueChange', false);

    await pressButton('Save');
    await pressButton('Deactivate');

    await screen.findByText('Changes saved');
    expect(server.getRequests('patch', '/admin/users/{id}').map(({ body }) => body)).toEqual([
      { active: false },
    ]);
  });

  it('asks before it discards input', async () => {
    await openMembers();
    await pressButton('New member');
    await fillField('Name', 'Ada');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('invites a member without a password again', async () => {
    const { server } = await openMembers();
    server.handle('post', '/admin/users/{id}/password-reset', () => undefined);
    await pressButton(/Mei Tanaka/);

    await pressButton('Invite again');
    await pressButton('Send link');

    expect(await screen.findByText(`Link sent to ${invitedMei.email}`)).toBeOnTheScreen();
  });

  it('keeps the refusal of a reset visible after a later toast', async () => {
    const { server } = await openMembers();
    server.reject('post', '/admin/users/{id}/password-reset', buildApiError('email_recently_changed'));
    server.handle('delete', '/admin/users/{id}/devices', () => undefined);
    await pressButton(/Jonas Weber/);
    await pressButton('Reset password');
    await pressButton('Send link');
    await screen.findByText(/To protect the member/);

    await pressButton(/Sign out all devices/);
    await pressButton('Sign out everywhere');

    await screen.findByText('Jonas Weber is signed out everywhere');
    expect(screen.getByRole('alert', { name: /To protect the member/ })).toBeOnTheScreen();
  });
});

describe('the import', () => {
  const CSV = 'Name;Email;Extension';

  async function chooseFile(preview: Partial<ImportPreview>, sizeBytes = CSV.length) {
    const { server, dependencies } = await openMembers();
    dependencies.filePicker.pickDocuments.mockResolvedValue([
      buildLocalFile({ fileName: 'staff.csv', sizeBytes }),
    ]);
    dependencies.fileStore.readBytes.mockResolvedValue(Buffer.from(CSV));
    server.handle('post', '/admin/users/import-preview', () => ({
      fileError: null,
      ignoredColumns: [],
      newCount: 1,
      existingCount: 0,
      invalidCount: 0,
      rowErrors: [],
      newMembers: [jonas],
      ...preview,
    }));
    server.handle('post', '/admin/users/import', () => ({ createdCount: 1 }));
    await pressButton('Import');
    await pressButton('Choose a file');
    return server;
  }

  it('sends the previewed bytes on confirmation', async () => {
    const server = await chooseFile({});

    await pressButton('Import and invite 1 member');

    await screen.findByText('1 member imported. Invitations go out at 100 a minute.');
    expect(server.getRequests('post', '/admin/users/import')).toMatchObject([{ body: CSV }]);
  });

  it('lists errors by row and offers no import', async () => {
    await chooseFile({
      invalidCount: 1,
      rowErrors: [{ code: 'duplicate', column: 'extension', value: '007', rowNumber: 9, firstRowNumber: 4 }],
    });

    expect(await screen.findByText('Extension: “007” is also in row 4.')).toBeOnTheScreen();
    expect(screen.queryByText(/Import and invite/)).toBeNull();
  });

  it('names a missing column', async () => {
    await chooseFile({ fileError: { code: 'missing_columns', columns: ['email'] } });

    expect(await screen.findByText('These column headings are missing: Email.')).toBeOnTheScreen();
  });

  it('refuses an oversized file without uploading it', async () => {
    const server = await chooseFile({}, 6_000_000);

    expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/admin/users/import-preview')).toEqual([]);
  });
});
