import { flushPromises, setUpOpenChat, USER_ID } from '@test/messaging/test-device';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { getOpenEdit } from '../messaging.selectors';

async function setUpOwnMessage() {
  const { backend, device, chatId } = await setUpOpenChat();
  const message = backend.sendText(USER_ID, chatId, 'Pay 100');
  await flushPromises();
  const { edits } = device.client;
  const getEdit = () => getOpenEdit(device.getState(), chatId);

  /** Saves "Pay 25" offline, and calls `runDuringRequest` before the request fails. */
  async function failEdit(runDuringRequest: () => void) {
    await device.setOnline(false);
    const request = edits.saveEdit({ message, body: 'Pay 25', mentions: [] });
    runDuringRequest();
    await expect(request).rejects.toThrow(NetworkError);
    await device.setOnline(true);
  }

  const typeDraft = () => device.client.drafts.saveDraft(chatId, { body: 'Next', mentions: [], quote: null });
  return { backend, device, chatId, message, edits, getEdit, failEdit, typeDraft };
}

it('does not reopen a failed edit while the user types the next message', async () => {
  const { getEdit, failEdit, typeDraft } = await setUpOwnMessage();

  await failEdit(typeDraft);

  expect(getEdit()).toBeNull();
});

it('restores the text of a failed edit when its message is edited again', async () => {
  const { message, edits, getEdit, failEdit, typeDraft } = await setUpOwnMessage();
  await failEdit(typeDraft);

  edits.startEdit(message);

  expect(getEdit()?.body).toBe('Pay 25');
});

it('saves an unchanged edit that was opened on text which was then rolled back', async () => {
  const { device, chatId, message, edits, getEdit, failEdit } = await setUpOwnMessage();
  await failEdit(() => edits.startEdit(message));

  await edits.saveEdit(getEdit()!);

  expect(device.getMessages(chatId)).toMatchObject([{ body: 'Pay 25' }]);
});

it('reopens the later of two failed edits of one message', async () => {
  const { device, message, edits, getEdit } = await setUpOwnMessage();
  await device.setOnline(false);

  await Promise.allSettled(
    ['Pay 25', 'Pay 50'].map((body) => edits.saveEdit({ message, body, mentions: [] })),
  );

  expect(getEdit()?.body).toBe('Pay 50');
});

it('ends an edit when its message is deleted', async () => {
  const { backend, message, edits, getEdit } = await setUpOwnMessage();
  edits.startEdit(message);

  backend.deleteMessage(USER_ID, message.id);
  await flushPromises();

  expect(getEdit()).toBeNull();
});

it('finds no editable message while a newer one is unsent', async () => {
  const { device, chatId, edits } = await setUpOwnMessage();
  await device.setOnline(false);

  await device.sendText(chatId, 'Typo');

  expect(edits.findEditableMessage(chatId)).toBeUndefined();
});
