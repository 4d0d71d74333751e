import { z } from 'zod';
import { createTextSchema, idListSchema, timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema, searchablePageQuerySchema } from '../common/pagination.js';
import { presenceSchema } from '../presence/presence.schemas.js';

export const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 100;
/** Excludes white space, and includes the characters that change the direction of text. */
const CONTROL_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\p{Bidi_Control}]/gu;

/** A single line without control characters. Pasted line breaks, tabs and repeated spaces become one space. */
function createNameSchema(minLength: number): z.ZodString {
  return createTextSchema({ minLength, maxLength: MAX_NAME_LENGTH, trim: true })
    .overwrite((text) => text.replace(CONTROL_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim())
    .min(minLength, 'must not be only control characters');
}

export const nameSchema = createNameSchema(1);

/** An empty value is stored as null. */
export const optionalNameSchema = createNameSchema(0)
  .transform((text) => text || null)
  .nullable();

export const roleSchema = z.enum(['member', 'admin', 'auditor']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export const extensionSchema = z
  .string()
  .trim()
  .regex(/^\d{3,6}$/, 'must be 3 to 6 digits');

export const languageSchema = z
  .string()
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/, 'must be a BCP 47 language tag, such as de or pt-BR');

export const userSchema = z
  .object({
    id: uuidSchema,
    orgId: uuidSchema,
    email: z.string(),
    displayName: z.string(),
    title: z.string().nullable(),
    department: z.string().nullable(),
    extension: z.string(),
    roles: z.array(roleSchema),
    active: z.boolean(),
    presence: presenceSchema,
    language: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export function isActiveMember({ active, roles }: User): boolean {
  return active && roles.includes('member');
}

export const userListSchema = createListSchema(userSchema).meta({ id: 'UserList' });
export type UserList = z.infer<typeof userListSchema>;

export const userSortKeySchema = z.tuple([nameSchema, uuidSchema]);

export const directoryQuerySchema = searchablePageQuerySchema.extend({
  ids: idListSchema.optional(),
  language: languageSchema.optional().describe('The language in whose alphabetical order names are listed'),
});
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;

export const updateProfileRequestSchema = z
  .object({ language: languageSchema })
  .meta({ id: 'UpdateProfileRequest' });
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;
