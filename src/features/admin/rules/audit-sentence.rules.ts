import type { TFunction } from 'i18next';

import type { AuditEntry } from '@/infrastructure/api/api.generated';

/** Returns who did what, as one sentence. */
export function getAuditSentence(t: TFunction, entry: AuditEntry): string {
  const { event } = entry;
  const actor = entry.actor?.name ?? t('auditLog.operator');

  switch (event.type) {
    case 'signed_in':
      return t(`auditLog.signedIn.${event.platform}`, { actor });
    case 'sign_in_failed':
      return t(`auditLog.signInFailed.${event.reason}`, { actor });
    case 'member_updated':
      if (event.newValues.active === undefined) {
        return t('auditLog.events.member_updated', { actor, member: event.member.name });
      }
      return t(event.newValues.active ? 'auditLog.reactivated' : 'auditLog.deactivated', {
        actor,
        member: event.member.name,
      });
    case 'member_created':
    case 'invitation_sent':
    case 'password_reset_issued':
    case 'devices_signed_out':
      return t(`auditLog.events.${event.type}`, { actor, member: event.member.name });
    case 'members_imported':
      return t('auditLog.events.members_imported', { actor, count: event.memberCount });
    case 'group_created':
      return t('auditLog.events.group_created', { actor, group: event.group.name });
    case 'group_renamed':
      return t('auditLog.events.group_renamed', { actor, group: event.group.name, title: event.title });
    case 'group_members_added':
      return t('auditLog.events.group_members_added', {
        actor,
        group: event.group.name,
        count: event.members.length,
      });
    case 'group_member_removed':
    case 'group_owner_changed':
      return t(`auditLog.events.${event.type}`, {
        actor,
        group: event.group.name,
        member: event.member.name,
      });
    case 'archiving_changed':
      return t(event.enabled ? 'auditLog.archivingEnabled' : 'auditLog.archivingDisabled', {
        actor,
        name: event.conversation.name,
      });
    case 'backup_restored':
    case 'master_key_rotated':
    case 'password_set':
    case 'number_patterns_changed':
    case 'organisation_updated':
      return t(`auditLog.events.${event.type}`, { actor });
    case 'plugin_updated':
      return t(`auditLog.pluginUpdated.${event.change}`, { actor, name: event.name });
    case 'archive_viewed':
      if (event.folder === null) return t('auditLog.viewedFolderList', { actor });
      return t('auditLog.events.archive_viewed', { actor, folder: event.folder.name });
    case 'archive_searched':
      if (event.folder === null) return t('auditLog.searchedAllFolders', { actor, query: event.query });
      return t('auditLog.events.archive_searched', { actor, folder: event.folder.name, query: event.query });
    case 'archive_exported':
      return t(`auditLog.exported.${event.scope}`, {
        actor,
        name: event.subject.name,
        fileFormat: event.format.toUpperCase(),
      });
    case 'archive_verified':
      return t(event.isValid ? 'auditLog.integrityPassed' : 'auditLog.integrityFailed', {
        actor,
        folder: event.folder.name,
      });
    case 'archive_attachment_opened':
      return t('auditLog.events.archive_attachment_opened', {
        actor,
        folder: event.folder.name,
        fileName: event.fileName,
      });
  }
}
