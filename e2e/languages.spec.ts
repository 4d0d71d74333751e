import type { Locator } from '@playwright/test';

import { createDirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { getBubble, getButton } from './support/messaging.actions';
import { createTranslator } from './support/translator';

/** Unlike `expect.poll`, `toPass` also retries while a hidden element has no bounding box. */
async function expectLeftOf(left: Locator, right: Locator) {
  await expect(async () => {
    expect((await left.boundingBox())!.x).toBeLessThan((await right.boundingBox())!.x);
  }).toPass({ timeout: 10_000 });
}

test('choosing Arabic mirrors the layout at once, and English restores it', async ({
  organisation,
  openApp,
}) => {
  const t = await createTranslator('ar');
  const { user } = await organisation.createMember('Layla Haddad');
  const page = await openApp({ email: user.email, path: 'settings' });
  const getTab = (name: string) => page.getByRole('tab', { name });

  await getButton(page, /Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await getButton(page, t('common.back')).click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expectLeftOf(getTab(t('navigation.tabs.Settings')), getTab(t('navigation.tabs.Chats')));

  await getButton(page, /العربية/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await getButton(page, 'Back').click();

  await expectLeftOf(getTab('Chats'), getTab('Settings'));
});

test('in Arabic, own messages are on the left and keep their text', async ({ organisation, openApp }) => {
  const { anna, ben, path, sendMessages } = await createDirectChat(organisation);
  await sendMessages(ben, ['Draft ready?']);
  await sendMessages(anna, ['Almost.']);

  const page = await openApp({ email: anna.user.email, path, locale: 'ar-EG' });

  await expectLeftOf(
    getBubble(page, 'Almost.').getByText('Almost.'),
    getBubble(page, 'Draft ready?').getByText('Draft ready?'),
  );
});

test('in Arabic, the dial pad runs left to right and takes Arabic digits', async ({
  organisation,
  openApp,
}) => {
  const { user } = await organisation.createMember('Omar Nasser');
  const page = await openApp({ email: user.email, path: 'calls/dial-pad', locale: 'ar-EG' });

  await page.getByRole('textbox').fill('٢١٤٠');

  await expect(page.getByRole('textbox')).toHaveValue('2140');
  await expectLeftOf(getButton(page, '1'), getButton(page, '3'));
});

test("the browser downloads no other language's strings or fonts", async ({ openApp }) => {
  const arabicTitle = (await createTranslator('ar'))('auth.signIn.title');
  const page = await openApp({ locale: 'de-DE' });
  await expect(page.getByRole('heading', { name: 'Anmelden' })).toBeVisible();

  const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  const scripts = await Promise.all(
    urls.filter((url) => url.endsWith('.js')).map(async (url) => (await page.request.get(url)).text()),
  );
  const source = scripts
    .join('')
    .replace(/\\u([\da-f]{4})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

  expect(urls.filter((url) => url.includes('NotoSans'))).toEqual([]);
  expect({ hasGerman: source.includes('Anmelden'), hasArabic: source.includes(arabicTitle) }).toEqual({
    hasGerman: true,
    hasArabic: false,
  });
});
