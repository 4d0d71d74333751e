import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast.provider';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(t, error), 'danger');
}
