import { z } from 'zod';
import {
  emailSchema,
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

const extensionSchema = z
  .string()
  .trim()
  .regex(/^(\d{3,6})?$/, 'must be 3 to 6 digits')
  .transform((extension) => extension || null)
  .nullable();

const optionalFieldsSchema = z
  .object({
    title: optionalNameSchema,
    department: optionalNameSchema,
    extension: extensionSchema,
    active: z.boolean(),
    language: languageSchema,
  })
  .partial();

export const createUserRequestSchema = z
  .object({ email: emailSchema, displayName: nameSchema, roles: rolesSchema, ...optionalFieldsSchema.shape })
  .meta({ id: 'CreateUserRequest' });
export type CreateUserRequest = z.infer<typeof createUserRequestSchema>;

export const updateUserRequestSchema = createUserRequestSchema.partial().meta({ id: 'UpdateUserRequest' });
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
