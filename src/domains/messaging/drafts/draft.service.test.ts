import { advanceTime, setUpChat } from '@test/messaging/test-device';

const SAVE_INTERVAL_MS = 500;
const draft = { body: 'Half a sentence', mentions: [], quote: null };

it('restores a draft after a restart', async () => {
  const { device, chatId } = await setUpChat();

  device.client.drafts.saveDraft(chatId, draft);
  await advanceTime(SAVE_INTERVAL_MS);

  expect((await device.restart()).getState().drafts).toEqual({ [chatId]: draft });
});

it('stores a draft at once when the app moves to the background', async () => {
  const { device, chatId } = await setUpChat();

  device.client.drafts.saveDraft(chatId, draft);
  await device.moveToBackground();

  expect((await device.restart()).getState().drafts).toEqual({ [chatId]: draft });
});

it.each([null, { ...draft, body: ' ' }])('removes the stored draft on saving %j', async (emptyDraft) => {
  const { device, chatId } = await setUpChat();
  device.client.drafts.saveDraft(chatId, draft);
  await advanceTime(SAVE_INTERVAL_MS);

  device.client.drafts.saveDraft(chatId, emptyDraft);
  await advanceTime(SAVE_INTERVAL_MS);

  expect((await device.restart()).getState().drafts).toEqual({});
});
