import type { SipSettings } from '../../config/sip-settings.js';

/** The static payload types of G.711, for which an offer needs no `rtpmap`. */
const PAYLOAD_TYPES: Record<SipSettings['codec'], number> = { pcmu: 0, pcma: 8 };

export function hasCodec(sdp: string, codec: SipSettings['codec']): boolean {
  return new RegExp(`^m=audio \\S+ \\S+.* ${PAYLOAD_TYPES[codec]}\\b`, 'm').test(sdp);
}

/** AudioBridge 1.1.2 offers G.711 as payload type 111, but accepts only the static one. */
export function correctPayloadType(sdp: string, codec: SipSettings['codec']): string {
  return sdp.replace(/(?<=^m=audio \S+ \S+ |^a=rtpmap:)111\b/gm, String(PAYLOAD_TYPES[codec]));
}
