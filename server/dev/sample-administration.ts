import type { INestApplicationContext } from '@nestjs/common';
import { AdminUsersService } from '../src/admin/admin-users.service.js';
import type { UserActor } from '../src/audit-log/audit-actor.js';
import type { AuditEvent } from '../src/audit-log/audit-event.schemas.js';
import { AuditLogService } from '../src/audit-log/audit-log.service.js';
import { toMemberCreatedEvent } from '../src/audit-log/audit-values.js';
import { Database } from '../src/database/database.js';
import { SAMPLE_PEOPLE, type SamplePersonKey, type SampleUsers } from './sample-people.js';

/** Runs last, because people who have left wrote their messages while they were still active. */
export async function seedSampleAdministration(
  app: INestApplicationContext,
  users: SampleUsers,
): Promise<void> {
  const database = app.get(Database);
  const adminUsersService = app.get(AdminUsersService);
  const admin = { userId: users.amara.id, ipAddress: '192.0.2.14' };
  const member = { userId: users.jonas.id, ipAddress: '198.51.100.73' };
  const recordEvent = (actor: UserActor, event: AuditEvent): Promise<void> =>
    app.get(AuditLogService).recordEvent(database, actor, event);

  await recordEvent(member, { type: 'sign_in_failed', reason: 'wrong_password' });
  await recordEvent(member, { type: 'signed_in', platform: 'ios', deviceName: 'iPhone 17' });
  await recordEvent(admin, { type: 'signed_in', platform: 'web', deviceName: null });
  const invitedUser = await adminUsersService.createUser(database, {
    displayName: 'Felix Brandt',
    email: 'felix.brandt@halden.example',
    title: 'Associate',
    department: 'M&A',
    extension: '2152',
    roles: ['member'],
  });
  await recordEvent(admin, toMemberCreatedEvent(invitedUser));
  for (const [key, user] of Object.entries(users)) {
    if (!SAMPLE_PEOPLE[key as SamplePersonKey].active) {
      await adminUsersService.updateUser(admin, user.id, { active: false });
    }
  }
}
