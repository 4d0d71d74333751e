import { unescape } from 'node:querystring';
import { ApiError } from '../../errors/api-error.js';
import type { ProviderConnection } from '../provider-connection.js';

/** Windows servers treat a backslash as a separator, and ignore spaces after a dot segment. */
const INVALID_SEGMENT_PATTERN = /^[. ]*$|[/\\\p{Cc}]/u;
const USERNAME_PLACEHOLDER = encodeURIComponent('{username}');

/** The username of an admin's connection test, which has no credentials. */
export const TEST_USERNAME = 'sotto-connection-test';

/** The names from the member's root to an item, each of which satisfies `isValidSegment`. */
export type DrivePath = readonly string[];

export function isValidSegment(name: string): boolean {
  return !INVALID_SEGMENT_PATTERN.test(name);
}

export function splitPath(path: string): DrivePath {
  return path.split('/').filter(Boolean);
}

/** Unlike `decodeURIComponent`, `unescape` accepts a percent sign that starts no escape. */
export function splitUrlPath({ pathname }: URL): string[] {
  return splitPath(pathname).map((segment) => unescape(segment));
}

/** Returns the member's root: the address, with their username in place of `{username}`. */
export function getRootUrl({ address, credentials }: ProviderConnection): string {
  const username = credentials?.username ?? TEST_USERNAME;
  if (address.url.includes(USERNAME_PLACEHOLDER) && !isValidSegment(username)) {
    throw new ApiError('plugin_credentials_rejected', 'username is not a valid path segment');
  }
  return address.url.replaceAll(USERNAME_PLACEHOLDER, encodeURIComponent(username));
}
