import { isDeepStrictEqual } from 'node:util';
import type { User } from '../users/users.schemas.js';
import type { AuditEvent, AuditSubject } from './audit-event.schemas.js';

interface ChangedValues<Values> {
  oldValues: Partial<Values>;
  newValues: Partial<Values>;
}

export function toMemberSubject({ id, displayName }: User): AuditSubject {
  return { id, name: displayName };
}

export function toMemberCreatedEvent(user: User): AuditEvent {
  return { type: 'member_created', member: toMemberSubject(user), email: user.email, roles: user.roles };
}

/** Returns the fields in which `update` differs from `current`, or null when there are none. */
export function findChangedValues<Values extends object>(
  current: NoInfer<Values>,
  update: Values,
): ChangedValues<Values> | null {
  const changes: ChangedValues<Values> = { oldValues: {}, newValues: {} };
  for (const key in update) {
    if (!isDeepStrictEqual(current[key], update[key])) {
      changes.oldValues[key] = current[key];
      changes.newValues[key] = update[key];
    }
  }
  return Object.keys(changes.newValues).length > 0 ? changes : null;
}
