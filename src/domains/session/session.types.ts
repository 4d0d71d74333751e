import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/infrastructure/api/api.client';
import type { ErrorCode, Organisation, User } from '@/infrastructure/api/api.generated';
import type { RealtimeConnection } from '@/infrastructure/realtime/realtime.connection';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

export interface Credentials {
  serverUrl: string;
  accessToken: string;
  deviceId: string;
  userId: string;
}

export interface Profile {
  user: User;
  organisation: Organisation;
}

/** Replaced when the profile changes. Its clients and its cache keep their identity until sign-out. */
export interface Session extends Profile {
  deviceId: string;
  api: ApiClient;
  realtime: RealtimeConnection;
  cache: DeviceCache;
  queryClient: QueryClient;
  signOut: () => Promise<void>;
}

export type SessionState =
  | { status: 'restoring' }
  /** `endReason` is set when the server ended the last session. */
  | { status: 'signedOut'; endReason: ErrorCode | null }
  | { status: 'signedIn'; session: Session };
