import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import { NEXT_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useToast } from '@/components/ui/toast.provider';
import { NewPasswordFields, type NewPasswordValues } from '@/domains/session/components/new-password-fields';
import { useSession } from '@/domains/session/session.provider';
import { hasErrorCode } from '@/infrastructure/api/api.errors';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { Footnote } from '../components/footnote';
import { SettingsPage } from '../components/settings-page';
import { DEVICES_QUERY_KEY } from '../hooks/use-devices.hook';

interface ChangePasswordValues extends NewPasswordValues {
  currentPassword: string;
}

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { api, queryClient } = useSession();

  const form = useForm<ChangePasswordValues>({
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const passwordChange = useMutation({
    mutationFn: ({ currentPassword, newPassword }: ChangePasswordValues) =>
      api.post('/auth/change-password', { body: { currentPassword, newPassword } }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
      showToast(t('settings.password.changed'), 'success');
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: (error) => {
      const fieldName = hasErrorCode(error, 'wrong_current_password') ? 'currentPassword' : 'root';
      form.setError(fieldName, { message: getErrorMessage(t, error) }, { shouldFocus: true });
    },
  });
  const submitForm = createSubmitHandler(form, passwordChange);
  const formErrorMessage = form.formState.errors.root?.message;

  return (
    <SettingsPage title={t('settings.password.title')}>
      <View className="gap-4 rounded-lg bg-background p-4">
        <FormField
          {...PASSWORD_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          autoComplete="current-password"
          validate={(value) => value !== '' || t('settings.password.currentRequired')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={submitForm} />
        </FormProvider>
        {formErrorMessage !== undefined && <InlineAlert message={formErrorMessage} />}
        <Button
          label={t('common.save')}
          isLoading={passwordChange.isPending}
          onPress={submitForm}
          className="mt-2"
        />
      </View>
      <Footnote text={t('settings.password.footnote')} />
    </SettingsPage>
  );
}
