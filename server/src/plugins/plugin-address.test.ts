import { describe, expect, it } from 'vitest';
import { getRootUrl } from './drives/drive-path.js';
import { createImapClient, createSmtpTransport } from './mail/mail-clients.js';
import { normaliseAddress } from './plugin-address.js';

const { signal } = new AbortController();

describe('normaliseAddress', () => {
  it.each([
    [
      'drive_a',
      { url: 'Cloud.Bank.example/remote.php/webdav/' },
      { url: 'https://cloud.bank.example/remote.php/webdav' },
    ],
    ['drive_a', { url: 'http://localhost:8080', region: 'unused' }, { url: 'http://localhost:8080' }],
    [
      'drive_b',
      { url: 'https://s3.bank.example:443/Deals' },
      { url: 'https://s3.bank.example/Deals', region: 'us-east-1' },
    ],
    [
      'mail',
      { url: 'Mail.Bank.example', smtpUrl: 'mail.bank.example:25' },
      { url: 'imaps://mail.bank.example', smtpUrl: 'smtp://mail.bank.example:25' },
    ],
  ] as const)('completes the %s address %o', (provider, address, expected) => {
    expect(normaliseAddress(provider, address)).toEqual(expected);
  });

  it.each(['http://cloud.bank.example', 'http://localhost.bank.example'])('requires TLS for %s', (url) => {
    expect(() => normaliseAddress('drive_a', { url })).toThrow(
      expect.objectContaining({ code: 'plugin_tls_required' }),
    );
  });

  it.each([
    ['drive_a', 'ftp://cloud.bank.example', 'address.url'],
    ['drive_a', 'https://alice:secret@cloud.bank.example', 'address.url'],
    ['drive_a', 'https://cloud.bank.example/?dir=/', 'address.url'],
    ['drive_a', 'not an address', 'address.url'],
    ['drive_b', 'https://s3.bank.example/', 'address.url'],
    ['mail', 'mail.bank.example', 'address.smtpUrl'],
  ] as const)('rejects the %s address %s', (provider, url, field) => {
    expect(() => normaliseAddress(provider, { url })).toThrow(
      expect.objectContaining({ code: 'validation_failed', details: { field } }),
    );
  });

  it('substitutes the username in the path but not in the host', () => {
    const address = normaliseAddress('drive_a', { url: 'https://%7Busername%7D.bank.example/{username}' });

    const rootUrl = getRootUrl({ address, credentials: { username: 'alice', password: 'secret' }, signal });

    expect(rootUrl).toBe('https://{username}.bank.example/alice');
  });
});

describe('the mail clients for a host other than loopback', () => {
  const connection = {
    address: { url: 'imap://mail.bank.example', smtpUrl: 'smtp://mail.bank.example' },
    credentials: null,
    signal,
  };

  it('require STARTTLS for IMAP', () => {
    expect(createImapClient(connection)).toMatchObject({ options: { port: 143, doSTARTTLS: true } });
  });

  it('require STARTTLS for SMTP', () => {
    expect(createSmtpTransport(connection).transporter).toMatchObject({ options: { requireTLS: true } });
  });
});
