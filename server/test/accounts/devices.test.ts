import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DevicesService } from '../../src/devices/devices.service.js';
import { SessionsService } from '../../src/devices/sessions.service.js';
import { SocketSessionsService } from '../../src/devices/socket-sessions.service.js';
import { createMemberWithPassword, startSignIn } from '../support/sign-in.js';
import { useTestServer } from '../support/test-server.js';
import { TestSocket } from '../support/test-socket.js';

const server = useTestServer();

describe('GET /auth/devices', () => {
  it('lists the current device first, then the others with their names', async () => {
    const member = await createMemberWithPassword(server);
    const verification = await startSignIn(server, member.user.email);
    const { body: phone } = await server.api.post('/auth/verify', {
      ...verification,
      deviceName: ' iPhone 17 ',
    });

    const { body } = await member.get('/auth/devices');

    expect(body.items).toMatchObject([
      { id: member.deviceId, platform: 'web', name: null, isCurrent: true },
      { id: phone.deviceId, platform: 'ios', name: 'iPhone 17', isCurrent: false },
    ]);
  });

  it('omits expired devices', async () => {
    const expiredDevice = await server.createMember();
    server.clock.advanceDays(30);
    const device = await server.addDevice(expiredDevice);

    expect((await device.get('/auth/devices')).body.items).toMatchObject([{ id: device.deviceId }]);
  });
});

describe('revocation', () => {
  it('invalidates the token at sign-out', async () => {
    const member = await server.createMember();

    await member.post('/auth/logout').expect(204);

    expect((await member.get('/auth/me').expect(401)).body.code).toBe('token_invalid');
  });

  it('closes the sockets of the revoked device only', async () => {
    const member = await server.createMember();
    const otherDevice = await server.addDevice(member);
    const [socket, otherSocket] = await Promise.all([member.connect(), otherDevice.connect()]);

    await member.delete(`/auth/devices/${otherDevice.deviceId.toUpperCase()}`).expect(204);

    await otherSocket.waitForDisconnect();
    expect(otherSocket.getEvents('session:ended')).toEqual([{ code: 'token_invalid' }]);
    expect(await socket.emit('presence:set', { presence: 'online' })).toEqual({ ok: true });
  });

  it('does not revoke another user’s device', async () => {
    const [member, otherMember] = await Promise.all([server.createMember(), server.createMember()]);

    await member.delete(`/auth/devices/${otherMember.deviceId}`).expect(404);

    await otherMember.get('/auth/me').expect(200);
  });

  it('refuses a socket whose device is revoked during its handshake', async () => {
    const member = await server.createMember();
    const sessions = server.app.get(SessionsService);
    const caller = await sessions.authenticateToken(member.accessToken);
    const spy = vi.spyOn(sessions, 'authenticateToken').mockImplementationOnce(async () => {
      await server.app.get(DevicesService).revokeDevice(member.id, member.deviceId);
      return caller;
    });
    onTestFinished(() => spy.mockRestore());

    await expect(member.connect()).rejects.toMatchObject({ data: { code: 'token_invalid' } });
  });
});

describe('an access token', () => {
  it.each([undefined, null, '', 'unknown', 'a\0b', 'a\ud800', 42, ['a'], { toString: 1 }])(
    'refuses the handshake token %j',
    async (token) => {
      await expect(TestSocket.connect(server.url, token)).rejects.toMatchObject({
        data: { code: 'token_invalid' },
      });
    },
  );

  it('resolves to its own user when many are checked together', async () => {
    const members = await Promise.all(Array.from({ length: 20 }, () => server.createMember()));
    const sessions = server.app.get(SessionsService);

    const callers = await Promise.all(
      members.map((member) => sessions.authenticateToken(member.accessToken)),
    );

    expect(callers.map((caller) => caller.userId)).toEqual(members.map((member) => member.id));
  });

  it('expires after 30 idle days', async () => {
    const member = await server.createMember();
    server.clock.advanceDays(30);

    expect((await member.get('/auth/me').expect(401)).body.code).toBe('token_expired');
    await expect(member.connect()).rejects.toMatchObject({ data: { code: 'token_expired' } });
  });

  it('is extended by a request', async () => {
    const member = await server.createMember();
    server.clock.advanceDays(29);
    await member.get('/auth/me');
    server.clock.advanceDays(29);

    await member.get('/auth/me').expect(200);
  });

  it('is extended by an open socket', async () => {
    const member = await server.createMember();
    await member.connect();
    server.clock.advanceDays(29);
    await server.app.get(SocketSessionsService).revalidateSockets();
    server.clock.advanceDays(29);

    await member.get('/auth/me').expect(200);
  });
});
