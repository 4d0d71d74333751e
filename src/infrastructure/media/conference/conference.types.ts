import type {
  ConferenceLinkName,
  IceServer,
  ServerEvents,
  VideoLayer,
} from '@/infrastructure/api/api.generated';
import type { RealtimeConnection } from '@/infrastructure/realtime/realtime.connection';

import type { CallMedia } from '../media.types';

/** The layer that each visible tile needs, by participant id. */
export type VideoLayers = Partial<Record<string, VideoLayer>>;

/** What the peer connections of one connection generation share. */
export interface ConferenceContext {
  callMedia: CallMedia;
  realtime: Pick<RealtimeConnection, 'emit' | 'subscribe'>;
  iceServers: IceServer[];
  reference: Pick<ServerEvents['conference:offer'], 'callId' | 'generation'>;
  onLinkConnected: (linkName: ConferenceLinkName) => void;
  /** Called when only a new connection generation can restore the media. `linkName` is the cause, if known. */
  onFailed: (error: unknown, linkName?: ConferenceLinkName) => void;
}
