import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PressableRow } from '@/components/ui/pressable-row';
import { Sheet } from '@/components/ui/sheet/sheet';
import type { ArchiveFolder } from '@/infrastructure/api/api.generated';
import { getTimeZoneLabel } from '@/infrastructure/dates/time-zone';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { describeGap } from '../../rules/gap-text.rules';
import { RestoreNotice } from '../restore-notice';

/** States the time zone, the restores and the periods when archiving was off, whatever the filter hides. */
export function CoverageBar({ folder: { gaps, discontinuities } }: { folder: ArchiveFolder }): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const hasGaps = gaps.length > 0;
  return (
    <View className="border-t border-divider">
      <RestoreNotice records={discontinuities} />
      <PressableRow onPress={hasGaps ? () => setIsOpen(true) : undefined} className="min-h-11 py-1.5">
        <Icon name="time-outline" size={16} />
        <AppText variant="caption" color="foreground-muted" className="flex-1">
          {t('archive.timeZone', { timeZone: getTimeZoneLabel() })}
          {!hasGaps && discontinuities.length === 0 && ` · ${t('archive.gaps.none')}`}
          {hasGaps && (
            <AppText variant="caption" weight="semibold" color="warning">
              {` · ${t('archive.gaps.count', { count: gaps.length })}`}
            </AppText>
          )}
        </AppText>
        {hasGaps && <Icon name="chevron-forward" size={16} />}
      </PressableRow>
      {isOpen && (
        <Sheet title={t('archive.gaps.title')} onClosed={() => setIsOpen(false)}>
          <AppText variant="secondary" color="foreground-muted" className="px-4 pb-2">
            {t('archive.gaps.hint')}
          </AppText>
          <ScrollView tabIndex={0} className="grow-0">
            {gaps.map((gap) => (
              <ListRow key={gap.from} icon="pause" label={describeGap(t, dateFormat, gap)} />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}
