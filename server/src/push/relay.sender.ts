import { Injectable, Logger } from '@nestjs/common';
import { posix } from 'node:path';
import { z } from 'zod';
import { Clock, SECOND_MS } from '../common/clock.js';
import { Config } from '../config/config.js';
import { getPushCategory } from './push-category.js';
import {
  createEndpointError,
  postToPushService,
  type PushOutcome,
  type PushRequest,
  type PushSender,
} from './push-sender.js';

const GORUSH_PLATFORM_IOS = 1;
const GORUSH_PLATFORM_ANDROID = 2;
const BASE_TIMEOUT_MS = 5 * SECOND_MS;
/**
 * gorush replies after it has sent every notification, by default one per CPU at a time. It continues after
 * a client's timeout, so a retry would notify each device again.
 */
const TIMEOUT_PER_NOTIFICATION_MS = 250;
const DEVICE_TOKEN_PATTERN = /^[\w:-]+$/;
/** gorush passes on APNs's reason and FCM's error message as text. */
const ENDPOINT_GONE_PATTERN =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i;

/** gorush lists only failures, and those of APNs and FCM only with `core.sync: true`. */
const relayResponseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })).default([]),
});

/** Appends `path` to `relayUrl`, which has a path of its own when a proxy serves the relay under one. */
export function getRelayEndpointUrl(relayUrl: string, path: string): URL {
  const url = new URL(relayUrl);
  url.pathname = posix.join(url.pathname, path);
  return url;
}

/**
 * A data-only message, which expo-notifications displays itself with the buttons of `categoryId`. With a
 * top-level `title` or `message`, Android would display it without them.
 */
function getAndroidFields({ message, timeToLiveSeconds }: PushRequest): object {
  return {
    platform: GORUSH_PLATFORM_ANDROID,
    android: { ttl: `${timeToLiveSeconds}s`, priority: 'high' },
    data: {
      title: message.title,
      message: message.body,
      tag: message.tag,
      channelId: message.channel,
      categoryId: getPushCategory(message.notification),
      body: JSON.stringify(message.notification),
    },
  };
}

/** Sends to phones through the organisation's gorush server, which holds the APNs and FCM credentials. */
@Injectable()
export class RelaySender implements PushSender {
  private readonly logger = new Logger(RelaySender.name);

  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  get isEnabled(): boolean {
    return this.config.pushRelayUrl !== null;
  }

  assertValidEndpoint(pushEndpoint: string): void {
    if (!this.isEnabled) {
      throw createEndpointError('cannot be registered while PUSH_RELAY_URL is unset');
    }
    if (!DEVICE_TOKEN_PATTERN.test(pushEndpoint)) {
      throw createEndpointError('must be an APNs or FCM token');
    }
  }

  async sendBatch(requests: PushRequest[]): Promise<PushOutcome[]> {
    try {
      const { counts: acceptedCount, logs } = await this.postNotifications(requests);
      if (acceptedCount < requests.length) {
        this.logger.warn(
          `push relay skipped ${requests.length - acceptedCount} of ${requests.length} notifications: check its ios.enabled and android.enabled`,
        );
      }
      return requests.map((_request, index) => {
        const failure = logs.find((entry) => entry.notif_id === String(index));
        return { status: failure ? this.classifyFailure(failure.error) : 'sent' };
      });
    } catch (error) {
      this.logger.warn(error);
      return requests.map(() => ({ status: 'failed' }));
    }
  }

  private async postNotifications(requests: PushRequest[]): Promise<z.infer<typeof relayResponseSchema>> {
    // gorush masks the tokens in its reply, so each token gets a notification and an id of its own.
    const notifications = requests.map((request, index) => ({
      notif_id: String(index),
      tokens: [request.pushEndpoint],
      ...(request.platform === 'ios' ? this.getIosFields(request) : getAndroidFields(request)),
    }));
    const response = await postToPushService(
      getRelayEndpointUrl(this.config.pushRelayUrl ?? '', 'api/push'),
      { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify({ notifications }) },
      BASE_TIMEOUT_MS + notifications.length * TIMEOUT_PER_NOTIFICATION_MS,
    );
    if (!response.ok) {
      throw new Error(`push relay replied with status ${response.status}`);
    }
    return relayResponseSchema.parse(await response.json());
  }

  private getIosFields({ message, timeToLiveSeconds }: PushRequest): object {
    return {
      platform: GORUSH_PLATFORM_IOS,
      topic: this.config.appIdentifier,
      priority: 'high',
      push_type: 'alert',
      expiration: Math.floor(this.clock.now().getTime() / SECOND_MS) + timeToLiveSeconds,
      collapse_id: message.tag,
      title: message.title,
      message: message.body,
      category: getPushCategory(message.notification),
      sound: message.channel === 'silent' ? undefined : 'default',
      // expo-notifications reads a remote notification's data from the key `body`.
      data: { body: message.notification },
    };
  }

  private classifyFailure(reason: string): PushOutcome['status'] {
    if (ENDPOINT_GONE_PATTERN.test(reason)) {
      return 'endpointGone';
    }
    this.logger.warn(`push relay did not deliver a notification: ${reason}`);
    return 'failed';
  }
}
