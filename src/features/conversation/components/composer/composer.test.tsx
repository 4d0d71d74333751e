import {
  createMessagingFixture,
  elena,
  findThread,
  inactiveNoah,
  jonas,
  type MessagingFixture,
  sendText,
} from '@test/messaging/screen.actions';
import { fillField, pressButton, pressChatRow } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

let fixture: MessagingFixture;
let groupId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  groupId = fixture.backend.createGroup(elena.id, 'Project Atlas', [jonas.id, inactiveNoah.id]);
  await fixture.openConversation(/Project Atlas/);
});

async function findSentMessage() {
  await (await findThread()).findByLabelText('Sent');
  return fixture.backend.listMessages(jonas.id, groupId).at(-1);
}

it('sends the trimmed text and clears itself', async () => {
  await sendText('  Draft ready\n');

  expect(await findSentMessage()).toMatchObject({ body: 'Draft ready' });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('does not send white space', async () => {
  await fillField('Message', ' \n ');

  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('sends U+1F600 repeated 4,000 times', async () => {
  const body = '\u{1F600}'.repeat(4000);

  await sendText(body);

  expect(await findSentMessage()).toMatchObject({ body });
});

it('refuses U+1F600 repeated 4,001 times without truncating it', async () => {
  const body = '\u{1F600}'.repeat(4001);

  await fillField('Message', body);

  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(body);
});

it('shows a draft in Chats and restores it in the conversation', async () => {
  await fillField('Message', 'Could we move it to');
  await pressButton('Back');

  await pressChatRow(/Draft: Could we move it to/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Could we move it to');
});

it('suggests only the other active members for a mention', async () => {
  await fillField('Message', 'Thanks @');

  expect(await screen.findByLabelText(/^Mention /)).toHaveAccessibleName('Mention Jonas Weber');
});

it('sends the chosen suggestion as a mention', async () => {
  await fillField('Message', 'Thanks @jo');

  await pressButton('Mention Jonas Weber');
  await pressButton('Send');

  expect(await findSentMessage()).toMatchObject({
    body: 'Thanks @Jonas Weber',
    mentions: [{ userId: jonas.id, start: 7, length: 12 }],
  });
});

it('shows a Persian sentence after a Latin mention right to left, with the mention isolated', async () => {
  await fillField('Message', '@jo');
  await pressButton('Mention Jonas Weber');

  await sendText('@Jonas Weber قرارداد آماده است');

  const text = await (await findThread()).findByText('\u2068@Jonas Weber\u2069 قرارداد آماده است');
  expect(text).toHaveStyle({ writingDirection: 'rtl' });
});
