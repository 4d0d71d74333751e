import { z } from 'zod';
import { idListSchema, timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../common/pagination.js';
import { messageSchema } from '../messages/messages.schemas.js';
import { watermarksSchema } from '../receipts/receipts.schemas.js';
import { nameSchema, userSchema } from '../users/users.schemas.js';

export const MAX_UNREAD_COUNT = 1000;

const conversationTypeSchema = z.enum(['direct', 'group']).meta({ id: 'ConversationType' });
export type ConversationType = z.infer<typeof conversationTypeSchema>;

const membershipRoleSchema = z.enum(['owner', 'member']).meta({ id: 'MembershipRole' });

export const membershipSchema = z
  .object({
    conversationId: uuidSchema,
    userId: uuidSchema,
    role: membershipRoleSchema,
    muted: z.boolean(),
    lastReadMessageId: uuidSchema.nullable(),
    joinedSequence: z.int().describe('The member can read the messages from this sequence on'),
    lastDeliveredSequence: z.int(),
    lastReadSequence: z.int(),
  })
  .meta({ id: 'Membership' });

export const conversationSchema = z
  .object({
    id: uuidSchema,
    orgId: uuidSchema,
    type: conversationTypeSchema,
    title: z.string().nullable(),
    createdBy: uuidSchema,
    createdAt: timestampSchema,
    archived: z.boolean(),
    archivedSince: timestampSchema
      .nullable()
      .describe('When archiving was last turned on; null while it is off'),
    archiveFolderId: uuidSchema.nullable(),
    lastMessageAt: timestampSchema.describe('Equals `createdAt` until the first message'),
    peerId: uuidSchema.nullable().describe('The other member of a direct chat'),
    memberCount: z.int(),
    revision: z.int(),
    membership: membershipSchema,
    ...watermarksSchema.shape,
    unreadCount: z.int().describe(`Counted up to ${MAX_UNREAD_COUNT}`),
    unreadMentionCount: z.int(),
    lastMessage: messageSchema.nullable(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationListSchema = createListSchema(conversationSchema).meta({ id: 'ConversationList' });
export type ConversationList = z.infer<typeof conversationListSchema>;

export const conversationListQuerySchema = pageQuerySchema.extend({ ids: idListSchema.optional() });
export type ConversationListQuery = z.infer<typeof conversationListQuerySchema>;

const conversationMemberSchema = z
  .object({ user: userSchema, role: membershipRoleSchema })
  .meta({ id: 'ConversationMember' });
export type ConversationMember = z.infer<typeof conversationMemberSchema>;

export const memberListSchema = createListSchema(conversationMemberSchema).meta({ id: 'MemberList' });
export type MemberList = z.infer<typeof memberListSchema>;

export const createConversationRequestSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('direct'), memberIds: z.array(uuidSchema).length(1) }),
    z.object({ type: z.literal('group'), memberIds: z.array(uuidSchema).min(1), title: nameSchema }),
  ])
  .meta({
    id: 'CreateConversationRequest',
    description: '`memberIds` are the members other than the caller',
  });
export type CreateConversationRequest = z.infer<typeof createConversationRequestSchema>;

export const renameGroupRequestSchema = z.object({ title: nameSchema }).meta({ id: 'RenameGroupRequest' });
export type RenameGroupRequest = z.infer<typeof renameGroupRequestSchema>;

export const addMembersRequestSchema = z
  .object({ userIds: z.array(uuidSchema).min(1) })
  .meta({ id: 'AddMembersRequest' });
export type AddMembersRequest = z.infer<typeof addMembersRequestSchema>;

export const setOwnerRequestSchema = z.object({ userId: uuidSchema }).meta({ id: 'SetOwnerRequest' });
export type SetOwnerRequest = z.infer<typeof setOwnerRequestSchema>;

export const setMutedRequestSchema = z.object({ muted: z.boolean() }).meta({ id: 'SetMutedRequest' });
export type SetMutedRequest = z.infer<typeof setMutedRequestSchema>;

export const conversationServerEvents = {
  'conversation:changed': z.object({ conversationId: uuidSchema }),
  'conversation:removed': z.object({ conversationId: uuidSchema }),
};
