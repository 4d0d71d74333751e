import type { IconName } from '@/components/ui/icon';
import type { Role } from '@/infrastructure/api/api.generated';

/** Each is the last segment of its URL. */
export const ADMIN_SECTIONS = [
  'members',
  'groups',
  'archiving',
  'plugins',
  'telephony',
  'services',
  'organisation',
  'audit-log',
] as const;
export type AdminSection = (typeof ADMIN_SECTIONS)[number];

export const SECTION_ICONS: Record<AdminSection, IconName> = {
  members: 'people',
  groups: 'chatbubbles',
  archiving: 'lock-closed',
  plugins: 'extension-puzzle',
  telephony: 'call',
  services: 'pulse',
  organisation: 'business',
  'audit-log': 'receipt',
};

export const ROLES: Role[] = ['member', 'admin', 'auditor'];

/** The prefix of every query of this feature. */
export const ADMIN_QUERY_KEY = ['admin'];

export const MAX_NAME_LENGTH = 100;

/** Includes the upload of up to 5 MB from a phone. */
export const IMPORT_TIMEOUT_MS = 120_000;
