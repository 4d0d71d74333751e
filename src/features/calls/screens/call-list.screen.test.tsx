import { buildApiError } from '@test/account.builders';
import { buildHistoryEntry } from '@test/calling/call.builders';
import { createMessagingFixture, jonas, mei, type MessagingFixture } from '@test/messaging/screen.actions';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen } from '@testing-library/react-native';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
});

async function openCalls() {
  await fixture.openChats();
  await pressByRole('tab', 'Calls');
}

it('describes each call by its direction, type and duration', async () => {
  const items = [
    buildHistoryEntry(jonas.id),
    buildHistoryEntry(mei.id, {
      kind: 'video',
      direction: 'outgoing',
      outcome: 'answered',
      durationSeconds: 3900,
    }),
  ];
  fixture.server.handle('get', '/calls', () => ({ items, nextCursor: null }));

  await openCalls();

  expect(await screen.findByText('Missed voice call')).toBeOnTheScreen();
  expect(screen.getByText('Outgoing video · 1 h 5 min')).toBeOnTheScreen();
});

it('marks the missed calls of the badge as seen when the history opens', async () => {
  fixture.server.handle('get', '/calls/missed', () => ({ unseenCount: 2 }));
  fixture.server.handle('post', '/calls/missed/seen', () => undefined);
  await fixture.openChats();
  expect(await screen.findByLabelText('2 missed calls')).toBeOnTheScreen();

  await pressByRole('tab', 'Calls');

  await waitUntil(() => fixture.server.getRequests('post', '/calls/missed/seen').length === 1);
});

describe('the dial pad', () => {
  async function enterNumber(text: string) {
    await openCalls();
    await pressButton('Dial pad');
    await fillField('Extension', text);
  }

  it('names the member of a pasted extension', async () => {
    fixture.server.handle('get', '/calls/extensions/{extension}', ({ path }) =>
      path.extension === '2140' ? jonas : mei,
    );

    await enterNumber(' 21-40 ');

    expect(await screen.findByText('Jonas Weber · M&A')).toBeOnTheScreen();
  });

  it.each([
    ['extension_not_found', 'No member with this extension'],
    ['extension_unavailable', 'Unavailable'],
  ] as const)('shows %s as "%s"', async (code, expectedText) => {
    fixture.server.reject('post', '/calls', buildApiError(code));
    await enterNumber('2144');

    await pressButton('Call');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
