import { expect, type Page } from '@playwright/test';

/** Starts on Archive. */
export async function openArchiveFolder(page: Page, name = 'Project Atlas') {
  await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('article').last()).toBeVisible();
}

/** Starts on the Members section. */
export async function previewImport(page: Page, lines: string[]) {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'New joiners.csv', mimeType: 'text/csv', buffer });
}
