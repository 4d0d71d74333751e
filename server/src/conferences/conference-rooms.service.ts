import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { Config } from '../config/config.js';
import { JanusClient } from '../janus/janus-client.js';
import { ignoreJanusError, JanusError } from '../janus/janus-error.js';
import type { JanusHandle } from '../janus/janus-handle.js';
import type { JanusSession } from '../janus/janus-session.js';
import type { JanusPlugin } from '../janus/janus.schemas.js';
import { MAX_CONFERENCE_PARTICIPANT_COUNT } from './conference-limits.js';
import { ConferencesRepository } from './conferences.repository.js';
import { participantListSchema, roomExistsSchema, roomListSchema } from './plugin-events.schemas.js';

/** Distinguishes phones from members among an AudioBridge room's participants. */
export const PHONE_DISPLAY_NAME = 'phone';

const SWEEP_INTERVAL_MS = 2 * SECOND_MS;
const NO_SUCH_PARTICIPANT_ERROR_CODE = 492;

interface RoomPlugin {
  name: JanusPlugin;
  errorCodes: { noSuchRoom: number; roomExists: number };
  roomSettings: object;
  /** Overrides `roomSettings` for a call between a member and a phone. */
  phoneCallSettings?: object;
}

const ROOM_PLUGINS: RoomPlugin[] = [
  {
    name: 'janus.plugin.audiobridge',
    errorCodes: { noSuchRoom: 485, roomExists: 486 },
    roomSettings: {
      sampling_rate: 16_000,
      // Someone speaks when half a second of their audio averages above -45 dBov.
      audiolevel_event: true,
      audio_active_packets: 25,
      audio_level_average: 45,
    },
    // AudioBridge resamples to G.711 without a filter, so these rooms mix at the phone's own rate.
    phoneCallSettings: { sampling_rate: 8000 },
  },
  {
    name: 'janus.plugin.videoroom',
    errorCodes: { noSuchRoom: 426, roomExists: 427 },
    roomSettings: {
      // A publisher stays connected with its camera off. The call's state limits who sends video.
      publishers: MAX_CONFERENCE_PARTICIPANT_COUNT,
      videocodec: 'vp8',
      // A key frame every 20 s bounds the wait after a request for one was lost.
      fir_freq: 20,
    },
  },
];

interface ControlSession {
  session: JanusSession;
  plugins: (RoomPlugin & { handle: JanusHandle })[];
}

async function hasRoom(handle: JanusHandle, room: string): Promise<boolean> {
  const { data } = await handle.sendMessage({ request: 'exists', room });
  return roomExistsSchema.parse(data).exists;
}

/**
 * Gives each conference an AudioBridge room and a VideoRoom room. Every node creates them on demand and
 * destroys those of ended calls, so no node owns a room and a restarted Janus needs no recovery step.
 */
@Injectable()
export class ConferenceRoomsService implements OnModuleInit, OnModuleDestroy {
  private readonly task = new PeriodicTask(ConferenceRoomsService.name, SWEEP_INTERVAL_MS, () =>
    this.destroyEndedRooms(),
  );
  private control: ControlSession | null = null;

  constructor(
    private readonly config: Config,
    private readonly janus: JanusClient,
    private readonly repository: ConferencesRepository,
  ) {}

  async onModuleInit(): Promise<void> {
    if (this.config.janus !== null) {
      await this.task.run();
      this.task.start();
    }
  }

  async onModuleDestroy(): Promise<void> {
    await this.task.stop();
  }

  /** True while this node is connected to a Janus that can carry conferences. */
  get isAvailable(): boolean {
    return this.control?.session.isOpen === true;
  }

  /** Rejects with the error that keeps Janus from carrying conferences. */
  async verifyJanus(): Promise<void> {
    const { session } = await this.openControlSession();
    session.destroy();
  }

  async createRoomsIfAbsent(room: string): Promise<void> {
    if (this.control === null) {
      throw new JanusError(null, `room ${room} cannot be created: this node is not connected to Janus`);
    }
    for (const { handle, errorCodes, roomSettings, phoneCallSettings } of this.control.plugins) {
      if (!(await hasRoom(handle, room))) {
        const overrides = (await this.repository.isPhoneCallRoom(room)) ? phoneCallSettings : {};
        const creation = handle.sendMessage({ request: 'create', room, ...roomSettings, ...overrides });
        await ignoreJanusError(errorCodes.roomExists, creation);
      }
    }
  }

  /** Disconnects every phone from the mixer of `room`, whichever node's session it belongs to. */
  async kickPhones(room: string): Promise<void> {
    const handle = this.control?.plugins.find(({ name }) => name === 'janus.plugin.audiobridge')?.handle;
    if (!handle) {
      throw new JanusError(null, `room ${room} cannot be listed: this node is not connected to Janus`);
    }
    if (!(await hasRoom(handle, room))) {
      return;
    }
    const { data } = await handle.sendMessage({ request: 'listparticipants', room });
    for (const { id, display } of participantListSchema.parse(data).participants) {
      if (display === PHONE_DISPLAY_NAME) {
        await ignoreJanusError(
          NO_SUCH_PARTICIPANT_ERROR_CODE,
          handle.sendMessage({ request: 'kick', room, id }),
        );
      }
    }
  }

  /** Reconnects first if needed. Skips a room that belongs to no call of this organisation. */
  private async destroyEndedRooms(): Promise<void> {
    if (!this.control?.session.isOpen) {
      this.control = await this.openControlSession();
    }
    for (const { handle, errorCodes } of this.control.plugins) {
      const { list } = roomListSchema.parse((await handle.sendMessage({ request: 'list' })).data);
      for (const room of await this.repository.findEndedRoomIds(list.map((entry) => entry.room))) {
        await ignoreJanusError(errorCodes.noSuchRoom, handle.sendMessage({ request: 'destroy', room }));
      }
    }
  }

  private async openControlSession(): Promise<ControlSession> {
    const session = await this.janus.createSession();
    try {
      await session.assertSecretEnforced();
      const plugins: ControlSession['plugins'] = [];
      for (const plugin of ROOM_PLUGINS) {
        const handle = await session.attachPlugin(plugin.name);
        // This request fails unless the plug-in is configured with `string_ids`.
        await hasRoom(handle, randomUUID());
        plugins.push({ ...plugin, handle });
      }
      return { session, plugins };
    } catch (error) {
      session.destroy();
      throw error;
    }
  }
}
