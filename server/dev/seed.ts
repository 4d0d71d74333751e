import type { INestApplicationContext } from '@nestjs/common';
import { AdminUsersService } from '../src/admin/admin-users.service.js';
import { runWithServices } from '../src/application.js';
import type { Config } from '../src/config/config.js';
import { Database } from '../src/database/database.js';
import { OrganisationRepository } from '../src/organisation/organisation.repository.js';
import { hashPassword } from '../src/passwords/password-hashing.js';
import { AccountsRepository } from '../src/users/accounts.repository.js';
import type { User } from '../src/users/users.schemas.js';
import { createDatabaseIfAbsent } from './create-database.js';
import { Mailbox } from './mailbox.js';
import { ManualClock } from './manual-clock.js';
import { seedSampleAdministration } from './sample-administration.js';
import { seedSampleCalls } from './sample-calls.js';
import { seedSampleConversations } from './sample-conversations.js';
import { seedSampleMeetings } from './sample-meetings.js';
import {
  SAMPLE_ORGANISATION_NAME,
  SAMPLE_PASSWORD,
  SAMPLE_PEOPLE,
  type SampleUsers,
} from './sample-people.js';
import { seedSamplePhoneCalls } from './sample-phone-calls.js';

const ORGANISATION_AGE_DAYS = 180;

/** Creates the organisation with everyone active. Returns null when the database already has one. */
async function seedSampleUsers(
  app: INestApplicationContext,
  clock: ManualClock,
): Promise<SampleUsers | null> {
  const organisation = { name: SAMPLE_ORGANISATION_NAME, defaultLanguage: 'en' };
  return app.get(Database).runTransaction(async (transaction) => {
    if (!(await app.get(OrganisationRepository).insertIfAbsent(transaction, organisation, clock.now()))) {
      return null;
    }
    const passwordHash = await hashPassword(SAMPLE_PASSWORD);
    const users: Record<string, User> = {};
    for (const [key, person] of Object.entries(SAMPLE_PEOPLE)) {
      const user = await app.get(AdminUsersService).createUser(transaction, { ...person, active: true });
      await app.get(AccountsRepository).updatePasswordHash(transaction, user.id, passwordHash);
      users[key] = user;
    }
    return users as SampleUsers;
  });
}

/** Creates the database if absent, migrates it, and adds the sample firm unless it has an organisation. */
export async function seedDatabase(config: Config): Promise<void> {
  await createDatabaseIfAbsent(config.databaseUrl);
  const clock = new ManualClock();
  await runWithServices({ config, clock, mailer: new Mailbox() }, async (app) => {
    clock.advanceDays(-ORGANISATION_AGE_DAYS);
    const users = await seedSampleUsers(app, clock);
    if (!users) {
      return;
    }
    clock.set(new Date());
    await seedSampleConversations({ app, users, clock });
    await seedSampleCalls({ app, users, clock });
    await seedSamplePhoneCalls({ app, users, clock });
    await seedSampleMeetings(app, users);
    clock.set(new Date());
    await seedSampleAdministration(app, users);
  });
}
