import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import {
  closeSheet,
  expectDeliveryState,
  getBubble,
  getButton,
  getComposer,
  openMessageActions,
  sendText,
} from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

const LAST_MESSAGE = 'Thank you, all.';
let page: Page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
});

async function openGroup() {
  await getButton(page, /Project Atlas/).click();
  await expect(getBubble(page, LAST_MESSAGE)).toBeInViewport();
}

test('group conversation', async ({ isMobile }) => {
  await openGroup();
  await captureScreen(page, 'conversation');
  if (!isMobile) {
    await getButton(page, 'Insert emoji').click();
    await page.getByRole('tab', { name: 'Objects' }).click();
    await expect(page.getByRole('heading', { name: 'Objects' })).toBeInViewport();
    await captureScreen(page, 'conversation-emoji');
    await closeSheet(page);
  }
  await getComposer(page).pressSequentially('Thanks, @');
  await expect(getButton(page, 'Mention Mei Tanaka')).toBeVisible();
  await captureScreen(page, 'conversation-mention');
});

test('date jump', async () => {
  await openGroup();
  await getButton(page, /jump to date/)
    .last()
    .click();
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, /has messages/).first()).toBeVisible();
  await captureScreen(page, 'conversation-date-jump');
  await getButton(page, /has messages/)
    .first()
    .click();
  await getButton(page, 'Scroll to latest').click({ trial: true });
  await captureScreen(page, 'conversation-history');
});

test('message actions', async () => {
  await openGroup();
  await openMessageActions(getBubble(page, LAST_MESSAGE));
  await captureScreen(page, 'message-actions');
  await getButton(page, 'Read by').click();
  await expect(page.getByRole('dialog').getByText('Mei Tanaka')).toBeInViewport();
  await captureScreen(page, 'message-read-by');
  await closeSheet(page);
  await openMessageActions(getBubble(page, LAST_MESSAGE));
  await getButton(page, 'Forward').click();
  await page.getByRole('checkbox', { name: 'Jonas Weber' }).click();
  await captureScreen(page, 'message-forward');
  await closeSheet(page);
  await openMessageActions(getBubble(page, 'Clause 14 is agreed'));
  await page.getByRole('dialog').getByRole('button', { name: 'Reply' }).click();
  await expect(page.getByText('Replying to Priya Nair')).toBeVisible();
  await captureScreen(page, 'message-reply');
});

test('reactions', async () => {
  await openGroup();
  await openMessageActions(getBubble(page, 'We can accept 15%'));
  await getButton(page, 'Reactions').click();
  await expect(page.getByRole('dialog').getByText('Amara Okafor')).toBeInViewport();
  await captureScreen(page, 'message-reactions');
  await closeSheet(page);
  await openMessageActions(getBubble(page, LAST_MESSAGE));
  await getButton(page, 'More reactions').click();
  await expect(getButton(page, '😀')).toBeVisible();
  await captureScreen(page, 'message-emoji');
  await getButton(page, 'Skin tone').click();
  await page.getByRole('searchbox', { name: 'Search emoji' }).fill('hand');
  await captureScreen(page, 'message-emoji-search');
  await page.getByRole('searchbox', { name: 'Search emoji' }).fill('indemnity');
  await captureScreen(page, 'message-emoji-empty');
});

test('direct conversation offline', async () => {
  await getButton(page, /Amara Okafor/)
    .first()
    .click();
  await expect(getBubble(page, 'Draft ready')).toBeInViewport();
  await page.context().setOffline(true);
  await sendText(page, 'On my way down.');
  await expectDeliveryState(getBubble(page, 'On my way down.'), 'Pending');
  await captureScreen(page, 'conversation-pending');
});

test('deactivated colleague', async () => {
  await page.getByRole('searchbox').fill('Noah');
  await getButton(page, /inactive.*The door stays open/)
    .first()
    .click();
  await expect(page.getByText(/is no longer active/)).toBeVisible();
  await captureScreen(page, 'conversation-inactive');
});
