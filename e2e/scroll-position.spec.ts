import { format, isSameMonth, isToday, subMonths } from 'date-fns';

import { expect, test } from './support/fixtures';
import { getBubble, getButton } from './support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from './support/sample-firm';

test.use({ hasSampleData: true });

test('a date in the middle month of three scrolls to the first message of that date', async ({
  organisation,
  openApp,
}) => {
  const { api } = await organisation.signIn(SAMPLE_MEMBER_EMAIL);
  const { id } = (await api.get('/conversations')).items.find(({ title }) => title === 'Project Atlas')!;
  const { items: messages } = await api.get('/conversations/{id}/messages', {
    path: { id },
    query: { limit: 200 },
  });
  const lastMessage = messages.at(-1)!;
  const middleMonth = subMonths(lastMessage.createdAt, 1);
  const firstMessage = messages.find(
    ({ kind, createdAt }) => kind === 'text' && isSameMonth(createdAt, middleMonth),
  )!;
  // A bubble puts invisible direction marks around a link or a mention.
  const leadingText = firstMessage.body!.split(/https:|@\w+/).find(Boolean)!;
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: `chats/${id}` });
  await expect(getBubble(page, lastMessage.body!)).toBeInViewport();
  await expect(getBubble(page, leadingText).first()).not.toBeInViewport();

  // The calendar opens at the month of the pressed date, and an earlier date can be in the previous month.
  await getButton(page, `${isToday(lastMessage.createdAt) ? 'Today' : 'Yesterday'}, jump to date`)
    .last()
    .click();
  await getButton(page, 'Previous month').click();
  await getButton(page, `${format(firstMessage.createdAt, 'd MMM yyyy')}, has messages`).click();

  const bubble = getBubble(page, leadingText).first();
  await expect(bubble).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => (await bubble.boundingBox())?.y)
    .toBeLessThan(page.viewportSize()!.height / 4);
});

test('a chat whose unread message follows a tall bubble opens with that message in view', async ({
  openApp,
}) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });

  await page.getByRole('button', { name: /Jonas Weber/ }).click();

  await expect(page.getByText('1 unread message', { exact: true })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Play voice message' })).toBeInViewport({ ratio: 1 });
});
