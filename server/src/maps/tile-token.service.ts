import { Injectable } from '@nestjs/common';
import { timingSafeEqual } from 'node:crypto';
import { Clock, HOUR_MS } from '../common/clock.js';
import { KeyStore } from '../keys/key-store.js';

/**
 * Map views cannot send headers, so a tile URL carries a token that grants nothing but tiles. Everyone gets
 * the same token within an hour, so that no URL shows which member viewed a location.
 */
@Injectable()
export class TileTokenService {
  constructor(
    private readonly clock: Clock,
    private readonly keyStore: KeyStore,
  ) {}

  createToken(): string {
    return this.signHour(this.getHourIndex()).toString('base64url');
  }

  /** Accepts the tokens of the current and the previous hour. */
  isValidToken(token: string): boolean {
    const signature = Buffer.from(token, 'base64url');
    const hourIndex = this.getHourIndex();
    return [this.signHour(hourIndex), this.signHour(hourIndex - 1)].some(
      (expected) => signature.length === expected.length && timingSafeEqual(signature, expected),
    );
  }

  private getHourIndex(): number {
    return Math.floor(this.clock.now().getTime() / HOUR_MS);
  }

  private signHour(hourIndex: number): Buffer {
    return this.keyStore.computeHmac('map-tile', String(hourIndex));
  }
}
