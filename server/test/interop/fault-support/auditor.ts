import { assert } from 'vitest';
import type { IntegrityResult } from '../../../src/archive/integrity/integrity.schemas.js';
import { seedAccounts, seedConversations, type SeededAccount } from '../../support/bulk-seed.js';
import { createRestClient, type Deployment } from './deployment.js';

/** An admin who archives conversations on one node and checks them on the other. */
export class Auditor {
  private constructor(
    private readonly deployment: Deployment,
    private readonly account: SeededAccount,
  ) {}

  static async create(deployment: Deployment) {
    const [account] = await seedAccounts(deployment.database, 1, ['admin']);
    assert(account);
    return new Auditor(deployment, account);
  }

  async archiveGroups() {
    const { rows } = await this.deployment.database.query(
      "SELECT id FROM conversations WHERE type = 'group'",
    );
    await this.archiveConversations(rows.map(({ id }) => id));
  }

  /** Returns the two new members of an archived direct chat. */
  async seedArchivedChat() {
    const [first, second] = await seedAccounts(this.deployment.database, 2);
    assert(first && second);
    await seedConversations(this.deployment.database, [first, second], 'direct', 2);
    await this.archiveConversations(first.conversationIds);
    return [first, second] as const;
  }

  async checkFolders() {
    const api = createRestClient(this.deployment.secondNode.url, this.account);
    const { rows } = await this.deployment.database.query('SELECT id FROM archive_folders');
    const results: IntegrityResult[] = [];
    for (const { id } of rows) {
      results.push((await api.get(`/archive/folders/${id}/integrity`).expect(200)).body);
    }
    return results;
  }

  private async archiveConversations(conversationIds: string[]) {
    const api = createRestClient(this.deployment.firstNode.url, this.account);
    for (const id of conversationIds) {
      await api.put(`/admin/conversations/${id}/archiving`, { enabled: true }).expect(200);
    }
  }
}
