import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { useSession } from '@/domains/session/session.provider';
import { ApiError } from '@/infrastructure/api/api.errors';
import type { User } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';

import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';
import { getChangedValues } from '../../rules/form-changes.rules';
import type { MemberValues } from '../../rules/member-form.rules';

interface MemberSubmitProps {
  /** Undefined creates a member. */
  userId: string | undefined;
  initialValues: MemberValues;
  /** Called once the panel has closed. */
  onSaved: (user: User) => void;
}

/** The editor's main button, with the errors that belong to no text field. */
export function MemberSubmit({ userId, initialValues, onSaved }: MemberSubmitProps): ReactElement {
  const { t } = useTranslation();
  const { api, user: ownUser } = useSession();
  const closePanel = useCloseSheet();
  const requestConfirmation = useConfirmation();
  const form = useFormContext<MemberValues>();
  const { errors } = useFormState({ control: form.control });
  const errorMessage = errors.roles?.message ?? errors.root?.message;

  const save = useAdminMutation((values: MemberValues) =>
    userId === undefined
      ? api.post('/admin/users', { body: values })
      : api.patch('/admin/users/{id}', {
          path: { id: userId },
          body: getChangedValues(initialValues, values),
        }),
  );

  function showError(error: Error): void {
    if (error instanceof ApiError && (error.field === 'email' || error.field === 'extension')) {
      const message =
        error.code === 'validation_failed' ? t(`admin.validation.${error.field}`) : getErrorMessage(t, error);
      form.setError(error.field, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message: getErrorMessage(t, error) });
    }
  }

  async function confirmLossOfAccess(values: MemberValues): Promise<boolean> {
    const isDeactivation = initialValues.active && !values.active;
    const isOwnDemotion = userId === ownUser.id && !values.roles.includes('admin');
    if (!isDeactivation && !isOwnDemotion) return true;
    const change = isDeactivation ? 'deactivation' : 'ownDemotion';
    return requestConfirmation({
      title: t(`admin.members.${change}.title`, { name: initialValues.displayName }),
      message: t(`admin.members.${change}.message`),
      confirmLabel: t(`admin.members.${change}.confirm`),
      isDestructive: true,
    });
  }

  const submitForm = form.handleSubmit(async (values) => {
    if (!(await confirmLossOfAccess(values))) return;
    save.mutate(
      { ...values, extension: normaliseDigits(values.extension) },
      { onSuccess: (user) => closePanel(() => onSaved(user)), onError: showError },
    );
  });

  return (
    <>
      {errorMessage !== undefined && <InlineAlert message={errorMessage} />}
      <Button
        label={userId === undefined ? t('admin.members.create') : t('common.save')}
        isLoading={save.isPending || save.isSuccess}
        onPress={() => void submitForm()}
      />
    </>
  );
}
