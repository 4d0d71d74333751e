import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowPublic } from '../access/access.decorators.js';
import {
  loginRequestSchema,
  signInChallengeSchema,
  signInResultSchema,
  verifyRequestSchema,
  type LoginRequest,
  type SignInChallenge,
  type SignInResult,
  type VerifyRequest,
} from './auth.schemas.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
@AllowPublic()
export class SignInController {
  constructor(private readonly signInService: SignInService) {}

  @Post('login')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signInChallengeSchema })
  startSignIn(
    @Body({ schema: loginRequestSchema }) request: LoginRequest,
    @Ip() ipAddress: string,
  ): Promise<SignInChallenge> {
    return this.signInService.startSignIn(request, ipAddress);
  }

  @Post('resend')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signInChallengeSchema })
  resendCode(@Body({ schema: signInChallengeSchema }) request: SignInChallenge): Promise<SignInChallenge> {
    return this.signInService.resendCode(request.challengeId);
  }

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signInResultSchema })
  completeSignIn(
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest,
    @Ip() ipAddress: string,
  ): Promise<SignInResult> {
    return this.signInService.completeSignIn(request, ipAddress);
  }
}
