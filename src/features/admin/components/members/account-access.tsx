import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { InlineAlert } from '@/components/ui/inline-alert';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { useToast } from '@/components/ui/toast.provider';
import { useSession } from '@/domains/session/session.provider';
import type { AdminUser } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';
import type { MemberValues } from '../../rules/member-form.rules';

/** Precedes its row, because below the form's last row it would be outside the viewport. */
function RowError({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  if (error === null) return null;
  return (
    <View className="px-4 py-1">
      <InlineAlert message={getErrorMessage(t, error)} />
    </View>
  );
}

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
  const linkRequest = useAdminMutation(() => api.post('/admin/users/{id}/password-reset', { path: { id } }));
  const deviceSignOut = useAdminMutation(() => api.delete('/admin/users/{id}/devices', { path: { id } }));

  async function mailLink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`admin.members.${linkType}.title`, { name }),
      message: t(`admin.members.${linkType}.message`, { email }),
      confirmLabel: t('admin.members.sendLink'),
    });
    if (!isConfirmed) return;
    linkRequest.mutate(undefined, {
      onSuccess: () => showToast(t('admin.members.linkSent', { email }), 'success'),
    });
  }

  async function signOutDevices(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('admin.members.signOut.title', { name }),
      message: t('admin.members.signOut.message'),
      confirmLabel: t('admin.members.signOut.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deviceSignOut.mutate(undefined, {
      onSuccess: () => showToast(t('admin.members.signOut.done', { name }), 'success'),
    });
  }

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
        onPress={() => void signOutDevices()}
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
      <RowError error={linkRequest.error} />
      {status !== 'inactive' && (
        <ListRow
          icon={linkType === 'invitation' ? 'mail-outline' : 'key-outline'}
          label={t(`admin.members.${linkType}.label`)}
          hasChevron
          onPress={() => void mailLink()}
        />
      )}
      <RowError error={deviceSignOut.error} />
      {status === 'active' && renderDeviceRow()}
    </View>
  );
}
