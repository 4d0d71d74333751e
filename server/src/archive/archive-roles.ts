import type { Caller } from '../access/caller.js';

export const ARCHIVE_ROLES = ['admin', 'auditor'] as const;

export function canReadArchive({ roles }: Caller): boolean {
  return ARCHIVE_ROLES.some((role) => roles.includes(role));
}
