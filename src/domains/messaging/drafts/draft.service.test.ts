import {
  advanceTime,
  flushPromises,
  PEER_ID,
  setUpChat,
  setUpOpenChat,
  startDevice,
} from '@test/messaging/test-device';

import { createQuote } from '../message.rules';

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

it('removes the stored draft when only white space remains', async () => {
  const { device, chatId } = await setUpChat();
  device.client.drafts.saveDraft(chatId, draft);
  await advanceTime(SAVE_INTERVAL_MS);

  device.client.drafts.saveDraft(chatId, { ...draft, body: ' ' });
  await advanceTime(SAVE_INTERVAL_MS);

  expect((await device.restart()).getState().drafts).toEqual({});
});

describe('on returning to the foreground', () => {
  async function clearDraftInOtherTab() {
    const { backend, device, chatId } = await setUpChat();
    device.client.drafts.saveDraft(chatId, draft);
    await device.moveToBackground();
    const otherTab = await startDevice(backend, { storage: device.storage });
    otherTab.client.drafts.saveDraft(chatId, { ...draft, body: '' });
    await otherTab.moveToBackground();
    return { device, chatId };
  }

  it('drops a draft that another tab has sent', async () => {
    const { device } = await clearDraftInOtherTab();

    device.dependencies.appActivity.state.setState('active');
    await flushPromises();

    expect(device.getState().drafts).toEqual({});
  });

  it('adopts the draft of another tab in a conversation whose composer it has emptied', async () => {
    const { backend, device, chatId } = await setUpChat();
    device.client.drafts.saveDraft(chatId, { ...draft, body: '' });
    await device.moveToBackground();
    const otherTab = await startDevice(backend, { storage: device.storage });
    otherTab.client.drafts.saveDraft(chatId, draft);
    await otherTab.moveToBackground();

    device.dependencies.appActivity.state.setState('active');
    await flushPromises();

    expect(device.getState().drafts).toEqual({ [chatId]: draft });
  });

  it('keeps text that is typed while the drafts load', async () => {
    const { device, chatId } = await clearDraftInOtherTab();

    device.dependencies.appActivity.state.setState('active');
    device.client.drafts.saveDraft(chatId, { ...draft, body: 'New text' });
    await flushPromises();

    expect(device.getState().drafts[chatId]?.body).toBe('New text');
  });
});

describe('the quote of a deleted message', () => {
  it('is erased while no timeline is loaded', async () => {
    const { backend, device, chatId } = await setUpChat();
    const message = backend.sendText(PEER_ID, chatId, 'Confidential');
    device.client.drafts.saveDraft(chatId, { ...draft, quote: createQuote(message) });

    backend.deleteMessage(PEER_ID, message.id);

    expect(device.getState().drafts[chatId]?.quote?.body).toBeNull();
  });

  it('is erased by the catch-up after a reconnect', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    const message = backend.sendText(PEER_ID, chatId, 'Confidential');
    device.client.drafts.saveDraft(chatId, { ...draft, quote: createQuote(message) });
    await device.setOnline(false);
    backend.deleteMessage(PEER_ID, message.id);

    await device.setOnline(true);

    expect(device.getState().drafts[chatId]?.quote?.body).toBeNull();
  });
});
