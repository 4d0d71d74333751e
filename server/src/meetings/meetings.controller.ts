import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import { callSchema, type Call } from '../calls/calls.schemas.js';
import { uuidSchema } from '../common/common.schemas.js';
import { pageQuerySchema } from '../common/pagination.js';
import { MeetingJoinService } from './meeting-join.service.js';
import {
  createMeetingRequestSchema,
  meetingCodeRequestSchema,
  meetingListSchema,
  meetingSchema,
  meetingSummarySchema,
  updateMeetingRequestSchema,
  type Meeting,
  type MeetingCodeRequest,
  type MeetingFields,
  type MeetingList,
  type MeetingListQuery,
  type MeetingSummary,
  type UpdateMeetingRequest,
} from './meetings.schemas.js';
import { MeetingsService } from './meetings.service.js';

@Controller('meetings')
@AllowRoles('member')
export class MeetingsController {
  constructor(
    private readonly joinService: MeetingJoinService,
    private readonly meetingsService: MeetingsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: meetingListSchema })
  listUpcomingMeetings(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: MeetingListQuery,
  ): Promise<MeetingList> {
    return this.meetingsService.listUpcomingMeetings(caller.userId, query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: meetingSchema })
  createMeeting(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createMeetingRequestSchema }) request: MeetingFields,
  ): Promise<Meeting> {
    return this.meetingsService.createMeeting(caller, request);
  }

  @Post('lookup')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: meetingSummarySchema })
  lookUpMeeting(
    @CurrentCaller() caller: Caller,
    @Body({ schema: meetingCodeRequestSchema }) { code }: MeetingCodeRequest,
  ): Promise<MeetingSummary> {
    return this.joinService.getSummary(caller, code);
  }

  @Post('join')
  @ApiCreatedResponse({ standardSchema: callSchema })
  joinMeeting(
    @CurrentCaller() caller: Caller,
    @Body({ schema: meetingCodeRequestSchema }) { code }: MeetingCodeRequest,
  ): Promise<Call> {
    return this.joinService.joinMeeting(caller, code);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: meetingSchema })
  getMeeting(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) meetingId: string,
  ): Promise<Meeting> {
    return this.meetingsService.getMeeting(caller.userId, meetingId);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: meetingSchema })
  updateMeeting(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) meetingId: string,
    @Body({ schema: updateMeetingRequestSchema }) changes: UpdateMeetingRequest,
  ): Promise<Meeting> {
    return this.meetingsService.updateMeeting(caller.userId, meetingId, changes);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  cancelMeeting(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) meetingId: string,
  ): Promise<void> {
    return this.meetingsService.cancelMeeting(caller.userId, meetingId);
  }
}
