import { createFakeDependencies } from '@test/fake-dependencies';

import { DeviceCacheManager } from './device-cache.manager';

async function openCache() {
  const dependencies = createFakeDependencies();
  const manager = new DeviceCacheManager(dependencies);
  return { manager, storage: dependencies.keyValueStorage, cache: await manager.openCache('elena') };
}

it('returns a stored value after a restart', async () => {
  const { cache, manager } = await openCache();
  await cache.set('draft:1', { body: '契約 👍' });

  const reopenedCache = await manager.openCache('elena');

  await expect(reopenedCache.get('draft:1')).resolves.toEqual({ body: '契約 👍' });
});

it('stores no plaintext', async () => {
  const { cache, storage } = await openCache();

  await cache.set('draft:1', 'Clause 14');

  expect([...storage.values.values()]).toEqual([expect.not.stringContaining('Clause 14')]);
});

it('lists the keys with a prefix', async () => {
  const { cache } = await openCache();
  await Promise.all(['outbox:1', 'draft:1', 'outbox:2'].map((key) => cache.set(key, true)));

  await expect(cache.getKeys('outbox:')).resolves.toEqual(['outbox:1', 'outbox:2']);
});

it('applies a removal after an earlier write that is still being encrypted', async () => {
  const { cache } = await openCache();

  await Promise.all([cache.set('outbox:1', 'text'), cache.remove('outbox:1')]);

  await expect(cache.get('outbox:1')).resolves.toBeNull();
});

it('keeps working after a failed write', async () => {
  const { cache, storage } = await openCache();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Quota exceeded'));
  await expect(cache.set('draft:1', 'first')).rejects.toThrow('Quota exceeded');

  await cache.set('draft:1', 'second');

  await expect(cache.get('draft:1')).resolves.toBe('second');
});

it('discards a write after it was closed', async () => {
  const { cache, storage } = await openCache();
  await cache.close();

  await cache.set('draft:1', 'late');

  expect(storage.values.size).toBe(0);
});

it('treats a corrupt value as absent', async () => {
  const { cache, storage } = await openCache();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(storage, 'getItem').mockResolvedValueOnce('corrupt');

  await expect(cache.get('draft:1')).resolves.toBeNull();
});

it("deletes one account's values when another account's cache opens", async () => {
  const { cache, manager, storage } = await openCache();
  await cache.set('outbox:1', 'text');

  await manager.openCache('jonas');

  expect(storage.values.size).toBe(0);
});

it('deletes the values of another format version', async () => {
  const { manager, storage } = await openCache();
  await storage.setItem('sotto:cache:v0:elena:draft:1', 'text');

  await manager.openCache('elena');

  expect(storage.values.size).toBe(0);
});
