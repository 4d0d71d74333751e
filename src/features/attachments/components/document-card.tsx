import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { splitFileName } from '@/infrastructure/files/file-format.utils';
import type { LocalFile } from '@/infrastructure/files/files.types';
import { useDownload } from '@/infrastructure/files/use-download.hook';
import { formatFileSize } from '@/infrastructure/i18n/format-file-size';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { FileTypeIcon } from './file-type-icon';
import { describeDownload, type Transfer, TransferButton } from './transfer-button';

interface DocumentCardProps {
  file: Omit<LocalFile, 'uri'>;
  /** Returns a new signed link. Without it the card only displays. */
  getUrl?: () => Promise<string>;
  upload?: Transfer;
  /** True inside an outgoing bubble. */
  isOwn?: boolean;
}

export function DocumentCard({ file, getUrl, upload, isOwn = false }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const { fileName, mime, sizeBytes } = file;
  const transfer = upload ?? describeDownload(t, download);
  const total = formatFileSize(t, sizeBytes);
  const details = transfer
    ? t('attachments.transferred', {
        transferred: formatFileSize(t, transfer.fraction * sizeBytes),
        total,
      })
    : joinDetails([splitFileName(fileName).extension.toUpperCase(), total]);

  const card = (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-md p-1.5 pe-3.5',
        isOwn ? 'bg-on-primary/10 dark:bg-scrim/20' : 'bg-accent/5',
      )}
    >
      {transfer ? <TransferButton {...transfer} /> : <FileTypeIcon fileName={fileName} />}
      <View className="shrink">
        <AppText
          variant="secondary"
          weight="semibold"
          color={isOwn ? 'on-primary' : 'foreground'}
          numberOfLines={2}
        >
          {fileName}
        </AppText>
        <AppText variant="caption" color={isOwn ? 'on-primary-muted' : 'foreground-muted'}>
          {details}
        </AppText>
      </View>
    </View>
  );
  if (transfer || getUrl === undefined) return card;
  return (
    <Pressable
      role="button"
      onPress={() => download.start({ getUrl, fileName, mime, action: 'open' })}
      className="rounded-md hover:opacity-90 active:opacity-70"
    >
      {card}
    </Pressable>
  );
}
