import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { createECDH } from 'node:crypto';
import { encrypt, generateRequestDetails, type PushSubscription } from 'web-push';
import { z } from 'zod';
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

const subscriptionSchema = z.object({
  endpoint: z.url({ protocol: /^https?$/ }),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});

function parseSubscription(pushEndpoint: string): PushSubscription {
  return subscriptionSchema.parse(JSON.parse(pushEndpoint));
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
          return 'failed';
        }),
      ),
    );
  }

  private async sendRequest({ pushEndpoint, message, timeToLiveSeconds }: PushRequest): Promise<PushOutcome> {
    const subscription = parseSubscription(pushEndpoint);
    // The operator may have removed the host since the registration.
    if (!isAllowedPushUrl(subscription.endpoint, this.config.webPushHosts)) {
      return 'endpointGone';
    }
    const { headers, body } = generateRequestDetails(subscription, JSON.stringify(message), {
      TTL: timeToLiveSeconds,
      urgency: 'high',
      topic: message.tag.replaceAll('-', ''),
      vapidDetails: {
        subject: `https://${new URL(this.config.publicUrl).host}`,
        publicKey: this.getPublicKey(),
        privateKey: this.keyStore.getKey('web-push').toString('base64url'),
      },
    });
    const response = await postToPushService(subscription.endpoint, { headers, body: new Uint8Array(body) });
    await response.body?.cancel();
    if (ENDPOINT_GONE_STATUSES.includes(response.status)) {
      return 'endpointGone';
    }
    if (!response.ok) {
      throw new Error(`push service ${new URL(response.url).host} replied with status ${response.status}`);
    }
    return 'sent';
  }
}
