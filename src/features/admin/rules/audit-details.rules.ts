import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import { formatCoordinates } from '@/domains/maps/coordinates.rules';
import { describeRestoreLosses, describeRestorePeriod } from '@/features/archive/rules/restore-text.rules';
import type {
  AuditArchiveFilter,
  AuditEvent,
  AuditMemberValues,
  AuditOrganisationValues,
} from '@/infrastructure/api/api.generated';
import type { DateFormat } from '@/infrastructure/dates/date-format';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { formatLanguage, formatRoles } from './value-format.rules';

type AuditValues = AuditMemberValues & AuditOrganisationValues;

const FIELDS = [
  'displayName',
  'email',
  'extension',
  'title',
  'department',
  'roles',
  'language',
  'name',
  'defaultLanguage',
  'defaultMapArea',
  'archiveNewConversations',
] as const;

type Field = (typeof FIELDS)[number];

function formatValue(t: TFunction, values: AuditValues, field: Field): string {
  const value = values[field];
  if (value === undefined || value === null) return t('auditLog.emptyValue');
  if (typeof value === 'boolean') return value ? t('auditLog.on') : t('auditLog.off');
  if (Array.isArray(value)) return formatRoles(t, value);
  if (typeof value === 'object')
    return t('auditLog.mapArea', { centre: formatCoordinates(value), zoom: value.zoom });
  return field === 'language' || field === 'defaultLanguage' ? formatLanguage(value) : value;
}

function describeChanges(t: TFunction, oldValues: AuditValues, newValues: AuditValues): string[] {
  return FIELDS.filter((field) => field in newValues).map((field) =>
    t('auditLog.change', {
      field: t(`admin.fields.${field}`),
      oldValue: formatValue(t, oldValues, field),
      newValue: formatValue(t, newValues, field),
    }),
  );
}

function describeFilter(t: TFunction, dateFormat: DateFormat, filter: AuditArchiveFilter = {}): string[] {
  const { from, until, sender, query } = filter;
  return compact([
    from && t('auditLog.filter.from', { time: dateFormat.formatDateTime(from) }),
    until && t('auditLog.filter.until', { time: dateFormat.formatDateTime(until) }),
    sender && t('auditLog.filter.sender', { name: sender.name }),
    query && t('auditLog.filter.query', { query }),
  ]);
}

/** Returns the lines below an entry's sentence: old and new values, members or filters. */
export function getAuditDetails(t: TFunction, dateFormat: DateFormat, event: AuditEvent): string[] {
  switch (event.type) {
    case 'signed_in':
      return event.deviceName === null ? [] : [event.deviceName];
    case 'member_created':
      return [joinDetails([event.email, formatRoles(t, event.roles)])];
    case 'invitation_sent':
    case 'password_reset_issued':
      return [event.email];
    case 'member_updated':
    case 'organisation_updated':
      return describeChanges(t, event.oldValues, event.newValues);
    case 'number_patterns_changed':
      return [
        t('auditLog.change', {
          field: t('telephony.patterns.title'),
          oldValue: event.oldPatterns.join(t('ui.listSeparator')) || t('auditLog.emptyValue'),
          newValue: event.newPatterns.join(t('ui.listSeparator')) || t('auditLog.emptyValue'),
        }),
      ];
    case 'group_created':
    case 'group_members_added':
      return [event.members.map(({ name }) => name).join(t('ui.listSeparator'))];
    case 'plugin_updated':
      return event.discardedLinkCount === 0
        ? event.urls
        : [...event.urls, t('auditLog.discardedLinks', { count: event.discardedLinkCount })];
    case 'backup_restored':
      return [
        describeRestorePeriod(t, dateFormat, event.restore),
        ...describeRestoreLosses(t, event.restore),
      ];
    case 'archive_viewed':
    case 'archive_searched':
    case 'archive_exported':
      return describeFilter(t, dateFormat, event.filter);
    default:
      return [];
  }
}
