import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import {
  messageSearchPageSchema,
  messageSearchQuerySchema,
  type MessageSearchPage,
  type MessageSearchQuery,
} from './search.schemas.js';
import { SearchService } from './search.service.js';

@Controller('search')
@AllowRoles('member')
export class SearchController {
  constructor(private readonly searchService: SearchService) {}

  @Get('messages')
  @ApiOkResponse({ standardSchema: messageSearchPageSchema })
  searchMessages(
    @CurrentCaller() caller: Caller,
    @Query({ schema: messageSearchQuerySchema }) query: MessageSearchQuery,
  ): Promise<MessageSearchPage> {
    return this.searchService.searchMessages(caller.userId, query);
  }
}
