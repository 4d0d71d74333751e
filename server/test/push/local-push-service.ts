import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { PushMessage } from '../../src/push/push.schemas.js';

export const RETRY_AFTER_SECONDS = 120;

interface RelayNotification {
  notif_id: string;
  tokens: [string];
  platform: number;
}

/** A browser's push subscription, which decrypts its messages as RFC 8291 specifies. */
class BrowserSubscription {
  readonly requests: { headers: IncomingHttpHeaders; message: PushMessage }[] = [];
  /** The statuses of the next replies, after which they are 201. */
  readonly statuses: number[] = [];
  private readonly keyPair = createECDH('prime256v1');
  private readonly publicKey = this.keyPair.generateKeys();
  private readonly authSecret = randomBytes(16);

  constructor(private readonly url: string) {}

  get pushEndpoint() {
    const keys = {
      p256dh: this.publicKey.toString('base64url'),
      auth: this.authSecret.toString('base64url'),
    };
    return JSON.stringify({ endpoint: this.url, keys });
  }

  get kinds() {
    return this.requests.map(({ message }) => message.notification.kind);
  }

  decryptMessage(body: Buffer): PushMessage {
    const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
    const info = Buffer.concat([Buffer.from('WebPush: info\0'), this.publicKey, senderKey]);
    const secret = Buffer.from(
      hkdfSync('sha256', this.keyPair.computeSecret(senderKey), this.authSecret, info, 32),
    );
    const deriveBytes = (label: string, length: number) =>
      Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${label}\0`, length));
    const decipher = createDecipheriv('aes-128-gcm', deriveBytes('aes128gcm', 16), deriveBytes('nonce', 12));
    decipher.setAuthTag(record.subarray(-16));
    const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
    return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
  }
}

/** A loopback stand-in for gorush's `POST /api/push` and for a browser's push service. */
export class LocalPushService {
  readonly relayBatches: RelayNotification[][] = [];
  /** The errors that the relay reports for the next notifications to a token. */
  readonly relayErrors = new Map<string, string[]>();
  /** gorush skips the notifications of these platforms without an error. */
  readonly disabledRelayPlatforms = new Set<number>();
  readonly requestedPaths: string[] = [];
  private readonly subscriptions = new Map<string, BrowserSubscription>();
  private readonly httpServer = createServer((request, response) => {
    const path = request.url ?? '/';
    this.requestedPaths.push(path);
    void buffer(request).then((body) => {
      if (path.endsWith('/api/push')) {
        return response.end(
          JSON.stringify(this.receiveRelayBatch(JSON.parse(body.toString()).notifications)),
        );
      }
      const subscription = this.subscriptions.get(path);
      subscription?.requests.push({ headers: request.headers, message: subscription.decryptMessage(body) });
      const status = subscription?.statuses.shift() ?? 201;
      const headers = status === 429 ? { 'Retry-After': RETRY_AFTER_SECONDS } : { Location: '/redirected' };
      return response.writeHead(status, headers).end();
    });
  });

  get host() {
    return `127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async listen() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  close() {
    this.httpServer.close().closeAllConnections();
  }

  createSubscription() {
    const path = `/subscriptions/${randomUUID()}`;
    const subscription = new BrowserSubscription(`http://${this.host}${path}`);
    this.subscriptions.set(path, subscription);
    return subscription;
  }

  getRelayNotifications(token: string) {
    return this.relayBatches.flat().filter(({ tokens }) => tokens.includes(token));
  }

  private receiveRelayBatch(notifications: RelayNotification[]) {
    this.relayBatches.push(notifications);
    const logs = notifications.flatMap(({ notif_id, tokens }) => {
      const error = this.relayErrors.get(tokens[0])?.shift();
      return error
        ? [{ notif_id, type: 'failed-push', platform: 'ios', token: '****', message: '', error }]
        : [];
    });
    const counts = notifications.filter(({ platform }) => !this.disabledRelayPlatforms.has(platform)).length;
    return { success: 'ok', counts, logs };
  }
}
