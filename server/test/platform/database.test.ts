import { Logger } from '@nestjs/common';
import { EventEmitter, once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { runMaintenanceStatement } from '../../dev/create-database.js';
import { isDatabaseUnavailable } from '../../src/database/database-errors.js';
import { QUERY_TIMEOUT_MS } from '../../src/database/pool.js';
import { createMemberWithPassword, startSignIn, submitPassword } from '../support/sign-in.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

// The job queue logs every failed reconnection.
vi.spyOn(Logger.prototype, 'error').mockReturnValue();

/** Runs `callback` while this file's database has no connections and accepts none, as during a restart. */
async function runDuringOutage<Result>(callback: () => Promise<Result>) {
  const { name, url } = server.testDatabase;
  await runMaintenanceStatement(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runMaintenanceStatement(
    url,
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  try {
    return await callback();
  } finally {
    await runMaintenanceStatement(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

describe('Database', () => {
  it('returns bigint as a number', async () => {
    expect(await server.database.queryOne('SELECT 5000000000::int8 AS value')).toEqual({
      value: 5_000_000_000,
    });
  });

  it('rolls a failed transaction back and skips its commit callbacks', async () => {
    const commitCallback = vi.fn();

    const result = server.database.runTransaction(async (transaction) => {
      await transaction.query("UPDATE organisations SET name = 'Renamed'");
      transaction.afterCommit(commitCallback);
      throw new Error('callback failed');
    });

    await expect(result).rejects.toThrow('callback failed');
    expect(commitCallback).not.toHaveBeenCalled();
    expect(await server.database.query('SELECT name FROM organisations')).toEqual([{ name: 'Test Bank' }]);
  });

  it('hides later commits from a snapshot', async () => {
    await server.database.readSnapshot(async (snapshot) => {
      const initialUsers = await snapshot.query('SELECT id FROM users');

      await server.createMember();

      expect(await snapshot.query('SELECT id FROM users')).toEqual(initialUsers);
    });
  });

  it('reports a connection that is lost in a transaction as unavailable', async () => {
    const result = server.database.runTransaction((transaction) =>
      transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  });
});

describe('timeouts', () => {
  it('are set on every connection', async () => {
    const settings = await server.database.queryOne(
      `SELECT current_setting('idle_in_transaction_session_timeout') AS "idleTransaction",
         current_setting('statement_timeout') AS statement`,
    );

    expect(settings).toEqual({ idleTransaction: '15s', statement: '1min' });
  });

  it('release the locks of an idle transaction and report it as unavailable', async () => {
    const result = server.database.runTransaction(async (transaction) => {
      await transaction.query(
        "SELECT set_config('idle_in_transaction_session_timeout', '1ms', true) FROM organisations FOR UPDATE",
      );
      await server.database.query('SELECT FROM organisations FOR UPDATE');
    });

    await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  });

  it('report a cancelled statement as unavailable', async () => {
    const result = server.database.runTransaction((transaction) =>
      transaction.query('SET LOCAL statement_timeout = 1; SELECT pg_sleep(5)'),
    );

    await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  });

  it('report a missing reply as unavailable', async () => {
    const result = server.database.runTransaction((transaction) => {
      vi.useFakeTimers({ toFake: ['setTimeout'] });
      const reply = transaction.query('SELECT pg_sleep(1)');
      vi.advanceTimersByTime(QUERY_TIMEOUT_MS).useRealTimers();
      return reply;
    });

    await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  });
});

describe('a database outage', () => {
  it('gives requests service_unavailable, which does not sign the app out', async () => {
    const member = await server.createMember();

    const response = await runDuringOutage(() => member.get('/auth/me').expect(503));

    expect(response.body.code).toBe('service_unavailable');
  });

  it('gives handshakes service_unavailable', async () => {
    const member = await server.createMember();

    await expect(runDuringOutage(() => member.connect())).rejects.toMatchObject({
      data: { code: 'service_unavailable' },
    });
  });

  it('fails the health check only while it lasts', async () => {
    await runDuringOutage(() => server.api.get('/health').expect(503));

    await server.api.get('/health').expect(200, { status: 'ok' });
  });

  it('does not stop the mail queue when it interrupts a job', async () => {
    const { user } = await createMemberWithPassword(server);
    const mailerControl = new EventEmitter();
    const sendMail = vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(async () => {
      await once(mailerControl, 'resume');
    });
    await submitPassword(server, user.email);
    await expect.poll(() => sendMail).toHaveBeenCalled();

    await runDuringOutage(async () => {
      mailerControl.emit('resume');
      await server.api.get('/health').expect(503);
    });

    await server.api.post('/auth/verify', await startSignIn(server, user.email)).expect(200);
  });

  it('does not stop the idle mail queue', async () => {
    const { user } = await createMemberWithPassword(server);

    await runDuringOutage(() => server.api.get('/health'));

    await server.api.post('/auth/verify', await startSignIn(server, user.email)).expect(200);
  });
});
