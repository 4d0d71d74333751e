import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ContactDetails } from '@/domains/directory/components/contact-details';
import { ContactSummary } from '@/domains/directory/components/contact-summary';
import { MissingUser } from '@/domains/directory/components/missing-user';
import { useUserLookup } from '@/domains/directory/use-user-lookup.hook';
import type { Conversation } from '@/infrastructure/api/api.generated';

import { ArchiveStatus } from './archive-status';
import { InfoActions } from './info-actions';

interface DirectChatInfoProps {
  conversation: Conversation;
  peerId: string;
}

export function DirectChatInfo({ conversation, peerId }: DirectChatInfoProps): ReactElement {
  const lookup = useUserLookup(peerId);
  const peer = lookup.user;
  if (peer === undefined) return <MissingUser lookup={lookup} />;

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
