import type { PhoneEndReason } from '../../calls/phone-transitions.js';

/** Response codes of RFC 3261. */
export const SIP_STATUS = {
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  proxyAuthenticationRequired: 407,
  requestTimeout: 408,
  gone: 410,
  temporarilyUnavailable: 480,
  addressIncomplete: 484,
  busyHere: 486,
  requestTerminated: 487,
  notAcceptableHere: 488,
  serviceUnavailable: 503,
  busyEverywhere: 600,
  decline: 603,
  doesNotExistAnywhere: 604,
} as const;

/** The code that Janus's SIP stack reports when the PBX challenges its credentials again. */
const AUTHENTICATION_FAILED_STATUS = 904;

export const REJECTED_ACCOUNT_STATUSES: number[] = [
  SIP_STATUS.unauthorized,
  SIP_STATUS.forbidden,
  SIP_STATUS.notFound,
  SIP_STATUS.proxyAuthenticationRequired,
  AUTHENTICATION_FAILED_STATUS,
];

/** Returns why an outgoing call that ended with `status` was not answered. */
export function getFailureReason(status: number, hasRung: boolean): PhoneEndReason {
  switch (status) {
    case SIP_STATUS.busyHere:
    case SIP_STATUS.busyEverywhere:
      return 'busy';
    case SIP_STATUS.decline:
      return 'declined';
    case SIP_STATUS.temporarilyUnavailable:
    case SIP_STATUS.requestTerminated:
      return 'no_answer';
    case SIP_STATUS.requestTimeout:
      return hasRung ? 'no_answer' : 'exchange_unreachable';
    case SIP_STATUS.forbidden:
    case SIP_STATUS.notFound:
    case SIP_STATUS.gone:
    case SIP_STATUS.addressIncomplete:
    case SIP_STATUS.doesNotExistAnywhere:
      return 'number_unavailable';
    default:
      return 'exchange_unreachable';
  }
}
