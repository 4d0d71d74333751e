import { createParamDecorator } from '@nestjs/common';
import type { AuthenticatedRequest } from '../access/access.decorators.js';

/** Who caused an audit event, and from which address. */
export interface AuditActor {
  userId: string | null;
  ipAddress: string | null;
}

export interface UserActor extends AuditActor {
  userId: string;
}

/** A command that runs on the server's host. */
export const OPERATOR_ACTOR: AuditActor = { userId: null, ipAddress: null };

/** Injects the caller as a `UserActor` into a controller handler. */
export const CurrentActor = createParamDecorator((_data: unknown, context): UserActor => {
  const { caller, ip } = context.getArgByIndex<AuthenticatedRequest>(0);
  return { userId: caller.userId, ipAddress: ip ?? null };
});
