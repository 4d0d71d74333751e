import type { JanusConnection } from './janus-connection.js';
import { JanusError } from './janus-error.js';
import type { HandleAddress, IceCandidate, Jsep, PluginRequest } from './janus.schemas.js';

interface PluginReply {
  data: unknown;
  jsep?: Jsep;
}

/** A session's attachment to one plug-in. It has at most one peer connection. */
export class JanusHandle {
  constructor(
    private readonly connection: JanusConnection,
    private readonly address: HandleAddress,
  ) {}

  get id(): number {
    return this.address.handle_id;
  }

  async sendMessage(body: PluginRequest, jsep?: Jsep): Promise<PluginReply> {
    const reply = await this.connection.sendRequest({ janus: 'message', ...this.address, body, jsep });
    return { data: reply.plugindata?.data, jsep: reply.jsep };
  }

  /** Returns the SDP of the plug-in's answer. */
  async sendOffer(body: PluginRequest, sdp: string): Promise<string> {
    const { jsep } = await this.sendMessage(body, { type: 'offer', sdp });
    if (!jsep) {
      throw new JanusError(null, `Janus did not answer the offer of request "${body.request}"`);
    }
    return jsep.sdp;
  }

  async sendCandidate({ candidate, sdpMLineIndex }: IceCandidate): Promise<void> {
    await this.connection.sendRequest({
      janus: 'trickle',
      ...this.address,
      candidate: { candidate, sdpMLineIndex },
    });
  }
}
