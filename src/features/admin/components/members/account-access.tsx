import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { useToast } from '@/components/ui/toast.provider';
import { useSession } from '@/domains/session/session.provider';
import type { AdminUser } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';
import type { MemberValues } from '../../rules/member-form.rules';

/** The active switch, which is saved with the form, and the actions that take effect at once. */
export function AccountAccess({ account }: { account: AdminUser }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { dateLocale } = useLanguage();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { field: activeField } = useController<MemberValues, 'active'>({ name: 'active' });
  const { id, displayName: name, email, status, deviceCount, lastSeen } = account;
  const linkType = status === 'invited' ? 'invitation' : 'passwordReset';
  const deviceSignOut = useAdminMutation(() => api.delete('/admin/users/{id}/devices', { path: { id } }));

  const mailLink = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`admin.members.${linkType}.title`, { name }),
      message: t(`admin.members.${linkType}.message`, { email }),
      confirmLabel: t('admin.members.sendLink'),
    });
    if (!isConfirmed) return;
    await api.post('/admin/users/{id}/password-reset', { path: { id } });
    showToast(t('admin.members.linkSent', { email }), 'success');
  });

  const signOutDevices = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('admin.members.signOut.title', { name }),
      message: t('admin.members.signOut.message'),
      confirmLabel: t('admin.members.signOut.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deviceSignOut.mutateAsync();
    showToast(t('admin.members.signOut.done', { name }), 'success');
  });

  function renderDeviceRow(): ReactElement {
    if (lastSeen === null || deviceSignOut.isSuccess) {
      return <ListRow icon="phone-portrait-outline" label={t('admin.members.noDevices')} />;
    }
    const time = formatDistanceToNow(lastSeen, { addSuffix: true, locale: dateLocale });
    return (
      <ListRow
        icon="log-out-outline"
        label={t('admin.members.signOut.label')}
        description={t('admin.members.deviceSummary', { count: deviceCount, time })}
        isDestructive
        onPress={() => signOutDevices.run()}
      />
    );
  }

  return (
    <View className="border-t border-divider pb-2">
      <SectionLabel label={t('admin.members.access')} />
      <SwitchRow
        icon="checkmark-circle-outline"
        label={t('admin.status.active')}
        description={t('admin.members.activeDescription')}
        value={activeField.value}
        onChange={activeField.onChange}
      />
      {status !== 'inactive' && (
        <ListRow
          icon={linkType === 'invitation' ? 'mail-outline' : 'key-outline'}
          label={t(`admin.members.${linkType}.label`)}
          hasChevron
          onPress={() => mailLink.run()}
        />
      )}
      {status === 'active' && renderDeviceRow()}
    </View>
  );
}
