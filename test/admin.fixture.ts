import { randomUUID } from 'node:crypto';

import { Dimensions } from 'react-native';

import type { AdminGroup, AdminUser, OrganisationSettings, Role } from '@/infrastructure/api/api.generated';

import { buildOrganisation, buildUser } from './account.builders';
import { createFakeDependencies } from './fake-dependencies';
import { renderSignedInApp } from './render-app';
import { startStubServer } from './stub-server';
import { pressButton, pressByRole } from './user-actions';

export function buildAccount(overrides: Partial<AdminUser> = {}): AdminUser {
  return {
    ...buildUser(),
    status: 'active',
    deviceCount: 2,
    lastSeen: '2026-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export const jonas = buildAccount({
  displayName: 'Jonas Weber',
  email: 'jonas@halden.example',
  extension: '2140',
});
export const invitedMei = buildAccount({
  displayName: 'Mei Tanaka',
  email: 'mei@halden.example',
  status: 'invited',
});

export const dealTeam: AdminGroup = {
  id: randomUUID(),
  type: 'group',
  name: 'Deal team',
  ownerId: jonas.id,
  ownerName: jonas.displayName,
  memberCount: 2,
  archived: false,
  createdAt: jonas.createdAt,
  members: [jonas, invitedMei],
};

/** Starts a server that has `accounts`, the group above and an empty audit log. */
export async function createAdminFixture(accounts = [jonas, invitedMei]) {
  const server = await startStubServer();
  const dependencies = createFakeDependencies();
  server.handle('get', '/admin/users', ({ query }) => {
    const items = accounts.filter(({ status }) => status === (query.status ?? status));
    return {
      items,
      nextCursor: null,
      totalCount: items.length,
      statusCounts: { active: 1, invited: 1, inactive: 0 },
    };
  });
  server.handle('get', '/admin/conversations', () => ({
    items: [dealTeam],
    nextCursor: null,
    totalCount: 1,
  }));
  let settings: OrganisationSettings = { ...buildOrganisation(), archiveNewConversations: false };
  server.handle('get', '/admin/organisation', () => settings);
  server.handle('patch', '/admin/organisation', ({ body }) => {
    settings = { ...settings, ...body };
    return settings;
  });
  server.handle('get', '/admin/groups/{id}', () => dealTeam);
  server.handle('get', '/audit-log', () => ({ items: [], nextCursor: null }));

  async function launchApp({
    roles = ['member', 'admin'],
    width = 390,
  }: { roles?: Role[]; width?: number } = {}) {
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
    await renderSignedInApp(server, { user: buildUser({ roles }), dependencies });
  }

  async function openSection(name: string) {
    await launchApp();
    await pressByRole('tab', 'Settings');
    await pressButton('Admin');
    await pressByRole('tab', name);
  }

  return { server, dependencies, launchApp, openSection };
}
