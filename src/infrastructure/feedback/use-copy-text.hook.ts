import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast.provider';

import { useAction } from './use-action.hook';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useAction(async (text: string) => {
    const isCopied = await setStringAsync(text);
    if (isCopied) showToast(t('ui.copied'), 'success');
    else showToast(t('ui.copyFailed'), 'danger');
  }).run;
}
