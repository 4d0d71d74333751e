import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/infrastructure/api/api.client';
import type { CallEndReason } from '@/infrastructure/api/api.generated';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import type { AudioSessionOptions } from '@/infrastructure/media/media.types';
import type { RealtimeConnection } from '@/infrastructure/realtime/realtime.connection';

export interface CallingDependencies extends Pick<AppDependencies, 'callMedia' | 'permissions'> {
  api: Pick<ApiClient, 'get' | 'post'>;
  realtime: Pick<RealtimeConnection, 'status' | 'revalidation' | 'emit' | 'subscribe'>;
  queryClient: QueryClient;
  userId: string;
  getNotificationText: () => AudioSessionOptions['notification'];
}

export interface MediaChoice {
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
}

/** The state of this device's connection to a call. */
export type CallStatus = 'ringing' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

/** Why the call ended on this device. After `removed` and `moved` it continues without this device. */
export type LocalEndReason = CallEndReason | 'removed' | 'moved';
