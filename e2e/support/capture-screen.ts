import { expect, type Page, test } from '@playwright/test';

/** The member of the sample firm whose screens are captured. */
export const SAMPLE_MEMBER_EMAIL = 'elena.rossi@halden.example';

/** Saves the page once nothing is loading. The project's name is the output directory. */
export async function captureScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.screenshot({ path: `${test.info().project.name}/${name}.png`, animations: 'disabled' });
}
