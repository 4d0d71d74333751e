import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowPublic, AllowSignedIn, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import {
  changePasswordRequestSchema,
  setPasswordRequestSchema,
  setPasswordResultSchema,
  type ChangePasswordRequest,
  type SetPasswordRequest,
  type SetPasswordResult,
} from './passwords.schemas.js';
import { PasswordsService } from './passwords.service.js';

@Controller('auth')
export class PasswordsController {
  constructor(private readonly passwordsService: PasswordsService) {}

  @Post('set-password')
  @AllowPublic()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: setPasswordResultSchema })
  setPassword(
    @Body({ schema: setPasswordRequestSchema }) request: SetPasswordRequest,
    @Ip() ipAddress: string,
  ): Promise<SetPasswordResult> {
    return this.passwordsService.setPassword(request, ipAddress);
  }

  @Post('change-password')
  @AllowSignedIn()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: changePasswordRequestSchema }) request: ChangePasswordRequest,
  ): Promise<void> {
    return this.passwordsService.changePassword(caller, request);
  }
}
