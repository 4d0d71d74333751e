import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '../common/clock.js';
import type { Config } from '../config/config.js';
import type { IceServer } from './call-socket.schemas.js';

/** A device also uses its credential for the peers that join later, so it must outlast a long call. */
const CREDENTIAL_LIFETIME_MS = 12 * HOUR_MS;

/** Returns the organisation's TURN servers with a time-limited credential, as coturn's `use-auth-secret` expects. */
export function createIceServers(turn: Config['turn'], userId: string, now: Date): IceServer[] {
  if (turn === null) {
    return [];
  }
  const expirySeconds = Math.floor((now.getTime() + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expirySeconds}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}
