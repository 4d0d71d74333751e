import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import type { Attachment } from '@/infrastructure/api/api.generated';

import { useFileExport } from '../hooks/use-file-export.hook';
import { TransferButton } from './transfer-button';

/** A sheet's "Save" and "Share" rows. The sheet shows the download's progress and closes when it ends. */
export function FileExportActions({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { actions, transfer } = useFileExport(attachment, () => closeSheet());

  if (transfer === null) {
    return actions.map(({ icon, label, run }) => (
      <SheetAction key={label} icon={icon} label={label} keepsSheetOpen onSelect={run} />
    ));
  }
  return (
    <View className="min-h-[50px] flex-row items-center gap-3 px-4 medium:min-h-11">
      <Icon name="download-outline" />
      <AppText color="foreground-muted" numberOfLines={1} className="flex-1 ps-1">
        {t('attachments.downloading')}
      </AppText>
      <TransferButton {...transfer} />
    </View>
  );
}
