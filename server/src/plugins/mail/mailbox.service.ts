import { Injectable } from '@nestjs/common';
import { PluginLinksService } from '../plugin-links.service.js';
import { runWithTimeout } from '../provider-connection.js';
import { createMailProvider } from '../providers.js';
import type { MailReference } from '../remote-file.schemas.js';
import type { MailProvider } from './mail-provider.js';
import type { MailboxList, MailDetails, MailList, MailListQuery } from './mailbox.schemas.js';

@Injectable()
export class MailboxService {
  constructor(private readonly linksService: PluginLinksService) {}

  async listMailboxes(userId: string): Promise<MailboxList> {
    return {
      items: await this.runOperation(userId, (provider) => provider.listMailboxes()),
      nextCursor: null,
    };
  }

  listMails(userId: string, query: MailListQuery): Promise<MailList> {
    return this.runOperation(userId, (provider) =>
      provider.readMailbox(query.mailbox, (reader) => reader.listMails(query)),
    );
  }

  getMail(userId: string, reference: MailReference): Promise<MailDetails> {
    return this.runOperation(userId, (provider) =>
      provider.readMailbox(reference.mailbox, (reader) => reader.getMail(reference)),
    );
  }

  private async runOperation<Result>(
    userId: string,
    callback: (provider: MailProvider) => Promise<Result>,
  ): Promise<Result> {
    const account = await this.linksService.getAccount(userId, 'mail');
    return this.linksService.trackRejection(
      account,
      runWithTimeout(async (signal) => callback(await createMailProvider({ ...account, signal }))),
    );
  }
}
