import type { Call } from '../../../src/calls/calls.schemas.js';
import { AUDIO_ONLY } from '../../calls/call-party.js';
import type { SeededAccount } from '../../support/bulk-seed.js';
import { TestSocket } from '../../support/test-socket.js';
import { createRestClient, type Deployment } from './deployment.js';

/** A connected call between the nodes whose devices neither reconnect nor hang up, so only the server can end it. */
export class InterruptedCall {
  private readonly sockets: TestSocket[] = [];

  private constructor(
    private readonly deployment: Deployment,
    private readonly caller: SeededAccount,
    private readonly callee: SeededAccount,
  ) {}

  static async start(deployment: Deployment, caller: SeededAccount, callee: SeededAccount) {
    const { firstNode, secondNode } = deployment;
    const call = new InterruptedCall(deployment, caller, callee);
    const { id } = await call.placeCall();
    await createRestClient(secondNode.url, callee).post(`/calls/${id}/answer`).expect(200);
    await call.connectMedia(firstNode.url, caller, id);
    await call.connectMedia(secondNode.url, callee, id);
    return call;
  }

  async placeCall(): Promise<Call> {
    const api = createRestClient(this.deployment.firstNode.url, this.caller);
    return (await api.post('/calls', { kind: 'voice', userId: this.callee.id }).expect(201)).body;
  }

  close() {
    this.sockets.forEach((socket) => socket.close());
  }

  private async connectMedia(nodeUrl: string, { accessToken }: SeededAccount, callId: string) {
    const socket = await TestSocket.connect(nodeUrl, accessToken);
    this.sockets.push(socket);
    await socket.emitOk('call:connect', { callId, media: AUDIO_ONLY });
  }
}
