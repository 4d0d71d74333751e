import { z } from 'zod';
import {
  normaliseNumericCode,
  timestampSchema,
  timeZoneSchema,
  uuidSchema,
} from '../common/common.schemas.js';
import { createListSchema, type pageQuerySchema } from '../common/pagination.js';
import { MAX_CONFERENCE_PARTICIPANT_COUNT } from '../conferences/conference-limits.js';
import { nameSchema } from '../users/users.schemas.js';
import { isMeetingCode } from './meeting-code.js';

const MIN_DURATION_MINUTES = 5;
const MAX_DURATION_MINUTES = 24 * 60;
/** The host is one of the conference's participants. */
const MAX_INVITEE_COUNT = MAX_CONFERENCE_PARTICIPANT_COUNT - 1;

export const meetingSchema = z
  .object({
    id: uuidSchema,
    orgId: uuidSchema,
    title: z.string(),
    startAt: timestampSchema,
    durationMin: z.int(),
    timeZone: z.string().describe('The IANA time zone in which mails state the time'),
    code: z.string(),
    hostId: uuidSchema,
    inviteeIds: z.array(uuidSchema),
    revision: z.int(),
    cancelledAt: timestampSchema.nullable(),
    hasRunningCall: z.boolean(),
  })
  .meta({ id: 'Meeting' });
export type Meeting = z.infer<typeof meetingSchema>;

export const meetingListSchema = createListSchema(meetingSchema).meta({ id: 'MeetingList' });
export type MeetingList = z.infer<typeof meetingListSchema>;
export type MeetingListQuery = z.infer<typeof pageQuerySchema>;

/** What a member who only knows the code may see. */
export const meetingSummarySchema = meetingSchema
  .pick({ title: true, startAt: true, durationMin: true, code: true, hostId: true, hasRunningCall: true })
  .meta({ id: 'MeetingSummary' });
export type MeetingSummary = z.infer<typeof meetingSummarySchema>;

const meetingFieldsSchema = z.object({
  title: nameSchema,
  startAt: timestampSchema,
  durationMin: z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
  timeZone: timeZoneSchema,
  inviteeIds: z.array(uuidSchema).max(MAX_INVITEE_COUNT),
});
export type MeetingFields = z.infer<typeof meetingFieldsSchema>;

export const createMeetingRequestSchema = meetingFieldsSchema
  .extend({
    timeZone: timeZoneSchema.default('UTC'),
    inviteeIds: meetingFieldsSchema.shape.inviteeIds.default([]),
  })
  .meta({ id: 'CreateMeetingRequest' });

export const updateMeetingRequestSchema = meetingFieldsSchema.partial().meta({ id: 'UpdateMeetingRequest' });
export type UpdateMeetingRequest = z.infer<typeof updateMeetingRequestSchema>;

export const meetingCodeRequestSchema = z
  .object({
    code: z
      .string()
      .overwrite(normaliseNumericCode)
      .refine(isMeetingCode, 'must have 9 digits')
      .describe('Nine digits; spaces and dashes are ignored'),
  })
  .meta({ id: 'MeetingCodeRequest' });
export type MeetingCodeRequest = z.infer<typeof meetingCodeRequestSchema>;

export const meetingServerEvents = {
  'meeting:changed': z.object({ meetingId: uuidSchema }),
  'meeting:reminder': z.object({ meetingId: uuidSchema }),
};
