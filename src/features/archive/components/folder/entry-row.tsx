import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import type { ArchiveEntry } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { formatSenderName } from '../../rules/sender-name.rules';
import { EntryBadge } from './entry-badge';
import { EntryContent } from './entry-content';

export interface EntryActions {
  onInspectEntry: (entry: ArchiveEntry) => void;
  onShowEntry: (entryNumber: number) => void;
}

interface EntryRowProps extends EntryActions {
  entry: ArchiveEntry;
  isMarked: boolean;
}

export function EntryRow({ entry, isMarked, onInspectEntry, onShowEntry }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { entryNumber } = entry;
  const time = useDateFormat().formatTime(entry.recordedAt);
  return (
    <View
      role="article"
      className={clsx('flex-row gap-3 border-b border-divider px-4 py-2.5', isMarked && 'bg-accent/10')}
    >
      <View className="pt-0.5">
        <Avatar id={entry.senderId} name={entry.senderName} size={32} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
            <AppText variant="secondary" weight="semibold" className="shrink">
              {formatSenderName(t, entry)}
            </AppText>
            <EntryBadge entry={entry} onShowEntry={onShowEntry} />
          </View>
          <Pressable
            role="button"
            aria-label={t('archive.entry.showDetails', { entryNumber, time })}
            onPress={() => onInspectEntry(entry)}
            className="-my-3 min-h-11 justify-center rounded-sm hover:bg-accent/5 active:opacity-50"
          >
            <AppText variant="caption" color="foreground-muted">
              {joinDetails([`#${entryNumber}`, time])}
            </AppText>
          </Pressable>
        </View>
        <EntryContent entry={entry} />
      </View>
    </View>
  );
}
