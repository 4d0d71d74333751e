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

/**
 * Makes the SIP plug-in wait for AudioBridge's ICE checks, which start when the phone answers. With candidates it
 * would start its own at early media, and hang up when they time out.
 */
export function removeCandidates(sdp: string): string {
  return sdp.replace(/^a=(candidate:.*|end-of-candidates)\r\n/gm, '');
}
