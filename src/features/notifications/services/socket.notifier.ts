import { difference } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import { findCallingPhone, findParticipant } from '@/domains/calling/call.rules';
import type { RunningCallsService, RunningCallsState } from '@/domains/calling/running-calls.service';
import type { UserService } from '@/domains/directory/user.service';
import { getMessageSummary } from '@/domains/messaging/hooks/use-message-summary.hook';
import type { MessagingClient } from '@/domains/messaging/messaging.client';
import type { MessagingState } from '@/domains/messaging/messaging.store';
import type { Session } from '@/domains/session/session.types';
import type { Call, Message, PushTopic } from '@/infrastructure/api/api.generated';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { createPushMessage, type NotificationContent } from '../rules/notification-content.rules';
import { classifyMessage, getEnabledTopics } from '../rules/notification-preferences.rules';
import type { NotificationSettingsService } from './notification-settings.service';

interface NotifierDependencies
  extends Pick<Session, 'api' | 'realtime'>, Pick<AppDependencies, 'appActivity' | 'device' | 'pushGateway'> {
  userId: string;
  messaging: MessagingClient;
  runningCalls: RunningCallsService;
  users: UserService;
  settings: NotificationSettingsService;
  t: TFunction;
}

/** Raises notifications from the socket's events, and removes them once they are obsolete. */
export class SocketNotifier {
  /** Orders a dismissal after a notification that is still loading its names. */
  private readonly queue = new SerialQueue();
  /** By conversation id. */
  private readonly displayedMessageIds = new Map<string, string>();
  /** The calls whose notification has become that of a missed call. */
  private readonly missedCallIds = new Set<string>();
  private isStopped = false;

  constructor(private readonly dependencies: NotifierDependencies) {}

  start(): Unsubscribe {
    const { realtime, messaging, runningCalls } = this.dependencies;
    const subscriptions = [
      realtime.subscribe('message:new', (message) => this.enqueueTask(() => this.notifyMessage(message))),
      realtime.subscribe('message:deleted', (message) =>
        this.enqueueTask(() => this.dismissDeletedMessage(message)),
      ),
      messaging.store.subscribe((state, previous) => this.dismissReadConversations(state, previous)),
      runningCalls.state.subscribe((state, previous) => this.handleRingingChange(state, previous)),
      realtime.subscribe('call:ring-ended', ({ outcome, call, callerId }) => {
        if (outcome !== 'missed') return;
        this.missedCallIds.add(call.id);
        this.enqueueTask(() => this.notifyCall('missedCall', call, callerId));
      }),
      realtime.subscribe('meeting:reminder', ({ meetingId }) =>
        this.enqueueTask(() => this.notifyMeeting(meetingId)),
      ),
    ];
    return () => {
      this.isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  private async notifyMessage(message: Message): Promise<void> {
    const { messaging, userId, t } = this.dependencies;
    const { conversationId, senderId, sequence } = message;
    const topics = this.getTopics();
    const isOnScreen =
      this.isAppInUse() && messaging.store.getState().openConversationIds.includes(conversationId);
    if (topics.length === 0 || isOnScreen || senderId === userId || message.kind === 'system') return;

    const conversation = await messaging.conversations.loadConversation(conversationId);
    const kind = classifyMessage(message, conversation, topics);
    if (kind === null) return;
    const name = await this.loadUserName(senderId);
    const text = getMessageSummary(t, message);
    this.displayedMessageIds.set(conversationId, message.id);
    await this.showContent({
      notification: { kind, conversationId, sequence },
      title: conversation.title ?? name,
      body: conversation.type === 'direct' ? text : t(`notifications.inGroup.${kind}`, { name, text }),
    });
  }

  private async dismissDeletedMessage({ id, conversationId }: Message): Promise<void> {
    if (this.displayedMessageIds.get(conversationId) !== id) return;
    await this.dependencies.pushGateway.dismissNotification(conversationId);
  }

  private handleRingingChange(
    { calls, ringingCallIds }: RunningCallsState,
    previous: RunningCallsState,
  ): void {
    for (const callId of difference(previous.ringingCallIds, ringingCallIds)) {
      if (!this.missedCallIds.has(callId)) this.scheduleDismissal(callId);
    }
    for (const callId of difference(ringingCallIds, previous.ringingCallIds)) {
      this.missedCallIds.delete(callId);
      const call = calls.get(callId);
      const callerId = call && findParticipant(call, this.dependencies.userId)?.inviterId;
      // An app in use shows the incoming call itself.
      if (call && callerId !== undefined && !this.isAppInUse())
        this.enqueueTask(() => this.notifyCall('incomingCall', call, callerId));
    }
  }

  private async notifyCall(
    kind: 'incomingCall' | 'missedCall',
    call: Call,
    callerId: string | null,
  ): Promise<void> {
    if (!this.getTopics().includes('calls')) return;
    const { t } = this.dependencies;
    const name =
      callerId === null
        ? (findCallingPhone(call)?.phoneNumber ?? t('telephony.unknownNumber'))
        : await this.loadUserName(callerId);
    await this.showContent({
      notification: { kind, callId: call.id, callerId },
      title: call.title === null ? name : joinDetails([name, call.title]),
      body: t(`notifications.${kind}.${call.kind === 'video' ? 'video' : 'voice'}`),
    });
  }

  private async notifyMeeting(meetingId: string): Promise<void> {
    if (!this.getTopics().includes('meetings')) return;
    const { api, t } = this.dependencies;
    const { title } = await api.get('/meetings/{id}', { path: { id: meetingId } });
    await this.showContent({
      notification: { kind: 'meetingReminder', meetingId },
      title,
      body: t('notifications.generic.meetingReminder'),
    });
  }

  /** The store also reflects reads on other devices, live or at the next sync. */
  private dismissReadConversations({ conversations }: MessagingState, previous: MessagingState): void {
    if (conversations === previous.conversations) return;
    for (const { id, membership } of Object.values(previous.conversations)) {
      const lastReadSequence = conversations[id]?.membership.lastReadSequence;
      if (lastReadSequence !== membership.lastReadSequence) this.scheduleDismissal(id);
    }
  }

  private getTopics(): PushTopic[] {
    const { device, settings } = this.dependencies;
    const { permission, preferences, hasRemoteDelivery } = settings.state.getState();
    const topics = permission === 'granted' ? getEnabledTopics(preferences) : [];
    if (!hasRemoteDelivery || device.platform === 'web') return topics;
    // The relay delivers every call, and everything else to a phone that is not in use. Unlike a service
    // worker, a phone would alert for both copies.
    return this.isAppInUse() ? topics.filter((topic) => topic !== 'calls') : [];
  }

  private isAppInUse(): boolean {
    return this.dependencies.appActivity.state.getState() === 'active';
  }

  private async loadUserName(id: string): Promise<string> {
    const { users, t } = this.dependencies;
    if (!users.state.getState().users.has(id)) await users.fetchUsers({ ids: id }).catch(logBackgroundError);
    return users.state.getState().users.get(id)?.displayName ?? t('common.appName');
  }

  private async showContent(content: NotificationContent): Promise<void> {
    // The session can end while a task loads a name.
    if (this.isStopped) return;
    const { pushGateway, settings, t } = this.dependencies;
    await pushGateway.showNotification(createPushMessage(t, content, settings.state.getState().preferences));
  }

  private scheduleDismissal(tag: string): void {
    this.enqueueTask(() => this.dependencies.pushGateway.dismissNotification(tag));
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.queue.enqueue(task).catch(logBackgroundError);
  }
}
