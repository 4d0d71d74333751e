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

  async drop() {
    await runMaintenanceStatement(this.url, `DROP DATABASE IF EXISTS ${this.name} WITH (FORCE)`);
  }
}
