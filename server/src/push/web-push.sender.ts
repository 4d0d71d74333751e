import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { createECDH, createHmac } from 'node:crypto';
import { encrypt, generateRequestDetails, type PushSubscription } from 'web-push';
import { z } from 'zod';
import { SECOND_MS } from '../common/clock.js';
import { isLoopbackHost } from '../common/network.js';
import { Config } from '../config/config.js';
import { KeyStore } from '../keys/key-store.js';
import {
  createEndpointError,
  postToPushService,
  type PushOutcome,
  type PushRequest,
  type PushSender,
} from './push-sender.js';

const ENDPOINT_GONE_STATUSES: number[] = [HttpStatus.NOT_FOUND, HttpStatus.GONE];
const REJECTED_STATUSES: number[] = [
  HttpStatus.BAD_REQUEST,
  HttpStatus.UNAUTHORIZED,
  HttpStatus.FORBIDDEN,
  HttpStatus.PAYLOAD_TOO_LARGE,
];
/** Short, because a request occupies one of the few job workers. */
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_TOPIC_LENGTH = 32;

const subscriptionSchema = z.object({
  endpoint: z.url({ protocol: /^https?$/ }),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});

function parseSubscription(pushEndpoint: string): PushSubscription {
  return subscriptionSchema.parse(JSON.parse(pushEndpoint));
}

/** The push service reads the Topic header, so `tag` is hashed with a secret of the subscription. */
function createTopicHeader({ keys }: PushSubscription, tag: string): string {
  return createHmac('sha256', keys.auth).update(tag).digest('base64url').slice(0, MAX_TOPIC_LENGTH);
}

/** An entry of `allowedHosts` is a host with an optional port; a leading `*.` matches its subdomains. */
export function isAllowedPushUrl(url: string, allowedHosts: string[]): boolean {
  const { protocol, host, hostname } = new URL(url);
  return (
    (protocol === 'https:' || isLoopbackHost(hostname)) &&
    allowedHosts.some((entry) => (entry.startsWith('*.') ? host.endsWith(entry.slice(1)) : host === entry))
  );
}

/** Sends to browsers' push services (RFC 8030), encrypted for the browser and signed with the VAPID key. */
@Injectable()
export class WebPushSender implements PushSender {
  private readonly logger = new Logger(WebPushSender.name);

  constructor(
    private readonly config: Config,
    private readonly keyStore: KeyStore,
  ) {}

  get isEnabled(): boolean {
    return this.config.webPushHosts.length > 0;
  }

  getPublicKey(): string {
    const keyPair = createECDH('prime256v1');
    keyPair.setPrivateKey(this.keyStore.getKey('web-push'));
    return keyPair.getPublicKey('base64url');
  }

  assertValidEndpoint(pushEndpoint: string): void {
    let subscription: PushSubscription;
    try {
      subscription = parseSubscription(pushEndpoint);
      // Only an encryption shows whether p256dh is a point on the curve.
      encrypt(subscription.keys.p256dh, subscription.keys.auth, '', 'aes128gcm');
    } catch {
      throw createEndpointError('must be the JSON of a push subscription with valid keys');
    }
    if (!isAllowedPushUrl(subscription.endpoint, this.config.webPushHosts)) {
      throw createEndpointError(`origin ${new URL(subscription.endpoint).origin} is not in WEB_PUSH_HOSTS`);
    }
  }

  sendBatch(requests: PushRequest[]): Promise<PushOutcome[]> {
    return Promise.all(
      requests.map((request) =>
        this.sendRequest(request).catch((error: unknown): PushOutcome => {
          this.logger.warn(error);
          return { status: 'failed' };
        }),
      ),
    );
  }

  private async sendRequest({ pushEndpoint, message, timeToLiveSeconds }: PushRequest): Promise<PushOutcome> {
    const subscription = parseSubscription(pushEndpoint);
    // The operator may have removed the host since the registration.
    if (!isAllowedPushUrl(subscription.endpoint, this.config.webPushHosts)) {
      return { status: 'endpointGone' };
    }
    const { headers, body } = generateRequestDetails(subscription, JSON.stringify(message), {
      TTL: timeToLiveSeconds,
      urgency: 'high',
      topic: createTopicHeader(subscription, message.tag),
      vapidDetails: {
        subject: `https://${new URL(this.config.publicUrl).host}`,
        publicKey: this.getPublicKey(),
        privateKey: this.keyStore.getKey('web-push').toString('base64url'),
      },
    });
    const response = await postToPushService(
      subscription.endpoint,
      { headers, body: new Uint8Array(body) },
      REQUEST_TIMEOUT_MS,
    );
    await response.body?.cancel();
    return this.classifyResponse(response);
  }

  private classifyResponse({ ok, status, url, headers }: Response): PushOutcome {
    if (ok) {
      return { status: 'sent' };
    }
    if (ENDPOINT_GONE_STATUSES.includes(status)) {
      return { status: 'endpointGone' };
    }
    this.logger.warn(`push service ${new URL(url).host} replied with status ${status}`);
    return REJECTED_STATUSES.includes(status)
      ? { status: 'rejected' }
      : { status: 'failed', retryAfterMs: (Number(headers.get('Retry-After')) || 0) * SECOND_MS };
  }
}
