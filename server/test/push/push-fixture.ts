import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { DevicesService } from '../../src/devices/devices.service.js';
import { MessagePushService, READ_GRACE_PERIOD_MS } from '../../src/push/message-push.service.js';
import { SEND_PUSH_TASK } from '../../src/push/push-delivery.service.js';
import type { PushRegistration } from '../../src/push/push.schemas.js';
import { completeJobs } from '../support/jobs.js';
import { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';
import { LocalPushService } from './local-push-service.js';

/** Runs a server whose relay and only allowed push host are one local service. */
export async function usePushFixture() {
  const pushService = await new LocalPushService().listen();
  const server = useTestServer({
    publicUrl: 'http://127.0.0.1',
    pushRelayUrl: `http://${pushService.host}`,
    webPushHosts: [pushService.host],
  });
  afterAll(() => pushService.close());

  const addBrowser = async (member: TestMember, options: Partial<PushRegistration> = {}) => {
    const device = await server.addDevice(member);
    const subscription = pushService.createSubscription();
    await device
      .put('/push/registration', { pushEndpoint: subscription.pushEndpoint, ...options })
      .expect(204);
    return Object.assign(subscription, { device });
  };

  const addPhone = async (
    { user }: TestMember,
    platform: 'ios' | 'android',
    options: Partial<PushRegistration> = {},
  ) => {
    const { deviceId, accessToken } = await server.app
      .get(DevicesService)
      .createDevice(server.database, { userId: user.id, platform, name: null });
    const device = new TestMember(server.url, user, deviceId, accessToken);
    const token = randomUUID();
    await device.put('/push/registration', { pushEndpoint: token, ...options }).expect(204);
    return { device, token };
  };

  const deliverPending = async () => {
    server.clock.advance(READ_GRACE_PERIOD_MS);
    await server.app.get(MessagePushService).task.run();
    await completeJobs(server, SEND_PUSH_TASK);
  };

  return { server, pushService, addBrowser, addPhone, deliverPending };
}

export async function getStoredEndpoint(device: TestMember): Promise<string | null> {
  return (await device.get('/auth/devices').expect(200)).body.items[0].pushEndpoint;
}
