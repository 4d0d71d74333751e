import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../../audit-log/audit-actor.js';
import { uuidSchema } from '../../common/common.schemas.js';
import {
  addMembersRequestSchema,
  renameGroupRequestSchema,
  setOwnerRequestSchema,
  type AddMembersRequest,
  type RenameGroupRequest,
  type SetOwnerRequest,
} from '../../conversations/conversations.schemas.js';
import {
  adminConversationListSchema,
  adminConversationQuerySchema,
  adminGroupSchema,
  createGroupRequestSchema,
  type AdminConversationList,
  type AdminConversationQuery,
  type AdminGroup,
  type CreateGroupRequest,
} from './admin-conversations.schemas.js';
import { AdminConversationsService } from './admin-conversations.service.js';
import { AdminGroupsService } from './admin-groups.service.js';

@Controller('admin')
@AllowRoles('admin')
export class AdminConversationsController {
  constructor(
    private readonly conversationsService: AdminConversationsService,
    private readonly groupsService: AdminGroupsService,
  ) {}

  @Get('conversations')
  @ApiOkResponse({ standardSchema: adminConversationListSchema })
  listConversationsAsAdmin(
    @Query({ schema: adminConversationQuerySchema }) query: AdminConversationQuery,
  ): Promise<AdminConversationList> {
    return this.conversationsService.listConversations(query);
  }

  @Post('groups')
  @ApiCreatedResponse({ standardSchema: adminGroupSchema })
  async createGroupAsAdmin(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createGroupRequestSchema }) request: CreateGroupRequest,
  ): Promise<AdminGroup> {
    return this.conversationsService.getGroup(await this.groupsService.createGroup(actor, request));
  }

  @Get('groups/:id')
  @ApiOkResponse({ standardSchema: adminGroupSchema })
  getGroupAsAdmin(@Param('id', { schema: uuidSchema }) id: string): Promise<AdminGroup> {
    return this.conversationsService.getGroup(id);
  }

  @Patch('groups/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  renameGroupAsAdmin(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: renameGroupRequestSchema }) request: RenameGroupRequest,
  ): Promise<void> {
    return this.groupsService.renameGroup(actor, id, request.title);
  }

  @Post('groups/:id/members')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  addGroupMembersAsAdmin(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: addMembersRequestSchema }) request: AddMembersRequest,
  ): Promise<void> {
    return this.groupsService.addMembers(actor, id, request.userIds);
  }

  @Delete('groups/:id/members/:userId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  removeGroupMemberAsAdmin(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Param('userId', { schema: uuidSchema }) userId: string,
  ): Promise<void> {
    return this.groupsService.removeMember(actor, id, userId);
  }

  @Put('groups/:id/owner')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  setGroupOwnerAsAdmin(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: setOwnerRequestSchema }) request: SetOwnerRequest,
  ): Promise<void> {
    return this.groupsService.setOwner(actor, id, request.userId);
  }
}
