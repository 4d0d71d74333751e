import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { SidePanel } from '@/components/ui/side-panel';
import { VirtualList } from '@/components/ui/virtual-list';
import { useSession } from '@/domains/session/session.provider';
import type { AdminConversation } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { ADMIN_QUERY_KEY } from '../../admin.constants';
import { GroupMemberMenu, type MemberMenuTarget } from './group-member-menu';
import { GroupMemberRow } from './group-member-row';
import { GroupSettings } from './group-settings';

const ESTIMATED_ROW_HEIGHT_PX = 60;

interface GroupEditorProps {
  listedGroup: AdminConversation;
  onClosed: () => void;
}

/** Every change takes effect at once, so there is nothing to save. */
export function GroupEditor({ listedGroup, onClosed }: GroupEditorProps): ReactElement {
  const { api } = useSession();
  const [menuTarget, setMenuTarget] = useState<MemberMenuTarget | null>(null);
  const groupQuery = useQuery({
    queryKey: [...ADMIN_QUERY_KEY, 'group', listedGroup.id],
    queryFn: () => api.get('/admin/groups/{id}', { path: { id: listedGroup.id } }),
    staleTime: 0,
  });
  const group = groupQuery.data;

  return (
    <SidePanel title={(group ?? listedGroup).name} onClosed={onClosed}>
      {group === undefined ? (
        <QueryFallback query={groupQuery} />
      ) : (
        <VirtualList
          data={group.members}
          extraData={group.ownerId}
          keyExtractor={({ id }) => id}
          renderItem={({ item: user }) => (
            <GroupMemberRow user={user} isOwner={user.id === group.ownerId} onOpenMenu={setMenuTarget} />
          )}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
          ListHeaderComponent={<GroupSettings group={group} />}
        />
      )}
      {group !== undefined && menuTarget !== null && (
        <GroupMemberMenu group={group} {...menuTarget} onClosed={() => setMenuTarget(null)} />
      )}
    </SidePanel>
  );
}
