import { buildApiError, buildUser } from '@test/account.builders';
import {
  buildArchiveEntry,
  buildArchiveFolder,
  buildArchiveOverview,
  buildArchiveRestore,
  buildIntegrityResult,
} from '@test/archive.builders';
import { createFakeDependencies, type FakeDependencies } from '@test/fake-dependencies';
import { renderSignedInApp } from '@test/render-app';
import { startStubServer, type StubServer } from '@test/stub-server';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setDate, startOfToday } from 'date-fns';
import { omit } from 'es-toolkit';

import type { ArchiveEntry } from '@/infrastructure/api/api.generated';

const LINK = { url: 'https://chat.halden.example/signed', expiresAt: '2027-01-08T09:15:00.000Z' };

let server: StubServer;
let dependencies: FakeDependencies;

function stubEntries(items: ArchiveEntry[]) {
  server.handle('get', '/archive/folders/{id}/entries', () => ({ items, nextCursor: null }));
}

function getEntryQueries() {
  return server.getRequests('get', '/archive/folders/{id}/entries').map(({ query }) => query);
}

function openArchive() {
  return renderSignedInApp(server, { user: buildUser({ roles: ['auditor'] }), dependencies });
}

/** The list is invisible and ignores presses until it has scrolled to its initial position. */
function waitForEntries() {
  return waitFor(() => expect(screen.getByLabelText(/^Entry 1282/)).toBeVisible());
}

async function openFolder() {
  await openArchive();
  await pressButton(/Project Atlas/);
  await waitForEntries();
}

beforeEach(async () => {
  dependencies = createFakeDependencies();
  server = await startStubServer();
  server.handle('get', '/archive/overview', () => buildArchiveOverview());
  server.handle('get', '/archive/folders', () => ({ items: [buildArchiveFolder()], nextCursor: null }));
  server.handle('get', '/archive/folders/{id}', () => buildArchiveFolder());
  stubEntries([buildArchiveEntry()]);
});

describe('the folder tree', () => {
  it('warns of a folder that was removed from the database', async () => {
    const failedFolders = [
      { id: 'folder-2', name: 'Credit Committee', failedEntryNumber: 1, isMissing: true },
    ];
    server.handle('get', '/archive/overview', () => buildArchiveOverview({ failedFolders }));

    await openArchive();

    expect(
      await screen.findByRole('alert', { name: /“Credit Committee” has been removed/ }),
    ).toBeOnTheScreen();
  });

  it('names the folders that a restore lost', async () => {
    server.handle('get', '/archive/overview', () =>
      buildArchiveOverview({ restores: [buildArchiveRestore()] }),
    );
    await openArchive();

    await pressButton('1 restore from a backup');

    expect(await screen.findByText(/The folder “Project Birch” was lost/)).toBeOnTheScreen();
  });

  it('marks the deactivated sender of a search result', async () => {
    const items = [buildArchiveEntry({ isSenderActive: false })];
    server.handle('get', '/archive/entries', () => ({ items, nextCursor: null }));
    await openArchive();

    await fillField('Search all folders', 'accept');

    expect(await screen.findByText('Jonas Weber (inactive)')).toBeOnTheScreen();
  });

  it('opens a search result with the entries around it', async () => {
    server.handle('get', '/archive/entries', () => ({ items: [buildArchiveEntry()], nextCursor: null }));
    await openArchive();
    await fillField('Search all folders', 'accept');

    await pressButton(/We can accept 12%/);

    await waitForEntries();
    expect(getEntryQueries()[0]).toMatchObject({ fromEntryNumber: '1232', order: 'ascending' });
  });
});

