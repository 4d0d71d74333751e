import { getSentBodies, getVisibleBodies } from '@test/messaging/outbox.actions';
import { advanceTime, setUpChat, setUpOpenChat, startDevice } from '@test/messaging/test-device';

it('restores offline messages as pending after a restart and sends each once, in order', async () => {
  const { backend, device, chatId } = await setUpChat();
  await device.setOnline(false);
  await device.sendText(chatId, 'First');
  await device.sendText(chatId, 'Second');

  const restarted = await device.restart({ isOnline: false });
  expect(restarted.getState().outbox).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);

  await restarted.setOnline(true);
  expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
});

it('keeps the sending order when the device clock steps back', async () => {
  const { backend, device, chatId } = await setUpChat();
  await device.setOnline(false);
  await device.sendText(chatId, 'First');
  jest.setSystemTime(Date.now() - 180_000);
  await device.sendText(chatId, 'Second');

  await device.restart();

  expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
});

async function setUpTwoTabsWithPendingMessages() {
  const { backend, device: firstTab, chatId } = await setUpOpenChat();
  const secondTab = await startDevice(backend, { storage: firstTab.storage, isOnline: false });
  await firstTab.setOnline(false);
  await firstTab.sendText(chatId, 'From the first tab');
  await advanceTime(1000);
  await secondTab.sendText(chatId, 'From the second tab');
  return { backend, firstTab, secondTab, chatId };
}

it('sends the pending message of a tab that was closed', async () => {
  const { backend, firstTab, secondTab, chatId } = await setUpTwoTabsWithPendingMessages();

  await firstTab.terminate();
  await secondTab.setOnline(true);

  expect(getSentBodies(backend, chatId)).toEqual(['From the first tab', 'From the second tab']);
});

it('shows each message once when two tabs send the same entries at once', async () => {
  const { firstTab, secondTab, chatId } = await setUpTwoTabsWithPendingMessages();

  await Promise.all([firstTab.setOnline(true), secondTab.setOnline(true)]);

  expect(getVisibleBodies(firstTab, chatId)).toEqual(['From the first tab', 'From the second tab']);
});
