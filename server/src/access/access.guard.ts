import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Clock } from '../common/clock.js';
import { getClientNetwork } from '../common/network.js';
import { SessionsService } from '../devices/sessions.service.js';
import { ApiError } from '../errors/api-error.js';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import {
  MAX_EVENTS_PER_WINDOW,
  MAX_REQUESTS_PER_WINDOW,
  MAX_SIGN_IN_REQUESTS_PER_WINDOW,
  RateLimiter,
} from '../throttle/rate-limiter.js';
import { ACCESS_RULE_KEY, type AccessRule, type AuthenticatedRequest } from './access.decorators.js';
import type { Caller } from './caller.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;
const READ_METHODS = ['GET', 'HEAD'];
/** Routes under this prefix change only the caller's own account, which auditors may do too. */
const OWN_ACCOUNT_PATH_PREFIX = '/auth/';

export function authorizeCaller({ roles }: Caller, rule: AccessRule | undefined, isWrite: boolean): void {
  if (isWrite && roles.every((role) => role === 'auditor')) {
    throw new ApiError('read_only', 'an auditor-only account cannot write');
  }
  if (rule === undefined) {
    throw new ApiError('forbidden', 'handler declares no access rule');
  }
  if (Array.isArray(rule) && !rule.some((role) => roles.includes(role))) {
    throw new ApiError('forbidden', `requires the role ${rule.join(' or ')}`);
  }
}

/** Guards every route and socket event. A handler without an `Allow…` decorator is denied. */
@Injectable()
export class AccessGuard implements CanActivate {
  private readonly eventLimiter: RateLimiter;
  private readonly requestLimiter: RateLimiter;
  private readonly signInLimiter: RateLimiter;

  constructor(
    clock: Clock,
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {
    this.eventLimiter = new RateLimiter(clock, MAX_EVENTS_PER_WINDOW);
    this.requestLimiter = new RateLimiter(clock, MAX_REQUESTS_PER_WINDOW);
    this.signInLimiter = new RateLimiter(clock, MAX_SIGN_IN_REQUESTS_PER_WINDOW);
  }

  canActivate(context: ExecutionContext): true | Promise<true> {
    const rule = this.reflector.getAllAndOverride<AccessRule | undefined>(ACCESS_RULE_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    return context.getType() === 'ws'
      ? this.authorizeEvent(context.getArgByIndex<RealtimeSocket>(0), rule)
      : this.authorizeRequest(context.getArgByIndex<AuthenticatedRequest>(0), rule);
  }

  /** Runs for every message, so it is synchronous and uses only memory. Every event counts as a write. */
  private authorizeEvent({ data: { caller } }: RealtimeSocket, rule: AccessRule | undefined): true {
    this.eventLimiter.consumeOperation(caller.userId);
    authorizeCaller(caller, rule, true);
    return true;
  }

  private async authorizeRequest(request: AuthenticatedRequest, rule: AccessRule | undefined): Promise<true> {
    const isAccountRoute = request.path.toLowerCase().startsWith(OWN_ACCOUNT_PATH_PREFIX);
    if (rule !== 'public') {
      const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
      request.caller = await this.sessionsService.authenticateToken(accessToken);
      this.requestLimiter.consumeOperation(request.caller.userId);
      const isWrite = !READ_METHODS.includes(request.method) && !isAccountRoute;
      authorizeCaller(request.caller, rule, isWrite);
    } else if (isAccountRoute) {
      // These routes write to the database without a token or a signed link, even to refuse an attempt.
      this.signInLimiter.consumeOperation(getClientNetwork(request.ip ?? ''));
    }
    return true;
  }
}
