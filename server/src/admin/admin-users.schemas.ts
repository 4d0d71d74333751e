import { z } from 'zod';
import {
  emailSchema,
  extensionSchema,
  languageSchema,
  nameSchema,
  optionalNameSchema,
  roleSchema,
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
