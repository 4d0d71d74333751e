import type { Presence } from '../presence/presence.schemas.js';
import type { Role, User } from './users.schemas.js';

/** The presence of `users.id`. 'online' sorts after 'away', so one online device decides it. */
export const USER_PRESENCE = `coalesce(
  (SELECT max(presence) FROM presence_leases WHERE presence_leases.user_id = users.id AND users.active),
  'offline')`;

/** The select list for `UserRow`. The statement must name the table `users`, without an alias. */
export const USER_COLUMNS = `users.id, users.org_id, users.email, users.display_name, users.title,
  users.department, users.extension, users.roles, users.active, users.language, users.created_at,
  ${USER_PRESENCE} AS presence`;

export interface UserRow {
  id: string;
  org_id: string;
  email: string;
  display_name: string;
  title: string | null;
  department: string | null;
  extension: string;
  roles: Role[];
  active: boolean;
  presence: Presence;
  language: string;
  created_at: Date;
}

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    orgId: row.org_id,
    email: row.email,
    displayName: row.display_name,
    title: row.title,
    department: row.department,
    extension: row.extension,
    roles: row.roles,
    active: row.active,
    presence: row.presence,
    language: row.language,
    createdAt: row.created_at.toISOString(),
  };
}
