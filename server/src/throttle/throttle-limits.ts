import { MINUTE_MS } from '../common/clock.js';
import { getClientNetwork } from '../common/network.js';

export interface ThrottleLimit {
  key: string;
  maxAttemptCount: number;
  windowMs: number;
}

const PASSWORD_WINDOW_MS = 15 * MINUTE_MS;

/** Wrong passwords from one address, which a whole office can share. */
export function getAddressLimit(ipAddress: string): ThrottleLimit {
  return {
    key: `address:${getClientNetwork(ipAddress)}`,
    maxAttemptCount: 500,
    windowMs: PASSWORD_WINDOW_MS,
  };
}

/** Wrong passwords for one username. The lower limit comes first, so one address cannot lock an account. */
export function getAccountLimits(username: string, ipAddress: string): ThrottleLimit[] {
  return [
    {
      key: `account-address:${getClientNetwork(ipAddress)}/${username}`,
      maxAttemptCount: 10,
      windowMs: PASSWORD_WINDOW_MS,
    },
    { key: `account:${username}`, maxAttemptCount: 30, windowMs: PASSWORD_WINDOW_MS },
  ];
}

/** Codes mailed without a completed sign-in. This bounds both the guesses and the mails. */
export function getOneTimeCodeLimit(userId: string): ThrottleLimit {
  return { key: `one-time-code:${userId}`, maxAttemptCount: 10, windowMs: 30 * MINUTE_MS };
}

/** Meeting codes that match no meeting. */
export function getMeetingCodeLimit(userId: string): ThrottleLimit {
  return { key: `meeting-code:${userId}`, maxAttemptCount: 10, windowMs: 10 * MINUTE_MS };
}

/** Unknown meeting codes from phones. A caller can forge their number, so the second limit covers all of them. */
export function getDialInLimits(phoneNumber: string | null): ThrottleLimit[] {
  return [
    { key: `dial-in:${phoneNumber ?? 'withheld'}`, maxAttemptCount: 10, windowMs: 10 * MINUTE_MS },
    { key: 'dial-in', maxAttemptCount: 100, windowMs: 10 * MINUTE_MS },
  ];
}

/** Calls to the PBX, which bounds what a stolen account can cost. */
export function getPhoneCallLimit(userId: string): ThrottleLimit {
  return { key: `phone-call:${userId}`, maxAttemptCount: 30, windowMs: 10 * MINUTE_MS };
}

/** Credentials that a drive or mail server rejected. */
export function getPluginSignInLimit(userId: string): ThrottleLimit {
  return { key: `plugin-sign-in:${userId}`, maxAttemptCount: 10, windowMs: PASSWORD_WINDOW_MS };
}

export function getPasswordChangeLimit(userId: string): ThrottleLimit {
  return { key: `password-change:${userId}`, maxAttemptCount: 10, windowMs: PASSWORD_WINDOW_MS };
}
