import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VERBATIM_FIELD_PROPS } from '@/components/form/field-presets';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { ServerAddressError } from '@/domains/session/server-address.rules';
import { useSignInFlow } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

import { AuthHeading } from './auth-heading';
import { AuthLayout } from './auth-layout';
import { SessionEndNotice } from './session-end-notice';
import { SignInSkeleton } from './sign-in-skeleton';

interface ServerFormProps {
  /** Unless `isChangingServer`, the form connects to this address without waiting for the user. */
  initialAddress: string;
  isChangingServer: boolean;
}

export function ServerForm({ initialAddress, isChangingServer }: ServerFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canChangeServer } = useDependencies();
  const signInFlow = useSignInFlow();
  const [address, setAddress] = useState(initialAddress);
  const {
    mutate: selectServer,
    error,
    isPending,
  } = useMutation({
    mutationFn: (typedAddress: string) => signInFlow.selectServer(typedAddress),
  });

  useEffect(() => {
    if (initialAddress !== '' && !isChangingServer) selectServer(initialAddress);
  }, [initialAddress, isChangingServer, selectServer]);

  function submitAddress(): void {
    selectServer(address, { onSuccess: isChangingServer ? () => navigation.goBack() : undefined });
  }

  if (!canChangeServer && !error) return <SignInSkeleton />;

  const errorCode = error instanceof ServerAddressError ? error.code : error && 'unreachable';
  return (
    <AuthLayout
      actions={
        <>
          <Button
            label={t(canChangeServer ? 'common.continue' : 'common.retry')}
            isLoading={isPending}
            onPress={submitAddress}
          />
          {isChangingServer && (
            <Button label={t('common.cancel')} variant="plain" onPress={() => navigation.goBack()} />
          )}
        </>
      }
    >
      <AuthHeading title={t('auth.server.title')} description={t('auth.server.description')} />
      {!isChangingServer && <SessionEndNotice />}
      <TextField
        {...VERBATIM_FIELD_PROPS}
        label={t('auth.server.label')}
        icon="server-outline"
        placeholder={t('auth.server.placeholder')}
        hint={t('auth.server.hint')}
        errorMessage={errorCode ? t(`auth.server.${errorCode}`) : undefined}
        value={address}
        readOnly={!canChangeServer}
        inputMode="url"
        autoComplete="url"
        enterKeyHint="go"
        onChangeText={setAddress}
        onSubmitEditing={submitAddress}
      />
      {errorCode === 'unreachable' && (
        <AppText variant="secondary" color="foreground-muted">
          {t('auth.server.unreachableHelp')}
        </AppText>
      )}
    </AuthLayout>
  );
}
