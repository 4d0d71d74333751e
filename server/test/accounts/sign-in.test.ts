import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMemberWithPassword, startSignIn, submitPassword } from '../support/sign-in.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createChallenge() {
  const member = await createMemberWithPassword(server);
  const verification = await startSignIn(server, member.user.email);
  const wrongVerification = {
    ...verification,
    oneTimeCode: verification.oneTimeCode === '000000' ? '111111' : '000000',
  };
  return { member, verification, wrongVerification };
}

function submitCode(verification: object) {
  return server.api.post('/auth/verify', verification);
}

function resendCode({ challengeId }: { challengeId: string }) {
  return server.api.post('/auth/resend', { challengeId });
}

describe('POST /auth/login', () => {
  it('accepts a username with capitals and surrounding spaces', async () => {
    const { user } = await createMemberWithPassword(server);

    const response = await submitPassword(server, ` ${user.email.toUpperCase()}\n`);

    expect(response.body).toEqual({ challengeId: expect.any(String) });
  });

  it('gives one reply for a wrong password and for an unknown, invited or deactivated account', async () => {
    const member = await createMemberWithPassword(server);
    const invited = await server.createMember();
    const deactivated = await createMemberWithPassword(server, { active: false });

    const responses = await Promise.all([
      submitPassword(server, member.user.email, 'wrong password'),
      submitPassword(server, 'unknown@bank.example'),
      submitPassword(server, invited.user.email),
      submitPassword(server, deactivated.user.email),
    ]);

    const expected = {
      status: 401,
      body: { code: 'invalid_credentials', message: 'username or password is wrong' },
    };
    expect(responses.map(({ status, body }) => ({ status, body }))).toEqual(Array(4).fill(expected));
  });

  it('rejects a username that contains NUL', async () => {
    const response = await submitPassword(server, 'a\0@bank.example');

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'username' });
  });
});

describe('POST /auth/verify', () => {
  it('returns the user and a working access token', async () => {
    const { member, verification } = await createChallenge();

    const { body } = await submitCode(verification).expect(200);

    expect(body.user).toEqual(member.user);
    await server.api.get('/auth/me').auth(body.accessToken, { type: 'bearer' }).expect(200, member.user);
  });

  it('accepts a code pasted with spaces and a dash', async () => {
    const { verification } = await createChallenge();
    const oneTimeCode = ` ${verification.oneTimeCode.slice(0, 3)} - ${verification.oneTimeCode.slice(3)}\n`;

    const response = await submitCode({ ...verification, oneTimeCode });

    expect(response.status).toBe(200);
  });

  it('accepts the right code after a wrong one', async () => {
    const { verification, wrongVerification } = await createChallenge();

    const wrongResponse = await submitCode(wrongVerification);
    const response = await submitCode(verification);

    expect(wrongResponse.body.code).toBe('invalid_one_time_code');
    expect(response.status).toBe(200);
  });

  it('checks only five of many concurrent guesses, and then not even the right code', async () => {
    const { verification, wrongVerification } = await createChallenge();

    const guesses = await Promise.all(Array.from({ length: 20 }, () => submitCode(wrongVerification)));
    const response = await submitCode(verification);

    expect(guesses.filter(({ body }) => body.code === 'invalid_one_time_code')).toHaveLength(5);
    expect(response.body.code).toBe('challenge_expired');
  });

  it('rejects a code after five minutes', async () => {
    const { verification } = await createChallenge();
    server.clock.advanceMinutes(5);

    expect((await submitCode(verification)).body.code).toBe('challenge_expired');
  });

  it('signs in once when a code is submitted twice at the same time', async () => {
    const { verification } = await createChallenge();

    const responses = await Promise.all([submitCode(verification), submitCode(verification)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('rejects a code that was mailed before a deactivation', async () => {
    const { member, verification } = await createChallenge();
    await server.updateUser(member.id, { active: false });

    expect((await submitCode(verification)).body.code).toBe('challenge_expired');
  });

  it('rejects an unknown challenge', async () => {
    const response = await submitCode({ challengeId: randomUUID(), oneTimeCode: '123456', platform: 'web' });

    expect(response.body.code).toBe('challenge_expired');
  });
});

describe('POST /auth/resend', () => {
  it('states the remaining delay within 30 seconds of the last code', async () => {
    const { verification } = await createChallenge();
    server.clock.advance(10_000);

    const response = await resendCode(verification).expect(429).expect('Retry-After', '20');

    expect(response.body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 20 });
  });

  it('replaces an expired code with a working one', async () => {
    const { member, verification } = await createChallenge();
    server.clock.advanceMinutes(29);

    const { body } = await resendCode(verification).expect(200);

    const oneTimeCode = await server.mailer.waitForCode(member.user.email);
    expect((await submitCode({ ...verification, ...body, oneTimeCode })).status).toBe(200);
  });

  it('resets the attempt count', async () => {
    const { member, verification, wrongVerification } = await createChallenge();
    await Promise.all(Array.from({ length: 5 }, () => submitCode(wrongVerification)));
    server.clock.advanceMinutes(1);

    await resendCode(verification).expect(200);

    const oneTimeCode = await server.mailer.waitForCode(member.user.email);
    expect((await submitCode({ ...verification, oneTimeCode })).status).toBe(200);
  });

  it('invalidates the previous code', async () => {
    const { verification } = await createChallenge();
    server.clock.advanceMinutes(1);
    await resendCode(verification).expect(200);

    expect((await submitCode(verification)).body.code).toBe('invalid_one_time_code');
  });

  it('sends one code for two concurrent requests', async () => {
    const { verification } = await createChallenge();
    server.clock.advanceMinutes(1);

    const responses = await Promise.all([resendCode(verification), resendCode(verification)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);
  });

  it('requires the password again after 30 minutes', async () => {
    const { verification } = await createChallenge();
    server.clock.advanceMinutes(30);

    expect((await resendCode(verification)).body.code).toBe('challenge_expired');
  });
});
