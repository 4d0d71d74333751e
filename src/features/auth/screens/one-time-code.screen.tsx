import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';

import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useToast } from '@/components/ui/toast.provider';
import { useSignInFlow, useSignInState } from '@/domains/session/session.provider';
import { hasErrorCode, isRetryableError } from '@/infrastructure/api/api.errors';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { AuthHeading } from '../components/auth-heading';
import { AuthLayout } from '../components/auth-layout';
import { OneTimeCodeField } from '../components/one-time-code-field';
import { ResendCodeButton } from '../components/resend-code-button';
import { ONE_TIME_CODE_LENGTH } from '../one-time-code.rules';

export function OneTimeCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const signInFlow = useSignInFlow();
  const { username, challenge } = useSignInState();
  const fieldRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: (oneTimeCode: string) => signInFlow.submitCode(oneTimeCode),
    onError: (error) => {
      if (!isRetryableError(error)) clearCode();
    },
  });
  const resend = useMutation({
    mutationFn: () => signInFlow.resendCode(),
    onSuccess: () => {
      verification.reset();
      clearCode();
      showToast(t('auth.code.resent'), 'success');
    },
    onError: (error) => {
      const needsPassword = hasErrorCode(error, 'challenge_expired');
      showToast(needsPassword ? t('auth.code.signInExpired') : getErrorMessage(t, error), 'danger');
      if (needsPassword) navigation.goBack();
    },
  });

  function clearCode(): void {
    fieldRef.current?.setValue('');
    fieldRef.current?.focus();
  }

  function submitCode(oneTimeCode: string): void {
    if (!verification.isPending) verification.mutate(oneTimeCode);
  }

  return (
    <AuthLayout
      actions={
        <>
          <Button
            label={t('auth.code.submit')}
            isLoading={verification.isPending}
            isDisabled={code.length < ONE_TIME_CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
          <Button label={t('common.back')} variant="plain" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <AuthHeading
        title={t('auth.code.title')}
        description={t('auth.code.description', { email: username })}
      />
      <OneTimeCodeField
        ref={fieldRef}
        hasError={verification.isError && code === ''}
        onChange={setCode}
        onFilled={submitCode}
      />
      {verification.isError && <InlineAlert message={getErrorMessage(t, verification.error)} />}
      {challenge && (
        <ResendCodeButton
          key={challenge.resendAvailableAtMs}
          availableAtMs={challenge.resendAvailableAtMs}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </AuthLayout>
  );
}
