import { Logger } from '@nestjs/common';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { readTileSetMetadata } from '../../src/maps/tile-store.js';
import { useTestServer } from '../support/test-server.js';

const DEFAULT_AREA_TILE = '15/5238/12666';
const ZURICH_METADATA = {
  version: 'zurich-1',
  attribution: '© swisstopo',
  bounds: { west: 8.5, south: 47.35, east: 8.58, north: 47.4 },
  minZoom: 12,
  maxZoom: 12,
};

const server = useTestServer();

async function fetchTileSet(node = server) {
  const member = await node.createMember();
  return (await member.get('/maps/tile-set')).body;
}

function fetchTile(tilePath: string, token: string, node = server) {
  return fetch(`${node.url}/maps/tiles/${tilePath}?token=${token}`);
}

async function createTilesDirectory(metadata: object) {
  const directory = await mkdtemp(join(tmpdir(), 'sotto-tiles-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(join(directory, '12/2145'), { recursive: true });
  await writeFile(join(directory, '12/2145/1434.png'), 'zurich tile');
  await writeFile(join(directory, 'tile-set.json'), JSON.stringify(metadata));
  return directory;
}

describe('the bundled tiles', () => {
  it('cover the default map area of a new organisation', async () => {
    const { lat, lng } = (await server.api.get('/org')).body.defaultMapArea;

    const { west, south, east, north } = (await fetchTileSet()).bounds;

    expect(west < lng && lng < east && south < lat && lat < north).toBe(true);
  });

  it('are served as PNG images', async () => {
    const response = await fetchTile(DEFAULT_AREA_TILE, (await fetchTileSet()).token);

    expect(response.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await response.arrayBuffer()).toString('latin1', 1, 4)).toBe('PNG');
  });

  it('give not_found beyond their area, and log nothing', async () => {
    const logError = vi.spyOn(Logger.prototype, 'error');

    const response = await fetchTile('15/1/1', (await fetchTileSet()).token);

    expect(response.status).toBe(404);
    expect(logError).not.toHaveBeenCalled();
  });

  it('are addressed by integers only', async () => {
    const response = await fetchTile('15/5238/north', (await fetchTileSet()).token);

    expect(response.status).toBe(400);
  });
});

describe('the tile token', () => {
  it.each([
    { elapsedMinutes: 60, expectedStatus: 200 },
    { elapsedMinutes: 120, expectedStatus: 401 },
  ])('gives $expectedStatus after $elapsedMinutes minutes', async ({ elapsedMinutes, expectedStatus }) => {
    const { token } = await fetchTileSet();
    server.clock.advanceMinutes(elapsedMinutes);

    const response = await fetchTile(DEFAULT_AREA_TILE, token);

    expect(response.status).toBe(expectedStatus);
  });

  it('cannot be replaced by an access token', async () => {
    const member = await server.createMember();

    const response = await fetchTile(DEFAULT_AREA_TILE, member.accessToken);

    expect(response.status).toBe(401);
  });

  it('does not identify the member', async () => {
    const [first, second] = await Promise.all([fetchTileSet(), fetchTileSet()]);

    expect(first.token).toBe(second.token);
  });

  it('is accepted by another node', async () => {
    const node = await server.startNode();

    const response = await fetchTile(DEFAULT_AREA_TILE, (await fetchTileSet()).token, node);

    expect(response.status).toBe(200);
  });
});

describe('MAP_TILES_DIRECTORY', () => {
  it('replaces the bundled tiles', async () => {
    const node = await server.startNode({ mapTilesDirectory: await createTilesDirectory(ZURICH_METADATA) });

    const tileSet = await fetchTileSet(node);
    const response = await fetchTile('12/2145/1434', tileSet.token, node);

    expect(tileSet).toMatchObject(ZURICH_METADATA);
    expect(await response.text()).toBe('zurich tile');
  });

  it('is refused with the name of an invalid field', async () => {
    const directory = await createTilesDirectory({ ...ZURICH_METADATA, maxZoom: 'high' });

    await expect(readTileSetMetadata(directory)).rejects.toThrow(/MAP_TILES_DIRECTORY.*maxZoom/s);
  });
});
