import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand';

import type { Session } from '@/domains/session/session.types';
import type { PushRegistration } from '@/infrastructure/api/api.generated';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';
import { getLocalEndpoint } from '@/infrastructure/push/local-endpoint';
import type { PushLabels, PushPermission } from '@/infrastructure/push/push.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import {
  DEFAULT_PREFERENCES,
  getEnabledTopics,
  type NotificationPreferences,
} from '../rules/notification-preferences.rules';

const CACHE_KEY = 'notification-preferences';

interface NotificationSettings {
  /** Null until it is known. */
  permission: PushPermission | null;
  preferences: NotificationPreferences;
  /** Whether the server reaches this device while the app is closed. Null until it is known. */
  hasRemoteDelivery: boolean | null;
}

interface RegistrationInputs extends Omit<PushRegistration, 'pushEndpoint'> {
  labels: PushLabels | undefined;
}

type SettingsDependencies = Pick<Session, 'api' | 'cache' | 'deviceId' | 'realtime'> &
  Pick<AppDependencies, 'appActivity' | 'device' | 'pushGateway'>;

/** This device's permission and preferences, and its registration with the server. */
export class NotificationSettingsService {
  private readonly store = createStore<NotificationSettings>(() => ({
    permission: null,
    preferences: DEFAULT_PREFERENCES,
    hasRemoteDelivery: null,
  }));
  readonly state: Observable<NotificationSettings> = this.store;
  private readonly queue = new SerialQueue();
  private labels: PushLabels | undefined;
  /** What the last successful registration was made with. */
  private registeredInputs: RegistrationInputs | null = null;

  constructor(private readonly dependencies: SettingsDependencies) {}

  start(labels: PushLabels): Unsubscribe {
    this.labels = labels;
    const { appActivity, realtime } = this.dependencies;
    const subscriptions = [
      realtime.status.subscribe((status) => {
        if (status === 'connected') this.scheduleRefresh();
      }),
      // The permission changes in the system's settings, and the preferences in another tab.
      appActivity.state.subscribe((_state, previousState) => {
        if (previousState === 'background') this.scheduleRefresh();
      }),
    ];
    this.scheduleRefresh();
    this.requestInitialPermission().catch(logBackgroundError);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Shows the system's prompt. In a browser, call it from a press. */
  async requestPermission(): Promise<void> {
    const { deviceId, pushGateway } = this.dependencies;
    await pushGateway.register(deviceId, { labels: this.labels });
    this.scheduleRefresh();
  }

  /** Takes effect at once. The server learns of the change as soon as it is reachable. */
  async updatePreferences(changes: Partial<NotificationPreferences>): Promise<void> {
    const preferences = { ...this.store.getState().preferences, ...changes };
    this.store.setState({ preferences });
    await this.dependencies.cache.set(CACHE_KEY, preferences);
    this.scheduleRefresh();
  }

  /** A phone asks once after sign-in. Browsers ignore a request that no press caused, so the banner asks there. */
  private async requestInitialPermission(): Promise<void> {
    const { cache, device } = this.dependencies;
    if (device.platform === 'web' || (await cache.get(CACHE_KEY)) !== null) return;
    await cache.set(CACHE_KEY, this.store.getState().preferences);
    await this.requestPermission();
  }

  private scheduleRefresh(): void {
    this.queue.enqueue(() => this.refreshState()).catch(logBackgroundError);
  }

  private async refreshState(): Promise<void> {
    await this.restorePreferences();
    const permission = await this.dependencies.pushGateway.getPermission();
    this.store.setState({ permission });
    if (permission === 'granted') await this.registerDevice();
    else this.registeredInputs = null;
  }

  private async restorePreferences(): Promise<void> {
    const { preferences } = this.store.getState();
    const stored = await this.dependencies.cache.get<NotificationPreferences>(CACHE_KEY);
    const hasConcurrentUpdate = this.store.getState().preferences !== preferences;
    if (!hasConcurrentUpdate) this.store.setState({ preferences: { ...preferences, ...stored } });
  }

  private async registerDevice(): Promise<void> {
    const { api, deviceId, pushGateway } = this.dependencies;
    const { labels } = this;
    const { preferences } = this.store.getState();
    const options = { topics: getEnabledTopics(preferences), hasSound: preferences.hasSound };
    if (isEqual({ ...options, labels }, this.registeredInputs)) return;

    const config = await api.get('/push/config');
    // Stays false if the push service or the server rejects the registration.
    this.store.setState((state) => ({ hasRemoteDelivery: state.hasRemoteDelivery ?? false }));
    const pushEndpoint = await pushGateway.register(deviceId, { labels, config });
    if (pushEndpoint === null) {
      this.store.setState({ permission: 'denied' });
      return;
    }
    const hasRemoteDelivery = pushEndpoint !== getLocalEndpoint(deviceId);
    if (hasRemoteDelivery) await api.put('/push/registration', { body: { pushEndpoint, ...options } });
    this.registeredInputs = { ...options, labels };
    this.store.setState({ hasRemoteDelivery });
  }
}
