import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { PressableRow } from '@/components/ui/pressable-row';
import { MatchExcerpt } from '@/domains/messaging/components/match-excerpt';
import type { ArchiveEntry } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { formatSenderName } from '../../rules/sender-name.rules';

interface MatchRowProps {
  entry: ArchiveEntry;
  isSelected: boolean;
  onPress: () => void;
}

export function MatchRow({ entry, isSelected, onPress }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { attachment, location, emoji, previousBody } = entry.details;
  // The highlights are offsets into the body, which the direction marks of `joinDetails` would shift.
  const text = [entry.body, previousBody, attachment?.fileName, location?.placeLabel, emoji]
    .filter(Boolean)
    .join(' · ');
  return (
    <PressableRow isSelected={isSelected} onPress={onPress} className="py-2">
      <View className="self-start pt-0.5">
        <Avatar id={entry.senderId} name={entry.senderName} size={40} />
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText weight="semibold" numberOfLines={1} className="flex-1">
            {formatSenderName(t, entry)}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {dateFormat.formatRecency(entry.recordedAt)}
          </AppText>
        </View>
        <MatchExcerpt text={text} highlights={entry.highlights} />
        <AppText variant="caption" weight="medium" color="accent" numberOfLines={1} className="pt-0.5">
          {joinDetails([entry.folderName, `#${entry.entryNumber}`])}
        </AppText>
      </View>
    </PressableRow>
  );
}
