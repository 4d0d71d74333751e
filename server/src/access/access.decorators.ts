import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request } from 'express';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import type { Role } from '../users/users.schemas.js';
import type { Caller } from './caller.js';

export const ACCESS_RULE_KEY = Symbol('accessRule');

export type AccessRule = 'public' | 'signed-in' | Role[];

export interface AuthenticatedRequest extends Request {
  caller: Caller;
}

type AccessDecorator = ClassDecorator & MethodDecorator;

/** Allows requests without an access token. */
export function AllowPublic(): AccessDecorator {
  return SetMetadata(ACCESS_RULE_KEY, 'public');
}

/** Allows every signed-in account. An auditor-only account still cannot write outside /auth. */
export function AllowSignedIn(): AccessDecorator {
  return applyDecorators(SetMetadata(ACCESS_RULE_KEY, 'signed-in'), ApiBearerAuth());
}

/** Allows accounts that have at least one of `roles`. */
export function AllowRoles(...roles: [Role, ...Role[]]): AccessDecorator {
  return applyDecorators(SetMetadata(ACCESS_RULE_KEY, roles), ApiBearerAuth());
}

/** Injects the `Caller` into a controller or gateway handler. */
export const CurrentCaller = createParamDecorator((_data: unknown, context): Caller =>
  context.getType() === 'ws'
    ? context.getArgByIndex<RealtimeSocket>(0).data.caller
    : context.getArgByIndex<AuthenticatedRequest>(0).caller,
);