describe('a folder', () => {
  it('shows what an edit changed', async () => {
    const target = { entryNumber: 1281, senderName: 'Jonas Weber', text: 'We can accept 15%' };
    stubEntries([buildArchiveEntry({ action: 'edited', details: { previousBody: target.text }, target })]);

    await openFolder();

    expect(await screen.findByText('We can accept 15% 12%')).toBeOnTheScreen();
    expect(screen.getByText('Edit of #1281')).toBeOnTheScreen();
  });

  it('marks a deactivated sender', async () => {
    stubEntries([buildArchiveEntry({ isSenderActive: false })]);

    await openFolder();

    expect(screen.getByText('Jonas Weber (inactive)')).toBeOnTheScreen();
  });

  it('names the entry at which the integrity check failed', async () => {
    const lastCheck = buildIntegrityResult({
      isValid: false,
      failedEntryNumber: 7,
      failureReason: 'entry_changed',
    });
    await openFolder();
    server.handle('get', '/archive/folders/{id}/integrity', () => lastCheck);
    server.handle('get', '/archive/folders/{id}', () => buildArchiveFolder({ lastCheck }));

    await pressButton('Run check');

    expect(await screen.findByText('Integrity check failed at entry 7')).toBeOnTheScreen();
  });

  it('lists the periods when archiving was off', async () => {
    const gaps = [
      { from: new Date('2026-11-02T12:00').toISOString(), until: new Date('2026-11-09T12:00').toISOString() },
    ];
    server.handle('get', '/archive/folders/{id}', () => buildArchiveFolder({ gaps }));
    await openFolder();

    await pressButton(/1 period without archiving/);

    expect(await screen.findByText(/off from 2 Nov 2026.* to 9 Nov 2026/)).toBeOnTheScreen();
  });

  it('filters by sender', async () => {
    const items = [{ id: 'user-noah', name: 'Noah Fischer', email: 'noah@halden.example' }];
    server.handle('get', '/archive/participants', () => ({ items, nextCursor: null }));
    await openFolder();
    stubEntries([]);

    await pressButton('Any sender');
    await pressButton(/Noah Fischer/);

    expect(await screen.findByText('No entries match')).toBeOnTheScreen();
    expect(getEntryQueries().at(-1)?.senderId).toBe('user-noah');
  });

  it('filters from the start of the first chosen day until the end of the last', async () => {
    const getDayStart = (dayOfMonth: number) => setDate(startOfToday(), dayOfMonth).toISOString();
    await openFolder();
    await pressButton('Any date');
    await userEvent.press(await screen.findByText('14'));
    await userEvent.press(screen.getByText('16'));

    await pressButton('Apply');

    await waitFor(() =>
      expect(getEntryQueries().at(-1)).toMatchObject({ from: getDayStart(14), until: getDayStart(17) }),
    );
  });

  it('loads its entries again after a failure', async () => {
    server.reject('get', '/archive/folders/{id}/entries', buildApiError('internal_error'));
    await openArchive();
    await pressButton(/Project Atlas/);
    await screen.findByText('This didn’t load');
    stubEntries([buildArchiveEntry()]);

    await pressButton('Retry');

    expect(await screen.findByText('We can accept 12%')).toBeOnTheScreen();
  });

  it('does not claim to be uninterrupted after a restore', async () => {
    const losses = omit(buildArchiveRestore(), ['lostFolders']);
    const discontinuities = [{ ...losses, lastKeptEntryNumber: 96, unconfirmedEntryCount: 0 }];
    server.handle('get', '/archive/folders/{id}', () => buildArchiveFolder({ discontinuities }));
    await openFolder();

    await pressButton('1 restore from a backup');

    expect(await screen.findByText('At least 42 entries that followed entry 96 were lost')).toBeOnTheScreen();
    expect(screen.queryByText(/without interruption/)).toBeNull();
  });
});

describe('an attachment', () => {
  const LINK_PATH = '/archive/folders/{id}/entries/{entryNumber}/attachment-link';

  function openFolderWithFile(kind: ArchiveEntry['kind'], fileName: string, mime: string) {
    const attachment = { id: 'file-1', fileName, mime, sizeBytes: 900, sha256: '' };
    stubEntries([buildArchiveEntry({ kind, body: null, details: { attachment } })]);
    server.handle('get', LINK_PATH, () => LINK);
    return openFolder();
  }

  it('is downloaded when it is a document', async () => {
    await openFolderWithFile('document', 'SPA.pdf', 'application/pdf');

    await pressButton(/SPA\.pdf/);

    await waitUntil(() => dependencies.fileStore.saveDownload.mock.calls.length > 0);
    expect(dependencies.fileStore.saveDownload.mock.calls[0]?.[0]).toMatchObject({
      url: LINK.url,
      fileName: 'SPA.pdf',
    });
  });

  it('is shown in the app, after one recorded request, when it is a photo', async () => {
    await openFolderWithFile('image', 'Whiteboard.jpg', 'image/jpeg');

    await pressButton(/View photo/);

    expect(await screen.findByRole('img', { name: 'Whiteboard.jpg' })).toBeOnTheScreen();
    expect(server.getRequests('get', LINK_PATH)).toHaveLength(1);
  });

  it('offers a retry when its link is refused', async () => {
    await openFolderWithFile('voice', 'Voice message.m4a', 'audio/mp4');
    server.reject('get', LINK_PATH, buildApiError('not_found'));

    await pressButton(/Play voice message/);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('an export', () => {
  async function startExport() {
    server.handle('get', '/archive/export-summary', () => ({
      folderCount: 1,
      hasFailedCheck: false,
      entryCount: 3,
      attachmentBytes: 0,
      files: [{ format: 'csv' as const, fileName: 'Project Atlas.csv', mime: 'text/csv' }],
    }));
    server.handle('get', '/archive/export-link', () => LINK);
    await pressButton('Export this folder');
    await screen.findByText('3 entries');
    await pressByRole('radio', /CSV/);
    await pressButton('Export');
    await waitUntil(() => dependencies.fileStore.saveDownload.mock.calls.length > 0);
    return server.getRequests('get', '/archive/export-link')[0]!.query;
  }

  it("requests the chosen format with the folder's filter", async () => {
    await openFolder();
    await fillField('Search this folder', 'accept');

    expect(await startExport()).toMatchObject({
      scope: 'folder',
      id: 'folder-1',
      format: 'csv',
      query: 'accept',
    });
  });

  it('shows its progress', async () => {
    await openFolder();
    const { exportId = '' } = await startExport();

    server.realtime.publish('archive:export-progress', { exportId, percent: 40 });

    expect(await screen.findByText('40% exported')).toBeOnTheScreen();
  });

  it('is not complete when the directory picker was dismissed', async () => {
    dependencies.fileStore.saveDownload.mockResolvedValue('dismissed');
    await openFolder();

    await startExport();

    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  it('says when it did not finish', async () => {
    await openFolder();
    const { exportId = '' } = await startExport();

    server.realtime.publish('archive:export-ended', { exportId, isComplete: false });

    expect(await screen.findByRole('alert', { name: /The export didn’t finish/ })).toBeOnTheScreen();
  });
});
