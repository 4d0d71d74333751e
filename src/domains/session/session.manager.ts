import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { hasMemberRole } from '@/domains/directory/user.utils';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import { SessionConnection } from './session.connection';
import { PROFILE_CACHE_KEY, type SessionEnd, SessionRepository } from './session.repository';
import type { Credentials, Profile, Session, SessionState } from './session.types';

/** Restores, begins and ends the device's session. Transitions run one at a time. */
export class SessionManager {
  private readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));
  readonly state: Observable<SessionState> = this.store;

  private readonly transitions = new SerialQueue();
  private readonly repository: SessionRepository;
  private connection: SessionConnection | null = null;
  private unsubscribeFromStorage: Unsubscribe | undefined;

  constructor(private readonly dependencies: AppDependencies) {
    this.repository = new SessionRepository(dependencies);
  }

  /** Restores the stored session without a request, and follows other browser tabs from then on. */
  start(): Promise<void> {
    this.unsubscribeFromStorage = this.repository.subscribeToExternalChanges(
      () => void this.restoreSession(),
    );
    return this.restoreSession();
  }

  /** Disconnects and leaves the stored session as it is. */
  stop(): Promise<void> {
    this.unsubscribeFromStorage?.();
    return this.transitions.enqueue(() => this.closeConnection());
  }

  beginSession(credentials: Credentials, profile: Profile): Promise<Session> {
    return this.transitions.enqueue(async () => {
      await this.closeConnection();
      const cache = await this.repository.saveSession(credentials, profile);
      return this.openSession(credentials, profile, cache);
    });
  }

  private restoreSession(): Promise<void> {
    return this.transitions.enqueue(() =>
      this.applyStoredRecord().catch(async (error: unknown) => {
        logBackgroundError(error);
        await this.closeSession();
      }),
    );
  }

  private async applyStoredRecord(): Promise<void> {
    const { credentials, sessionEnd } = await this.repository.loadRecord();
    if (this.connection) {
      if (this.connection.credentials.accessToken === credentials?.accessToken) return;
      await this.closeSession(sessionEnd);
    }

    const account = credentials && (await this.repository.loadAccount(credentials));
    if (credentials && account) {
      this.openSession(credentials, account.profile, account.cache);
    } else {
      // Completes a sign-out that was interrupted, or that ended before this tab's last writes.
      await this.repository.deleteAccountData(sessionEnd);
      await this.closeSession(sessionEnd);
    }
  }

  private openSession(credentials: Credentials, profile: Profile, cache: DeviceCache): Session {
    const connection: SessionConnection = new SessionConnection(this.dependencies, credentials, cache, {
      onSessionEnded: (reason) => {
        const { serverUrl, userId } = credentials;
        this.endSession(connection, { reason, serverUrl, userId }).catch(logBackgroundError);
      },
      onProfileChanged: (changes) => this.updateProfile(connection, changes),
    });
    const session: Session = {
      ...profile,
      deviceId: credentials.deviceId,
      api: connection.api,
      realtime: connection.realtime,
      queryClient: connection.queryClient,
      cache,
      signOut: () => this.signOut(connection),
    };
    this.connection = connection;
    connection.open();
    this.store.setState({ status: 'signedIn', session }, true);
    return session;
  }

  private updateProfile(connection: SessionConnection, changes: Partial<Profile>): void {
    const state = this.store.getState();
    if (connection !== this.connection || state.status !== 'signedIn') return;

    const currentProfile: Profile = { user: state.session.user, organisation: state.session.organisation };
    const profile = replaceEqualDeep(currentProfile, { ...currentProfile, ...changes });
    if (profile === currentProfile) return;

    this.store.setState({ status: 'signedIn', session: { ...state.session, ...profile } }, true);
    this.transitions.enqueue(() => this.saveProfile(connection, profile)).catch(logBackgroundError);
  }

  private async saveProfile(connection: SessionConnection, profile: Profile): Promise<void> {
    if (connection !== this.connection) return;
    await connection.cache.set(PROFILE_CACHE_KEY, profile);
    if (!hasMemberRole(profile.user)) await this.repository.deleteMemberData(connection.credentials);
  }

  /** Does not wait for the server, so that the device is also cleared while offline. */
  private signOut(connection: SessionConnection): Promise<void> {
    connection.api.post('/auth/logout').catch(logBackgroundError);
    return this.endSession(connection);
  }

  private endSession(connection: SessionConnection, sessionEnd?: SessionEnd): Promise<void> {
    return this.transitions.enqueue(async () => {
      // A late 401 of an earlier session must not end the current one.
      if (connection !== this.connection) return;
      // Nor the one that another browser tab has begun since.
      const { credentials } = await this.repository.loadRecord();
      if (credentials?.accessToken !== connection.credentials.accessToken) return this.applyStoredRecord();

      await this.closeSession(sessionEnd);
      await this.repository.deleteSession(sessionEnd);
    });
  }

  private async closeSession(sessionEnd?: SessionEnd): Promise<void> {
    await this.closeConnection();
    this.store.setState({ status: 'signedOut', endReason: sessionEnd?.reason ?? null }, true);
  }

  private async closeConnection(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await connection?.close();
  }
}
