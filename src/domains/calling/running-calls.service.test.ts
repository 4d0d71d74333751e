import { createRingingDevice } from '@test/calling/calling-device';
import { advanceTime, flushPromises, USER_ID } from '@test/messaging/test-device';

beforeEach(() => jest.useFakeTimers());

it('stops ringing when another device answers', async () => {
  const { backend, isRinging } = await createRingingDevice();

  backend.answer(USER_ID);

  expect(isRinging()).toBe(false);
});

it('stops ringing by itself at 45 s after losing the connection', async () => {
  const { network, isRinging } = await createRingingDevice();
  network.setOnline(false);

  await advanceTime(44_999);
  expect(isRinging()).toBe(true);

  await advanceTime(1);
  expect(isRinging()).toBe(false);
});

it('stops ringing on reconnection when the call ended meanwhile', async () => {
  const { network, isRinging } = await createRingingDevice();
  network.setOnline(false);

  network.setOnline(true);
  await flushPromises();

  expect(isRinging()).toBe(false);
});

it('rings on reconnection for a call that started meanwhile', async () => {
  const { network, backend, isRinging } = await createRingingDevice();
  const newCall = { ...backend.call, id: 'call-2' };
  backend.endCall('cancelled');
  network.setOnline(false);
  network.host.handle('get', '/calls/running', () => ({ items: [newCall], nextCursor: null }));

  network.setOnline(true);
  await flushPromises();

  expect(isRinging()).toBe(true);
});

it('ignores a ring that arrives after the end of its call', async () => {
  const { network, backend, isRinging } = await createRingingDevice();
  const ringingCall = backend.call;
  backend.endCall('cancelled');

  network.host.realtime.publish('call:ring', ringingCall);

  expect(isRinging()).toBe(false);
});
