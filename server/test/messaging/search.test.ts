import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, createGroup, getBodies, getRange, type Participant } from './participants.js';

const server = useTestServer();

const MATCHING_QUERIES = {
  'The Indemnity cap is agreed': [
    'indemnity',
    '  INDEM ',
    'cap indemnity',
    '"indemnity cap"',
    '!indemnity',
    '(cap',
  ],
  'Résumé für Herrn Weiß': ['resume', 'RÉSUMÉ', 'fur', 'weiss'],
  请明天签署合同文件: ['合同', '件', '签署合同文件'],
  明日契約書を送ります: ['契約', '送ります'],
  '계약서를 보냈습니다': ['계약서'],
  ส่งสัญญาพรุ่งนี้: ['สัญญา'],
  'ДОГОВОР подписан': ['договор'],
  'تَمَّ توقيع العقد': ['تم', 'العقد'],
  'अनुबंध भेज दिया': ['अनुबंध'],
  'Margin of 15%': ['15%', '%'],
  '150 units': ['150'],
  'See deal_memo': ['deal_memo', '_', 'memo'],
  'Ask O’Brien': ["o'brien"],
  'M&A | Risk': ['m&a', '|'],
  'C:\\Reports': ['c:\\rep', '\\'],
  'Closed 🎉': ['🎉'],
  ['é'.repeat(4000)]: ['e'.repeat(200)],
};

describe('search text', () => {
  let reader: Participant;

  beforeAll(async () => {
    const { alice, bob } = await createDirectChat(server);
    await Promise.all(Object.keys(MATCHING_QUERIES).map((body) => alice.sendText(body)));
    reader = bob;
  });

  it.each(
    Object.entries(MATCHING_QUERIES).flatMap(([body, queries]) => queries.map((query) => ({ query, body }))),
  )('finds exactly one message for $query', async ({ query, body }) => {
    expect(getBodies(await reader.searchMessages(query))).toEqual([body]);
  });

  it.each([
    'demnity',
    'indemnity margin',
    'indemnity | margin',
    'ind%ity',
    'c_p',
    'cap:*',
    "'",
    '同合',
    "' OR 1=1 --",
  ])('finds nothing for %s', async (query) => {
    expect(getBodies(await reader.searchMessages(query))).toEqual([]);
  });

  it('returns the ranges that matched', async () => {
    const { items } = await reader.searchMessages('cap indem');

    expect(items[0]?.highlights).toEqual([
      { start: 4, length: 5 },
      { start: 14, length: 3 },
    ]);
  });

  it.each(['', '%20', 'a%00b'])('rejects the query "%s"', async (query) => {
    const response = await reader.get(`/search/messages?query=${query}`);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'query' });
  });
});

describe('search scope', () => {
  async function createTwoChats() {
    const { alice } = await createDirectChat(server);
    const otherChat = await createDirectChat(server, alice);
    await alice.sendText('Older offer');
    server.clock.advanceMinutes(1);
    await otherChat.bob.sendText('Newer offer');
    return alice;
  }

  it("covers all of the caller's conversations, the newest match first", async () => {
    const alice = await createTwoChats();

    expect(getBodies(await alice.searchMessages('offer'))).toEqual(['Newer offer', 'Older offer']);
  });

  it('narrows to one conversation', async () => {
    const alice = await createTwoChats();

    const page = await alice.searchMessages('offer', { conversationId: alice.conversationId });

    expect(getBodies(page)).toEqual(['Older offer']);
  });
});

describe('search beyond the 1,000 newest messages', () => {
  let reader: Participant;

  beforeAll(async () => {
    const { owner, alice, outsider } = await createGroup(server);
    await owner.sendText('Indemnity cap before the join');
    await owner.addMember(outsider);
    await owner.sendText('Indemnity cap agreed');
    await owner.sendText('Indemnity period agreed');
    server.clock.advanceDays(2);
    for (const index of getRange(0, 21)) {
      server.clock.advanceMinutes(1);
      await (index % 2 === 0 ? owner : alice).sendNumbers(index * 100, index * 100 + 99);
    }
    await alice.sendText('Indemnity signed');
    reader = outsider;
  });

  it('applies every term and the join point', async () => {
    expect(getBodies(await reader.searchMessages('indemn cap'))).toEqual(['Indemnity cap agreed']);
  });

  it('finds matches that are far older than the recent ones suggest', async () => {
    expect(getBodies(await reader.searchMessages('indemnity'))).toEqual([
      'Indemnity signed',
      'Indemnity period agreed',
      'Indemnity cap agreed',
    ]);
  });

  it('pages through every match once, also among equal timestamps', async () => {
    const bodies = [];
    let cursor: string | undefined;
    do {
      const page = await reader.searchMessages('2', { cursor, limit: 61 });
      bodies.push(...getBodies(page));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    const sentBodies = getRange(0, 2199).map(String);
    expect(bodies).toEqual(sentBodies.filter((body) => body.startsWith('2')).reverse());
  });

  it('completes a page of a frequent term with older matches', async () => {
    const page = await reader.searchMessages('12', { limit: 200 });

    expect(getBodies(page)).toEqual(
      [12, ...getRange(120, 129), ...getRange(1200, 1299)].reverse().map(String),
    );
  });

  it('joins recent and older matches in one page', async () => {
    const page = await reader.searchMessages('123');

    expect(getBodies(page)).toEqual([123, ...getRange(1230, 1239)].reverse().map(String));
  });
});
