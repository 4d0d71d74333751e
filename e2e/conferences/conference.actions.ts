import { expect, type Page } from '@playwright/test';

import { getButton } from '../support/messaging.actions';
import type { TestMember, TestOrganisation } from '../support/test-organisation';
import { readTilePicture } from './synthetic-media';

const MEMBER_BATCH_SIZE = 10;

/** Creates "Guest 1", "Guest 2" and so on. */
export async function createGuests(organisation: TestOrganisation, guestCount: number) {
  const guests: TestMember[] = [];
  while (guests.length < guestCount) {
    const length = Math.min(MEMBER_BATCH_SIZE, guestCount - guests.length);
    const names = Array.from({ length }, (_, index) => `Guest ${guests.length + index + 1}`);
    guests.push(...(await Promise.all(names.map((name) => organisation.createMember(name)))));
  }
  return guests;
}

export function expectTilePicture(
  page: Page,
  name: string,
  expected: { greyLevel?: number; height?: number },
) {
  return expect.poll(async () => (await readTilePicture(page, name)) ?? {}).toMatchObject(expected);
}

export async function addParticipant(page: Page, name: string) {
  await getButton(page, 'Add participant').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByText(name).click();
  await expect(page.getByRole('dialog').getByText('Ringing')).toBeVisible();
  await page.keyboard.press('Escape');
}
