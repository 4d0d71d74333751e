import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import {
  describeRestoreLosses,
  describeRestorePeriod,
  type RestoreRecord,
} from '../rules/restore-text.rules';

/** A permanent warning that the archive was restored from a backup. It opens the list of what was lost. */
export function RestoreNotice({ records }: { records: RestoreRecord[] }): ReactElement | null {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  if (records.length === 0) return null;
  return (
    <View className="bg-warning-tint">
      <PressableRow onPress={() => setIsOpen(true)} className="min-h-11 py-1.5">
        <Icon name="warning" size={16} color="warning" />
        <AppText variant="secondary" weight="semibold" color="warning" className="flex-1">
          {t('archive.restores.count', { count: records.length })}
        </AppText>
        <Icon name="chevron-forward" size={16} color="warning" />
      </PressableRow>
      {isOpen && (
        <Sheet title={t('archive.restores.title')} onClosed={() => setIsOpen(false)}>
          <ScrollView tabIndex={0} className="grow-0">
            <AppText variant="secondary" color="foreground-muted" className="px-4 pb-2">
              {t('archive.restores.hint')}
            </AppText>
            {records.map((record) => (
              <View key={record.until} className="mx-4 my-1.5 gap-2 rounded-md bg-warning-tint p-3">
                <AppText variant="secondary" weight="semibold" color="warning">
                  {describeRestorePeriod(t, dateFormat, record)}
                </AppText>
                {describeRestoreLosses(t, record).map((line, index) => (
                  <AppText key={index} variant="secondary">
                    {line}
                  </AppText>
                ))}
              </View>
            ))}
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}
