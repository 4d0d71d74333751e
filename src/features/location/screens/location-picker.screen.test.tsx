import { buildOrganisation } from '@test/account.builders';
import { DEVICE_COORDINATES, TILE_SET } from '@test/fake-maps';
import {
  createMessagingFixture,
  elena,
  findThread,
  jonas,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { fillField, pressButton } from '@test/user-actions';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { DevicePosition } from '@/infrastructure/maps/maps.types';

import { LocationSkeleton } from '../components/location-skeleton';

const MANUAL_PIN = { lat: 37.765, lng: -122.44 };

let fixture: MessagingFixture;
let conversationId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  fixture.server.handle('get', '/maps/tile-set', () => TILE_SET);
  conversationId = fixture.backend.createGroup(elena.id, 'Project Atlas', [jonas.id]);
  await fixture.openConversation(/Project Atlas/);
});

async function openPicker() {
  await pressButton('Attach');
  await pressButton('Location');
  await screen.findByTestId('map-canvas');
}

function getMap() {
  return screen.getByTestId('map-canvas');
}

async function findSentMessage() {
  await (await findThread()).findByLabelText('Sent');
  return fixture.backend.listMessages(jonas.id, conversationId).at(-1);
}

it('shows a skeleton until the tile set has arrived', async () => {
  fixture.server.handle('get', '/maps/tile-set', () => new Promise(() => {}));

  await pressButton('Attach');
  await pressButton('Location');

  await waitFor(() => expect(screen.UNSAFE_getAllByType(LocationSkeleton)).toHaveLength(1));
});

it('sends the device position with the trimmed label', async () => {
  await openPicker();
  await screen.findByText('Your position, accurate to 12 m');

  await fillField('Label (optional)', '  Client entrance ');
  await pressButton('Send location');

  expect(await findSentMessage()).toMatchObject({
    kind: 'location',
    ...DEVICE_COORDINATES,
    placeLabel: 'Client entrance',
  });
});

it('keeps a pin that the user placed before the position arrived', async () => {
  let resolvePosition = (_position: DevicePosition) => {};
  fixture.dependencies.maps.getDevicePosition.mockReturnValue(
    new Promise((resolve) => (resolvePosition = resolve)),
  );
  await openPicker();
  await fireEventAsync(getMap(), 'pinChange', MANUAL_PIN);

  await act(async () => resolvePosition({ coordinates: DEVICE_COORDINATES, accuracyMeters: 12 }));

  expect(getMap()).toHaveProp('pin', MANUAL_PIN);
});

it('opens on the default area with a link to the settings when location is denied', async () => {
  fixture.dependencies.permissions.setAllowed('location', false);

  await openPicker();

  expect(await screen.findByRole('link', { name: 'Open settings' })).toBeOnTheScreen();
  expect(getMap()).toHaveProp('area', buildOrganisation().defaultMapArea);
  expect(fixture.dependencies.permissions.requestAccess).toHaveBeenCalledTimes(1);
});

it('offers the manual pin when the position cannot be found', async () => {
  fixture.dependencies.maps.getDevicePosition.mockRejectedValue(new Error('location services are off'));

  await openPicker();

  expect(await screen.findByText(/Your position couldn’t be found/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send location')).toBeEnabled();
});

it('sends a location picked offline after reconnecting', async () => {
  await fixture.setOnline(false);
  await openPicker();
  await screen.findByText(/accurate to/);
  await pressButton('Send location');

  await fixture.setOnline(true);

  expect(await findSentMessage()).toMatchObject({ ...DEVICE_COORDINATES, placeLabel: null });
});
