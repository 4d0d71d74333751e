import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/form/form-scroll-view';
import { SidePanel } from '@/components/ui/side-panel';
import { useToast } from '@/components/ui/toast.provider';
import { useSession } from '@/domains/session/session.provider';
import type { AdminUser, User } from '@/infrastructure/api/api.generated';

import { getInitialValues, type MemberValues } from '../../rules/member-form.rules';
import { AccountAccess } from './account-access';
import { MemberFields } from './member-fields';
import { MemberSubmit } from './member-submit';
import { RolePicker } from './role-picker';

interface MemberEditorProps {
  /** Undefined creates a member. */
  account: AdminUser | undefined;
  onClosed: () => void;
}

export function MemberEditor({ account, onClosed }: MemberEditorProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { defaultLanguage } = useSession().organisation;
  const [initialValues] = useState(() => getInitialValues(account, defaultLanguage));
  const form = useForm<MemberValues>({ defaultValues: initialValues });

  function reportSaved({ email }: User): void {
    showToast(account ? t('admin.saved') : t('admin.members.invitationSent', { email }), 'success');
  }

  return (
    <FormProvider {...form}>
      <SidePanel
        title={account?.displayName ?? t('admin.members.new')}
        hasUnsavedInput={form.formState.isDirty}
        footer={<MemberSubmit userId={account?.id} initialValues={initialValues} onSaved={reportSaved} />}
        onClosed={onClosed}
      >
        <FormScrollView>
          <MemberFields isNew={account === undefined} />
          <RolePicker />
          {account !== undefined && <AccountAccess account={account} />}
        </FormScrollView>
      </SidePanel>
    </FormProvider>
  );
}
