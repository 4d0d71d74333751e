import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import {
  NEXT_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
  VERBATIM_FIELD_PROPS,
} from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useSignInFlow, useSignInState } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { AuthHeading } from '../components/auth-heading';
import { AuthLayout } from '../components/auth-layout';
import { ForgotPasswordHelp } from '../components/forgot-password-help';
import { OrganisationCard } from '../components/organisation-card';
import { SessionEndNotice } from '../components/session-end-notice';

interface SignInValues {
  username: string;
  password: string;
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canChangeServer } = useDependencies();
  const signInFlow = useSignInFlow();
  const { server, username } = useSignInState();

  const form = useForm<SignInValues>({ defaultValues: { username, password: '' } });
  const signIn = useMutation({
    mutationFn: (values: SignInValues) => signInFlow.submitPassword(values.username, values.password),
    onSuccess: () => navigation.navigate('OneTimeCode'),
  });
  const submitForm = createSubmitHandler(form, signIn);

  return (
    <AuthLayout
      actions={<Button label={t('common.continue')} isLoading={signIn.isPending} onPress={submitForm} />}
    >
      {server && (
        <OrganisationCard
          server={server}
          onChange={canChangeServer ? () => navigation.navigate('Server') : undefined}
        />
      )}
      <AuthHeading title={t('auth.signIn.title')} />
      {signIn.isIdle && <SessionEndNotice />}
      {signIn.isError && <InlineAlert message={getErrorMessage(t, signIn.error)} />}
      <FormField
        {...VERBATIM_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="username"
        label={t('auth.signIn.username')}
        placeholder={t('auth.signIn.usernamePlaceholder')}
        icon="person-outline"
        inputMode="email"
        autoComplete="username"
        validate={(value) => value.includes('@') || t('auth.signIn.usernameRequired')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('auth.signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        validate={(value) => value !== '' || t('auth.signIn.passwordRequired')}
        onSubmitEditing={submitForm}
      />
      <ForgotPasswordHelp />
    </AuthLayout>
  );
}
