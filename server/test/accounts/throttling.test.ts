import { beforeEach, describe, expect, it } from 'vitest';
import { getAddressLimit } from '../../src/throttle/throttle-limits.js';
import { ThrottleService } from '../../src/throttle/throttle.service.js';
import { createMemberWithPassword, PASSWORD, startSignIn, submitPassword } from '../support/sign-in.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ tlsProxyAddresses: ['127.0.0.1'] });

const OFFICE_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '198.51.100.1';

function submitPasswordFrom(ipAddress: string, username: string, password = PASSWORD, node = server) {
  return submitPassword(node, username, password).set('X-Forwarded-For', ipAddress);
}

function submitWrongPasswords(ipAddress: string, username: string, attemptCount = 10, node = server) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => submitPasswordFrom(ipAddress, username, 'wrong', node)),
  );
}

let email: string;

beforeEach(async () => {
  server.clock.advanceDays(1);
  email = (await createMemberWithPassword(server)).user.email;
});

describe('wrong passwords', () => {
  it('checks only ten of many concurrent guesses', async () => {
    const responses = await submitWrongPasswords(OFFICE_ADDRESS, email, 25);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(15);
  });

  it('refuses the right password until 15 minutes have passed', async () => {
    await submitWrongPasswords(OFFICE_ADDRESS, email);

    const response = await submitPasswordFrom(OFFICE_ADDRESS, email);
    server.clock.advanceMinutes(15);

    expect(response.body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 900 });
    await submitPasswordFrom(OFFICE_ADDRESS, email).expect(200);
  });

  it('throttles an unknown username like a known one', async () => {
    await submitWrongPasswords(OFFICE_ADDRESS, 'unknown@bank.example');

    await submitPasswordFrom(OFFICE_ADDRESS, 'UNKNOWN@bank.example').expect(429);
  });

  it('does not let one address lock the account for another', async () => {
    await submitWrongPasswords(OTHER_ADDRESS, email, 40);

    await submitPasswordFrom(OFFICE_ADDRESS, email).expect(200);
  });

  it('limits an account over all addresses', async () => {
    for (const ipAddress of ['203.0.113.1', '203.0.113.2', '203.0.113.3']) {
      await submitWrongPasswords(ipAddress, email);
    }

    await submitPasswordFrom(OFFICE_ADDRESS, email).expect(429);
  });

  it('lets a colleague behind the same address sign in', async () => {
    await submitWrongPasswords(OFFICE_ADDRESS, 'colleague@bank.example', 15);

    await submitPasswordFrom(OFFICE_ADDRESS, email).expect(200);
  });

  it('limits an address over all accounts', async () => {
    const limit = getAddressLimit(OFFICE_ADDRESS);
    await server.app.get(ThrottleService).consumeAttempt(Array(limit.maxAttemptCount - 1).fill(limit));
    await submitPasswordFrom(OFFICE_ADDRESS, 'unknown@bank.example').expect(401);

    await submitPasswordFrom(OFFICE_ADDRESS, email).expect(429);
  });

  it('does not count refused attempts against the address', async () => {
    const limit = getAddressLimit(OFFICE_ADDRESS);
    await server.app.get(ThrottleService).consumeAttempt(Array(limit.maxAttemptCount - 11).fill(limit));
    await submitWrongPasswords(OFFICE_ADDRESS, 'colleague@bank.example');

    await submitPasswordFrom(OFFICE_ADDRESS, 'colleague@bank.example').expect(429);

    await submitPasswordFrom(OFFICE_ADDRESS, email).expect(200);
  });

  it.each([OFFICE_ADDRESS, '[2001:db8::1]'])('ignores the port that a proxy appends to %s', async (host) => {
    await submitWrongPasswords(`${host}:50001`, email);

    await submitPasswordFrom(`${host}:50002`, email).expect(429);
  });

  it('treats an IPv6 /64 network as one address', async () => {
    await submitWrongPasswords('2001:db8::1', email);

    await submitPasswordFrom('2001:db8::2', email).expect(429);
  });

  it('shares the counters between nodes', async () => {
    const otherNode = await server.startNode();
    await submitWrongPasswords(OFFICE_ADDRESS, email);

    await submitPasswordFrom(OFFICE_ADDRESS, email, PASSWORD, otherNode).expect(429);
  });

  it('ignores X-Forwarded-For from an undeclared proxy', async () => {
    const directNode = await server.startNode({ tlsProxyAddresses: [] });
    await submitWrongPasswords(OFFICE_ADDRESS, email, 10, directNode);

    await submitPasswordFrom(OTHER_ADDRESS, email, PASSWORD, directNode).expect(429);
  });
});

describe('mailed codes', () => {
  it('mails at most ten codes without a completed sign-in', async () => {
    for (let index = 0; index < 10; index += 1) {
      await startSignIn(server, email);
    }

    await submitPassword(server, email).expect(429);
  });

  it('does not limit completed sign-ins', async () => {
    for (let index = 0; index < 11; index += 1) {
      await server.api.post('/auth/verify', await startSignIn(server, email)).expect(200);
    }

    await submitPassword(server, email).expect(200);
  });
});
