import { screen } from '@testing-library/react-native';

import { elena, jonas } from '../messaging/screen.actions';
import type { StubServer } from '../stub-server';
import { pressButton } from '../user-actions';
import { CallBackend } from './call.backend';
import { buildCall, buildParticipant, buildRingingParticipant } from './call.builders';

/** Calls Jonas from the open conversation, and returns to it while his phone rings. */
export async function startMinimisedCall(server: StubServer, conversationId: string) {
  const participants = [buildParticipant(elena.id), buildRingingParticipant(jonas.id, elena.id)];
  const callBackend = new CallBackend(server, elena.id, buildCall(participants, { conversationId }));
  await pressButton('Voice call');
  await screen.findByText('Ringing…');
  await pressButton('Minimise call');
  return callBackend;
}
