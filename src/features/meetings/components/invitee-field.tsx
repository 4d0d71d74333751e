import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/action-row';
import { AppText } from '@/components/ui/app-text';
import { SidePanel } from '@/components/ui/side-panel';
import { MemberPicker } from '@/domains/directory/components/member-picker';
import { SelectedUserStrip } from '@/domains/directory/components/selected-user-strip';
import { useUsers } from '@/domains/directory/use-user.hook';
import { useSession } from '@/domains/session/session.provider';

import { MAX_PARTICIPANT_COUNT } from '../rules/meeting-schedule.rules';
import { DoneButton } from './done-button';

interface InviteeFieldProps {
  inviteeIds: string[];
  onChange: (inviteeIds: string[]) => void;
}

export function InviteeField({ inviteeIds, onChange }: InviteeFieldProps): ReactElement {
  const { t } = useTranslation();
  const hostId = useSession().user.id;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const users = useUsers(inviteeIds);
  const invitees = users.filter((user) => user !== undefined);
  const loadingIds = inviteeIds.filter((_id, index) => users[index] === undefined);

  return (
    <View className="-mx-4">
      <AppText variant="secondary" weight="semibold" className="px-4 pb-1">
        {t('meetings.form.invitees')}
      </AppText>
      <ActionRow
        icon="person-add"
        label={t('meetings.form.invitePeople')}
        onPress={() => setIsPickerOpen(true)}
      />
      <SelectedUserStrip
        users={invitees}
        onRemove={(user) => onChange(inviteeIds.filter((id) => id !== user.id))}
      />
      {isPickerOpen && (
        <SidePanel
          title={t('meetings.form.invitePeople')}
          footer={<DoneButton className="grow" />}
          onClosed={() => setIsPickerOpen(false)}
        >
          <MemberPicker
            selectedUsers={invitees}
            onChange={(selectedUsers) => onChange([...selectedUsers.map(({ id }) => id), ...loadingIds])}
            fixedUserIds={[hostId]}
            maxUserCount={MAX_PARTICIPANT_COUNT}
            limitMessage={t('errors.conference_full')}
          />
        </SidePanel>
      )}
    </View>
  );
}
