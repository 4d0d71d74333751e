import type { CreateUserRequest } from '../../src/admin/admin-users.schemas.js';
import { hashPassword } from '../../src/passwords/password-hashing.js';
import { AccountsRepository } from '../../src/users/accounts.repository.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(PASSWORD);

export async function createMemberWithPassword(server: TestServer, fields: Partial<CreateUserRequest> = {}) {
  const member = await server.createMember(fields);
  await server.app.get(AccountsRepository).updatePasswordHash(server.database, member.id, passwordHash);
  return member;
}

export function submitPassword(server: TestServer, username: string, password = PASSWORD) {
  return server.api.post('/auth/login', { username, password });
}

/** Passes the password step and returns the body for POST /auth/verify. */
export async function startSignIn(server: TestServer, email: string, password = PASSWORD) {
  const response = await submitPassword(server, email, password).expect(200);
  const challengeId: string = response.body.challengeId;
  return { challengeId, oneTimeCode: await server.mailer.waitForCode(email), platform: 'ios' };
}
