import { Injectable, Logger } from '@nestjs/common';
import { once } from 'node:events';
import { SECOND_MS } from '../common/clock.js';
import { ConferenceRoomsService } from '../conferences/conference-rooms.service.js';
import { Config } from '../config/config.js';
import { JanusConfigurationError, JanusError } from '../janus/janus-error.js';
import { Mailer } from '../mail/mailer.js';
import { getRelayEndpointUrl } from '../push/relay.sender.js';
import type { EndpointState, EndpointStatus, ServiceStatusList } from './service-status.schemas.js';
import { probeTurnServer } from './turn-probe.js';

const PROBE_TIMEOUT_MS = 4 * SECOND_MS;

/** Rejects unless the endpoint works. */
type Probe = (signal: AbortSignal) => Promise<unknown>;

function getFailureState(error: unknown): EndpointState {
  const isJanusRefusal =
    error instanceof JanusConfigurationError || (error instanceof JanusError && error.code !== null);
  const isSmtpRefusal = error instanceof Error && 'responseCode' in error;
  return isJanusRefusal || isSmtpRefusal ? 'rejected' : 'unreachable';
}

async function probePushRelay(relayUrl: string, signal: AbortSignal): Promise<void> {
  const response = await fetch(getRelayEndpointUrl(relayUrl, 'healthz'), { redirect: 'error', signal });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`GET /healthz replied with status ${response.status}`);
  }
}

/** Checks, from this node, each service that the operator has configured. It sends no mail or notification. */
@Injectable()
export class ServiceStatusService {
  private readonly logger = new Logger(ServiceStatusService.name);

  constructor(
    private readonly config: Config,
    private readonly mailer: Mailer,
    private readonly conferenceRooms: ConferenceRoomsService,
  ) {}

  async checkServices(): Promise<ServiceStatusList> {
    const { smtpUrl, pushRelayUrl, webPushHosts, janus, turn } = this.config;
    const [mail, phonePush, webPush, conferencing, turnServers] = await Promise.all([
      this.checkEndpoint(new URL(smtpUrl).host, () => this.mailer.verifyConnection()),
      pushRelayUrl &&
        this.checkEndpoint(new URL(pushRelayUrl).host, (signal) => probePushRelay(pushRelayUrl, signal)),
      Promise.all(webPushHosts.map((host) => this.checkWebPushHost(host))),
      janus && this.checkEndpoint(new URL(janus.url).host, () => this.conferenceRooms.verifyJanus()),
      Promise.all(
        (turn?.urls ?? []).map((uri) => this.checkEndpoint(uri, (signal) => probeTurnServer(uri, signal))),
      ),
    ]);
    return {
      items: [
        { service: 'mail', endpoints: [mail] },
        { service: 'phone_push', endpoints: phonePush ? [phonePush] : [] },
        { service: 'web_push', endpoints: webPush },
        { service: 'conferencing', endpoints: conferencing ? [conferencing] : [] },
        { service: 'turn', endpoints: turnServers },
      ],
      nextCursor: null,
    };
  }

  /** A push service has no health route, so any HTTP reply counts. */
  private async checkWebPushHost(host: string): Promise<EndpointStatus> {
    if (host.startsWith('*.')) {
      return { address: host, state: 'unchecked' };
    }
    return this.checkEndpoint(host, (signal) =>
      fetch(`https://${host}/`, { method: 'HEAD', redirect: 'manual', signal }),
    );
  }

  private async checkEndpoint(address: string, probe: Probe): Promise<EndpointStatus> {
    const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
    try {
      await Promise.race([probe(signal), once(signal, 'abort')]);
      signal.throwIfAborted();
      return { address, state: 'reachable' };
    } catch (error) {
      this.logger.warn(`the check of ${address} failed`, error);
      return { address, state: getFailureState(error) };
    }
  }
}
