import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableRow } from '@/components/ui/pressable-row';
import type { Meeting } from '@/infrastructure/api/api.generated';

import { useMeetingFormat } from '../hooks/use-meeting-format.hook';
import { DateTile } from './date-tile';

export function MeetingRow({ meeting, onPress }: { meeting: Meeting; onPress: () => void }): ReactElement {
  const { formatSchedule } = useMeetingFormat();
  return (
    <PressableRow onPress={onPress} className="min-h-16 py-2">
      <DateTile date={meeting.startAt} />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={1}>
          {meeting.title}
        </AppText>
        <AppText variant="secondary" color="foreground-muted">
          {formatSchedule(meeting)}
        </AppText>
      </View>
    </PressableRow>
  );
}
