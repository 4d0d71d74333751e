import type { Role } from '../users/users.schemas.js';

/** The authenticated user and device behind a request or a socket. */
export interface Caller {
  userId: string;
  orgId: string;
  deviceId: string;
  roles: Role[];
}
