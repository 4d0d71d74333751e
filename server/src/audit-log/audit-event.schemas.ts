import { z } from 'zod';
import { restoreSchema } from '../archive/restores/restore.schemas.js';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { platformSchema } from '../devices/devices.schemas.js';
import { organisationSettingsSchema } from '../organisation/organisation.schemas.js';
import { roleSchema, userSchema } from '../users/users.schemas.js';

const subjectSchema = z
  .object({ id: uuidSchema, name: z.string() })
  .meta({ id: 'AuditSubject', description: '`name` is the name at the time of the event' });
export type AuditSubject = z.infer<typeof subjectSchema>;

const memberValuesSchema = userSchema
  .omit({ id: true, orgId: true, presence: true, createdAt: true })
  .partial()
  .meta({ id: 'AuditMemberValues' });

const organisationValuesSchema = organisationSettingsSchema.partial().meta({ id: 'AuditOrganisationValues' });

const archiveFilterSchema = z
  .object({ from: timestampSchema, until: timestampSchema, sender: subjectSchema, query: z.string() })
  .partial()
  .meta({ id: 'AuditArchiveFilter' });

const signInFailureReasonSchema = z.enum([
  'unknown_username',
  'wrong_password',
  'account_deactivated',
  'wrong_code',
]);
export type SignInFailureReason = z.infer<typeof signInFailureReasonSchema>;

export const auditEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('signed_in'), platform: platformSchema, deviceName: z.string().nullable() }),
    z.object({ type: z.literal('sign_in_failed'), reason: signInFailureReasonSchema }),

    z.object({
      type: z.literal('member_created'),
      member: subjectSchema,
      email: z.string(),
      roles: z.array(roleSchema),
    }),
    z.object({
      type: z.literal('member_updated'),
      member: subjectSchema,
      oldValues: memberValuesSchema,
      newValues: memberValuesSchema,
    }),
    z.object({ type: z.literal('invitation_sent'), member: subjectSchema, email: z.string() }),
    z.object({ type: z.literal('password_reset_issued'), member: subjectSchema, email: z.string() }),
    z.object({ type: z.literal('password_set') }),
    z.object({ type: z.literal('devices_signed_out'), member: subjectSchema }),
    z.object({ type: z.literal('members_imported'), memberCount: z.int() }),

    z.object({ type: z.literal('group_created'), group: subjectSchema, members: z.array(subjectSchema) }),
    z.object({ type: z.literal('group_renamed'), group: subjectSchema, title: z.string() }),
    z.object({
      type: z.literal('group_members_added'),
      group: subjectSchema,
      members: z.array(subjectSchema),
    }),
    z.object({ type: z.literal('group_member_removed'), group: subjectSchema, member: subjectSchema }),
    z.object({ type: z.literal('group_owner_changed'), group: subjectSchema, member: subjectSchema }),

    z.object({ type: z.literal('archiving_changed'), conversation: subjectSchema, enabled: z.boolean() }),
    z.object({
      type: z.literal('organisation_updated'),
      oldValues: organisationValuesSchema,
      newValues: organisationValuesSchema,
    }),
    z.object({
      type: z.literal('number_patterns_changed'),
      oldPatterns: z.array(z.string()),
      newPatterns: z.array(z.string()),
    }),
    z.object({
      type: z.literal('plugin_updated'),
      name: z.string(),
      change: z.enum(['enabled', 'disabled', 'edited']),
      urls: z.array(z.string()),
      discardedLinkCount: z.int(),
    }),
    z.object({ type: z.literal('backup_restored'), restore: restoreSchema }),
    z.object({ type: z.literal('master_key_rotated') }),

    z.object({
      type: z.literal('archive_viewed'),
      folder: subjectSchema.nullable(),
      filter: archiveFilterSchema.optional(),
    }),
    z.object({
      type: z.literal('archive_searched'),
      folder: subjectSchema.nullable(),
      query: z.string(),
      filter: archiveFilterSchema.optional(),
    }),
    z.object({
      type: z.literal('archive_exported'),
      scope: z.enum(['folder', 'participant']),
      subject: subjectSchema,
      format: z.string(),
      filter: archiveFilterSchema.optional(),
    }),
    z.object({ type: z.literal('archive_verified'), folder: subjectSchema, isValid: z.boolean() }),
    z.object({ type: z.literal('archive_attachment_opened'), folder: subjectSchema, fileName: z.string() }),
  ])
  .meta({ id: 'AuditEvent' });
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditCategorySchema = z
  .enum(['sign_in', 'failed_sign_in', 'member', 'group', 'setting', 'archive_access'])
  .meta({ id: 'AuditCategory' });
export type AuditCategory = z.infer<typeof auditCategorySchema>;

export const CATEGORY_BY_EVENT_TYPE: Record<AuditEvent['type'], AuditCategory> = {
  signed_in: 'sign_in',
  sign_in_failed: 'failed_sign_in',
  member_created: 'member',
  member_updated: 'member',
  invitation_sent: 'member',
  password_reset_issued: 'member',
  password_set: 'member',
  devices_signed_out: 'member',
  members_imported: 'member',
  group_created: 'group',
  group_renamed: 'group',
  group_members_added: 'group',
  group_member_removed: 'group',
  group_owner_changed: 'group',
  archiving_changed: 'setting',
  organisation_updated: 'setting',
  number_patterns_changed: 'setting',
  plugin_updated: 'setting',
  backup_restored: 'setting',
  master_key_rotated: 'setting',
  archive_viewed: 'archive_access',
  archive_searched: 'archive_access',
  archive_exported: 'archive_access',
  archive_verified: 'archive_access',
  archive_attachment_opened: 'archive_access',
};
