import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config/config.js';
import { environmentSchema } from '../../src/config/config.schemas.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://sotto:secret@localhost/sotto',
  PUBLIC_URL: 'http://localhost:3000',
  MASTER_KEY: Buffer.alloc(32, 1).toString('base64'),
  STORAGE_DIRECTORY: 'storage',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'sotto@bank.example',
};
const PUBLIC_URL = 'https://chat.bank.example';

function loadSettings(overrides: NodeJS.ProcessEnv) {
  return loadConfig({ ...REQUIRED_SETTINGS, ...overrides });
}

describe('loadConfig', () => {
  it.each(Object.keys(REQUIRED_SETTINGS))('names the missing setting %s', (name) => {
    expect(() => loadSettings({ [name]: '' })).toThrow(`${name}: is required`);
  });

  it.each([
    [{ MASTER_KEY: 'c2hvcnQ=' }, 'MASTER_KEY: must be 32 bytes'],
    [{ PORT: 'http' }, 'PORT'],
    [{ PUBLIC_URL: 'chat.bank.example' }, 'PUBLIC_URL: must be a URL'],
    [{ PUBLIC_URL: `${PUBLIC_URL}/sotto` }, 'PUBLIC_URL: must not have a path'],
    [{ PUBLIC_URL }, 'requires TLS'],
    [{ PUBLIC_URL: 'http://localhost.bank.example' }, 'requires TLS'],
    [{ TLS_PROXY_ADDRESSES: '10.0.0.1' }, 'must use https'],
    [{ PUBLIC_URL, TLS_PROXY_ADDRESSES: 'true' }, 'must be IP addresses or CIDR ranges'],
    [{ PUBLIC_URL, TLS_PROXY_ADDRESSES: '0.0.0.0/0' }, 'must not cover every address'],
    [{ PUBLIC_URL, TLS_KEY_FILE: 'key.pem' }, 'must be set together'],
    [{ DATABASE_URL: 'postgres://db.bank.example/sotto' }, 'sslmode=verify-full'],
    [{ DATABASE_URL: 'postgres://localhost/sotto?host=db.bank.example' }, 'sslmode=verify-full'],
    [{ REDIS_URL: 'redis://redis.bank.example' }, 'must use rediss://'],
    [{ JANUS_URL: 'ws://janus.bank.example', JANUS_API_SECRET: 'secret' }, 'must use wss://'],
    [{ JANUS_URL: 'ws://127.0.0.1:8188' }, 'must be set together'],
    [{ SIP_URL: 'sip:pbx.bank.example' }, 'must use sips:'],
    [{ SIP_URL: 'sips:pbx.bank.example' }, 'must be set together'],
    [{ SIP_URL: 'sip:127.0.0.1', SIP_USERNAME: 'sotto', SIP_PASSWORD: 'secret' }, 'requires JANUS_URL'],
    [{ METRICS_PORT: '3000' }, 'must differ from PORT'],
    [{ LOG_LEVEL: 'debug' }, 'LOG_LEVEL'],
    [{ WEB_DIRECTORY: import.meta.dirname }, 'has no index.html'],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => loadSettings(overrides)).toThrow(expectedMessage);
  });

  it.each([
    'postgres://db.bank.example/sotto?sslmode=verify-full',
    'postgresql://[::1]:5432/sotto',
    'postgres:///sotto?host=/var/run/postgresql',
  ])('accepts DATABASE_URL %s', (databaseUrl) => {
    expect(loadSettings({ DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
  });

  it('listens on loopback only without TLS', () => {
    expect(loadSettings({}).listenHost).toBe('127.0.0.1');
  });

  it('listens on loopback only behind a proxy on the same host', () => {
    expect(loadSettings({ PUBLIC_URL, TLS_PROXY_ADDRESSES: '127.0.0.1' }).listenHost).toBe('127.0.0.1');
  });

  it.each([
    { TLS_PROXY_ADDRESSES: '10.0.0.0/8, ::1' },
    { TLS_PROXY_ADDRESSES: '127.0.0.1, 10.0.0.1' },
    { TLS_CERTIFICATE_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
  ])('listens on every interface with %j', (overrides) => {
    expect(loadSettings({ PUBLIC_URL, ...overrides }).listenHost).toBeNull();
  });

  it('serves no metrics by default', () => {
    expect(loadSettings({}).metricsAddress).toBeNull();
  });

  it('serves metrics on loopback once METRICS_PORT is set', () => {
    expect(loadSettings({ METRICS_PORT: '9464' }).metricsAddress).toEqual({ host: '127.0.0.1', port: 9464 });
  });

  it('normalises PUBLIC_URL to an origin', () => {
    expect(loadSettings({ PUBLIC_URL: ' HTTP://LocalHost:3000/ ' }).publicUrl).toBe('http://localhost:3000');
  });
});

describe('docs/configuration.md', () => {
  it('has a table row for every setting, and for no other', async () => {
    const page = await readFile(new URL('../../../docs/configuration.md', import.meta.url), 'utf8');

    const documentedNames = page.match(/(?<=^\| `)[A-Z_]+(?=`)/gm);

    expect(documentedNames?.sort()).toEqual(Object.keys(environmentSchema.shape).sort());
  });
});

describe('the Node flags of npm start', () => {
  it.each(['Dockerfile', 'deploy/systemd/sotto.service'])('are in %s', async (path) => {
    const { scripts } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url), 'utf8'));

    const content = await readFile(new URL(`../../../${path}`, import.meta.url), 'utf8');

    expect(content.replaceAll('", "', ' ')).toContain(scripts.start);
  });
});
