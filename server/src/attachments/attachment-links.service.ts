import { Injectable } from '@nestjs/common';
import { timingSafeEqual } from 'node:crypto';
import type { Caller } from '../access/caller.js';
import { Clock, MINUTE_MS } from '../common/clock.js';
import { Config } from '../config/config.js';
import { SessionsService } from '../devices/sessions.service.js';
import { ApiError } from '../errors/api-error.js';
import { KeyStore } from '../keys/key-store.js';
import { AttachmentsRepository, type PendingAttachment } from './attachments.repository.js';
import type { AttachmentLink, AttachmentUpload, FileVariant } from './attachments.schemas.js';

export const FILES_PATH = '/files';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

type AccessPolicy = (caller: Caller, attachmentId: string) => Promise<boolean>;

/** The request that a link allows. */
interface LinkTarget {
  method: 'GET' | 'PUT';
  attachmentId: string;
  variant: FileVariant;
}

export function createAttachmentNotFoundError(attachmentId: string): ApiError {
  return new ApiError('not_found', `attachment ${attachmentId} was not found`);
}

/** Signs and checks links. A link names the policy that granted it, which is evaluated again on every use. */
@Injectable()
export class AttachmentLinksService {
  private readonly policies = new Map<string, AccessPolicy>([
    ['upload', (caller, id) => this.canUpload(caller, id)],
    ['message', async (caller, id) => (await this.canReadMessage(caller, id)) || this.canUpload(caller, id)],
  ]);

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly keyStore: KeyStore,
    private readonly repository: AttachmentsRepository,
    private readonly sessionsService: SessionsService,
  ) {}

  /** Adds a policy that `createReadLink` accepts as `policyName`. Call this in `onModuleInit`. */
  registerReadPolicy(policyName: string, policy: AccessPolicy): void {
    this.policies.set(policyName, policy);
  }

  createUploadLinks({ deviceId }: Caller, { id, kind }: PendingAttachment): AttachmentUpload {
    const createUrl = (variant: FileVariant): string =>
      this.signLink({ method: 'PUT', attachmentId: id, variant }, deviceId, 'upload').url;
    return {
      id,
      uploadUrl: createUrl('content'),
      thumbnailUploadUrl: kind === 'video' ? createUrl('thumbnail') : null,
    };
  }

  async createReadLink(
    caller: Caller,
    attachmentId: string,
    variant: FileVariant,
    policyName = 'message',
  ): Promise<AttachmentLink> {
    if (!(await this.policies.get(policyName)?.(caller, attachmentId))) {
      throw createAttachmentNotFoundError(attachmentId);
    }
    return this.signLink({ method: 'GET', attachmentId, variant }, caller.deviceId, policyName);
  }

  /** Throws `link_invalid` unless `token` was signed for `target` and its device still has access. */
  async authorizeLink(target: LinkTarget, token: string): Promise<void> {
    const [policyName = '', deviceId = '', expiresAtMs] = token.split('.');
    const actual = Buffer.from(token);
    const expected = Buffer.from(this.createToken(target, deviceId, policyName, Number(expiresAtMs)));
    if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
      throw new ApiError('link_invalid', 'token was not signed for this request');
    }
    if (this.clock.now().getTime() > Number(expiresAtMs)) {
      throw new ApiError('link_invalid', `token expired at ${new Date(Number(expiresAtMs)).toISOString()}`);
    }
    const caller = await this.sessionsService.findDeviceCaller(deviceId);
    if (!caller || !(await this.policies.get(policyName)?.(caller, target.attachmentId))) {
      throw new ApiError(
        'link_invalid',
        `device ${deviceId} has lost access to attachment ${target.attachmentId}`,
      );
    }
  }

  private async canUpload({ userId, roles }: Caller, attachmentId: string): Promise<boolean> {
    return roles.includes('member') && (await this.repository.isUnsentUpload(userId, attachmentId));
  }

  private async canReadMessage({ userId, roles }: Caller, attachmentId: string): Promise<boolean> {
    return roles.includes('member') && (await this.repository.hasReadableMessage(userId, attachmentId));
  }

  private signLink(target: LinkTarget, deviceId: string, policyName: string): AttachmentLink {
    const expiresAt = this.clock.getOffsetTime(LINK_LIFETIME_MS);
    const token = this.createToken(target, deviceId, policyName, expiresAt.getTime());
    return {
      url: `${this.config.publicUrl}${FILES_PATH}/${target.attachmentId}/${target.variant}?token=${token}`,
      expiresAt: expiresAt.toISOString(),
    };
  }

  private createToken(target: LinkTarget, deviceId: string, policyName: string, expiresAtMs: number): string {
    const claims = `${policyName}.${deviceId}.${expiresAtMs}`;
    const signedText = `${target.method}.${target.attachmentId}.${target.variant}.${claims}`;
    return `${claims}.${this.keyStore.computeHmac('file-link', signedText).toString('base64url')}`;
  }
}
