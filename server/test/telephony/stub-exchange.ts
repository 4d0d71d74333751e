import { expect, vi } from 'vitest';
import type { startStubJanus, StubRequest } from '../conferences/stub-janus.js';

/** For `vi.waitFor`, which unlike `expect.poll` also works in `beforeAll`. */
export const WAIT_OPTIONS = { timeout: 10_000, interval: 20 };

const PCMA_OFFER = { type: 'offer', sdp: 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 8 101\r\n' };

/** Sends the events of Janus's SIP plug-in through the stub. The interoperability tests use a real PBX. */
export class StubExchange {
  private firstRequestIndex = 0;

  constructor(private readonly janus: Awaited<ReturnType<typeof startStubJanus>>) {}

  /** Ends the call on every handle, and hides the requests so far from the next test. */
  reset() {
    for (const request of this.janus.requests.filter(({ body }) => body?.request === 'register')) {
      this.publishEvent(request, { result: { event: 'hangup', code: 200 } });
    }
    this.firstRequestIndex = this.janus.requests.length;
  }

  getRequests(name: string) {
    return this.janus.requests
      .slice(this.firstRequestIndex)
      .filter(({ body }) => body?.request === name && !('master_id' in body));
  }

  /** Returns the latest request called `name`, and a function that sends an event on its handle. */
  async waitForRequest(name: string, expectedCount = 1) {
    await vi.waitFor(() => expect(this.getRequests(name)).toHaveLength(expectedCount), WAIT_OPTIONS);
    const request = this.getRequests(name).at(-1);
    return {
      body: request?.body,
      sendEvent: (result: object, jsep?: object) => this.publishEvent(request, { result }, jsep),
    };
  }

  /** Sends an event on the registered handle. */
  sendEvent(result: object, jsep?: object) {
    const request = this.janus.requests.findLast(({ body }) => body && 'secret' in body);
    this.publishEvent(request, { result }, jsep);
  }

  async acceptRegistration() {
    await this.waitForRequest('register');
    this.sendEvent({ event: 'registered', register_sent: true, master_id: 1 });
  }

  dialNumber(dialledNumber: string, overrides: object = {}) {
    const callee = `sip:${dialledNumber}@pbx.example`;
    const event = { event: 'incomingcall', username: 'sip:3001@pbx.example', callee, srtp: 'sdes_mandatory' };
    this.sendEvent({ ...event, ...overrides }, PCMA_OFFER);
  }

  private publishEvent(request: StubRequest | undefined, data: object, jsep?: object) {
    const address = { session_id: request?.session_id, sender: request?.handle_id };
    this.janus.publishEvent({ janus: 'event', ...address, plugindata: { data }, jsep });
  }
}
