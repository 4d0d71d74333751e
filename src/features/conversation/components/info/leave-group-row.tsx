import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/action-row';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { useToast } from '@/components/ui/toast.provider';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Conversation, ConversationMember } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

interface LeaveGroupRowProps {
  group: Conversation;
  members: ConversationMember[];
}

export function LeaveGroupRow({ group, members }: LeaveGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { conversations } = useMessaging();
  const mustTransferOwnership =
    group.membership.role === 'owner' && members.some(({ user, role }) => role === 'member' && user.active);

  const leaveGroup = useAction(async () => {
    if (mustTransferOwnership) {
      showToast(t('errors.owner_must_transfer'), 'warning');
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('groups.leaving.title', { title: group.title }),
      message: t('groups.leaving.message'),
      confirmLabel: t('groups.leave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await conversations.leaveGroup(group.id);
    navigation.dispatch(StackActions.popToTop());
  });

  return (
    <View className="my-2 border-t border-divider pt-2">
      <ActionRow
        icon="exit-outline"
        tone="danger"
        label={t('groups.leave')}
        onPress={() => leaveGroup.run()}
      />
    </View>
  );
}
