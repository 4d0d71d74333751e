import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { JobQueue } from '../../jobs/job-queue.js';
import { MailService } from '../../mail/mail.service.js';
import type { FailedFolder } from '../folder.schemas.js';
import { FoldersRepository } from '../folders.repository.js';
import { PeopleRepository } from '../people.repository.js';
import { IntegrityService, type FolderCheck } from './integrity.service.js';

const CHECKPOINT_SCHEDULE = '* * * * *';
const DAILY_CHECK_SCHEDULE = '40 2 * * *';
const MAX_LISTED_FAILURE_COUNT = 20;

type Failure = Pick<FailedFolder, 'name' | 'failedEntryNumber'>;

function getFailures({ folder, result: { failedEntryNumber } }: FolderCheck): Failure[] {
  return failedEntryNumber === null ? [] : [{ name: folder.name, failedEntryNumber }];
}

function formatFailures(failures: Failure[]): string {
  const listed = failures
    .slice(0, MAX_LISTED_FAILURE_COUNT)
    .map(({ name, failedEntryNumber }) => `${name} (#${failedEntryNumber})`);
  const omittedCount = failures.length - listed.length;
  return (omittedCount > 0 ? [...listed, `+${omittedCount}`] : listed).join('; ');
}

@Injectable()
export class IntegrityJobs implements OnModuleInit {
  private readonly logger = new Logger(IntegrityJobs.name);

  constructor(
    private readonly database: Database,
    private readonly folders: FoldersRepository,
    private readonly integrity: IntegrityService,
    private readonly jobQueue: JobQueue,
    private readonly mail: MailService,
    private readonly people: PeopleRepository,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask('sign_archive_checkpoints', CHECKPOINT_SCHEDULE, () => this.signCheckpoints());
    this.jobQueue.scheduleTask('check_archive', DAILY_CHECK_SCHEDULE, () => this.checkArchive());
  }

  /** Reports only new failures, so that a broken folder does not cause a mail every minute. */
  async signCheckpoints(): Promise<void> {
    const failures: Failure[] = [];
    for (const folder of await this.folders.findChangedFolders()) {
      const isSigned = await this.integrity.signNewEntries(folder);
      await this.folders.markVisited(folder.id, folder.entryCount);
      if (!isSigned && folder.lastCheck?.isValid !== false) {
        failures.push(...getFailures(await this.integrity.checkFolder(folder.id)));
      }
    }
    await this.reportFailures(failures);
  }

  async checkArchive(): Promise<void> {
    const failures: Failure[] = await this.integrity.findMissingFolders();
    for (const folderId of await this.folders.findFolderIds()) {
      failures.push(...getFailures(await this.integrity.checkFolder(folderId, { includesFiles: true })));
    }
    await this.reportFailures(failures);
  }

  private async reportFailures(failures: Failure[]): Promise<void> {
    if (failures.length === 0) {
      return;
    }
    this.logger.warn(`${failures.length} archive folders failed the integrity check`);
    const template = { type: 'archiveCheckFailed', failures: formatFailures(failures) } as const;
    for (const recipient of await this.people.findAdminsAndAuditors()) {
      await this.mail.queueMail(this.database, recipient, template);
    }
  }
}
