import { ApiClient } from '@/infrastructure/api/api.client';
import type { ErrorCode } from '@/infrastructure/api/api.generated';
import { createQueryClient } from '@/infrastructure/api/query.client';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { RealtimeConnection } from '@/infrastructure/realtime/realtime.connection';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

import type { Credentials, Profile } from './session.types';

interface SessionListeners {
  onSessionEnded: (reason: ErrorCode) => void;
  onProfileChanged: (changes: Partial<Profile>) => void;
}

/** The clients of one signed-in session, which open and close together. */
export class SessionConnection {
  readonly api: ApiClient;
  readonly realtime: RealtimeConnection;
  readonly queryClient = createQueryClient();

  /** The changes that events have reported since the last request for the profile. */
  private eventChanges: Partial<Profile> = {};

  constructor(
    dependencies: AppDependencies,
    readonly credentials: Credentials,
    readonly cache: DeviceCache,
    private readonly listeners: SessionListeners,
  ) {
    const { connectivity, appActivity } = dependencies;
    const { serverUrl, accessToken } = credentials;
    const clientOptions = { serverUrl, accessToken, onSessionEnded: listeners.onSessionEnded };
    this.api = new ApiClient(clientOptions);
    this.realtime = new RealtimeConnection({ ...clientOptions, connectivity, appActivity });
  }

  open(): void {
    this.realtime.subscribe('user:changed', (user) => {
      if (user.id === this.credentials.userId) this.handleProfileEvent({ user });
    });
    this.realtime.subscribe('organisation:changed', (organisation) =>
      this.handleProfileEvent({ organisation }),
    );
    this.realtime.status.subscribe((status) => {
      if (status === 'connected') this.retryFailedQueries();
    });
    this.realtime.revalidation.subscribe(() => void this.refreshServerData().catch(logBackgroundError));
    this.realtime.open();
  }

  close(): Promise<void> {
    // Closed first, so that requests which fail because of this call cannot change the stored outbox.
    const pendingWrites = this.cache.close();
    this.realtime.close();
    this.queryClient.clear();
    return pendingWrites;
  }

  private handleProfileEvent(changes: Partial<Profile>): void {
    this.eventChanges = { ...this.eventChanges, ...changes };
    this.listeners.onProfileChanged(changes);
  }

  private retryFailedQueries(): void {
    void this.queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
  }

  /** Fetches what may have changed while the socket was disconnected. */
  private async refreshServerData(): Promise<void> {
    void this.queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    this.eventChanges = {};
    const [user, organisation] = await Promise.all([this.api.get('/auth/me'), this.api.get('/org')]);
    // An event that arrived while the responses were in flight may be newer than they are.
    this.listeners.onProfileChanged({ user, organisation, ...this.eventChanges });
  }
}
