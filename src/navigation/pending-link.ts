import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';

import { signedOutLinking } from './linking.config';
import type { RootStackParamList } from './routes.types';

/** Keeps the path of a link that is opened while signed out, so that sign-in leads there. */
export class PendingLink {
  private path: string | null = null;
  private isRecording = true;

  readonly signedOutLinking: LinkingOptions<RootStackParamList> = {
    ...signedOutLinking,
    getStateFromPath: (path, options) => {
      const authState = getStateFromPath(path, options);
      if (this.isRecording && !authState) this.path = path;
      return authState;
    },
  };

  getTargetState({ config }: LinkingOptions<RootStackParamList>): InitialState | undefined {
    return this.path === null ? undefined : getStateFromPath(this.path, config);
  }

  /** Recording resumes only after the sign-in screen has read the URL that the previous session left. */
  handleNavigatorReady(showsAuthScreens: boolean): void {
    this.isRecording = showsAuthScreens;
    if (!showsAuthScreens) this.path = null;
  }
}
