import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { ArchivingService } from '../../src/archive/archiving.service.js';
import { AttachmentsService } from '../../src/attachments/attachments.service.js';
import { ConversationManagementService } from '../../src/conversations/conversation-management.service.js';
import { ConversationsService } from '../../src/conversations/conversations.service.js';
import { MessageActionsService } from '../../src/messages/message-actions.service.js';
import { MessageSendService } from '../../src/messages/message-send.service.js';
import type { Mention, Message, SendMessagePayload } from '../../src/messages/messages.schemas.js';
import { ReceiptsService } from '../../src/receipts/receipts.service.js';
import type { ManualClock } from '../manual-clock.js';
import type { SamplePersonKey, SampleUsers } from '../sample-people.js';
import type { ConversationScript, GroupAction, MessageOptions } from './conversation-script.js';
import { importSampleFile } from './sample-files.js';
import { getTimedSteps } from './script-time.js';

export interface SeedContext {
  app: INestApplicationContext;
  users: SampleUsers;
  /** The clock that `app` was created with. */
  clock: ManualClock;
}

/** A conversation whose script is running. */
interface ScriptContext extends SeedContext {
  conversationId: string;
  members: Set<SamplePersonKey>;
  messages: Message[];
}

function findMentions(body: string, users: SampleUsers): Mention[] {
  return Array.from(body.matchAll(/@\p{L}+/gu), ({ 0: text, index: start }) => {
    const user = Object.values(users).find(({ displayName }) => `@${displayName}`.startsWith(`${text} `));
    if (!user) {
      throw new Error(`mention ${text} names no sample person`);
    }
    return { userId: user.id, start, length: text.length };
  });
}

function getMessageId(messages: Message[], bodyPrefix: string): string {
  const message = messages.findLast(({ body }) => body?.startsWith(bodyPrefix));
  if (!message) {
    throw new Error(`replyTo "${bodyPrefix}" matches no earlier message`);
  }
  return message.id;
}

async function createKindFields(
  { app, conversationId }: ScriptContext,
  senderId: string,
  { file, location }: MessageOptions,
): Promise<Omit<SendMessagePayload, 'conversationId' | 'clientId'>> {
  if (!file) {
    return { kind: location ? 'location' : 'text', ...location };
  }
  const { id, kind } = await importSampleFile(app.get(AttachmentsService), senderId, conversationId, file);
  return { kind, attachmentId: id };
}

async function sendMessage(
  context: ScriptContext,
  senderId: string,
  body: string,
  options: MessageOptions = {},
): Promise<void> {
  const { app, users, conversationId, messages } = context;
  const message = await app.get(MessageSendService).sendMessage({
    conversationId,
    senderId,
    clientId: randomUUID(),
    ...(await createKindFields(context, senderId, options)),
    body,
    mentions: findMentions(body, users),
    replyToId: options.replyTo && getMessageId(messages, options.replyTo),
  });
  messages.push(message);
  const actions = app.get(MessageActionsService);
  if (options.editTo) {
    await actions.editMessage(senderId, message.id, { body: options.editTo });
  }
  for (const [emoji, people] of Object.entries(options.reactions ?? {})) {
    for (const person of people) {
      await actions.addReaction(users[person].id, message.id, emoji);
    }
  }
}

async function applyGroupAction(context: ScriptContext, actorId: string, action: GroupAction): Promise<void> {
  const { app, users, conversationId, members } = context;
  const management = app.get(ConversationManagementService);
  if ('renameTo' in action) {
    await management.renameGroup(actorId, conversationId, action.renameTo);
  } else if ('add' in action) {
    const userIds = action.add.map((person) => users[person].id);
    await management.addMembers(actorId, conversationId, userIds);
    action.add.forEach((person) => members.add(person));
  } else {
    await management.removeMember(actorId, conversationId, users[action.remove].id);
    members.delete(action.remove);
  }
}

async function applyMemberState(
  context: ScriptContext,
  script: ConversationScript,
  person: SamplePersonKey,
): Promise<void> {
  const { app, users, conversationId, messages } = context;
  const userId = users[person].id;
  const lastMessages = {
    delivered: messages.at(-1),
    read: messages.at(-1 - (script.unreadCounts?.[person] ?? 0)),
  };
  for (const state of ['delivered', 'read'] as const) {
    const messageId = lastMessages[state]?.id;
    if (messageId) {
      await app.get(ReceiptsService).recordReceipt({ conversationId, userId, messageId, state });
    }
  }
  if (script.mutedBy?.includes(person)) {
    await app.get(ConversationsService).setMuted(userId, conversationId, true);
  }
}

async function createConversation(
  seed: SeedContext,
  { title, members, isArchived }: ConversationScript,
): Promise<ScriptContext> {
  const [creator, ...others] = members;
  const { id: userId, orgId } = seed.users[creator];
  const memberIds = others.map((person) => seed.users[person].id);
  const conversation = await seed.app
    .get(ConversationManagementService)
    .createConversation(
      { userId, orgId },
      title ? { type: 'group', title, memberIds } : { type: 'direct', memberIds },
    );
  if (isArchived) {
    const admin = { userId: seed.users.amara.id, ipAddress: null };
    await seed.app.get(ArchivingService).setArchiving(admin, conversation.id, true);
  }
  return { ...seed, conversationId: conversation.id, members: new Set(members), messages: [] };
}

/** Runs `script` through the server's own services, setting the clock to each step's time before `now`. */
export async function runScript(seed: SeedContext, script: ConversationScript, now: Date): Promise<void> {
  const steps = getTimedSteps(script, now);
  seed.clock.set(steps[0]?.time ?? now);
  const context = await createConversation(seed, script);
  for (const { time, step } of steps) {
    const [, actor, content, options] = step;
    seed.clock.set(time);
    if (typeof content === 'string') {
      await sendMessage(context, seed.users[actor].id, content, options);
    } else {
      await applyGroupAction(context, seed.users[actor].id, content);
    }
  }
  for (const person of context.members) {
    await applyMemberState(context, script, person);
  }
}
