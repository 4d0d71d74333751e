import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/common/clock.js';
import { TRANSLATIONS } from '../../src/mail/locales/index.js';
import type { MailTemplate } from '../../src/mail/mail-template.js';
import { renderMail } from '../../src/mail/render-mail.js';
import { getSmtpTransportUrl, SmtpMailer } from '../../src/mail/smtp-mailer.js';
import { startSmtpServer } from '../support/smtp-server.js';

const ORGANISATION = { name: 'Meyer & Co', serverUrl: 'https://chat.bank.example' };
const RECIPIENT = { email: 'ada@bank.example', displayName: 'Ada', language: 'en' };
const LINK = 'https://chat.bank.example/app/set-password#token=abc';
const CODE_TEMPLATE: MailTemplate = { type: 'oneTimeCode', code: '012345', validityMs: 5 * MINUTE_MS };

describe('renderMail', () => {
  describe.each(Object.keys(TRANSLATIONS))('in %s', (language) => {
    it.each<[MailTemplate, string]>([
      [CODE_TEMPLATE, '012345'],
      [{ type: 'invitation', url: LINK, validityMs: 7 * DAY_MS }, LINK],
      [{ type: 'passwordReset', url: LINK, validityMs: DAY_MS }, LINK],
      [{ type: 'emailChanged', newEmail: 'new@bank.example' }, 'new@bank.example'],
    ])('fills in both parts of $type', (template, expectedValue) => {
      const mail = renderMail(template, { ...RECIPIENT, language }, ORGANISATION);

      for (const part of [mail.text, mail.html]) {
        expect(part).toContain(expectedValue);
        expect(part).not.toMatch(/\{\{|undefined/);
      }
    });
  });

  it.each([
    ['de', 'Er ist 5 Minuten gültig.'],
    ['de-CH', 'Er ist 5 Minuten gültig.'],
    ['tlh', 'It is valid for 5 minutes.'],
  ])('writes to a recipient with the language %s: %j', (language, expectedText) => {
    expect(renderMail(CODE_TEMPLATE, { ...RECIPIENT, language }, ORGANISATION).text).toContain(expectedText);
  });

  it.each([
    ['zh', 'zh-CN'],
    ['zh-Hant-HK', 'zh-TW'],
    ['zh-MO', 'zh-TW'],
    ['pt-PT', 'pt'],
    ['nn-NO', 'nb'],
  ])('uses for the language %s the translation %s', (language, expectedLanguage) => {
    const { html } = renderMail(CODE_TEMPLATE, { ...RECIPIENT, language }, ORGANISATION);

    expect(html).toContain(`<html lang="${expectedLanguage}"`);
  });

  it('has every language of the app', () => {
    const appLanguages = readdirSync(new URL('../../../src/infrastructure/i18n/locales', import.meta.url));

    expect(Object.keys(TRANSLATIONS).toSorted()).toEqual(appLanguages.toSorted());
  });

  it('writes Arabic from right to left, and its code from left to right', () => {
    const { html } = renderMail(CODE_TEMPLATE, { ...RECIPIENT, language: 'ar-EG' }, ORGANISATION);

    expect(html).toMatch(/<table [^>]*dir="rtl".*<p dir="ltr"[^>]*>012345</s);
  });

  it('isolates the names in a right-to-left mail, but not the addresses', () => {
    const template: MailTemplate = { type: 'invitation', url: LINK, validityMs: DAY_MS };

    const { text } = renderMail(template, { ...RECIPIENT, language: 'he' }, ORGANISATION);

    expect(new Set(text.match(/(?<=\u2068).*?(?=\u2069)/g))).toEqual(new Set(['Ada', 'Meyer & Co']));
  });

  it('keeps markup and placeholders in a name as text', () => {
    const displayName = '<b>{{code}} $t(footer)</b>';

    const mail = renderMail(CODE_TEMPLATE, { ...RECIPIENT, displayName }, ORGANISATION);

    expect(mail.text).toContain(displayName);
    expect(mail.html).toContain('&lt;b&gt;{{code}} $t(footer)&lt;/b&gt;');
  });
});

describe('SmtpMailer', () => {
  it('delivers the text and HTML parts', async () => {
    const smtpServer = await startSmtpServer();
    const mail = renderMail(CODE_TEMPLATE, { ...RECIPIENT, language: 'de' }, ORGANISATION);

    await new SmtpMailer({ smtpUrl: smtpServer.url, mailFrom: 'Sotto <sotto@bank.example>' }).sendMail(mail);

    expect(await smtpServer.waitForMail()).toMatchObject({
      from: { value: [{ address: 'sotto@bank.example' }] },
      to: { text: RECIPIENT.email },
      subject: 'Ihr Anmeldecode für Meyer & Co',
      text: mail.text,
      html: mail.html,
    });
  });

  it('requires TLS for another host, whatever the URL says', () => {
    expect(getSmtpTransportUrl('smtp://mail.bank.example:587?ignoreTLS=true&requireTLS=false')).toBe(
      'smtp://mail.bank.example:587?requireTLS=true',
    );
  });
});
