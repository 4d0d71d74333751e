import type { MessagingBackend } from './messaging.backend';
import { PEER_ID, type TestDevice } from './test-device';

export const getSentBodies = (backend: MessagingBackend, id: string) =>
  backend.listMessages(PEER_ID, id).map(({ body }) => body);

/** The bodies that the conversation screen shows: the timeline, then the outbox. */
export const getVisibleBodies = (device: TestDevice, id: string) =>
  [...device.getMessages(id), ...device.getState().outbox].map(({ body }) => body);

export function rejectNextSend(backend: MessagingBackend, error: Error) {
  jest.spyOn(backend, 'sendMessage').mockImplementationOnce(() => {
    throw error;
  });
}
