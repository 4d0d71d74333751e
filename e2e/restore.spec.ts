import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { signIn } from './support/auth.actions';
import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { expectDeliveryState, getBubble, getButton, sendText } from './support/messaging.actions';
import type { ProductionServer } from './support/production-server';
import { createTemporaryDatabase } from './support/temporary-database';

test.use({ organisationKey: 'restore' });
// The second test reads the record of the first one's restore.
test.describe.configure({ mode: 'serial' });

let backup: Awaited<ReturnType<typeof createTemporaryDatabase>> | undefined;

test.afterAll(async ({ organisation }) => {
  await organisation.server.stopProcesses();
  await backup?.drop();
});

async function copyDatabase(server: ProductionServer) {
  await server.stopProcesses();
  const copy = await createTemporaryDatabase(new URL(server.environment.DATABASE_URL!).pathname.slice(1));
  await server.startProcess(server.url);
  return copy;
}

async function restoreDatabase(server: ProductionServer, databaseUrl: string) {
  await server.stopProcesses();
  server.environment.DATABASE_URL = databaseUrl;
  await promisify(execFile)('npm', ['run', 'complete-restore', '--prefix', 'server'], {
    env: server.environment,
  });
  await server.startProcess(server.url);
}

test('after a restore, a device newer than the backup drops the lost history and sends its outbox', async ({
  organisation,
  openApp,
}) => {
  test.slow();
  const chat = await createDirectChat(organisation);
  await chat.sendMessages(chat.ben, ['Before the backup']);
  backup = await copyDatabase(organisation.server);
  await chat.sendMessages(chat.ben, ['After the backup']);
  const page = await openApp({ email: chat.anna.user.email, path: chat.path });
  await expect(getBubble(page, 'After the backup')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'During the restore');
  await expectDeliveryState(getBubble(page, 'During the restore'), 'Pending');

  await restoreDatabase(organisation.server, backup.url);
  await page.context().setOffline(false);
  await expect(page.getByText('Your session has expired.')).toBeVisible();
  await signIn(page, organisation, chat.anna.user.email);
  await getButton(page, /Ben Carter/).click();

  await expectDeliveryState(getBubble(page, 'During the restore'), 'Sent');
  await expect(page.getByRole('article')).toHaveText([/Before the backup/, /During the restore/]);
});

test('the Archive states the restore', async ({ organisation, openApp }) => {
  const page = await openApp({ email: organisation.admin.user.email, path: 'archive' });

  await getButton(page, /1 restore from a backup/).click();

  await expect(page.getByRole('dialog').getByText(/Everything from .+ was lost/)).toBeVisible();
});
