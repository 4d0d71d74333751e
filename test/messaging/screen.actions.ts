import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildUser } from '../account.builders';
import { createFakeDependencies } from '../fake-dependencies';
import { renderSignedInApp } from '../render-app';
import { startStubServer } from '../stub-server';
import { fillField, pressButton, pressChatRow } from '../user-actions';
import { waitUntil } from '../wait-until';
import { MessagingBackend } from './messaging.backend';
import { mountBackend } from './mount-backend';

/** The signed-in member. */
export const elena = buildUser();
export const jonas = buildUser({
  displayName: 'Jonas Weber',
  email: 'jonas.weber@halden.example',
  title: 'Director',
  department: 'M&A',
  extension: '2140',
});
export const mei = buildUser({ displayName: 'Mei Tanaka', extension: '2300' });
export const inactiveNoah = buildUser({ displayName: 'Noah Brandt', active: false });

export type MessagingFixture = Awaited<ReturnType<typeof createMessagingFixture>>;

/** Starts a server with the four members above and no conversation, for the app on Elena's phone. */
export async function createMessagingFixture() {
  const server = await startStubServer();
  const backend = new MessagingBackend([elena, jonas, mei, inactiveNoah]);
  const dependencies = createFakeDependencies();
  mountBackend(server, backend, elena.id);

  async function openChats() {
    await renderSignedInApp(server, { user: elena, dependencies });
    await waitUntil(() => server.realtime.getPayloads('presence:set').length > 0);
  }

  async function openConversation(title: RegExp) {
    await openChats();
    await pressChatRow(title);
    await screen.findByHintText(/ info$/);
  }

  async function setOnline(isOnline: boolean) {
    server.setReachable(isOnline);
    await act(async () => dependencies.connectivity.isOnline.setState(isOnline));
  }

  return { server, backend, dependencies, openChats, openConversation, setOnline };
}

/** Returns the queries for the message list, which is invisible and ignores presses until it has scrolled. */
export async function findThread() {
  const thread = within(await screen.findByLabelText('Messages'));
  await waitFor(() => expect(thread.getAllByLabelText(/jump to date/)[0]).toBeVisible());
  return thread;
}

export async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

/** Opens the actions of the only message, through the control that screen readers use. */
export async function openMessageActions() {
  await userEvent.press(await (await findThread()).findByLabelText('Message actions'));
  await screen.findByText('Copy');
}

export async function selectMessageAction(label: string) {
  await openMessageActions();
  await pressButton(label);
}

export async function confirmQuestion(title: string, confirmLabel: string) {
  await screen.findByText(title);
  await userEvent.press(screen.getByLabelText(confirmLabel));
}
