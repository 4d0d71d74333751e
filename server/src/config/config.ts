import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { SECOND_MS } from '../common/clock.js';
import { describeMissingValue } from '../common/common.schemas.js';
import { isLoopbackHost, removeIpv6Brackets } from '../common/network.js';
import { OperatorError } from '../errors/operator-error.js';
import { environmentSchema, type Environment } from './config.schemas.js';
import { getSipSettings, type SipSettings } from './sip-settings.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const DEFAULT_MAP_TILES_DIRECTORY = resolve(import.meta.dirname, '../../map-tiles');
const DEFAULT_WEB_DIRECTORY = resolve(import.meta.dirname, '../../../dist');

/** The validated settings; docs/configuration.md describes each. The class is the injection token. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly port: number;
  /** The address to listen on; null means every interface. */
  abstract readonly listenHost: string | null;
  /** An origin, without a trailing slash. */
  abstract readonly publicUrl: string;
  abstract readonly masterKey: Buffer;
  abstract readonly storageDirectory: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  abstract readonly redisUrl: string | null;
  abstract readonly turn: { urls: string[]; secret: string } | null;
  abstract readonly janus: { url: string; apiSecret: string } | null;
  abstract readonly sip: SipSettings | null;
  abstract readonly tls: { certificateFile: string; keyFile: string } | null;
  abstract readonly tlsProxyAddresses: string[];
  /** Browser origins that may call the API, besides `publicUrl`. */
  abstract readonly allowedOrigins: (string | RegExp)[];
  /** Null when there is no web build. */
  abstract readonly webDirectory: string | null;
  abstract readonly pushRelayUrl: string | null;
  /** The iOS app's bundle identifier, which is the topic of its notifications. */
  abstract readonly appIdentifier: string;
  /** Empty while Web Push is off. */
  abstract readonly webPushHosts: string[];
  abstract readonly mapTilesDirectory: string;
  abstract readonly logLevel: Environment['LOG_LEVEL'];
  /** Null while metrics are not served. */
  abstract readonly metricsAddress: { host: string; port: number } | null;
  abstract readonly shutdownDelayMs: number;
  abstract readonly shutdownTimeoutMs: number;
}

function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const entries = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries), {
    error: describeMissingValue,
  });
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
    throw new OperatorError(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}

function getTlsFiles({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Environment): Config['tls'] {
  if (TLS_CERTIFICATE_FILE && TLS_KEY_FILE) {
    return { certificateFile: TLS_CERTIFICATE_FILE, keyFile: TLS_KEY_FILE };
  }
  if (TLS_CERTIFICATE_FILE || TLS_KEY_FILE) {
    throw new OperatorError('TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together.');
  }
  return null;
}

function getTurnSettings({ TURN_URLS, TURN_SECRET }: Environment): Config['turn'] {
  if (TURN_URLS.length > 0 && TURN_SECRET) {
    return { urls: TURN_URLS, secret: TURN_SECRET };
  }
  if (TURN_URLS.length > 0 || TURN_SECRET) {
    throw new OperatorError('TURN_URLS and TURN_SECRET must be set together.');
  }
  return null;
}

function getJanusSettings({ JANUS_URL, JANUS_API_SECRET }: Environment): Config['janus'] {
  if (JANUS_URL && JANUS_API_SECRET) {
    return { url: JANUS_URL, apiSecret: JANUS_API_SECRET };
  }
  if (JANUS_URL || JANUS_API_SECRET) {
    throw new OperatorError('JANUS_URL and JANUS_API_SECRET must be set together.');
  }
  return null;
}

function getMetricsAddress({ METRICS_HOST, METRICS_PORT, PORT }: Environment): Config['metricsAddress'] {
  if (METRICS_PORT === PORT) {
    throw new OperatorError(`METRICS_PORT ${METRICS_PORT} must differ from PORT: metrics are not public.`);
  }
  return METRICS_PORT === undefined ? null : { host: METRICS_HOST, port: METRICS_PORT };
}

function hasTls({ TLS_CERTIFICATE_FILE, TLS_PROXY_ADDRESSES }: Environment): boolean {
  return TLS_CERTIFICATE_FILE !== undefined || TLS_PROXY_ADDRESSES.length > 0;
}

function getPublicUrl(environment: Environment): string {
  const { protocol, hostname, origin } = new URL(environment.PUBLIC_URL);
  if (hasTls(environment) && protocol !== 'https:') {
    throw new OperatorError(`PUBLIC_URL ${origin} must use https when TLS is configured.`);
  }
  if (!hasTls(environment) && !isLoopbackHost(hostname)) {
    throw new OperatorError(
      `PUBLIC_URL ${origin} requires TLS: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TLS_PROXY_ADDRESSES.`,
    );
  }
  return origin;
}

/** An unencrypted port is open to other hosts only if a proxy connects from one. */
function getListenHost(environment: Environment): string | null {
  if (!hasTls(environment)) {
    const { hostname } = new URL(environment.PUBLIC_URL);
    return hostname === 'localhost' ? LOOPBACK_ADDRESS : removeIpv6Brackets(hostname);
  }
  const isBehindLocalProxy =
    environment.TLS_CERTIFICATE_FILE === undefined &&
    environment.TLS_PROXY_ADDRESSES.every((address) => address === LOOPBACK_ADDRESS);
  return isBehindLocalProxy ? LOOPBACK_ADDRESS : null;
}

function findWebDirectory({ WEB_DIRECTORY }: Environment): string | null {
  const directory = resolve(WEB_DIRECTORY ?? DEFAULT_WEB_DIRECTORY);
  if (existsSync(resolve(directory, 'index.html'))) {
    return directory;
  }
  if (WEB_DIRECTORY) {
    throw new OperatorError(`WEB_DIRECTORY ${directory} has no index.html: run "npm run build:web".`);
  }
  return null;
}

/** Validates `variables`. An empty variable counts as unset. */
export function loadConfig(variables: NodeJS.ProcessEnv): Config {
  const environment = parseEnvironment(variables);
  const tls = getTlsFiles(environment);
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    port: environment.PORT,
    listenHost: getListenHost(environment),
    publicUrl: getPublicUrl(environment),
    masterKey: environment.MASTER_KEY,
    storageDirectory: resolve(environment.STORAGE_DIRECTORY),
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    redisUrl: environment.REDIS_URL ?? null,
    turn: getTurnSettings(environment),
    janus: getJanusSettings(environment),
    sip: getSipSettings(environment),
    tls,
    tlsProxyAddresses: environment.TLS_PROXY_ADDRESSES,
    allowedOrigins: environment.ALLOWED_ORIGINS,
    webDirectory: findWebDirectory(environment),
    pushRelayUrl: environment.PUSH_RELAY_URL ?? null,
    appIdentifier: environment.APP_IDENTIFIER,
    webPushHosts: environment.WEB_PUSH_HOSTS,
    mapTilesDirectory: resolve(environment.MAP_TILES_DIRECTORY ?? DEFAULT_MAP_TILES_DIRECTORY),
    logLevel: environment.LOG_LEVEL,
    metricsAddress: getMetricsAddress(environment),
    shutdownDelayMs: environment.SHUTDOWN_DELAY_SECONDS * SECOND_MS,
    shutdownTimeoutMs: environment.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS,
  };
}
