import type { Session } from '@/domains/session/session.types';
import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';

export interface DirectoryDependencies extends Pick<Session, 'cache'> {
  api: Pick<Session['api'], 'get'>;
  realtime: Pick<Session['realtime'], 'status' | 'revalidation' | 'emit' | 'subscribe'>;
  appActivity: AppActivity;
}
