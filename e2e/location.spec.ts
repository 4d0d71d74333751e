import { createDirectChat, type DirectChat } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { DEVICE_POSITION, expectStreetTiles, getMap, openLocationPicker } from './support/location.actions';
import { expectDeliveryState, getBubble, getButton } from './support/messaging.actions';
import { DESKTOP } from './support/viewports';

test.use({ geolocation: DEVICE_POSITION, permissions: ['geolocation'] });

let chat: DirectChat;

test.beforeEach(async ({ organisation }) => {
  chat = await createDirectChat(organisation);
});

test('the recipient of a location sees a labelled preview that opens the map', async ({ openApp }) => {
  const annaPage = await openApp({ email: chat.anna.user.email, path: chat.path });
  const benPage = await openApp({ email: chat.ben.user.email, path: chat.path });
  await openLocationPicker(annaPage);
  await annaPage.getByLabel('Label (optional)').fill('Client entrance');

  await getButton(annaPage, 'Send location').tap();

  await expectStreetTiles(getBubble(benPage, 'Client entrance'));
  await getButton(benPage, 'Open map: Client entrance').tap();
  await expectStreetTiles(getMap(benPage));
  await expect(getMap(benPage).getByTitle('Pin')).toBeInViewport();
  await expect(benPage.getByText('37.77010, -122.44690')).toBeVisible();
  await expect(benPage).toHaveURL(/\/app\/location$/);
});

test('with location denied, the pin starts on the default area and can be dragged', async ({ openApp }) => {
  const page = await openApp({ ...DESKTOP, email: chat.anna.user.email, path: chat.path, permissions: [] });
  await openLocationPicker(page);
  await expect(page.getByText(/Location access is off.*site settings/)).toBeVisible();
  await expect(page.getByText('37.76640, -122.44810')).toBeVisible();

  await getMap(page)
    .getByTitle('Pin')
    .dragTo(getMap(page), { targetPosition: { x: 300, y: 120 }, steps: 5 });
  await getButton(page, 'Send location').click();

  await expectDeliveryState(getBubble(page, 'Location'), 'Sent');
  const [message] = await chat.fetchMessages();
  expect(message?.lat).toBeGreaterThan(37.7664);
  expect(message?.lng).toBeLessThan(-122.4481);
});

test('a location beyond the tiles shows the world outline and its coordinates', async ({ openApp }) => {
  const geolocation = { latitude: 60.16757, longitude: 24.94755 };
  const page = await openApp({ email: chat.anna.user.email, path: chat.path, geolocation });
  await openLocationPicker(page);
  await expect(page.getByText('No street map for this area')).toBeVisible();
  await expect(getMap(page).locator('canvas')).toBeVisible();

  await getButton(page, 'Send location').tap();

  await expect(getBubble(page, '60.16757, 24.94755').locator('svg rect')).toBeVisible();
});
