import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/clock.js';
import type { Organisation } from '../organisation/organisation.schemas.js';
import type { User } from '../users/users.schemas.js';
import { i18n } from './i18n.js';
import { renderMailHtml, renderMailText, type MailContent } from './mail-layout.js';
import type { MailTemplate, MeetingDetails } from './mail-template.js';
import type { Mail } from './mailer.js';

export type Recipient = Pick<User, 'email' | 'displayName' | 'language'>;

/** Returns the locale that formats as the app does. In Intl, a plain `pt` is Brazilian. */
function getFormatLocale(language: string): Intl.Locale {
  return new Intl.Locale(language === 'pt' ? 'pt-PT' : language, {
    calendar: 'gregory',
    numberingSystem: 'latn',
  });
}

function formatDuration(durationMs: number, language: string): string {
  const formatUnit = (unit: string, unitMs: number): string =>
    new Intl.NumberFormat(getFormatLocale(language), { style: 'unit', unit, unitDisplay: 'long' }).format(
      durationMs / unitMs,
    );
  if (durationMs > DAY_MS) {
    return formatUnit('day', DAY_MS);
  }
  return durationMs > HOUR_MS ? formatUnit('hour', HOUR_MS) : formatUnit('minute', MINUTE_MS);
}

/** "Friday, January 8, 2027, 10:00 – 10:45 AM GMT+1" */
function formatMeetingTime({ startAt, endAt, timeZone }: MeetingDetails, language: string): string {
  return new Intl.DateTimeFormat(getFormatLocale(language), {
    weekday: 'long',
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'short',
  }).formatRange(startAt, endAt);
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
  const translateKey = (key: string): string => i18n.t(key, { lng: language, replace: values });
  const content: MailContent = {
    language,
    direction: i18n.dir(language),
    subject: translateKey(`${template.type}.subject`),
    greeting: translateKey('greeting'),
    introduction: translateKey(`${template.type}.introduction`),
    time: 'meeting' in template ? formatMeetingTime(template.meeting, language) : undefined,
    code: 'code' in template ? template.code : undefined,
    link:
      'url' in template
        ? {
            url: template.url,
            label: translateKey(`${template.type}.action`),
            fallback: translateKey('linkFallback'),
          }
        : undefined,
    note: translateKey(`${template.type}.note`),
    footer: translateKey('footer'),
  };
  return {
    to: recipient.email,
    subject: content.subject,
    text: renderMailText(content),
    html: renderMailHtml(content),
    icalEvent: 'calendarEvent' in template ? template.calendarEvent : undefined,
  };
}
