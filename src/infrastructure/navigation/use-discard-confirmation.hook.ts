import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { getDiscardOptions } from '@/components/ui/sheet/confirm-sheet';

/** While `hasUnsavedInput` is true, asks before any navigation that removes the current screen. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  async function confirmAction(action: NavigationAction): Promise<void> {
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation(getDiscardOptions(t));
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedInput, ({ data }) => void confirmAction(data.action));
}
