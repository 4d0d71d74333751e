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
  Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { CurrentActor, type UserActor } from '../audit-log/audit-actor.js';
import { uuidSchema } from '../common/common.schemas.js';
import { userSchema, type User } from '../users/users.schemas.js';
import { AdminUserListService } from './admin-user-list.service.js';
import {
  adminUserListSchema,
  adminUserQuerySchema,
  createUserRequestSchema,
  updateUserRequestSchema,
  type AdminUserList,
  type AdminUserQuery,
  type CreateUserRequest,
  type UpdateUserRequest,
} from './admin-users.schemas.js';
import { AdminUsersService } from './admin-users.service.js';

@Controller('admin/users')
@AllowRoles('admin')
export class AdminUsersController {
  constructor(
    private readonly adminUsersService: AdminUsersService,
    private readonly listService: AdminUserListService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: adminUserListSchema })
  listAccounts(@Query({ schema: adminUserQuerySchema }) query: AdminUserQuery): Promise<AdminUserList> {
    return this.listService.listAccounts(query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: userSchema })
  inviteUser(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createUserRequestSchema }) request: CreateUserRequest,
  ): Promise<User> {
    return this.adminUsersService.inviteUser(actor, request);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: userSchema })
  updateUser(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) userId: string,
    @Body({ schema: updateUserRequestSchema }) request: UpdateUserRequest,
  ): Promise<User> {
    return this.adminUsersService.updateUser(actor, userId, request);
  }

  @Post(':id/password-reset')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  issuePasswordReset(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) userId: string,
  ): Promise<void> {
    return this.adminUsersService.issuePasswordReset(actor, userId);
  }

  @Delete(':id/devices')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOutDevices(
    @CurrentActor() actor: UserActor,
    @Param('id', { schema: uuidSchema }) userId: string,
  ): Promise<void> {
    return this.adminUsersService.signOutDevices(actor, userId);
  }
}
