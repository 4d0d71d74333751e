import { createFakeDependencies } from '@test/fake-dependencies';
import { SimulatedNetwork } from '@test/messaging/simulated-network';

import { NetworkError } from '@/infrastructure/api/api.errors';
import { DeviceCache } from '@/infrastructure/storage/device.cache';

import { PresenceService } from './presence.service';

it('repeats a subscription that timed out', async () => {
  jest.useFakeTimers();
  const { api, realtime, host } = new SimulatedNetwork();
  const { appActivity, keyValueStorage } = createFakeDependencies();
  const presence = new PresenceService({
    api,
    realtime,
    appActivity,
    cache: new DeviceCache(keyValueStorage, ''),
  });
  const handleSubscription = jest
    .fn()
    .mockRejectedValueOnce(new NetworkError('presence:subscribe was not acknowledged'))
    .mockResolvedValue({ ok: true, items: [{ userId: 'user-2', presence: 'online' }] });
  host.realtime.handle('presence:subscribe', handleSubscription);

  presence.watchPresence('user-2');
  await jest.runAllTimersAsync();

  expect(presence.state.getState().presences).toEqual({ 'user-2': 'online' });
});
