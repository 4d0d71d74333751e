import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { isAllowedPushUrl } from '../../src/push/web-push.sender.js';
import { createDirectChat, createGroup } from '../messaging/participants.js';
import { getStoredEndpoint, usePushFixture } from './push-fixture.js';

const { server, pushService, addBrowser, addPhone, deliverPending } = await usePushFixture();

describe('Web Push', () => {
  async function pushMessage(statuses: number[] = []) {
    const { alice, bob } = await createDirectChat(server);
    const browser = await addBrowser(bob);
    browser.statuses.push(...statuses);
    const message = await alice.sendText('Pay 100');
    await deliverPending();
    return { browser, message };
  }

  it('encrypts a payload that has no text or name', async () => {
    const { browser, message } = await pushMessage();

    expect(browser.requests[0]?.message).toEqual({
      notification: { kind: 'message', conversationId: message.conversationId, sequence: message.sequence },
      tag: message.conversationId,
      title: 'Sotto',
      body: 'New message',
      channel: 'messages',
      buttons: [],
    });
  });

  it('signs with the key that the app subscribes with', async () => {
    const { browser } = await pushMessage();

    const { body: config } = await browser.device.get('/push/config').expect(200);

    expect(browser.requests[0]?.headers.authorization).toContain(`k=${config.webPushPublicKey}`);
  });

  it('retries until the push service accepts', async () => {
    const { browser } = await pushMessage([503, 429]);

    expect(browser.requests).toHaveLength(3);
  });

  it('gives up after 10 attempts', async () => {
    const { browser } = await pushMessage(Array.from({ length: 20 }, () => 503));

    expect(browser.requests).toHaveLength(10);
  });

  it.each([404, 410])('drops the endpoint after status %i', async (status) => {
    const { browser } = await pushMessage([status]);

    expect(await getStoredEndpoint(browser.device)).toBeNull();
  });

  it('does not follow a redirect', async () => {
    await pushMessage([307]);

    expect(pushService.requestedPaths).not.toContain('/redirected');
  });

  it.each([
    ['text that is not JSON', () => 'token'],
    ['a host that is not allowed', (json: string) => json.replace('127.0.0.1', 'localhost')],
    [
      'a key that is not on the curve',
      (json: string) => json.replace(/"p256dh":"B.{8}/, '"p256dh":"BAAAAAAAA'),
    ],
  ])('refuses to register %s', async (_description, changeEndpoint) => {
    const member = await server.createMember();
    const pushEndpoint = changeEndpoint(pushService.createSubscription().pushEndpoint);

    const response = await member.put('/push/registration', { pushEndpoint });

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'pushEndpoint' });
  });

  it.each([
    ['https://push.example/a', true],
    ['https://eu.notify.example/a', true],
    ['http://push.example/a', false],
    ['https://push.example:8443/a', false],
    ['https://push.example.other.example/a', false],
    ['https://othernotify.example/a', false],
  ])('matches %s against the allowed hosts as %s', (url, expected) => {
    expect(isAllowedPushUrl(url, ['push.example', '*.notify.example'])).toBe(expected);
  });
});

describe('the relay', () => {
  async function pushMessage(platform: 'ios' | 'android', errors: string[] = []) {
    const { alice, bob } = await createDirectChat(server);
    const { device, token } = await addPhone(bob, platform);
    pushService.relayErrors.set(token, errors);
    const { conversationId, sequence } = await alice.sendText('Pay 100');
    await deliverPending();
    return { device, token, body: { kind: 'message', conversationId, sequence } };
  }

  it('gets an alert without text or name for iOS', async () => {
    const { token, body } = await pushMessage('ios');

    expect(pushService.getRelayNotifications(token)).toEqual([
      {
        notif_id: '0',
        tokens: [token],
        platform: 1,
        priority: 'high',
        topic: 'app.sotto.messenger',
        push_type: 'alert',
        expiration: Math.floor(server.clock.now().getTime() / 1000) + 86_400,
        collapse_id: body.conversationId,
        title: 'Sotto',
        message: 'New message',
        category: 'message',
        sound: 'default',
        data: { body },
      },
    ]);
  });

  it('gets a data-only message without text or name for Android', async () => {
    const { token, body } = await pushMessage('android');

    expect(pushService.getRelayNotifications(token)).toEqual([
      {
        notif_id: '0',
        tokens: [token],
        platform: 2,
        android: { ttl: '86400s', priority: 'high' },
        data: {
          title: 'Sotto',
          message: 'New message',
          tag: body.conversationId,
          channelId: 'messages',
          categoryId: 'message',
          body: expect.toSatisfy((json) => isDeepStrictEqual(JSON.parse(json), body)),
        },
      },
    ]);
  });

  it("gets the text in the member's language", async () => {
    const { alice, bob } = await createDirectChat(server, await server.createMember({ language: 'de' }));
    const { token } = await addPhone(alice, 'ios');

    await bob.sendText('Pay 100');
    await deliverPending();

    expect(pushService.getRelayNotifications(token)).toMatchObject([{ message: 'Neue Nachricht' }]);
  });

  it('gets one request for a group, and a second with only the token that failed', async () => {
    const { owner, alice, bob } = await createGroup(server);
    await addPhone(alice, 'android');
    const { token } = await addPhone(bob, 'ios');
    pushService.relayErrors.set(token, ['ServiceUnavailable']);

    await owner.sendText('Pay 100');
    await deliverPending();

    expect(pushService.relayBatches.slice(-2)).toMatchObject([[{}, {}], [{ tokens: [token] }]]);
  });

  it.each([
    ['ios', 'Unregistered'],
    ['android', 'Requested entity was not found.'],
  ] as const)('loses an %s token after the error "%s"', async (platform, error) => {
    const { device } = await pushMessage(platform, [error]);

    expect(await getStoredEndpoint(device)).toBeNull();
  });
});

it('queues nothing on a server without Web Push or a relay', async () => {
  const node = await server.startNode({ pushRelayUrl: null, webPushHosts: [] });
  const { alice, bob } = await createDirectChat(node);
  await addBrowser(bob);
  const addJob = vi.spyOn(node.app.get(JobQueue), 'addJob');

  await alice.sendText('Pay 100');
  await node.stop();

  expect(addJob).not.toHaveBeenCalled();
});
