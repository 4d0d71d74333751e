import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NEXT_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';

import { findPasswordErrorCode, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../password.rules';

const LENGTH_LIMITS = { tooShort: MIN_PASSWORD_LENGTH, tooLong: MAX_PASSWORD_LENGTH };

export interface NewPasswordValues {
  newPassword: string;
  repeatedPassword: string;
}

/** The fields of `NewPasswordValues` in the surrounding `FormProvider`. */
export function NewPasswordFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<NewPasswordValues>();

  function validatePassword(password: string): string | true {
    const errorCode = findPasswordErrorCode(password);
    return errorCode === null || t(`auth.newPassword.${errorCode}`, { count: LENGTH_LIMITS[errorCode] });
  }

  return (
    <>
      <FormField
        {...PASSWORD_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={control}
        name="newPassword"
        label={t('auth.newPassword.label')}
        hint={t('auth.newPassword.hint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        validate={validatePassword}
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="repeatedPassword"
        label={t('auth.newPassword.repeatLabel')}
        autoComplete="new-password"
        enterKeyHint="done"
        validate={(value, { newPassword }) => value === newPassword || t('auth.newPassword.mismatch')}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
