import { z } from 'zod';
import { timestampSchema } from '../common/common.schemas.js';
import { createListSchema, searchablePageQuerySchema } from '../common/pagination.js';
import {
  emailSchema,
  extensionSchema,
  languageSchema,
  nameSchema,
  optionalNameSchema,
  roleSchema,
  userSchema,
} from '../users/users.schemas.js';

const rolesSchema = z
  .array(roleSchema)
  .min(1)
  .refine(
    (roles) => !(roles.includes('admin') && roles.includes('auditor')),
    'admin and auditor exclude each other',
  )
  .transform((roles) => roleSchema.options.filter((role) => roles.includes(role)));

export const createUserRequestSchema = z
  .object({
    email: emailSchema,
    displayName: nameSchema,
    extension: extensionSchema,
    roles: rolesSchema,
    title: optionalNameSchema.optional(),
    department: optionalNameSchema.optional(),
    active: z.boolean().optional(),
    language: languageSchema.optional(),
  })
  .meta({ id: 'CreateUserRequest' });
export type CreateUserRequest = z.infer<typeof createUserRequestSchema>;

export const updateUserRequestSchema = createUserRequestSchema.partial().meta({ id: 'UpdateUserRequest' });
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

const accountStatusSchema = z
  .enum(['active', 'invited', 'inactive'])
  .meta({ id: 'AccountStatus', description: 'An invited account is active but has no password yet' });
export type AccountStatus = z.infer<typeof accountStatusSchema>;

const adminUserSchema = userSchema
  .extend({ status: accountStatusSchema, deviceCount: z.int(), lastSeen: timestampSchema.nullable() })
  .meta({ id: 'AdminUser' });
export type AdminUser = z.infer<typeof adminUserSchema>;

export const adminUserListSchema = createListSchema(adminUserSchema)
  .extend({
    totalCount: z.int().describe('The accounts that match the filters'),
    statusCounts: z.object({ active: z.int(), invited: z.int(), inactive: z.int() }).describe('All accounts'),
  })
  .meta({ id: 'AdminUserList' });
export type AdminUserList = z.infer<typeof adminUserListSchema>;

export const adminUserQuerySchema = searchablePageQuerySchema.extend({
  role: roleSchema.optional(),
  status: accountStatusSchema.optional(),
});
export type AdminUserQuery = z.infer<typeof adminUserQuerySchema>;
