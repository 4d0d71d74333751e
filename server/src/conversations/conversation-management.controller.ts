import { Body, Controller, Delete, HttpCode, HttpStatus, Param, Patch, Post, Put } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { uuidSchema } from '../common/common.schemas.js';
import { ConversationManagementService } from './conversation-management.service.js';
import {
  addMembersRequestSchema,
  conversationSchema,
  createConversationRequestSchema,
  renameGroupRequestSchema,
  setOwnerRequestSchema,
  type AddMembersRequest,
  type Conversation,
  type CreateConversationRequest,
  type RenameGroupRequest,
  type SetOwnerRequest,
} from './conversations.schemas.js';

@Controller('conversations')
@AllowRoles('member')
export class ConversationManagementController {
  constructor(private readonly managementService: ConversationManagementService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: conversationSchema })
  createConversation(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createConversationRequestSchema }) request: CreateConversationRequest,
  ): Promise<Conversation> {
    return this.managementService.createConversation(caller, request);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: conversationSchema })
  renameGroup(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: renameGroupRequestSchema }) request: RenameGroupRequest,
  ): Promise<Conversation> {
    return this.managementService.renameGroup(caller.userId, id, request.title);
  }

  @Post(':id/members')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: conversationSchema })
  addGroupMembers(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: addMembersRequestSchema }) request: AddMembersRequest,
  ): Promise<Conversation> {
    return this.managementService.addMembers(caller.userId, id, request.userIds);
  }

  @Delete(':id/members/:userId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  removeGroupMember(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('userId', { schema: uuidSchema }) userId: string,
  ): Promise<void> {
    return this.managementService.removeMember(caller.userId, id, userId);
  }

  @Put(':id/owner')
  @ApiOkResponse({ standardSchema: conversationSchema })
  setGroupOwner(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: setOwnerRequestSchema }) request: SetOwnerRequest,
  ): Promise<Conversation> {
    return this.managementService.setOwner(caller.userId, id, request.userId);
  }
}
