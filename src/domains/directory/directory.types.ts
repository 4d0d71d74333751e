import type { Session } from '@/domains/session/session.types';
import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';

export interface DirectoryDependencies extends Pick<Session, 'api' | 'realtime' | 'cache'> {
  appActivity: AppActivity;
}
