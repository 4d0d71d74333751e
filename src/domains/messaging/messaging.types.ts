import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/infrastructure/api/api.client';
import type { Conversation } from '@/infrastructure/api/api.generated';
import type { HttpMethod } from '@/infrastructure/api/api.types';
import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';
import type { FileStore } from '@/infrastructure/files/files.types';
import type { RealtimeConnection } from '@/infrastructure/realtime/realtime.connection';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

/** The fields that determine a conversation's title and avatar. A new message changes none of them. */
export type ConversationIdentity = Pick<Conversation, 'id' | 'type' | 'title' | 'peerId'>;

export interface MessagingDependencies {
  userId: string;
  api: Pick<ApiClient, HttpMethod | 'resolveUrl'>;
  realtime: Pick<RealtimeConnection, 'status' | 'emit' | 'subscribe'>;
  cache: DeviceCache;
  fileStore: FileStore;
  queryClient: QueryClient;
  appActivity: AppActivity;
  createUuid: () => string;
}
