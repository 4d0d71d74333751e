import { TILE_SET } from '@test/fake-maps';
import { createMessagingFixture, elena, findThread, jonas } from '@test/messaging/screen.actions';
import { pressButton } from '@test/user-actions';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const PIN = { lat: 37.76975, lng: -122.44471 };

async function openMap(tileSet = Promise.resolve(TILE_SET)) {
  const { backend, server, openConversation } = await createMessagingFixture();
  server.handle('get', '/maps/tile-set', () => tileSet);
  const chatId = backend.createDirectChat(jonas.id, elena.id);
  backend.sendText(jonas.id, chatId, '', {
    kind: 'location',
    body: null,
    placeLabel: 'Client entrance',
    ...PIN,
  });
  await openConversation(/Jonas Weber/);
  await findThread();
  await pressButton('Open map: Client entrance');
}

it('shows a skeleton until the tile set has arrived', async () => {
  await openMap(new Promise(() => {}));

  expect(await screen.findByRole('progressbar', { name: /^Loading/ })).toBeOnTheScreen();
});

it('shows the pin of a received location', async () => {
  await openMap();

  expect(await screen.findByTestId('map-canvas')).toHaveProp('pin', PIN);
});

it('returns to the pin after the map was moved', async () => {
  await openMap();
  await fireEventAsync(await screen.findByTestId('map-canvas'), 'areaChange', { lat: 0, lng: 0, zoom: 3 });

  await pressButton('Back to the pin');

  expect(screen.getByTestId('map-canvas')).toHaveProp('area', expect.objectContaining(PIN));
});

it('copies the coordinates', async () => {
  await openMap();

  await pressButton('Copy coordinates');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('37.76975, -122.44471');
});
