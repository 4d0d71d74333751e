import { describe, expect, it, vi } from 'vitest';
import { CallTimeoutService } from '../../src/calls/call-timeout.service.js';
import { HOUR_MS } from '../../src/common/clock.js';
import { SEND_REMINDER_TASK } from '../../src/meetings/meeting-reminder.service.js';
import { PresenceLeasesService } from '../../src/presence/presence-leases.service.js';
import { createDirectChat, createGroup } from '../messaging/participants.js';
import { completeJobs } from '../support/jobs.js';
import { usePushFixture } from './push-fixture.js';

const { server, pushService, addBrowser, addPhone, deliverPending } = await usePushFixture();

async function createChatWithBrowser() {
  const { alice, bob } = await createDirectChat(server);
  return { alice, bob, browser: await addBrowser(bob) };
}

describe('a message', () => {
  it('notifies the recipient and not the sender', async () => {
    const { alice, browser } = await createChatWithBrowser();
    const senderBrowser = await addBrowser(alice);

    await alice.sendText('Draft ready');
    await deliverPending();

    expect([browser.kinds, senderBrowser.kinds]).toEqual([['message'], []]);
  });

  it('shares one notification with the others of a burst', async () => {
    const { alice, browser } = await createChatWithBrowser();

    await alice.sendNumbers(1, 20);
    await deliverPending();

    expect(browser.requests).toMatchObject([{ message: { notification: { sequence: 20 } } }]);
  });

  it('is not pushed once it is read on another device', async () => {
    const { alice, bob, browser } = await createChatWithBrowser();

    await bob.markRead(await alice.sendText('Draft ready'));
    await deliverPending();

    expect(browser.kinds).toEqual([]);
  });

  it('is not pushed in a muted chat', async () => {
    const { alice, bob, browser } = await createChatWithBrowser();
    await bob.put(`${bob.conversationPath}/mute`, { muted: true }).expect(200);

    await alice.sendText('Draft ready');
    await deliverPending();

    expect(browser.kinds).toEqual([]);
  });

  it('is pushed in a muted group when it mentions the member', async () => {
    const { alice, bob } = await createGroup(server);
    const browser = await addBrowser(bob);
    await bob.put(`${bob.conversationPath}/mute`, { muted: true }).expect(200);

    await alice.sendText('@Bob please sign', { mentions: [{ userId: bob.id, start: 0, length: 4 }] });
    await deliverPending();

    expect(browser.kinds).toEqual(['mention']);
  });

  it('is not pushed to a device that turned its topic off', async () => {
    const { alice, bob } = await createGroup(server);
    const browser = await addBrowser(bob, { topics: ['directMessages'] });

    await alice.sendText('Draft ready');
    await deliverPending();

    expect(browser.kinds).toEqual([]);
  });

  it.each([
    ['online', []],
    ['away', ['message']],
  ] as const)(
    'to a connected device that is %s gives the notifications %j',
    async (presence, expectedKinds) => {
      const { alice, browser } = await createChatWithBrowser();
      await (await browser.device.connect()).emitOk('presence:set', { presence });
      await server.app.get(PresenceLeasesService).renewLeases();

      await alice.sendText('Draft ready');
      await deliverPending();

      expect(browser.kinds).toEqual(expectedKinds);
    },
  );

  it('is not pushed after the device signs out', async () => {
    const { alice, browser } = await createChatWithBrowser();
    await alice.sendText('Draft ready');

    await browser.device.post('/auth/logout').expect(204);
    await deliverPending();

    expect(browser.kinds).toEqual([]);
  });

  it('is not pushed after the member is deactivated', async () => {
    const { alice, bob, browser } = await createChatWithBrowser();
    await alice.sendText('Draft ready');

    await server.updateUser(bob.id, { active: false });
    await deliverPending();

    expect(browser.kinds).toEqual([]);
  });

  it('is not pushed to an endpoint that another account has registered since', async () => {
    const { alice, browser } = await createChatWithBrowser();
    const nextUser = await server.createMember();
    await nextUser.put('/push/registration', { pushEndpoint: browser.pushEndpoint }).expect(204);

    await alice.sendText('Draft ready');
    await deliverPending();

    expect(browser.kinds).toEqual([]);
  });
});

describe('a call', () => {
  async function ringBrowser() {
    const { alice, bob, browser } = await createChatWithBrowser();
    const { body: call } = await alice.post('/calls', { kind: 'voice', userId: bob.id }).expect(201);
    await vi.waitUntil(() => browser.kinds.includes('incomingCall'), 10_000);
    return { alice, bob, browser, call };
  }

  it('that nobody answers for 45 s replaces its ring with "Call back" and "Video call"', async () => {
    const { alice, browser, call } = await ringBrowser();

    server.clock.advance(45_000);
    await server.app.get(CallTimeoutService).expireOverdueCalls();

    expect((await vi.waitUntil(() => browser.requests[1], 10_000)).message).toMatchObject({
      tag: browser.requests[0]?.message.tag,
      notification: { kind: 'missedCall', callId: call.id, callerId: alice.id },
      buttons: [
        { action: 'callBack', title: 'Call back' },
        { action: 'videoCall', title: 'Video call' },
      ],
    });
  });

  it('reaches a phone whose socket still counts as online', async () => {
    const { alice, bob } = await createDirectChat(server);
    const { device, token } = await addPhone(bob, 'ios');
    await (await device.connect()).emitOk('presence:set', { presence: 'online' });
    await server.app.get(PresenceLeasesService).renewLeases();

    await alice.post('/calls', { kind: 'voice', userId: bob.id }).expect(201);

    const notification = await vi.waitUntil(() => pushService.getRelayNotifications(token)[0], 10_000);
    expect(notification).toMatchObject({ category: 'incomingCall' });
  });

  it('that is answered on another device replaces its ring silently', async () => {
    const { bob, browser, call } = await ringBrowser();

    await bob.post(`/calls/${call.id}/answer`);

    const { message } = await vi.waitUntil(() => browser.requests[1], 10_000);
    expect(message).toMatchObject({ tag: call.id, channel: 'silent', buttons: [] });
  });
});

it('pushes the reminder of a meeting to its invitees', async () => {
  const { alice, bob, browser } = await createChatWithBrowser();
  const startAt = server.clock.getOffsetTime(HOUR_MS).toISOString();
  await alice
    .post('/meetings', { title: 'Atlas', startAt, durationMin: 30, inviteeIds: [bob.id] })
    .expect(201);

  await completeJobs(server, SEND_REMINDER_TASK);
  await deliverPending();

  expect(browser.kinds).toEqual(['meetingReminder']);
});
