import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/clock.js';
import type { Organisation } from '../organisation/organisation.schemas.js';
import type { User } from '../users/users.schemas.js';
import { getFormatLocale, i18n, resolveLanguage } from './i18n.js';
import { renderMailHtml, renderMailText, type MailContent } from './mail-layout.js';
import type { MailTemplate, MeetingDetails } from './mail-template.js';
import type { Mail } from './mailer.js';

export type Recipient = Pick<User, 'email' | 'displayName' | 'language'>;
type Sender = Pick<Organisation, 'name' | 'serverUrl'>;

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

/** Returns the values of the placeholders in a mail's texts. */
function getPlaceholderValues(
  template: MailTemplate,
  recipient: Recipient,
  organisation: Sender,
  language: string,
): Record<string, unknown> {
  // Without Unicode's isolate marks, a right-to-left sentence reorders a name such as "Meyer & Co.".
  // Addresses have none, because the recipient copies them.
  const isolateName = (name: string): string => (i18n.dir(language) === 'rtl' ? `\u2068${name}\u2069` : name);
  return {
    ...template,
    name: isolateName(recipient.displayName),
    email: recipient.email,
    organisation: isolateName(organisation.name),
    serverUrl: organisation.serverUrl,
    ...('validityMs' in template && { validity: formatDuration(template.validityMs, language) }),
    ...('failures' in template && { failures: isolateName(template.failures) }),
    ...('meeting' in template && {
      meeting: {
        title: isolateName(template.meeting.title),
        hostName: isolateName(template.meeting.hostName),
      },
    }),
  };
}

/** Renders `template` in the recipient's language, or in English when that has no translation. */
export function renderMail(template: MailTemplate, recipient: Recipient, organisation: Sender): Mail {
  const language = resolveLanguage(recipient.language);
  const values = getPlaceholderValues(template, recipient, organisation, language);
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
