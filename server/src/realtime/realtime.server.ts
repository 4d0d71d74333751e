import { Injectable } from '@nestjs/common';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Caller } from '../access/caller.js';
import type { ErrorCode } from '../errors/errors.schemas.js';

const MAX_PACKET_SIZE_BYTES = 256 * 1024;

/** Events between nodes. They are lost while Redis is down, so each has a periodic fallback. */
export interface NodeEvents {
  'devices:revoked': (userId: string, deviceIds: string[], code: ErrorCode) => void;
  'telephony:changed': () => void;
  /** Has no fallback: a lost `digit` is not sent again. */
  'telephony:dtmf': (phone: { callId: string; generation: number }, digit: string) => void;
  'node:connected': () => void;
  'roles:changed': () => void;
  'presence:invalidated': (userIds: string[]) => void;
}

interface SocketData {
  caller: Caller;
}

export type RealtimeSocket = Socket<DefaultEventsMap, DefaultEventsMap, NodeEvents, SocketData>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** The Socket.IO server. It is a provider so that services also work in commands, which never listen. */
@Injectable()
export class RealtimeServer extends Server<DefaultEventsMap, DefaultEventsMap, NodeEvents, SocketData> {
  constructor() {
    super({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_PACKET_SIZE_BYTES });
  }

  getLocalSockets(): RealtimeSocket[] {
    return [...this.sockets.sockets.values()];
  }

  getLocalUserSockets(userId: string): RealtimeSocket[] {
    const socketIds = this.sockets.adapter.rooms.get(getUserRoom(userId)) ?? [];
    return [...socketIds].flatMap((socketId) => this.sockets.sockets.get(socketId) ?? []);
  }
}
