import { createAdminFixture, dealTeam, invitedMei, jonas } from '@test/admin.fixture';
import { buildArchiveRestore } from '@test/archive.builders';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AuditEntry } from '@/infrastructure/api/api.generated';

describe('access by role', () => {
  it('offers a plain member no Admin row', async () => {
    const { launchApp } = await createAdminFixture();
    await launchApp({ roles: ['member'] });

    await pressByRole('tab', 'Settings');

    await screen.findByText('Sign out');
    expect(screen.queryByText('Admin')).toBeNull();
  });

  it('opens an admin-only account on the members', async () => {
    const { launchApp } = await createAdminFixture();

    await launchApp({ roles: ['admin'] });

    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  });

  it('shows an auditor the audit log as sentences, without the other sections', async () => {
    const { server, launchApp } = await createAdminFixture();
    server.handle('get', '/audit-log', () => ({
      nextCursor: null,
      items: [
        {
          id: 1,
          createdAt: jonas.createdAt,
          actor: { id: jonas.id, name: 'Jonas Weber', email: jonas.email },
          ipAddress: '192.0.2.1',
          category: 'member',
          event: {
            type: 'member_updated',
            member: { id: invitedMei.id, name: 'Mei Tanaka' },
            oldValues: { roles: ['member'] },
            newValues: { roles: ['member', 'admin'] },
          },
        } satisfies AuditEntry,
      ],
    }));
    await launchApp({ roles: ['auditor'] });

    await pressByRole('tab', 'Audit log');

    expect(await screen.findByText('Jonas Weber edited the account of Mei Tanaka')).toBeOnTheScreen();
    expect(screen.getByText('Role: Member → Member, Admin')).toBeOnTheScreen();
    expect(screen.queryByText('Organisation')).toBeNull();
  });
});

it('removes a member from a group after a confirmation', async () => {
  const { server, openSection } = await createAdminFixture();
  server.handle('delete', '/admin/groups/{id}/members/{userId}', () => undefined);
  await openSection('Groups');
  await pressButton(/Deal team/);
  await pressButton(/Mei Tanaka/);

  await pressButton('Remove from group');
  await screen.findByText('Remove Mei Tanaka?');
  await pressButton('Remove from group');

  await waitFor(() =>
    expect(server.getRequests('delete', '/admin/groups/{id}/members/{userId}')).toMatchObject([
      { path: { id: dealTeam.id, userId: invitedMei.id } },
    ]),
  );
});

it('creates a group that the first chosen member owns', async () => {
  const { server, openSection } = await createAdminFixture();
  server.handle('get', '/users', () => ({ items: [jonas, invitedMei], nextCursor: null }));
  server.handle('post', '/admin/groups', ({ body }) => ({ ...dealTeam, name: body.title }));
  await openSection('Groups');
  await pressButton('New group');
  await fillField('Group name', 'Project Birch');
  await pressByRole('checkbox', /Mei Tanaka/);
  await pressByRole('checkbox', /Jonas Weber/);

  await pressButton('Create group');

  await screen.findByText('“Project Birch” created');
  expect(server.getRequests('post', '/admin/groups')).toMatchObject([{ body: { ownerId: invitedMei.id } }]);
});

it('lists what a restore lost in the audit log', async () => {
  const { server, openSection } = await createAdminFixture();
  const entry = {
    id: 1,
    createdAt: jonas.createdAt,
    actor: null,
    ipAddress: null,
    category: 'setting',
    event: { type: 'backup_restored', restore: buildArchiveRestore() },
  } satisfies AuditEntry;
  server.handle('get', '/audit-log', () => ({ items: [entry], nextCursor: null }));

  await openSection('Audit log');

  expect(await screen.findByText(/operator restored a backup/)).toBeOnTheScreen();
  expect(screen.getByText('At least 42 archive entries were lost')).toBeOnTheScreen();
});

it('turns archiving on after a confirmation', async () => {
  const { server, openSection } = await createAdminFixture();
  server.handle('put', '/admin/conversations/{id}/archiving', ({ body: { enabled } }) => {
    const items = [{ ...dealTeam, archived: enabled }];
    server.handle('get', '/admin/conversations', () => ({ items, nextCursor: null, totalCount: 1 }));
    return { archived: enabled, archivedSince: null, archiveFolderId: null };
  });
  await openSection('Archiving');

  fireEvent(await screen.findByLabelText('Archive Deal team'), 'valueChange', true);
  await pressButton('Turn archiving on');

  expect(await screen.findByRole('switch', { name: 'Archive Deal team', checked: true })).toBeOnTheScreen();
});

it('turns archiving off after a confirmation', async () => {
  const path = '/admin/conversations/{id}/archiving';
  const { server, openSection } = await createAdminFixture();
  const items = [{ ...dealTeam, archived: true }];
  server.handle('get', '/admin/conversations', () => ({ items, nextCursor: null, totalCount: 1 }));
  server.handle('put', path, () => ({ archived: false, archivedSince: null, archiveFolderId: null }));
  await openSection('Archiving');

  fireEvent(await screen.findByLabelText('Archive Deal team'), 'valueChange', false);
  await pressButton('Turn archiving off');

  await waitFor(() => expect(server.getRequests('put', path)).toMatchObject([{ body: { enabled: false } }]));
});

it('turns archiving on for every new conversation', async () => {
  const name = 'Archive every new conversation';
  const { openSection } = await createAdminFixture();
  await openSection('Archiving');

  fireEvent(await screen.findByRole('switch', { name, disabled: false }), 'valueChange', true);

  expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
});

it('does not refetch the archiving default for a search', async () => {
  const { server, openSection } = await createAdminFixture();
  await openSection('Archiving');
  await screen.findByRole('switch', { name: 'Archive every new conversation', disabled: false });

  await fillField('Search conversations', 'Deal');

  await waitFor(() =>
    expect(server.getRequests('get', '/admin/conversations').at(-1)).toMatchObject({
      query: { query: 'Deal' },
    }),
  );
  expect(server.getRequests('get', '/admin/organisation')).toHaveLength(1);
});

describe("the organisation's settings", () => {
  it('save pasted coordinates as the map area', async () => {
    const { server, openSection } = await createAdminFixture();
    await openSection('Organisation');
    await fillField('Default map area', ' 47.3769, 8.5417 ');

    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(server.getRequests('patch', '/admin/organisation').map(({ body }) => body)).toEqual([
      { defaultMapArea: { lat: 47.3769, lng: 8.5417, zoom: 15 } },
    ]);
  });

  it('need a confirmation before another section discards them', async () => {
    const { openSection } = await createAdminFixture();
    await openSection('Organisation');
    await fillField('Organisation name', 'Halden Group');

    await pressByRole('tab', 'Groups');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
