import { Logger } from '@nestjs/common';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate.js';
import { compileCommands } from './command-process.js';
import { TestDatabase } from './test-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated database without rows, which each test server copies. */
    templateDatabaseName: string;
  }
}

/** Runs once before all test files, and returns the teardown. */
export default async function setUpTestRun(project: TestProject) {
  Logger.overrideLogger(['error', 'fatal']);
  await compileCommands();
  const template = new TestDatabase();
  await template.create();
  await migrateDatabase(template.url).catch(async (error: unknown) => {
    await template.drop();
    throw error;
  });
  project.provide('templateDatabaseName', template.name);
  return () => template.drop();
}
