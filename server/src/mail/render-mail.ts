import { createInstance } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/clock.js';
import type { Organisation } from '../organisation/organisation.schemas.js';
import type { User } from '../users/users.schemas.js';
import { de } from './locales/de.js';
import { en } from './locales/en.js';
import { renderMailHtml, renderMailText, type MailContent } from './mail-layout.js';
import type { Mail } from './mailer.js';

export type MailTemplate =
  | { type: 'oneTimeCode'; code: string; validityMs: number }
  | { type: 'invitation' | 'passwordReset'; url: string; validityMs: number }
  | { type: 'emailChanged'; newEmail: string };

export type Recipient = Pick<User, 'email' | 'displayName' | 'language'>;

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  // renderMailHtml escapes every part; the plain-text part needs none.
  interpolation: { escapeValue: false },
});

function formatDuration(durationMs: number, language: string): string {
  const formatUnit = (unit: string, unitMs: number): string =>
    new Intl.NumberFormat(language, { style: 'unit', unit, unitDisplay: 'long' }).format(durationMs / unitMs);
  if (durationMs > DAY_MS) {
    return formatUnit('day', DAY_MS);
  }
  return durationMs > HOUR_MS ? formatUnit('hour', HOUR_MS) : formatUnit('minute', MINUTE_MS);
}

/** Renders `template` in the recipient's language, or in English when that has no translation. */
export function renderMail(
  template: MailTemplate,
  recipient: Recipient,
  organisation: Pick<Organisation, 'name' | 'serverUrl'>,
): Mail {
  const language = i18n.t('greeting', { lng: recipient.language, returnDetails: true }).usedLng;
  const values = {
    ...template,
    name: recipient.displayName,
    email: recipient.email,
    organisation: organisation.name,
    serverUrl: organisation.serverUrl,
    validity: 'validityMs' in template ? formatDuration(template.validityMs, language) : undefined,
  };
  const translate = (key: string): string => i18n.t(key, { lng: language, replace: values });
  const content: MailContent = {
    language,
    direction: i18n.dir(language),
    subject: translate(`${template.type}.subject`),
    greeting: translate('greeting'),
    introduction: translate(`${template.type}.introduction`),
    code: 'code' in template ? template.code : undefined,
    link:
      'url' in template
        ? {
            url: template.url,
            label: translate(`${template.type}.action`),
            fallback: translate('linkFallback'),
          }
        : undefined,
    note: translate(`${template.type}.note`),
    footer: translate('footer'),
  };
  return {
    to: recipient.email,
    subject: content.subject,
    text: renderMailText(content),
    html: renderMailHtml(content),
  };
}
