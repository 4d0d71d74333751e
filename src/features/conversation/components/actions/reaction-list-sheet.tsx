import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetList } from '@/components/ui/sheet/sheet-list';
import { ListSkeleton } from '@/components/ui/skeleton';
import { UserRow } from '@/domains/directory/components/user-row';
import { useUser } from '@/domains/directory/use-user.hook';
import type { Reaction } from '@/infrastructure/api/api.generated';

function ReactorRow({ userId, reactions }: { userId: string; reactions: Reaction[] }): ReactElement {
  const user = useUser(userId);
  if (user === undefined) return <ListSkeleton rowCount={1} />;
  const emojis = reactions.filter(({ userIds }) => userIds.includes(userId)).map(({ emoji }) => emoji);
  return (
    <UserRow
      user={user}
      accessory={
        <AppText variant="subtitle" className="max-w-[40%]">
          {emojis.join(' ')}
        </AppText>
      }
    />
  );
}

interface ReactionListSheetProps {
  reactions: Reaction[];
  onClosed: () => void;
}

export function ReactionListSheet({ reactions, onClosed }: ReactionListSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('conversation.reactions.title')} onClosed={onClosed}>
      <SheetList
        items={[...new Set(reactions.flatMap(({ userIds }) => userIds))]}
        getKey={(userId) => userId}
        renderItem={(userId) => <ReactorRow userId={userId} reactions={reactions} />}
      />
    </Sheet>
  );
}
