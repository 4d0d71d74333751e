import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { useAdminMutation } from '../hooks/use-admin-mutation.hook';

interface PanelSubmitProps<Result> {
  label: string;
  /** Undefined disables the button. */
  applyChange: (() => Promise<Result>) | undefined;
  /** Called once the panel has closed. */
  onSaved?: (result: Result) => void;
}

/** A panel's main button. It closes the panel after the change, or shows why the change failed. */
export function PanelSubmit<Result>({ label, applyChange, onSaved }: PanelSubmitProps<Result>): ReactElement {
  const { t } = useTranslation();
  const closePanel = useCloseSheet();
  const change = useAdminMutation((sendRequest: () => Promise<Result>) => sendRequest());

  function submitChange(): void {
    if (applyChange)
      change.mutate(applyChange, { onSuccess: (result) => closePanel(() => onSaved?.(result)) });
  }

  return (
    <>
      {change.error !== null && <InlineAlert message={getErrorMessage(t, change.error)} />}
      <Button
        label={label}
        isDisabled={applyChange === undefined}
        isLoading={change.isPending || change.isSuccess}
        onPress={submitChange}
      />
    </>
  );
}
