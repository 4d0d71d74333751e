import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';
import type { ArchiveFolder } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

interface FolderRowProps {
  folder: ArchiveFolder;
  isIndented?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function FolderRow({ folder, isIndented = false, isSelected, onPress }: FolderRowProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const entryCount = t('archive.entryCount', { count: folder.entryCount });
  const { lastCheck } = folder;
  return (
    <PressableRow isSelected={isSelected} onPress={onPress} className="min-h-[60px] py-2">
      {isIndented && <View className="-my-2 mx-2 w-px self-stretch bg-divider" />}
      <Avatar
        id={folder.conversationId}
        name={folder.name}
        size={40}
        shape={folder.type === 'group' ? 'square' : 'circle'}
      />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText weight="semibold" numberOfLines={2} className="flex-1">
            {folder.name}
          </AppText>
          {lastCheck?.isValid === true && (
            <Icon name="shield-checkmark" size={16} color="success" label={t('archive.integrity.passed')} />
          )}
          {lastCheck?.isValid === false && (
            <Icon
              name="alert-circle"
              size={16}
              color="danger"
              label={t('archive.integrity.failed', { entryNumber: lastCheck.failedEntryNumber })}
            />
          )}
        </View>
        {/* The date moves below the count when both do not fit. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="secondary" color="foreground-muted" className="shrink">
            {joinDetails([entryCount, !folder.isRecording && t('archive.notRecording')])}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {dateFormat.formatRecency(folder.lastEntryAt)}
          </AppText>
        </View>
      </View>
    </PressableRow>
  );
}
