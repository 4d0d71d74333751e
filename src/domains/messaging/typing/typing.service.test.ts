import { advanceTime, PEER_ID, setUpChat } from '@test/messaging/test-device';

async function setUpTypingPeer() {
  const { backend, device, chatId } = await setUpChat();
  const publishTyping = () =>
    device.network.host.realtime.publish('typing:changed', { conversationId: chatId, userId: PEER_ID });
  publishTyping();
  return { backend, chatId, publishTyping, getTypingUserIds: () => device.getState().typingUserIds[chatId] };
}

it('expires a typing user 5 seconds after their last event', async () => {
  const { publishTyping, getTypingUserIds } = await setUpTypingPeer();
  await advanceTime(3000);
  publishTyping();

  await advanceTime(4999);
  expect(getTypingUserIds()).toEqual([PEER_ID]);

  await advanceTime(1);
  expect(getTypingUserIds()).toEqual([]);
});

it('removes a typing user at their next message', async () => {
  const { backend, chatId, getTypingUserIds } = await setUpTypingPeer();

  backend.sendText(PEER_ID, chatId, 'Done');

  expect(getTypingUserIds()).toEqual([]);
});

it('reports typing at most every 3 seconds', async () => {
  const { device, chatId } = await setUpChat();

  for (let elapsedMs = 0; elapsedMs <= 6000; elapsedMs += 500) {
    device.client.typing.reportTyping(chatId);
    await advanceTime(500);
  }

  expect(device.network.getCalls('typing:set')).toHaveLength(3);
});
