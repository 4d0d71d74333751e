import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AnchorPoint, getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { StatusBadge } from '@/components/ui/status-badge';
import { VirtualList } from '@/components/ui/virtual-list';
import { UserRow } from '@/domains/directory/components/user-row';
import { useConversationMembers } from '@/domains/messaging/hooks/use-conversation-members.hook';
import type { Conversation, User } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { GroupSummary } from './group-summary';
import { LeaveGroupRow } from './leave-group-row';
import { MemberActionSheet } from './member-action-sheet';

export function GroupInfo({ group }: { group: Conversation }): ReactElement {
  const { t } = useTranslation();
  const membersQuery = useConversationMembers(group.id);
  const [menu, setMenu] = useState<{ user: User; anchor?: AnchorPoint } | null>(null);

  return (
    <>
      <VirtualList
        data={membersQuery.data ?? []}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item: { user, role } }) => (
          <UserRow
            user={user}
            onPress={(event) => setMenu({ user, anchor: getAnchorPoint(event) })}
            accessory={role === 'owner' && <StatusBadge label={t('groups.owner')} />}
          />
        )}
        estimatedItemSize={60}
        ListHeaderComponent={<GroupSummary group={group} />}
        ListEmptyComponent={
          <View className="h-72">
            <QueryFallback query={membersQuery} />
          </View>
        }
        ListFooterComponent={membersQuery.data && <LeaveGroupRow group={group} members={membersQuery.data} />}
      />
      {menu !== null && (
        <MemberActionSheet
          group={group}
          user={menu.user}
          anchor={menu.anchor}
          onClosed={() => setMenu(null)}
        />
      )}
    </>
  );
}
