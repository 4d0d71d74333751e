import { ConnectedSocket, MessageBody, SubscribeMessage } from '@nestjs/websockets';
import { AllowRoles } from '../access/access.decorators.js';
import type { Acknowledgement } from '../common/common.schemas.js';
import { rethrowAsApiError } from '../janus/janus-error.js';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.js';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import { ConferenceSessionsService } from './conference-sessions.service.js';
import {
  candidatePayloadSchema,
  descriptionPayloadSchema,
  selectionPayloadSchema,
  type AnswerResult,
  type CandidatePayload,
  type DescriptionPayload,
  type SelectionPayload,
} from './conferences.schemas.js';

@RealtimeGateway()
@AllowRoles('member')
export class ConferencesGateway {
  constructor(private readonly sessions: ConferenceSessionsService) {}

  @SubscribeMessage('conference:join')
  async joinConference(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: descriptionPayloadSchema }) payload: DescriptionPayload,
  ): Promise<AnswerResult> {
    return { ok: true, sdp: await this.sessions.openSession(socket, payload).catch(rethrowAsApiError) };
  }

  @SubscribeMessage('conference:publish')
  async publishVideo(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: descriptionPayloadSchema }) payload: DescriptionPayload,
  ): Promise<AnswerResult> {
    const session = this.sessions.getSession(socket.id, payload);
    return { ok: true, sdp: await session.publishVideo(payload.sdp).catch(rethrowAsApiError) };
  }

  @SubscribeMessage('conference:select-videos')
  async selectVideos(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: selectionPayloadSchema }) payload: SelectionPayload,
  ): Promise<Acknowledgement> {
    const session = this.sessions.getSession(socket.id, payload);
    await session.subscription.selectVideos(payload.videos).catch(rethrowAsApiError);
    return { ok: true };
  }

  @SubscribeMessage('conference:answer')
  async acceptAnswer(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: descriptionPayloadSchema }) payload: DescriptionPayload,
  ): Promise<Acknowledgement> {
    const session = this.sessions.getSession(socket.id, payload);
    await session.subscription.acceptAnswer(payload.sdp).catch(rethrowAsApiError);
    return { ok: true };
  }

  @SubscribeMessage('conference:candidate')
  async addCandidate(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: candidatePayloadSchema }) payload: CandidatePayload,
  ): Promise<Acknowledgement> {
    const session = this.sessions.getSession(socket.id, payload);
    await session.addCandidate(payload.linkName, payload).catch(rethrowAsApiError);
    return { ok: true };
  }
}
