import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfAbsent,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/create-database.js';
import { loadDevConfig } from '../../dev/dev-config.js';

/** A temporary database on the PostgreSQL server in DATABASE_URL. */
export class TestDatabase {
  readonly name = `sotto_test_${randomUUID().replaceAll('-', '')}`;
  readonly url = replaceDatabaseName(loadDevConfig().databaseUrl, this.name);

  async create() {
    await createDatabaseIfAbsent(this.url);
  }

  /** Commits in the copy do not wait for the disk, so it does not suit a benchmark. */
  async createFromTemplate(templateName: string) {
    await runMaintenanceStatement(this.url, `CREATE DATABASE ${this.name} TEMPLATE ${templateName}`);
    await runMaintenanceStatement(this.url, `ALTER DATABASE ${this.name} SET synchronous_commit = off`);
  }

  async drop() {
    await runMaintenanceStatement(this.url, `DROP DATABASE IF EXISTS ${this.name} WITH (FORCE)`);
  }
}
