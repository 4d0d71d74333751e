import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DetailHeader } from '@/components/ui/detail-header';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen } from '@/components/ui/screen';
import { MemberPicker } from '@/domains/directory/components/member-picker';
import { MAX_GROUP_MEMBER_COUNT } from '@/domains/messaging/conversations/group.constants';
import { useConversationMembers } from '@/domains/messaging/hooks/use-conversation-members.hook';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { User } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { useDiscardConfirmation } from '@/infrastructure/navigation/use-discard-confirmation.hook';

export function AddMembersScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useBackAction();
  const { conversations } = useMessaging();
  const membersQuery = useConversationMembers(conversationId);
  const [newMembers, setNewMembers] = useState<User[]>([]);

  const addMembers = useAction(async () => {
    await conversations.addMembers(
      conversationId,
      newMembers.map(({ id }) => id),
    );
    navigation.goBack();
  });

  useDiscardConfirmation(newMembers.length > 0 && !addMembers.isRunning);

  return (
    <Screen>
      <DetailHeader
        title={t('groups.addMembers')}
        onBack={goBack}
        actions={
          <Button
            size="compact"
            label={t('groups.add')}
            isDisabled={newMembers.length === 0}
            isLoading={addMembers.isRunning}
            onPress={() => addMembers.run()}
          />
        }
      />
      {membersQuery.data === undefined ? (
        <QueryFallback query={membersQuery} />
      ) : (
        <MemberPicker
          selectedUsers={newMembers}
          onChange={setNewMembers}
          fixedUserIds={membersQuery.data.map((member) => member.user.id)}
          maxUserCount={MAX_GROUP_MEMBER_COUNT}
        />
      )}
      <KeyboardSpacer />
    </Screen>
  );
}
