import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import { ApiError } from '../errors/api-error.js';
import { TileTokenService } from './tile-token.service.js';

@Injectable()
export class TileTokenGuard implements CanActivate {
  constructor(private readonly tileTokenService: TileTokenService) {}

  canActivate(context: ExecutionContext): true {
    const { token } = context.switchToHttp().getRequest<Request>().query;
    if (typeof token !== 'string' || !this.tileTokenService.isValidToken(token)) {
      throw new ApiError('token_invalid', 'query parameter token is missing, wrong or expired');
    }
    return true;
  }
}
