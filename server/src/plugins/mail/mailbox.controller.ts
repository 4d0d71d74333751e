import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../../access/access.decorators.js';
import type { Caller } from '../../access/caller.js';
import { uidSchema } from '../remote-file.schemas.js';
import {
  mailboxListSchema,
  mailDetailsSchema,
  mailListQuerySchema,
  mailListSchema,
  mailQuerySchema,
  type MailboxList,
  type MailDetails,
  type MailList,
  type MailListQuery,
  type MailQuery,
} from './mailbox.schemas.js';
import { MailboxService } from './mailbox.service.js';

@Controller('plugins/mail')
@AllowRoles('member')
export class MailboxController {
  constructor(private readonly mailboxService: MailboxService) {}

  @Get('mailboxes')
  @ApiOkResponse({ standardSchema: mailboxListSchema })
  listMailboxes(@CurrentCaller() caller: Caller): Promise<MailboxList> {
    return this.mailboxService.listMailboxes(caller.userId);
  }

  @Get('messages')
  @ApiOkResponse({ standardSchema: mailListSchema })
  listMails(
    @CurrentCaller() caller: Caller,
    @Query({ schema: mailListQuerySchema }) query: MailListQuery,
  ): Promise<MailList> {
    return this.mailboxService.listMails(caller.userId, query);
  }

  @Get('messages/:uid')
  @ApiOkResponse({ standardSchema: mailDetailsSchema })
  getMail(
    @CurrentCaller() caller: Caller,
    @Param('uid', { schema: uidSchema }) uid: number,
    @Query({ schema: mailQuerySchema }) query: MailQuery,
  ): Promise<MailDetails> {
    return this.mailboxService.getMail(caller.userId, { ...query, uid });
  }
}
