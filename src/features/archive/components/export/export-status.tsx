import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { TONE_STYLES } from '@/components/ui/tone.styles';

import type { ExportState } from '../../hooks/use-export.hook';

interface ExportStatusProps {
  fileName: string;
  state: ExportState;
}

export function ExportStatus({
  fileName,
  state: { status, percent, cancelExport },
}: ExportStatusProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const isComplete = status === 'complete';
  const tone = isComplete ? 'success' : 'accent';
  const progressText =
    percent === 0 ? t('archive.export.preparing') : t('archive.export.progress', { percent });

  return (
    <View className="gap-4 px-4 pb-2 pt-4">
      <View className="items-center gap-1">
        <View
          className={clsx(
            'mb-2 h-16 w-16 items-center justify-center rounded-lg',
            TONE_STYLES[tone].tintClassName,
          )}
        >
          <Icon name={isComplete ? 'checkmark-circle' : 'download-outline'} size={32} color={tone} />
        </View>
        <AppText aria-live={isComplete ? 'polite' : 'off'} variant="subtitle" className="text-center">
          {isComplete ? t('archive.export.complete') : progressText}
        </AppText>
        <AppText variant="secondary" color="foreground-muted" className="text-center">
          {fileName}
        </AppText>
      </View>
      {isComplete ? (
        <Button label={t('common.done')} onPress={() => closeSheet()} />
      ) : (
        <>
          <ProgressBar label={fileName} percent={percent} />
          {cancelExport === undefined ? (
            <AppText variant="caption" color="foreground-muted" className="pb-2 text-center">
              {t('archive.export.browserHint')}
            </AppText>
          ) : (
            <Button variant="tonal" label={t('common.cancel')} onPress={cancelExport} />
          )}
        </>
      )}
    </View>
  );
}
