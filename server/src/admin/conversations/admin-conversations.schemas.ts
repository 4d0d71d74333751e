import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../../common/common.schemas.js';
import { createListSchema, searchablePageQuerySchema } from '../../common/pagination.js';
import { conversationSchema, renameGroupRequestSchema } from '../../conversations/conversations.schemas.js';
import { userSchema } from '../../users/users.schemas.js';

const adminConversationSchema = z
  .object({
    id: uuidSchema,
    type: conversationSchema.shape.type,
    name: z.string().describe("A group's title, or the names of a direct chat's members"),
    ownerId: uuidSchema.nullable(),
    ownerName: z.string().nullable(),
    memberCount: z.int(),
    archived: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AdminConversation', description: 'What an admin sees: nothing of the messages' });
export type AdminConversation = z.infer<typeof adminConversationSchema>;

export const adminConversationListSchema = createListSchema(adminConversationSchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'AdminConversationList' });
export type AdminConversationList = z.infer<typeof adminConversationListSchema>;

export const adminConversationQuerySchema = searchablePageQuerySchema.extend({
  type: conversationSchema.shape.type.optional(),
  archiving: z.enum(['on', 'off']).optional(),
});
export type AdminConversationQuery = z.infer<typeof adminConversationQuerySchema>;

export const adminGroupSchema = adminConversationSchema
  .extend({ members: z.array(userSchema) })
  .meta({ id: 'AdminGroup' });
export type AdminGroup = z.infer<typeof adminGroupSchema>;

export const createGroupRequestSchema = renameGroupRequestSchema
  .extend({ ownerId: uuidSchema, memberIds: z.array(uuidSchema) })
  .meta({ id: 'CreateGroupRequest', description: 'The admin is a member only if named here' });
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;
