import { onTestFinished } from 'vitest';
import type { Call, HistoryList, MediaState, StartCallRequest } from '../../src/calls/calls.schemas.js';
import type { TestMember } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';
import type { TestSocket } from '../support/test-socket.js';

export const AUDIO_ONLY: MediaState = { isMicrophoneOn: true, videoSource: 'none' };

/** One connected device that places and takes calls. */
export class CallParty {
  private constructor(
    readonly api: TestMember,
    readonly socket: TestSocket,
  ) {}

  static async connect(member: TestMember) {
    const socket = await member.connect();
    onTestFinished(() => socket.close());
    return new CallParty(member, socket);
  }

  get id() {
    return this.api.id;
  }

  async startCall(target: Omit<StartCallRequest, 'kind'>) {
    return (await this.api.post('/calls', { kind: 'voice', ...target }).expect(201)).body as Call;
  }

  /** Returns the code of a meeting that starts now. */
  async createMeeting(server: TestServer) {
    const meeting = { title: 'Signing', startAt: server.clock.now().toISOString(), durationMin: 30 };
    return (await this.api.post('/meetings', meeting).expect(201)).body.code as string;
  }

  async joinMeeting(code: string) {
    return (await this.api.post('/meetings/join', { code }).expect(201)).body as Call;
  }

  async postAction({ id }: Call, action: string) {
    return (await this.api.post(`/calls/${id}/${action}`).expect(200)).body as Call;
  }

  connectMedia({ id }: Call) {
    return this.socket.emitOk('call:connect', { callId: id, media: AUDIO_ONLY });
  }

  async getCall({ id }: Call) {
    return (await this.api.get(`/calls/${id}`).expect(200)).body as Call;
  }

  async getRunningCalls() {
    return (await this.api.get('/calls/running').expect(200)).body.items as Call[];
  }

  async getHistory(query = {}) {
    return (await this.api.get('/calls').query(query).expect(200)).body as HistoryList;
  }
}

export async function createParty(server: TestServer) {
  return CallParty.connect(await server.createMember());
}

/** Anna is calling Ben. */
export async function createRingingCall(server: TestServer) {
  const [anna, ben] = await Promise.all([createParty(server), createParty(server)]);
  return { anna, ben, call: await anna.startCall({ userId: ben.id }) };
}

/** Anna called Ben, and both have connected their media. */
export async function createConnectedCall(server: TestServer) {
  const { anna, ben, call } = await createRingingCall(server);
  await ben.postAction(call, 'answer');
  const { generation: annaGeneration } = await anna.connectMedia(call);
  const { generation: benGeneration } = await ben.connectMedia(call);
  return { anna, ben, call, annaGeneration, benGeneration };
}
