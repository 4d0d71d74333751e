import { throttle } from 'es-toolkit/function';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';

const REPORT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

export class TypingService {
  /** By conversation id, then by user id. */
  private readonly expiryTimers = new Map<string, Map<string, ReturnType<typeof setTimeout>>>();

  /** May be called on every keystroke. */
  readonly reportTyping = throttle(
    (conversationId: string) =>
      void this.dependencies.realtime.emit('typing:set', { conversationId }).catch(logBackgroundError),
    REPORT_INTERVAL_MS,
    { edges: ['leading'] },
  );

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
  ) {}

  start(): Unsubscribe[] {
    const { realtime } = this.dependencies;
    return [
      realtime.subscribe('typing:changed', ({ conversationId, userId }) =>
        this.addTypingUser(conversationId, userId),
      ),
      realtime.subscribe('message:new', ({ conversationId, senderId }) =>
        this.removeTypingUser(conversationId, senderId),
      ),
      this.reportTyping.cancel,
      () => this.expiryTimers.forEach((timers) => timers.forEach((timer) => clearTimeout(timer))),
    ];
  }

  private addTypingUser(conversationId: string, userId: string): void {
    const timers = this.expiryTimers.get(conversationId) ?? new Map<string, ReturnType<typeof setTimeout>>();
    clearTimeout(timers.get(userId));
    timers.set(
      userId,
      setTimeout(() => this.removeTypingUser(conversationId, userId), TYPING_TIMEOUT_MS),
    );
    this.expiryTimers.set(conversationId, timers);
    this.publishTypingUsers(conversationId, [...timers.keys()]);
  }

  private removeTypingUser(conversationId: string, userId: string): void {
    const timers = this.expiryTimers.get(conversationId);
    if (!timers?.has(userId)) return;
    clearTimeout(timers.get(userId));
    timers.delete(userId);
    this.publishTypingUsers(conversationId, [...timers.keys()]);
  }

  private publishTypingUsers(conversationId: string, userIds: string[]): void {
    this.store.setState(({ typingUserIds }) => ({
      typingUserIds: { ...typingUserIds, [conversationId]: userIds },
    }));
  }
}
