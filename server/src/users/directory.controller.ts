import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowSignedIn } from '../access/access.decorators.js';
import { DirectoryService } from './directory.service.js';
import { directoryQuerySchema, userListSchema, type DirectoryQuery, type UserList } from './users.schemas.js';

@Controller('users')
export class DirectoryController {
  constructor(private readonly directoryService: DirectoryService) {}

  @Get()
  @AllowSignedIn()
  @ApiOkResponse({ standardSchema: userListSchema })
  listUsers(@Query({ schema: directoryQuerySchema }) query: DirectoryQuery): Promise<UserList> {
    return this.directoryService.listUsers(query);
  }
}
