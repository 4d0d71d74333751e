import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ListSkeleton } from '@/components/ui/skeleton';
import { ContactDetails } from '@/domains/directory/components/contact-details';
import { ContactSummary } from '@/domains/directory/components/contact-summary';
import { useUser } from '@/domains/directory/use-user.hook';
import type { Conversation } from '@/infrastructure/api/api.generated';

import { ArchiveStatus } from './archive-status';
import { GroupInfo } from './group-info';
import { InfoActions } from './info-actions';

export function ConversationInfo({ conversation }: { conversation: Conversation }): ReactElement {
  const peer = useUser(conversation.peerId);
  if (conversation.type === 'group') return <GroupInfo group={conversation} />;
  if (peer === undefined) return <ListSkeleton rowCount={3} />;

  return (
    <ScrollView>
      <View className="gap-3 p-4">
        <ContactSummary user={peer} />
        <InfoActions conversation={conversation} />
      </View>
      <ContactDetails user={peer} />
      <View className="border-t border-divider">
        <ArchiveStatus conversation={conversation} />
      </View>
    </ScrollView>
  );
}
