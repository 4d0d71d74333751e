import { createStore } from 'zustand';

import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable } from '@/infrastructure/observable.types';

import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionStatus,
  type SystemPermissions,
} from './permissions.types';

type PermissionStatuses = Record<PermissionKind, PermissionStatus>;

/** Requests permissions at first use and tracks the changes that the user makes outside the app. */
export class PermissionService {
  private readonly store = createStore<PermissionStatuses>(() => ({
    microphone: 'undetermined',
    camera: 'undetermined',
    location: 'undetermined',
  }));

  readonly statuses: Observable<PermissionStatuses> = this.store;
  readonly openSettings: SystemPermissions['openSettings'];

  constructor(
    private readonly system: SystemPermissions,
    appActivity: AppActivity,
  ) {
    this.openSettings = system.openSettings;
    appActivity.state.subscribe((_state, previousState) => {
      if (previousState === 'background') this.refreshStatuses();
    });
    this.refreshStatuses();
  }

  /** Resolves with whether `kind` is granted. It prompts only when it must, so call it at every use. */
  async requestPermission(kind: PermissionKind): Promise<boolean> {
    const isGranted =
      (await this.system.getStatus(kind)) === 'granted' || (await this.system.requestAccess(kind));
    this.store.setState({ [kind]: isGranted ? 'granted' : 'denied' });
    return isGranted;
  }

  refreshStatuses(): void {
    for (const kind of PERMISSION_KINDS) this.refreshStatus(kind).catch(logBackgroundError);
  }

  private async refreshStatus(kind: PermissionKind): Promise<void> {
    const status = await this.system.getStatus(kind);
    // A system that would prompt again reports `undetermined`, which must not erase the user's last answer.
    if (status !== 'undetermined') this.store.setState({ [kind]: status });
  }
}
