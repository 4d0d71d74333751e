import { randomUUID } from 'node:crypto';

import { ApiError } from '@/infrastructure/api/api.errors';
import type { ApiErrorBody, Device, ErrorCode, Organisation, User } from '@/infrastructure/api/api.generated';

const ORGANISATION_ID = randomUUID();
const CREATED_AT = '2026-01-05T09:00:00.000Z';

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return {
    id: ORGANISATION_ID,
    name: 'Halden Capital',
    serverUrl: 'https://chat.halden.example',
    defaultLanguage: 'en',
    pluginsEnabled: [],
    hasPhoneExchange: false,
    defaultMapArea: { lat: 37.7664, lng: -122.4481, zoom: 15 },
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    orgId: ORGANISATION_ID,
    email: 'elena.rossi@halden.example',
    displayName: 'Elena Rossi',
    title: 'Partner',
    department: 'Management',
    extension: '2100',
    roles: ['member'],
    active: true,
    presence: 'offline',
    language: 'en',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    platform: 'ios',
    name: 'iPhone 17',
    lastSeen: CREATED_AT,
    createdAt: CREATED_AT,
    pushEndpoint: null,
    isCurrent: false,
    ...overrides,
  };
}

export function buildApiError(code: ErrorCode, overrides: Partial<ApiErrorBody> = {}): ApiError {
  return new ApiError({ code, message: `Stub error ${code}`, ...overrides });
}
