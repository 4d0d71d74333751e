import { CallManager } from '@/domains/calling/call.manager';
import { RunningCallsService } from '@/domains/calling/running-calls.service';
import type { Call } from '@/infrastructure/api/api.generated';
import { createQueryClient } from '@/infrastructure/api/query.client';

import { createFakeDependencies } from '../fake-dependencies';
import { SimulatedNetwork } from '../messaging/simulated-network';
import { flushPromises, PEER_ID, USER_ID } from '../messaging/test-device';
import { CallBackend } from './call.backend';
import { buildCall, buildParticipant, buildRingingParticipant, CALL_ID } from './call.builders';

/** The calling services of USER_ID, without React or sockets. They need fake timers. */
export async function createCallingDevice(call: Call) {
  const network = new SimulatedNetwork();
  const backend = new CallBackend(network.host, USER_ID, call);
  network.host.handle('get', '/calls/{id}', () => backend.call);
  const { callMedia: media, permissions } = createFakeDependencies();
  const dependencies = {
    userId: USER_ID,
    api: network.api,
    realtime: network.realtime,
    queryClient: createQueryClient(),
    callMedia: { ...media, openScreen: async () => media.openCapture('screen') },
    permissions,
    getNotificationText: () => ({ title: 'Call in progress', description: 'Return to call' }),
  };
  const runningCalls = new RunningCallsService(dependencies);
  const calls = new CallManager(dependencies, runningCalls);
  runningCalls.start();
  const endSession = calls.start();
  await flushPromises();

  const getActiveCall = () => calls.state.getState().activeCall!;
  return {
    network,
    backend,
    media,
    permissions,
    calls,
    endSession,
    getActiveCall,
    getCallState: () => getActiveCall().state.getState(),
    isRinging: () => runningCalls.state.getState().ringingCallIds.length > 0,
  };
}

export type CallingDevice = Awaited<ReturnType<typeof createCallingDevice>>;

/** `startCall` on this device rings PEER_ID. */
export function createCallerDevice() {
  return createCallingDevice(
    buildCall([buildParticipant(USER_ID), buildRingingParticipant(PEER_ID, USER_ID)]),
  );
}

/** PEER_ID is calling this device. */
export async function createRingingDevice(overrides: Partial<Call> = {}) {
  const participants = [
    buildParticipant(PEER_ID, { generation: 2 }),
    buildRingingParticipant(USER_ID, PEER_ID),
  ];
  const device = await createCallingDevice(buildCall(participants, overrides));
  device.backend.ring();
  return device;
}

/** This device has answered PEER_ID with its camera on. */
export async function createConnectedDevice(overrides: Partial<Call> = {}) {
  const device = await createRingingDevice(overrides);
  await device.calls.answerCall(CALL_ID, { isCameraOn: true });
  await flushPromises();
  return device;
}
