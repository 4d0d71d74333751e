import type { Session } from '@/domains/session/session.types';
import type { CallEndReason } from '@/infrastructure/api/api.generated';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import type { AudioSessionOptions } from '@/infrastructure/media/media.types';

export interface CallingDependencies
  extends
    Pick<Session, 'api' | 'realtime' | 'queryClient'>,
    Pick<AppDependencies, 'callMedia' | 'permissions'> {
  userId: string;
  getNotificationText: () => AudioSessionOptions['notification'];
}

export interface MediaChoice {
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
}

/** The call as this device experiences it. */
export type CallStatus = 'ringing' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

/** Why the call ended on this device. After `removed` and `moved` it continues without this device. */
export type LocalEndReason = CallEndReason | 'removed' | 'moved';
