import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { isDatabaseUnavailable } from '../../database/database-errors.js';
import { Database } from '../../database/database.js';
import { JobQueue } from '../../jobs/job-queue.js';
import { describeError } from '../../logging/describe-error.js';
import { MailService } from '../../mail/mail.service.js';
import { Metrics } from '../../metrics/metrics.js';
import type { Folder } from '../folder.schemas.js';
import { FoldersRepository } from '../folders.repository.js';
import { PeopleRepository } from '../people.repository.js';
import { IntegrityService, type FolderCheck } from './integrity.service.js';

const CHECKPOINT_SCHEDULE = '* * * * *';
const DAILY_CHECK_SCHEDULE = '40 2 * * *';
const MAX_LISTED_FAILURE_COUNT = 20;

interface Failure {
  name: string;
  /** Null when the check could not run. */
  failedEntryNumber: number | null;
}

function getFailures({ folder, result: { failedEntryNumber } }: FolderCheck): Failure[] {
  return failedEntryNumber === null ? [] : [{ name: folder.name, failedEntryNumber }];
}

function formatFailures(failures: Failure[]): string {
  const listed = failures
    .slice(0, MAX_LISTED_FAILURE_COUNT)
    .map(({ name, failedEntryNumber }) => `${name} (#${failedEntryNumber ?? '?'})`);
  const omittedCount = failures.length - listed.length;
  return (omittedCount > 0 ? [...listed, `+${omittedCount}`] : listed).join('; ');
}

@Injectable()
export class IntegrityJobs implements OnModuleInit {
  private readonly logger = new Logger(IntegrityJobs.name);

  constructor(
    private readonly database: Database,
    private readonly foldersRepository: FoldersRepository,
    private readonly integrity: IntegrityService,
    private readonly jobQueue: JobQueue,
    private readonly mail: MailService,
    private readonly metrics: Metrics,
    private readonly peopleRepository: PeopleRepository,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask('sign_archive_checkpoints', CHECKPOINT_SCHEDULE, () => this.signCheckpoints());
    this.jobQueue.scheduleTask('check_archive', DAILY_CHECK_SCHEDULE, () => this.checkArchive());
  }

  async signCheckpoints(): Promise<void> {
    const failures: Failure[] = [];
    for (const folder of await this.foldersRepository.findChangedFolders()) {
      failures.push(...(await this.runIsolatedCheck(folder.name, () => this.signFolder(folder))));
    }
    await this.reportFailures(failures);
  }

  async checkArchive(): Promise<void> {
    const failures: Failure[] = await this.integrity.findMissingFolders();
    for (const folderId of await this.foldersRepository.findFolderIds()) {
      const checkFolder = async (): Promise<Failure[]> =>
        getFailures(await this.integrity.checkFolder(folderId, { includesFiles: true }));
      failures.push(...(await this.runIsolatedCheck(folderId, checkFolder)));
    }
    await this.reportFailures(failures);
  }

  /** Returns only a new failure, so that a failed folder does not cause a mail every minute. */
  private async signFolder(
    folder: Pick<Folder, 'id' | 'name' | 'entryCount' | 'lastCheck'>,
  ): Promise<Failure[]> {
    const isSigned = await this.integrity
      .signNewEntries(folder)
      .finally(() => this.foldersRepository.updateProcessedEntryCount(folder.id, folder.entryCount));
    const isNewFailure = !isSigned && folder.lastCheck?.isValid !== false;
    return isNewFailure ? getFailures(await this.integrity.checkFolder(folder.id)) : [];
  }

  /** Reports a folder that cannot be checked, so that it neither passes nor stops the check of the others. */
  private async runIsolatedCheck(name: string, checkFolder: () => Promise<Failure[]>): Promise<Failure[]> {
    try {
      return await checkFolder();
    } catch (error) {
      if (isDatabaseUnavailable(error)) {
        throw error;
      }
      this.logger.warn(`an archive folder could not be checked: ${describeError(error)}`);
      return [{ name, failedEntryNumber: null }];
    }
  }

  private async reportFailures(failures: Failure[]): Promise<void> {
    if (failures.length === 0) {
      return;
    }
    this.metrics.integrityFailures.inc(failures.length);
    this.logger.warn(`${failures.length} archive folders failed the integrity check`);
    const template = { type: 'archiveCheckFailed', failures: formatFailures(failures) } as const;
    for (const recipient of await this.peopleRepository.findAdminsAndAuditors()) {
      await this.mail.queueMail(this.database, recipient, template);
    }
  }
}
