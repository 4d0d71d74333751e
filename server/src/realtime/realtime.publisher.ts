import { Injectable } from '@nestjs/common';
import type { ServerEventName, ServerEvents } from './realtime-events.schemas.js';
import { getUserRoom, RealtimeServer, type RealtimeSocket } from './realtime.server.js';

interface PublishOptions {
  exceptSocketId?: string;
}

/** Sends server events. Delivery is best effort: a client that misses one catches up over REST. */
@Injectable()
export class RealtimePublisher {
  constructor(private readonly server: RealtimeServer) {}

  /** Sends `event` to every socket of `userIds`, on every node. */
  publishToUsers<Name extends ServerEventName>(
    userIds: readonly string[],
    event: Name,
    payload: ServerEvents[Name],
    { exceptSocketId }: PublishOptions = {},
  ): void {
    // Socket.IO treats an empty list of rooms as every socket.
    if (userIds.length === 0) {
      return;
    }
    const recipients = this.server.to(userIds.map(getUserRoom));
    (exceptSocketId ? recipients.except(exceptSocketId) : recipients).emit<string>(event, payload);
  }

  publishToEveryone<Name extends ServerEventName>(event: Name, payload: ServerEvents[Name]): void {
    this.server.emit<string>(event, payload);
  }

  /** Sends `event` to one socket, on any node. */
  publishToSocketId<Name extends ServerEventName>(
    socketId: string,
    event: Name,
    payload: ServerEvents[Name],
  ): void {
    this.server.to(socketId).emit<string>(event, payload);
  }

  publishToSocket<Name extends ServerEventName>(
    socket: RealtimeSocket,
    event: Name,
    payload: ServerEvents[Name],
  ): void {
    socket.emit<string>(event, payload);
  }
}
