import { useTranslation } from 'react-i18next';

import { formatCallEvent } from '@/domains/calling/call-text.utils';
import { useUser, useUsers } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { useSession } from '@/domains/session/session.provider';
import type { SystemEvent } from '@/infrastructure/api/api.generated';

const MAX_NAMED_USER_COUNT = 4;

function getAffectedUserIds(event: SystemEvent): string[] {
  if ('userIds' in event) return event.userIds;
  return 'userId' in event ? [event.userId] : [];
}

interface SystemEventTextProps {
  actorId: string;
  event: SystemEvent;
  /** Names by user id, as the archive recorded them. They replace the current ones, and "you". */
  recordedNames?: Record<string, string>;
}

/** Renders the translated sentence as a string, for use inside a text element. */
export function SystemEventText({ actorId, event, recordedNames }: SystemEventTextProps): string {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const ownUserId = useSession().user.id;
  const readerId = recordedNames === undefined ? ownUserId : null;
  const affectedUserIds = getAffectedUserIds(event);
  const namedUserIds = affectedUserIds.slice(0, MAX_NAMED_USER_COUNT);
  const actingUser = useUser(actorId);
  const namedUsers = useUsers(namedUserIds);
  const actor = recordedNames?.[actorId] ?? getUserName(actingUser);
  const names = namedUserIds
    .map((userId, index) => recordedNames?.[userId] ?? getUserName(namedUsers[index]))
    .join(t('ui.listSeparator'));
  const perspective = actorId === readerId ? 'byYou' : 'byOther';
  const affectsOnlyReader = affectedUserIds.length === 1 && affectedUserIds[0] === readerId;

  switch (event.type) {
    case 'archiving_enabled':
      return event.automatic
        ? t('conversation.events.archivingEnabledAutomatically')
        : t(`conversation.events.${perspective}.archivingEnabled`, { actor });
    case 'archiving_disabled':
      return t(`conversation.events.${perspective}.archivingDisabled`, { actor });
    case 'group_created':
      return t(`conversation.events.${perspective}.groupCreated`, { actor, title: event.title });
    case 'group_renamed':
      return t(`conversation.events.${perspective}.groupRenamed`, { actor, title: event.title });
    case 'members_added':
      if (affectsOnlyReader && perspective === 'byOther')
        return t('conversation.events.youWereAdded', { actor });
      return affectedUserIds.length > MAX_NAMED_USER_COUNT
        ? t(`conversation.events.${perspective}.manyMembersAdded`, { actor, count: affectedUserIds.length })
        : t(`conversation.events.${perspective}.membersAdded`, { actor, names });
    case 'member_removed':
      return t(`conversation.events.${perspective}.memberRemoved`, { actor, name: names });
    case 'call_started':
    case 'call_ended':
      return formatCallEvent(t, event, actor);
    case 'member_left':
      return t('conversation.events.memberLeft', { actor });
    case 'owner_changed':
      return affectsOnlyReader
        ? t('conversation.events.youAreOwner')
        : t('conversation.events.ownerChanged', { name: names });
  }
}
