import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DetailHeader } from '@/components/ui/detail-header';
import { InlineAlert } from '@/components/ui/inline-alert';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen } from '@/components/ui/screen';
import { MemberPicker } from '@/domains/directory/components/member-picker';
import { GroupTitleField } from '@/domains/messaging/components/group-title-field';
import { MAX_GROUP_MEMBER_COUNT } from '@/domains/messaging/conversations/group.constants';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { useSession } from '@/domains/session/session.provider';
import type { User } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { useDiscardConfirmation } from '@/infrastructure/navigation/use-discard-confirmation.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const openDetail = useOpenDetail();
  const { conversations } = useMessaging();
  const ownUserId = useSession().user.id;
  const [title, setTitle] = useState('');
  const [members, setMembers] = useState<User[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const createGroup = useAction(async () => {
    const group = await conversations.createGroup(
      title.trim(),
      members.map(({ id }) => id),
    );
    openDetail('Chats', 'Conversation', { conversationId: group.id });
  });

  useDiscardConfirmation((title.trim() !== '' || members.length > 0) && !createGroup.isRunning);

  function submitForm(): void {
    setIsSubmitted(true);
    if (title.trim() !== '' && members.length > 0) createGroup.run();
  }

  return (
    <Screen>
      <DetailHeader
        title={t('chats.newGroup')}
        onBack={goBack}
        actions={
          <Button
            size="compact"
            label={t('groups.create')}
            isLoading={createGroup.isRunning}
            onPress={submitForm}
          />
        }
      />
      <View className="w-full max-w-content gap-3 self-center px-4 pt-4">
        <GroupTitleField value={title} onChangeText={setTitle} isSubmitted={isSubmitted} />
        {isSubmitted && members.length === 0 && <InlineAlert message={t('groups.membersRequired')} />}
      </View>
      <MemberPicker
        selectedUsers={members}
        onChange={setMembers}
        fixedUserIds={[ownUserId]}
        maxUserCount={MAX_GROUP_MEMBER_COUNT}
      />
      <KeyboardSpacer />
    </Screen>
  );
}
