import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMemberWithPassword, PASSWORD, startSignIn, submitPassword } from '../support/sign-in.js';
import { generateExtension, useTestServer } from '../support/test-server.js';

const server = useTestServer();

const NEW_PASSWORD = 'a new long password';

async function inviteUser() {
  const admin = await server.createAdmin();
  const email = `${randomUUID()}@bank.example`;
  const { body } = await admin
    .post('/admin/users', { email, displayName: 'Ada', extension: generateExtension(), roles: ['member'] })
    .expect(201);
  return { id: body.id, email, token: await server.mailer.waitForLinkToken(email) };
}

async function issueResetToken({ id, email }: { id: string; email: string }) {
  const admin = await server.createAdmin();
  await admin.post(`/admin/users/${id}/password-reset`).expect(204);
  return server.mailer.waitForLinkToken(email);
}

function setPassword(token: string, password = NEW_PASSWORD) {
  return server.api.post('/auth/set-password', { token, password });
}

describe('an invitation', () => {
  it('lets the member choose a password and sign in', async () => {
    const { email, token } = await inviteUser();

    await setPassword(token).expect(200, { email });

    await server.api.post('/auth/verify', await startSignIn(server, email, NEW_PASSWORD)).expect(200);
  });

  it('works once, also for concurrent requests', async () => {
    const { token } = await inviteUser();

    const responses = await Promise.all([setPassword(token), setPassword(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('expires after seven days', async () => {
    const { token } = await inviteUser();
    server.clock.advanceDays(7);

    expect((await setPassword(token)).body.code).toBe('invalid_password_token');
  });

  it('is replaced by a newer one', async () => {
    const user = await inviteUser();
    const newToken = await issueResetToken(user);

    await setPassword(user.token).expect(400);
    await setPassword(newToken).expect(200);
  });

  it('is withdrawn by a deactivation', async () => {
    const { id, token } = await inviteUser();
    await server.updateUser(id, { active: false });

    expect((await setPassword(token)).body.code).toBe('invalid_password_token');
  });

  it('moves to the corrected e-mail address', async () => {
    const { id, token } = await inviteUser();

    await server.updateUser(id, { email: 'corrected@bank.example' });

    await setPassword(token).expect(400);
    await setPassword(await server.mailer.waitForLinkToken('corrected@bank.example')).expect(200);
  });
});

describe('a new password', () => {
  it('needs 12 code points, and a refusal keeps the link valid', async () => {
    const { token } = await inviteUser();

    const response = await setPassword(token, '😀'.repeat(11));

    expect(response.body).toMatchObject({ code: 'password_too_weak', field: 'password' });
    await setPassword(token, '😀'.repeat(12)).expect(200);
  });

  it('has at most 256 code points', async () => {
    const { token } = await inviteUser();

    await setPassword(token, '😀'.repeat(257)).expect(400);
    await setPassword(token, '😀'.repeat(256)).expect(200);
  });

  it('matches in composed and decomposed form', async () => {
    const { email, token } = await inviteUser();
    await setPassword(token, 'crème brûlée à Zürich'.normalize('NFC'));

    await submitPassword(server, email, 'crème brûlée à Zürich'.normalize('NFD')).expect(200);
  });
});

describe('a reset link', () => {
  it('replaces the password', async () => {
    const { user } = await createMemberWithPassword(server);

    await setPassword(await issueResetToken(user)).expect(200);

    await submitPassword(server, user.email, PASSWORD).expect(401);
    await submitPassword(server, user.email, NEW_PASSWORD).expect(200);
  });

  it('signs out every device when it is used', async () => {
    const member = await createMemberWithPassword(server);
    const socket = await member.connect();

    await setPassword(await issueResetToken(member.user));

    expect(await socket.waitForEvent('session:ended')).toEqual({ code: 'token_invalid' });
    await member.get('/auth/me').expect(401);
  });

  it('ends a sign-in that began with the old password', async () => {
    const { user } = await createMemberWithPassword(server);
    const verification = await startSignIn(server, user.email);

    await setPassword(await issueResetToken(user));

    expect((await server.api.post('/auth/verify', verification)).body.code).toBe('challenge_expired');
  });

  it('unlocks a throttled account', async () => {
    const { user } = await createMemberWithPassword(server);
    await Promise.all(Array.from({ length: 11 }, () => submitPassword(server, user.email, 'wrong')));

    await setPassword(await issueResetToken(user));

    await submitPassword(server, user.email, NEW_PASSWORD).expect(200);
  });

  it('expires after 24 hours', async () => {
    const token = await issueResetToken((await createMemberWithPassword(server)).user);
    server.clock.advanceDays(1);

    expect((await setPassword(token)).body.code).toBe('invalid_password_token');
  });
});

describe('POST /auth/change-password', () => {
  const request = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
  const wrongRequest = { ...request, currentPassword: 'wrong' };

  it('replaces the password', async () => {
    const member = await createMemberWithPassword(server);

    await member.post('/auth/change-password', request).expect(204);

    await submitPassword(server, member.user.email, NEW_PASSWORD).expect(200);
  });

  it('signs out the other devices only', async () => {
    const member = await createMemberWithPassword(server);
    const otherDevice = await server.addDevice(member);

    await member.post('/auth/change-password', request);

    await member.get('/auth/me').expect(200);
    await otherDevice.get('/auth/me').expect(401);
  });

  it('rejects a wrong current password without a 401', async () => {
    const member = await createMemberWithPassword(server);

    const response = await member.post('/auth/change-password', wrongRequest).expect(400);

    expect(response.body).toMatchObject({ code: 'wrong_current_password', field: 'currentPassword' });
  });

  it('throttles guesses of the current password', async () => {
    const member = await createMemberWithPassword(server);
    await Promise.all(Array.from({ length: 10 }, () => member.post('/auth/change-password', wrongRequest)));

    await member.post('/auth/change-password', request).expect(429);
  });
});
