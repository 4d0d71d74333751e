import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { createCallNotFoundError } from '../calls/stored-call.js';
import { SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { JanusClient } from '../janus/janus-client.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import { ConferenceRoomsService } from './conference-rooms.service.js';
import { ConferencesRepository, type ConferenceConnection } from './conferences.repository.js';
import type { DescriptionPayload, SessionReference } from './conferences.schemas.js';
import { ParticipantSession } from './participant-session.js';

type ConnectionKey = Pick<ConferenceConnection, 'callId' | 'generation' | 'socketId'>;

function isSameConnection(left: ConnectionKey, right: ConnectionKey): boolean {
  return (
    left.generation === right.generation && left.callId === right.callId && left.socketId === right.socketId
  );
}

function getVideoGenerations(connections: ConferenceConnection[], callId: string): Set<number> {
  const senders = connections.filter(
    (stored) => stored.callId === callId && stored.media.videoSource !== 'none',
  );
  return new Set(senders.map(({ generation }) => generation));
}

/**
 * Holds the Janus sessions of the participants whose sockets are on this node, and keeps them equal to the
 * stored calls. Polling carries another node's changes here, so a mute or a removal does not depend on Redis.
 */
@Injectable()
export class ConferenceSessionsService implements OnModuleInit, OnModuleDestroy {
  private readonly sessions = new Set<ParticipantSession>();
  private readonly task = new PeriodicTask(ConferenceSessionsService.name, SECOND_MS, () =>
    this.applyStoredCalls(),
  );

  constructor(
    private readonly janus: JanusClient,
    private readonly publisher: RealtimePublisher,
    private readonly rooms: ConferenceRoomsService,
    private readonly repository: ConferencesRepository,
  ) {}

  onModuleInit(): void {
    this.task.start();
  }

  async onModuleDestroy(): Promise<void> {
    await this.task.stop();
  }

  /** Applies a committed change without waiting for the next poll. Never rejects. */
  reconcileSessions(): Promise<void> {
    return this.task.run();
  }

  /** Takes the participant into the call's rooms, and returns the answer to their audio offer. */
  async openSession(
    socket: RealtimeSocket,
    { callId, generation, sdp }: DescriptionPayload,
  ): Promise<string> {
    const connections = await this.repository.findConnections([callId]);
    const connection = connections.find((stored) =>
      isSameConnection(stored, { callId, generation, socketId: socket.id }),
    );
    if (!connection) {
      throw createCallNotFoundError(callId);
    }
    await this.rooms.createRoomsIfAbsent(connection.roomId);
    const janusSession = await this.janus.createSession(() =>
      this.publisher.publishToSocket(socket, 'conference:interrupted', { callId, generation }),
    );
    try {
      const session = await ParticipantSession.create(connection, janusSession, (event, payload) =>
        this.publisher.publishToSocket(socket, event, payload),
      );
      session.subscription.setGrantedGenerations(getVideoGenerations(connections, callId));
      const answerSdp = await session.joinRooms(sdp);
      this.sessions.add(session);
      return answerSdp;
    } catch (error) {
      janusSession.destroy();
      throw error;
    }
  }

  /** Throws `not_found` unless `socketId` opened the session. */
  getSession(socketId: string, { callId, generation }: SessionReference): ParticipantSession {
    for (const session of this.sessions) {
      if (
        session.janusSession.isOpen &&
        isSameConnection(session.connection, { callId, generation, socketId })
      ) {
        return session;
      }
    }
    throw createCallNotFoundError(callId);
  }

  private async applyStoredCalls(): Promise<void> {
    // A session that opens during the query can be newer than its result, so it waits for the next run.
    const sessions = [...this.sessions];
    if (sessions.length === 0) {
      return;
    }
    const callIds = new Set(sessions.map((session) => session.connection.callId));
    const connections = await this.repository.findConnections([...callIds]);
    for (const session of sessions) {
      const connection = connections.find((stored) => isSameConnection(stored, session.connection));
      if (connection && session.janusSession.isOpen) {
        session.setMuted(!connection.media.isMicrophoneOn);
        session.subscription.setGrantedGenerations(getVideoGenerations(connections, connection.callId));
      } else {
        session.janusSession.destroy();
        this.sessions.delete(session);
      }
    }
  }
}
