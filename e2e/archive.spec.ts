import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createGroup, createNumberedBodies } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import {
  downloadFile,
  expectDeliveryState,
  getBubble,
  getButton,
  getComposer,
  openMessageActions,
  scrollUntilInViewport,
  sendText,
} from './support/messaging.actions';
import type { TestOrganisation } from './support/test-organisation';

/** Creates an auditor and an archived group, in which Anna Berg has sent `bodies`. */
async function createArchivedGroup(organisation: TestOrganisation, title: string, bodies: string[] = []) {
  const { admin } = organisation;
  const [anna, auditor] = await Promise.all([
    organisation.createMember('Anna Berg'),
    organisation.createMember('Ruth Keller', { roles: ['auditor'] }),
  ]);
  const group = await createGroup(organisation, title, anna, [admin]);
  const { archiveFolderId } = await admin.api.put('/admin/conversations/{id}/archiving', {
    path: { id: group.id },
    body: { enabled: true },
  });
  await group.sendMessages(anna, bodies);
  return { anna, auditor, group, folderPath: `archive/${archiveFolderId}` };
}

test('a message in an archived group cannot be deleted and appears in the archive', async ({
  organisation,
  openApp,
}) => {
  const { anna, group, folderPath } = await createArchivedGroup(organisation, 'Project Birch');
  const memberPage = await openApp({ email: anna.user.email, path: group.path });
  await expect(memberPage.getByRole('log').getByText('Amara Okafor turned on archiving')).toBeVisible();

  await sendText(memberPage, 'Draft ready');
  await expectDeliveryState(getBubble(memberPage, 'Draft ready'), /Sent|Delivered/);
  await openMessageActions(getBubble(memberPage, 'Draft ready'));

  await expect(memberPage.getByText('Messages in an archived chat can’t be deleted.')).toBeVisible();
  await expect(getButton(memberPage, /Delete/)).toHaveCount(0);
  const adminPage = await openApp({ email: organisation.admin.user.email, path: folderPath });
  await expect(getBubble(adminPage, 'Draft ready')).toContainText('Anna Berg');
});

test('an auditor lands in Archive, passes the integrity check and cannot write', async ({
  organisation,
  openApp,
}) => {
  const { anna, auditor } = await createArchivedGroup(organisation, 'Project Cedar', ['Signed']);
  const page = await openApp({ email: auditor.user.email });

  await getButton(page, /Project Cedar/).click();
  await getButton(page, 'Run check').click();
  const response = await page.request.post(`${organisation.server.url}/conversations`, {
    headers: { Authorization: `Bearer ${auditor.accessToken}` },
    data: { type: 'direct', memberIds: [anna.user.id] },
  });

  await expect(page.getByText('Integrity check passed')).toBeVisible();
  await expect(getBubble(page, 'Signed')).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
  expect(response.status()).toBe(403);
});

for (const { kind, mime, filePath, buttonName } of [
  { kind: 'video', mime: 'video/webm', filePath: 'e2e/files/counter-30s.webm', buttonName: /Play video/ },
  {
    kind: 'voice',
    mime: 'audio/mp4',
    filePath: 'server/dev/sample-files/voice-note.m4a',
    buttonName: /Play voice message/,
  },
] as const) {
  test(`an auditor plays an archived ${kind} message in the app`, async ({ organisation, openApp }) => {
    const { anna, auditor, group, folderPath } = await createArchivedGroup(organisation, 'Project Gum');
    await group.sendFile(anna, { kind, mime, filePath, durationMs: 5000 });
    const page = await openApp({ email: auditor.user.email, path: folderPath });

    await getButton(page, buttonName).click();

    await expect(page.getByRole('dialog').locator('video')).not.toHaveJSProperty('currentTime', 0);
  });
}

test('a long folder opens at its newest entry and scrolls back to its first', async ({
  organisation,
  openApp,
}) => {
  const { auditor, folderPath } = await createArchivedGroup(
    organisation,
    'Project Dune',
    createNumberedBodies(130),
  );
  const page = await openApp({ email: auditor.user.email, path: folderPath });
  await expect(getBubble(page, 'Item 130.')).toBeInViewport();

  await getBubble(page, 'Item 130.').hover();

  await scrollUntilInViewport(getBubble(page, 'turned on archiving'), -3000);
});

test('a reply leads to its original a second time', async ({ organisation, openApp }) => {
  const { anna, auditor, group, folderPath } = await createArchivedGroup(organisation, 'Project Hazel');
  const [original] = await group.sendMessages(anna, ['Is the cap agreed?', ...createNumberedBodies(20)]);
  await group.sendMessages(anna, ['Yes, at 12%'], original!.id);
  const page = await openApp({ email: auditor.user.email, path: folderPath });
  const replyBadge = getButton(page, 'Reply to #2');
  await replyBadge.click();
  await getBubble(page, 'Is the cap agreed?').hover();
  await scrollUntilInViewport(replyBadge, 3000);

  await replyBadge.click();

  await expect(getBubble(page, 'Is the cap agreed?')).toBeInViewport();
});

test('verify-export accepts a downloaded export with the downloaded key', async ({
  organisation,
  openApp,
}) => {
  const { auditor } = await createArchivedGroup(organisation, 'Project Elm', ['Signed']);
  const page = await openApp({ email: auditor.user.email });
  await getButton(page, 'Verification key').click();
  const keyPath = await (await downloadFile(page, 'Download key')).path();
  await page.keyboard.press('Escape');
  await getButton(page, /Project Elm/).click();
  await getButton(page, 'Export this folder').click();
  const zipPath = await (await downloadFile(page, 'Export')).path();
  await expect(page.getByText('Export complete')).toBeVisible();

  const { stdout } = await promisify(execFile)('npm', [
    'run',
    'verify-export',
    '--prefix',
    'server',
    '--',
    '--public-key',
    keyPath,
    zipPath,
  ]);

  expect(stdout).toContain('The export is intact.');
  expect(stdout).toContain('Project Elm: 2 of 2 entries');
});
