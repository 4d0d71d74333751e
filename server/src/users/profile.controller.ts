import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowSignedIn, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { UsersRepository } from './users.repository.js';
import {
  updateProfileRequestSchema,
  userSchema,
  type UpdateProfileRequest,
  type User,
} from './users.schemas.js';

@Controller('auth/me')
@AllowSignedIn()
export class ProfileController {
  constructor(private readonly usersRepository: UsersRepository) {}

  @Get()
  @ApiOkResponse({ standardSchema: userSchema })
  getProfile(@CurrentCaller() caller: Caller): Promise<User> {
    return this.usersRepository.getById(caller.userId);
  }

  @Patch()
  @ApiOkResponse({ standardSchema: userSchema })
  updateProfile(
    @CurrentCaller() caller: Caller,
    @Body({ schema: updateProfileRequestSchema }) request: UpdateProfileRequest,
  ): Promise<User> {
    return this.usersRepository.updateLanguage(caller.userId, request.language);
  }
}
