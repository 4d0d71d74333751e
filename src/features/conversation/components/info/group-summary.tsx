import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/action-row';
import { ProfileHeader } from '@/components/ui/profile-header';
import { SectionLabel } from '@/components/ui/section-label';
import { StatusBadge } from '@/components/ui/status-badge';
import { ConversationAvatar } from '@/domains/messaging/components/conversation-avatar';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { InfoActions } from './info-actions';
import { RenameGroupRow } from './rename-group-row';

/** Everything above a group's member list. */
export function GroupSummary({ group }: { group: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  const isOwner = group.membership.role === 'owner';
  return (
    <>
      <View className="gap-3 px-4 pb-2 pt-4">
        <ProfileHeader
          avatar={<ConversationAvatar conversation={group} size={80} />}
          title={group.title ?? ''}
        >
          {group.archivedSince ? (
            <StatusBadge
              icon="lock-closed"
              label={t('conversation.archive.since', { date: dateFormat.formatDate(group.archivedSince) })}
            />
          ) : (
            <StatusBadge tone="foreground-muted" label={t('conversation.archive.off')} />
          )}
        </ProfileHeader>
        <InfoActions conversation={group} />
      </View>
      {isOwner && <RenameGroupRow group={group} />}
      <SectionLabel label={t('groups.memberCount', { count: group.memberCount })} />
      {isOwner && (
        <ActionRow
          icon="person-add-outline"
          label={t('groups.addMembers')}
          onPress={() => navigation.navigate('AddMembers', { conversationId: group.id })}
        />
      )}
    </>
  );
}
