import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, getBodies, getRange } from './participants.js';

const server = useTestServer();

describe('GET /conversations/:id/messages', () => {
  it.each([
    [{}, ['7', '8', '9'], true, false],
    [{ beforeSequence: 7 }, ['4', '5', '6'], true, true],
    [{ beforeSequence: 4 }, ['1', '2', '3'], false, true],
    [{ beforeSequence: Number.MAX_SAFE_INTEGER }, ['7', '8', '9'], true, false],
    [{ afterSequence: 0 }, ['1', '2', '3'], false, true],
    [{ afterSequence: 6 }, ['7', '8', '9'], true, false],
    [{ aroundSequence: 5 }, ['4', '5', '6'], true, true],
  ])('pages nine messages with %j', async (position, expectedBodies, hasOlder, hasNewer) => {
    const { alice, bob } = await createDirectChat(server);
    await alice.sendNumbers(1, 9);

    const page = await bob.getPage({ ...position, limit: 3 });

    expect(getBodies(page)).toEqual(expectedBodies);
    expect(page).toMatchObject({ hasOlder, hasNewer, throughRevision: 9 });
  });

  it.each([
    [{}, ['1']],
    [{ afterSequence: 0 }, ['3']],
    [{ after: 0 }, ['3']],
  ])('continues %j in its direction with nextCursor', async (position, expectedBodies) => {
    const { alice } = await createDirectChat(server);
    await alice.sendNumbers(1, 3);
    const { nextCursor } = await alice.getPage({ ...position, limit: 2 });

    const page = await alice.getPage({ cursor: nextCursor ?? undefined, limit: 2 });

    expect(getBodies(page)).toEqual(expectedBodies);
    expect(page.nextCursor).toBeNull();
  });

  it.each([
    'after=1&beforeSequence=2',
    'after=-1',
    'after=1.5',
    'limit=201',
    'fromTimestamp=today',
    'cursor=x',
  ])('rejects the query %s', async (query) => {
    const { alice } = await createDirectChat(server);

    const response = await alice.get(`${alice.conversationPath}/messages?${query}`);

    expect(response.body.code).toBe('validation_failed');
  });
});

describe('catch-up', () => {
  it('returns each message that was edited or deleted since, once, in revision order', async () => {
    const { alice, bob } = await createDirectChat(server);
    const first = await alice.sendText('m1');
    const second = await alice.sendText('m2');
    const third = await alice.sendText('m3');
    await alice.editMessage(third, 'm3 edited');
    await alice.deleteMessage(second);
    await alice.editMessage(first, 'm1 edited');
    await alice.deleteMessage(third);

    expect(await bob.getPage({ after: 3 })).toMatchObject({
      items: [
        { id: second.id, body: null, revision: 5 },
        { id: first.id, body: 'm1 edited', revision: 6 },
        { id: third.id, body: null, revision: 7 },
      ],
      throughRevision: 7,
    });
  });

  it('returns a long gap in pages that each end at their throughRevision', async () => {
    const { alice, bob } = await createDirectChat(server);
    await alice.sendNumbers(1, 131);

    const firstPage = await bob.getPage({ after: 10, limit: 100 });
    const secondPage = await bob.getPage({ after: firstPage.throughRevision, limit: 100 });

    expect([...getBodies(firstPage), ...getBodies(secondPage)]).toEqual(getRange(11, 131).map(String));
    expect([firstPage.hasNewer, secondPage.hasNewer]).toEqual([true, false]);
  });

  it('keeps the earlier messages when the only change is a message that was sent and deleted', async () => {
    const { alice, bob } = await createDirectChat(server);
    await alice.sendNumbers(1, 2);

    await alice.deleteMessage(await alice.sendText('3'));

    expect(await bob.getPage({ after: 2 })).toMatchObject({ items: [{ body: null }], throughRevision: 4 });
    expect(await bob.getPage({ limit: 2 })).toMatchObject({
      items: [{ body: '2' }, { body: null }],
      hasOlder: true,
    });
  });

  it('reads items and throughRevision from one snapshot while messages arrive', async () => {
    const { alice, bob } = await createDirectChat(server);

    for (const number of getRange(1, 30)) {
      const [page] = await Promise.all([
        bob.getPage({ after: 0, limit: 200 }),
        alice.sendNumbers(number, number + 2),
      ]);

      expect(page.items).toHaveLength(page.throughRevision);
    }
  });
});
