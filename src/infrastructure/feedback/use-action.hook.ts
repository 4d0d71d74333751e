import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast.provider';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

export interface Action<Input> {
  /** Keeps its identity across renders. */
  run: (input: Input) => void;
  isRunning: boolean;
}

/** Runs an asynchronous user action and reports its failure in a toast. */
export function useAction<Input = void>(performAction: (input: Input) => Promise<unknown>): Action<Input> {
  const showToast = useToast();
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError: (error) => showToast(getErrorMessage(t, error), 'danger'),
  });
  return { run: mutate, isRunning: isPending };
}
