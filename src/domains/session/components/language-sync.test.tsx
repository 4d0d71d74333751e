import { buildUser } from '@test/account.builders';
import { renderSignedInApp, restartApp } from '@test/render-app';
import { startStubServer, type StubServer } from '@test/stub-server';
import { pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { screen, waitFor } from '@testing-library/react-native';

function expectReportedLanguages(server: StubServer, expected: string[]) {
  return waitFor(() =>
    expect(server.getRequests('patch', '/auth/me').map(({ body }) => body.language)).toEqual(expected),
  );
}

async function chooseGerman() {
  await pressByRole('tab', 'Settings');
  await pressButton(/Language/);
  await pressByRole('radio', /Deutsch/);
  await screen.findByRole('heading', { name: 'Sprache' });
}

it("reports the device's language once, and not again after a restart", async () => {
  const server = await startStubServer();
  const { dependencies, cache } = await renderSignedInApp(server, { user: buildUser({ language: 'ar' }) });
  await expectReportedLanguages(server, ['en']);
  await waitUntil(async () => (await cache.get('reported-language')) === 'en');

  await restartApp(dependencies);
  await waitFor(() => expect(server.getRequests('get', '/auth/me')).toHaveLength(2));
  await chooseGerman();

  await expectReportedLanguages(server, ['en', 'de']);
});

it('reports a language that was chosen offline after reconnecting', async () => {
  const server = await startStubServer();
  server.setReachable(false);
  await renderSignedInApp(server);
  await chooseGerman();

  server.setReachable(true);

  await expectReportedLanguages(server, ['de']);
});
