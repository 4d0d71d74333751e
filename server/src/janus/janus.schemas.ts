import { z } from 'zod';

const jsepSchema = z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() });
export type Jsep = z.infer<typeof jsepSchema>;

const pluginDataSchema = z.looseObject({ error_code: z.int().optional(), error: z.string().optional() });

/** A reply or an event. `sender` is the id of a handle. */
export const janusMessageSchema = z.object({
  janus: z.string(),
  transaction: z.string().optional(),
  session_id: z.int().optional(),
  sender: z.int().optional(),
  data: z.object({ id: z.int() }).optional(),
  error: z.object({ code: z.int(), reason: z.string() }).optional(),
  plugindata: z.object({ data: pluginDataSchema }).optional(),
  jsep: jsepSchema.optional(),
});
export type JanusMessage = z.infer<typeof janusMessageSchema>;

/** The reply to `create` and to `attach`. */
export const createdReplySchema = janusMessageSchema.required({ data: true });

export type JanusPlugin = 'janus.plugin.audiobridge' | 'janus.plugin.sip' | 'janus.plugin.videoroom';

export interface PluginRequest {
  request: string;
  [parameter: string]: unknown;
}

export interface IceCandidate {
  candidate: string;
  sdpMLineIndex: number;
}

export interface HandleAddress {
  session_id: number;
  handle_id: number;
}

export type JanusRequest =
  | { janus: 'ping' | 'create' }
  | { janus: 'keepalive' | 'destroy'; session_id: number }
  | { janus: 'attach'; session_id: number; plugin: JanusPlugin }
  | ({ janus: 'message'; body: PluginRequest; jsep?: Jsep } & HandleAddress)
  | ({ janus: 'trickle'; candidate: IceCandidate } & HandleAddress);
