import { createStore } from 'zustand';

import { ApiClient } from '@/infrastructure/api/api.client';
import { NetworkError } from '@/infrastructure/api/api.errors';
import type { Organisation } from '@/infrastructure/api/api.generated';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import type { Observable } from '@/infrastructure/observable.types';

import { parseServerAddress } from './server-address.rules';
import type { SessionManager } from './session.manager';

const SERVER_URL_STORAGE_KEY = 'sotto:server-url';
const RESEND_DELAY_MS = 30_000;

export interface SelectedServer {
  url: string;
  organisation: Organisation;
}

export interface Challenge {
  id: string;
  resendAvailableAtMs: number;
}

export interface SignInState {
  server: SelectedServer | null;
  username: string;
  challenge: Challenge | null;
  /** The token of the invitation or reset link that opened the app, until it is redeemed or discarded. */
  passwordToken: string | null;
}

/** The steps before a session: server, password, one-time code. */
export class SignInFlow {
  private readonly store = createStore<SignInState>(() => ({
    server: null,
    username: '',
    challenge: null,
    passwordToken: null,
  }));
  readonly state: Observable<SignInState> = this.store;

  constructor(
    private readonly dependencies: AppDependencies,
    private readonly sessionManager: SessionManager,
  ) {
    this.store.setState({ passwordToken: dependencies.passwordToken ?? null });
  }

  /** Returns the server of this build or, without one, the server that was used last. */
  async getKnownServerUrl(): Promise<string | null> {
    const { defaultServerUrl, keyValueStorage } = this.dependencies;
    return defaultServerUrl ?? keyValueStorage.getItem(SERVER_URL_STORAGE_KEY);
  }

  async selectServer(address: string): Promise<void> {
    const { defaultServerUrl, keyValueStorage } = this.dependencies;
    const url = parseServerAddress(address, defaultServerUrl);
    const organisation = await new ApiClient({ serverUrl: url }).get('/org');
    // A captive portal or an unrelated site answers any path with 200.
    if (typeof organisation?.defaultLanguage !== 'string') {
      throw new NetworkError(`GET ${url}/org did not return an organisation`);
    }
    if (!defaultServerUrl) await keyValueStorage.setItem(SERVER_URL_STORAGE_KEY, url);
    this.store.setState({ server: { url, organisation }, challenge: null });
  }

  async submitPassword(typedUsername: string, password: string): Promise<void> {
    const username = typedUsername.trim().toLowerCase();
    const { challengeId } = await this.createApiClient().post('/auth/login', {
      body: { username, password },
    });
    this.store.setState({ username, challenge: createChallenge(challengeId) });
  }

  async resendCode(): Promise<void> {
    const body = { challengeId: this.getChallenge().id };
    const { challengeId } = await this.createApiClient().post('/auth/resend', { body });
    this.store.setState({ challenge: createChallenge(challengeId) });
  }

  async submitCode(oneTimeCode: string): Promise<void> {
    const { url, organisation } = this.getServer();
    const { platform, name } = this.dependencies.device;
    const { accessToken, deviceId, user } = await this.createApiClient().post('/auth/verify', {
      body: { challengeId: this.getChallenge().id, oneTimeCode, platform, deviceName: name },
    });
    await this.sessionManager.beginSession(
      { serverUrl: url, accessToken, deviceId, userId: user.id },
      { user, organisation },
    );
    this.store.setState({ username: '', challenge: null });
  }

  /** Redeems `passwordToken`, and prefills the username for signing in. */
  async setPassword(password: string): Promise<void> {
    const { passwordToken: token } = this.store.getState();
    const { defaultServerUrl: serverUrl } = this.dependencies;
    if (!token || !serverUrl) throw new Error('setPassword requires passwordToken and defaultServerUrl');
    const { email } = await new ApiClient({ serverUrl }).post('/auth/set-password', {
      body: { token, password },
    });
    this.store.setState({ username: email, passwordToken: null });
  }

  discardPasswordToken(): void {
    this.store.setState({ passwordToken: null });
  }

  private createApiClient(): ApiClient {
    return new ApiClient({ serverUrl: this.getServer().url });
  }

  private getServer(): SelectedServer {
    const { server } = this.store.getState();
    if (!server) throw new Error('No server is selected: call selectServer first');
    return server;
  }

  private getChallenge(): Challenge {
    const { challenge } = this.store.getState();
    if (!challenge) throw new Error('No challenge is open: call submitPassword first');
    return challenge;
  }
}

function createChallenge(id: string): Challenge {
  return { id, resendAvailableAtMs: Date.now() + RESEND_DELAY_MS };
}
