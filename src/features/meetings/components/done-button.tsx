import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';

/** Closes the sheet or side panel that contains it. */
export function DoneButton({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return <Button label={t('common.done')} className={className} onPress={() => closeSheet()} />;
}
