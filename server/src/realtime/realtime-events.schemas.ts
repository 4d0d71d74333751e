import { z } from 'zod';
import { archiveServerEvents } from '../archive/export/export.schemas.js';
import { callClientEvents, callServerEvents } from '../calls/call-socket.schemas.js';
import { conferenceClientEvents, conferenceServerEvents } from '../conferences/conferences.schemas.js';
import { errorCodeSchema } from '../errors/errors.schemas.js';
import { meetingServerEvents } from '../meetings/meetings.schemas.js';
import { messagingClientEvents, messagingServerEvents } from '../messaging-events.schemas.js';
import { organisationSchema } from '../organisation/organisation.schemas.js';
import { pluginServerEvents } from '../plugins/plugins.schemas.js';
import { presenceClientEvents, presenceServerEvents } from '../presence/presence.schemas.js';
import { userSchema } from '../users/users.schemas.js';

/** Every client event, with its payload and its successful acknowledgement. */
export const clientEventsSchema = z
  .object({
    ...presenceClientEvents,
    ...messagingClientEvents,
    ...callClientEvents,
    ...conferenceClientEvents,
  })
  .meta({ id: 'ClientEvents' });
export type ClientEvents = z.input<typeof clientEventsSchema>;
export type ClientEventName = keyof ClientEvents;

/** Every server event, with its payload. */
export const serverEventsSchema = z
  .object({
    'session:ended': z.object({ code: errorCodeSchema }),
    'user:changed': userSchema,
    'organisation:changed': organisationSchema,
    ...presenceServerEvents,
    ...messagingServerEvents,
    ...archiveServerEvents,
    ...callServerEvents,
    ...conferenceServerEvents,
    ...meetingServerEvents,
    ...pluginServerEvents,
  })
  .meta({ id: 'ServerEvents' });
export type ServerEvents = z.infer<typeof serverEventsSchema>;
export type ServerEventName = keyof ServerEvents;
