import { TILE_SET } from '@test/fake-maps';
import { createMessagingFixture } from '@test/messaging/screen.actions';
import { waitUntil } from '@test/wait-until';

it('downloads the tiles of the default area before any map is opened', async () => {
  const fixture = await createMessagingFixture();
  const downloadTiles = jest.fn().mockResolvedValue(undefined);
  Object.assign(fixture.dependencies.maps, { downloadTiles });
  fixture.server.handle('get', '/maps/tile-set', () => TILE_SET);

  await fixture.openChats();

  await waitUntil(() => downloadTiles.mock.calls.length > 0);
  const [tileSource, tiles] = downloadTiles.mock.calls[0];
  expect(tileSource.urlTemplate).toBe(`${fixture.server.url}/maps/tiles/{z}/{x}/{y}?token=tile-token`);
  expect(tiles).toContainEqual({ z: 15, x: 5238, y: 12666 });
});
