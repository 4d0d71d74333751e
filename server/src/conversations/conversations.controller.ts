import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import {
  conversationListQuerySchema,
  conversationListSchema,
  conversationSchema,
  memberListSchema,
  setMutedRequestSchema,
  type Conversation,
  type ConversationList,
  type ConversationListQuery,
  type MemberList,
  type SetMutedRequest,
} from './conversations.schemas.js';
import { ConversationsService } from './conversations.service.js';

@Controller('conversations')
@AllowRoles('member')
export class ConversationsController {
  constructor(private readonly conversationsService: ConversationsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: conversationListSchema })
  listConversations(
    @CurrentCaller() caller: Caller,
    @Query({ schema: conversationListQuerySchema }) query: ConversationListQuery,
  ): Promise<ConversationList> {
    return this.conversationsService.listConversations(caller.userId, query);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: conversationSchema })
  getConversation(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<Conversation> {
    return this.conversationsService.getConversation(caller.userId, id);
  }

  @Get(':id/members')
  @ApiOkResponse({ standardSchema: memberListSchema })
  listConversationMembers(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<MemberList> {
    return this.conversationsService.listMembers(caller.userId, id);
  }

  @Put(':id/mute')
  @ApiOkResponse({ standardSchema: conversationSchema })
  setMuted(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: setMutedRequestSchema }) request: SetMutedRequest,
  ): Promise<Conversation> {
    return this.conversationsService.setMuted(caller.userId, id, request.muted);
  }
}
