import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import type { FailedArchiveFolder } from '@/infrastructure/api/api.generated';

const MAX_LISTED_FOLDER_COUNT = 10;

export function FailureAlerts({ folders }: { folders: FailedArchiveFolder[] }): ReactElement | null {
  const { t } = useTranslation();
  if (folders.length === 0) return null;
  const omittedCount = folders.length - MAX_LISTED_FOLDER_COUNT;
  return (
    <View className="gap-2 px-4 pb-3 pt-1">
      {folders.slice(0, MAX_LISTED_FOLDER_COUNT).map(({ id, name, isMissing, failedEntryNumber }) => (
        <InlineAlert
          key={id}
          message={
            isMissing
              ? t('archive.integrity.folderMissing', { name })
              : t('archive.integrity.folderFailed', { name, entryNumber: failedEntryNumber })
          }
        />
      ))}
      {omittedCount > 0 && (
        <InlineAlert message={t('archive.integrity.moreFailed', { count: omittedCount })} />
      )}
    </View>
  );
}
