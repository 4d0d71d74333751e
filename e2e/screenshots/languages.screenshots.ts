import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { textSizesPx } from '@/theme/tokens';

import { CALL_TEST_OPTIONS } from '../support/call.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { closeSheet, getBubble, getButton, openMenu } from '../support/messaging.actions';
import { SAMPLE_ADMIN_EMAIL, SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';
import { createTranslator } from '../support/translator';

/** Long words, a mirrored layout, and the scripts that need taller lines or fonts of their own. */
const LANGUAGE_NAMES = { de: 'German', fi: 'Finnish', ar: 'Arabic', hi: 'Hindi', th: 'Thai', ja: 'Japanese' };
const LAST_MESSAGE = 'Thank you, all.';
const PATHS_BY_EMAIL = {
  [SAMPLE_MEMBER_EMAIL]: ['calls', 'meetings/new', 'contacts', 'settings', 'settings/language'],
  [SAMPLE_ADMIN_EMAIL]: ['admin/members', 'archive', 'admin/audit-log'],
};

/**
 * Emulates a phone's text size of 200%.
 * React Native for Web ignores `maxFontSizeMultiplier`, so this repeats the value of tabs, badges, action tiles
 * and the next meeting's code.
 */
const LARGE_TEXT_CSS = [
  ':root { --font-scale: 2 }',
  '[role=navigation], [role=img], [role=button] .text-secondary.max-w-full { --font-scale: 1.4 }',
  ':root input { font-size: calc(16px * var(--font-scale)) }',
  ...Object.entries(textSizesPx).map(
    ([variant, { fontSize, lineHeight }]) => `.text-${variant} {
      font-size: calc(${fontSize}px * var(--font-scale));
      line-height: calc(${lineHeight}px * var(--font-scale));
    }`,
  ),
].join('\n');

async function captureWithLargeText(page: Page, name: string) {
  await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await captureScreen(page, `large-text-${name}`, { colorSchemes: ['light'] });
}

async function capturePaths(
  page: Page,
  paths: string[],
  capturePage: (page: Page, name: string) => Promise<void>,
) {
  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await capturePage(page, path.replace('/', '-'));
  }
}

// These tests change the members' languages and add calls, which the other screenshots must not show.
test.use({ ...CALL_TEST_OPTIONS, organisationKey: 'languages' });

for (const [locale, languageName] of Object.entries(LANGUAGE_NAMES)) {
  const capturePage = (page: Page, name: string) =>
    captureScreen(page, `language-${locale}-${name}`, { colorSchemes: ['light'] });

  test.describe(languageName, () => {
    test('sign-in', async ({ openApp }) => {
      const t = await createTranslator(locale);
      const page = await openApp({ locale });
      await expect(page.getByRole('heading', { name: t('auth.signIn.title'), exact: true })).toBeVisible();
      await capturePage(page, 'sign-in');
    });

    test('chats', async ({ openApp }) => {
      const t = await createTranslator(locale);
      const page = await openApp({ locale, email: SAMPLE_MEMBER_EMAIL });
      await expect(getButton(page, /Project Atlas/)).toBeVisible();
      await capturePage(page, 'chats');

      await getButton(page, /Project Atlas/).click();
      await expect(getBubble(page, LAST_MESSAGE)).toBeVisible();
      await capturePage(page, 'conversation');

      await openMenu(getBubble(page, LAST_MESSAGE), t('conversation.actions.reply'));
      await capturePage(page, 'message-actions');
      await closeSheet(page);

      const dayLabel = escapeRegExp(t('conversation.dateJump.open', { day: 'DAY' })).replace('DAY', '.+');
      await getButton(page, new RegExp(dayLabel)).last().click();
      await expect(getButton(page, t('calendar.previousMonth'))).toBeInViewport();
      await capturePage(page, 'date-jump');
    });

    test('call', async ({ openApp }) => {
      const t = await createTranslator(locale);
      const page = await openApp({ locale, email: SAMPLE_MEMBER_EMAIL });
      const callerPage = await openApp({ locale, email: SAMPLE_ADMIN_EMAIL, path: 'calls/dial-pad' });
      await callerPage.getByRole('textbox').fill('2100');
      await expect(callerPage.getByText(/Elena Rossi/).last()).toBeVisible();
      await capturePage(callerPage, 'dial-pad');

      await callerPage.getByRole('textbox').press('Enter');
      await expect(getButton(page, t('calls.incoming.answer'))).toBeVisible();
      await capturePage(page, 'incoming-call');

      await getButton(page, t('calls.incoming.answer')).click();
      await expect(getButton(page, t('calls.controls.endCall'))).toBeVisible();
      await capturePage(page, 'call');
      await getButton(page, t('calls.controls.endCall')).click();
    });

    for (const [email, paths] of Object.entries(PATHS_BY_EMAIL)) {
      test(paths.join(', '), async ({ openApp }) => {
        await capturePaths(await openApp({ locale, email }), paths, capturePage);
      });
    }
  });
}

test.describe('English at 200% text size', () => {
  test('sign-in', async ({ openApp }) => {
    const page = await openApp();
    await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
    await captureWithLargeText(page, 'sign-in');
  });

  test('chats', async ({ openApp }) => {
    const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
    await expect(getButton(page, /Project Atlas/)).toBeVisible();
    await captureWithLargeText(page, 'chats');

    await getButton(page, /Project Atlas/).click();
    await expect(getBubble(page, LAST_MESSAGE)).toBeVisible();
    await captureWithLargeText(page, 'conversation');
  });

  for (const [email, paths] of Object.entries(PATHS_BY_EMAIL)) {
    test(paths.join(', '), async ({ openApp }) => {
      await capturePaths(await openApp({ email }), paths, captureWithLargeText);
    });
  }
});
