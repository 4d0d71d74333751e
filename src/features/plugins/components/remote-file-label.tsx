import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FileTypeIcon } from '@/features/attachments/components/file-type-icon';
import type { RemoteFile } from '@/infrastructure/api/api.generated';
import { formatFileSize } from '@/infrastructure/i18n/format-file-size';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

interface RemoteFileLabelProps {
  file: RemoteFile;
  /** Follows the size. */
  detail: string | undefined;
  isDimmed: boolean;
}

/** The icon, name and size at the start of a file's row. */
export function RemoteFileLabel({ file, detail, isDimmed }: RemoteFileLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className={clsx(isDimmed && 'opacity-50')}>
        <FileTypeIcon fileName={file.fileName} />
      </View>
      <View className="flex-1">
        <AppText
          weight={isDimmed ? 'regular' : 'medium'}
          color={isDimmed ? 'foreground-muted' : 'foreground'}
          numberOfLines={2}
        >
          {file.fileName}
        </AppText>
        <AppText variant="secondary" color="foreground-muted">
          {joinDetails([formatFileSize(t, file.sizeBytes), detail])}
        </AppText>
      </View>
    </>
  );
}
