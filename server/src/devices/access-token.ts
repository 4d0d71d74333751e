import { generateToken } from '../keys/tokens.js';

const ISSUE_TIME_PATTERN = /^(\d{1,15})\./;

/** The prefix lets a restored database recognise a token that was issued after its backup. */
export function generateAccessToken(issuedAt: Date): string {
  return `${issuedAt.getTime()}.${generateToken()}`;
}

/** The time is not authenticated, so it may only select the reason for a refusal. */
export function findClaimedIssueTimeMs(accessToken: string): number | null {
  const match = ISSUE_TIME_PATTERN.exec(accessToken);
  return match && Number(match[1]);
}
