import { Body, Controller, Get, HttpCode, HttpStatus, Param, Patch, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles } from '../access/access.decorators.js';
import { uuidSchema } from '../common/common.schemas.js';
import { DirectoryService } from '../users/directory.service.js';
import {
  userListSchema,
  userSchema,
  userSearchQuerySchema,
  type User,
  type UserList,
  type UserSearchQuery,
} from '../users/users.schemas.js';
import {
  createUserRequestSchema,
  updateUserRequestSchema,
  type CreateUserRequest,
  type UpdateUserRequest,
} from './admin-users.schemas.js';
import { AdminUsersService } from './admin-users.service.js';

@Controller('admin/users')
@AllowRoles('admin')
export class AdminUsersController {
  constructor(
    private readonly adminUsersService: AdminUsersService,
    private readonly directoryService: DirectoryService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: userListSchema })
  listAccounts(@Query({ schema: userSearchQuerySchema }) query: UserSearchQuery): Promise<UserList> {
    return this.directoryService.searchUsers('all-accounts', query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: userSchema })
  inviteUser(@Body({ schema: createUserRequestSchema }) request: CreateUserRequest): Promise<User> {
    return this.adminUsersService.inviteUser(request);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: userSchema })
  updateUser(
    @Param('id', { schema: uuidSchema }) userId: string,
    @Body({ schema: updateUserRequestSchema }) request: UpdateUserRequest,
  ): Promise<User> {
    return this.adminUsersService.updateUser(userId, request);
  }

  @Post(':id/password-reset')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  issuePasswordReset(@Param('id', { schema: uuidSchema }) userId: string): Promise<void> {
    return this.adminUsersService.issuePasswordReset(userId);
  }
}
