import { renderSignedInApp, restartApp } from '@test/render-app';
import { startStubServer } from '@test/stub-server';
import { fillField, pressButton, pressByRole } from '@test/user-actions';
import { screen, waitFor } from '@testing-library/react-native';

async function openSettings() {
  const server = await startStubServer();
  const app = await renderSignedInApp(server);
  await pressByRole('tab', 'Settings');
  return { server, ...app };
}

it("shows the member's title and extension", async () => {
  await openSettings();

  expect(await screen.findByText('Partner · ext. 2100')).toBeOnTheScreen();
});

describe('language', () => {
  it('changes the labels at once', async () => {
    await openSettings();
    await pressButton(/Language/);

    await pressByRole('radio', /Deutsch/);

    expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  });

  it('tells the server the language for mails', async () => {
    const { server } = await openSettings();
    await pressButton(/Language/);

    await pressByRole('radio', /Deutsch/);

    await waitFor(() =>
      expect(server.getRequests('patch', '/auth/me')).toMatchObject([{ body: { language: 'de' } }]),
    );
  });

  it.each([' GERM', 'deu'])('finds German by %j', async (query) => {
    await openSettings();
    await pressButton(/Language/);

    await fillField('Search languages', query);

    expect(screen.getByRole('radio')).toHaveTextContent(/Deutsch/);
  });

  it('says when no language matches', async () => {
    await openSettings();
    await pressButton(/Language/);

    await fillField('Search languages', 'Klingon');

    expect(screen.getByText('No language found')).toBeOnTheScreen();
  });
});

it('keeps the chosen appearance after a restart', async () => {
  const { dependencies } = await openSettings();
  await pressButton(/Appearance/);
  await pressByRole('radio', 'Dark');

  await restartApp(dependencies);
  await pressByRole('tab', 'Settings');

  expect(await screen.findByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
});

describe('sign out', () => {
  it('returns to the first screen after a confirmation', async () => {
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Sign out now');

    expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
  });

  it('first warns about unsent messages', async () => {
    const { cache } = await openSettings();
    await Promise.all([cache.set('outbox:1', null), cache.set('outbox:2', null)]);

    await pressButton('Sign out');

    expect(await screen.findByText(/2 messages haven’t been sent yet/)).toBeOnTheScreen();
  });

  it('stays signed in when cancelled', async () => {
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
