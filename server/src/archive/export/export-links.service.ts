import { Injectable } from '@nestjs/common';
import type { AttachmentLink } from '../../attachments/attachments.schemas.js';
import { Clock, MINUTE_MS } from '../../common/clock.js';
import { Config } from '../../config/config.js';
import { SessionsService } from '../../devices/sessions.service.js';
import { ApiError } from '../../errors/api-error.js';
import { decryptBytes, encryptBytes } from '../../keys/encryption.js';
import { KeyStore } from '../../keys/key-store.js';
import { canReadArchive } from '../archive-roles.js';
import type { ExportRequest } from './export.schemas.js';

/** The app opens a link at once, and a browser keeps it in its download history. */
const LINK_LIFETIME_MS = MINUTE_MS;
const KEY_PURPOSE = 'archive-link';

interface LinkClaims {
  deviceId: string;
  expiresAt: string;
  request: ExportRequest;
}

/** Links for downloaders that send no access token. They are encrypted, since a filter can hold search text. */
@Injectable()
export class ExportLinksService {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly keyStore: KeyStore,
    private readonly sessions: SessionsService,
  ) {}

  createLink(deviceId: string, request: ExportRequest): AttachmentLink {
    const expiresAt = this.clock.getOffsetTime(LINK_LIFETIME_MS).toISOString();
    const claims: LinkClaims = { deviceId, expiresAt, request };
    const token = encryptBytes(
      this.keyStore.getKey(KEY_PURPOSE),
      Buffer.from(JSON.stringify(claims)),
      KEY_PURPOSE,
    );
    return {
      url: `${this.config.publicUrl}/archive/download?token=${token.toString('base64url')}`,
      expiresAt,
    };
  }

  /** Throws `link_invalid` unless the link's device is still signed in and can still read the archive. */
  async authorizeLink(token: string): Promise<{ userId: string; request: ExportRequest }> {
    const { deviceId, expiresAt, request } = this.decryptClaims(token);
    if (this.clock.now() > new Date(expiresAt)) {
      throw new ApiError('link_invalid', `token expired at ${expiresAt}`);
    }
    const caller = await this.sessions.findDeviceCaller(deviceId);
    if (!caller || !canReadArchive(caller)) {
      throw new ApiError('link_invalid', `device ${deviceId} has lost access to the archive`);
    }
    return { userId: caller.userId, request };
  }

  private decryptClaims(token: string): LinkClaims {
    try {
      const json = decryptBytes(
        this.keyStore.getKey(KEY_PURPOSE),
        Buffer.from(token, 'base64url'),
        KEY_PURPOSE,
      );
      return JSON.parse(json.toString()) as LinkClaims;
    } catch {
      throw new ApiError('link_invalid', 'token was not issued by this server');
    }
  }
}
