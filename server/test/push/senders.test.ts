import { Logger } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { SECOND_MS } from '../../src/common/clock.js';
import { Config } from '../../src/config/config.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { RelaySender } from '../../src/push/relay.sender.js';
import { renderPushMessage } from '../../src/push/render-push-message.js';
import { isAllowedPushUrl } from '../../src/push/web-push.sender.js';
import { createDirectChat, createGroup } from '../messaging/participants.js';
import { RETRY_AFTER_SECONDS } from './local-push-service.js';
import { getStoredEndpoint, usePushFixture } from './push-fixture.js';

const { server, pushService, addBrowser, addPhone, deliverPending } = await usePushFixture();
afterEach(() => void vi.restoreAllMocks());

describe('Web Push', () => {
  async function pushMessage(statuses: number[] = []) {
    const { alice, bob } = await createDirectChat(server);
    const browser = await addBrowser(bob);
    browser.statuses.push(...statuses);
    const message = await alice.sendText('Pay 100');
    await deliverPending();
    return { alice, browser, message };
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

  it("gives a conversation's notifications to one browser the same Topic", async () => {
    const { alice, browser } = await pushMessage();

    await alice.sendText('Pay 200');
    await deliverPending();

    const [firstTopic, secondTopic] = browser.requests.map(({ headers }) => headers.topic);
    expect(firstTopic).toMatch(/^[\w-]{32}$/);
    expect(secondTopic).toBe(firstTopic);
  });

  it('sends no Topic that links the members of a conversation', async () => {
    const { owner, alice, bob } = await createGroup(server);
    const browsers = [await addBrowser(alice), await addBrowser(bob)];

    await owner.sendText('Pay 100');
    await deliverPending();

    const topics = browsers.flatMap(({ requests }) => requests.map(({ headers }) => headers.topic));
    expect(new Set(topics).size).toBe(2);
  });

  it('delays a retry by Retry-After', async () => {
    const addJob = vi.spyOn(server.app.get(JobQueue), 'addJob');

    await pushMessage([429]);

    expect(addJob.mock.lastCall?.at(-1)).toEqual(server.clock.getOffsetTime(RETRY_AFTER_SECONDS * SECOND_MS));
  });

  it.each([400, 403, 413])('keeps the endpoint and does not retry after status %i', async (status) => {
    const { browser } = await pushMessage([status]);

    expect(browser.requests).toHaveLength(1);
    expect(await getStoredEndpoint(browser.device)).not.toBeNull();
  });

  it('retries until the push service accepts', async () => {
    const { browser } = await pushMessage([503, 429]);

    expect(browser.requests).toHaveLength(3);
  });

  it('stops after 10 attempts', async () => {
    const { browser } = await pushMessage(Array.from({ length: 20 }, () => 503));

    expect(browser.requests).toHaveLength(10);
  });

  it.each([404, 410])('removes the endpoint after status %i', async (status) => {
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

  function sendBatch(notificationCount: number, path = '') {
    const config = Object.assign({}, server.app.get(Config), {
      pushRelayUrl: `http://${pushService.host}${path}`,
    });
    const message = renderPushMessage(
      { kind: 'meetingReminder', meetingId: randomUUID() },
      { language: 'en', hasSound: true },
    );
    return new RelaySender(server.clock, config).sendBatch(
      Array.from({ length: notificationCount }, () => ({
        platform: 'ios',
        pushEndpoint: randomUUID(),
        message,
        timeToLiveSeconds: 60,
      })),
    );
  }

  it.each(['/gorush', '/gorush/'])('is reached under the path %s of its URL', async (path) => {
    await sendBatch(1, path);

    expect(pushService.requestedPaths.at(-1)).toBe('/gorush/api/push');
  });

  it('has 30 s to deliver a full batch', async () => {
    const createTimeout = vi.spyOn(AbortSignal, 'timeout');

    await sendBatch(100);

    expect(createTimeout).toHaveBeenCalledWith(30 * SECOND_MS);
  });

  it('causes a warning when it skips a disabled platform', async () => {
    const logWarning = vi.spyOn(Logger.prototype, 'warn');
    pushService.disabledRelayPlatforms.add(1);
    onTestFinished(() => pushService.disabledRelayPlatforms.clear());

    await sendBatch(2);

    expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('skipped 2 of 2 notifications'));
  });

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
  ] as const)('causes the removal of an %s token with the error "%s"', async (platform, error) => {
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
