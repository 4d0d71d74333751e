import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useToast } from '@/components/ui/toast.provider';
import { NewPasswordFields, type NewPasswordValues } from '@/domains/session/components/new-password-fields';
import { useSignInFlow } from '@/domains/session/session.provider';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { AuthHeading } from '../components/auth-heading';
import { AuthLayout } from '../components/auth-layout';

export function SetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const signInFlow = useSignInFlow();

  const form = useForm<NewPasswordValues>({ defaultValues: { newPassword: '', repeatedPassword: '' } });
  const passwordUpdate = useMutation({
    mutationFn: ({ newPassword }: NewPasswordValues) => signInFlow.setPassword(newPassword),
    onSuccess: () => showToast(t('auth.setPassword.saved'), 'success'),
  });
  const submitForm = createSubmitHandler(form, passwordUpdate);

  return (
    <AuthLayout
      actions={
        <>
          <Button
            label={t('auth.setPassword.submit')}
            isLoading={passwordUpdate.isPending}
            onPress={submitForm}
          />
          <Button
            label={t('common.cancel')}
            variant="plain"
            onPress={() => signInFlow.discardPasswordToken()}
          />
        </>
      }
    >
      <AuthHeading title={t('auth.setPassword.title')} description={t('auth.setPassword.description')} />
      {passwordUpdate.isError && <InlineAlert message={getErrorMessage(t, passwordUpdate.error)} />}
      <FormProvider {...form}>
        <NewPasswordFields onSubmit={submitForm} />
      </FormProvider>
    </AuthLayout>
  );
}
