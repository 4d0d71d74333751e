import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import type { ArchiveEntry } from '@/infrastructure/api/api.generated';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { formatFingerprint } from '../../rules/fingerprint.rules';
import { formatSenderName } from '../../rules/sender-name.rules';
import { LabelledValue } from '../labelled-value';

interface EntrySheetProps {
  entry: ArchiveEntry;
  onShowEntry: (entryNumber: number) => void;
  onClosed: () => void;
}

export function EntrySheet({ entry, onShowEntry, onClosed }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const { entryNumber } = entry;
  return (
    <Sheet title={t('archive.entry.title', { entryNumber })} onClosed={onClosed}>
      <ScrollView className="grow-0">
        <LabelledValue
          label={t('archive.entry.sender')}
          value={`${formatSenderName(t, entry)}\n${entry.senderEmail}`}
        />
        <LabelledValue
          label={t('archive.entry.time')}
          value={format(entry.recordedAt, 'PPPpppp', { locale: dateLocale })}
        />
        <LabelledValue label={t('archive.fingerprint')} value={formatFingerprint(entry.hash)} />
        {entry.details.attachment !== undefined && (
          <LabelledValue
            label={t('archive.entry.fileFingerprint')}
            value={formatFingerprint(entry.details.attachment.sha256)}
          />
        )}
        <View className="my-2 h-px bg-divider" />
        <SheetAction
          icon="list-outline"
          label={t('archive.entry.showInContext')}
          onSelect={() => onShowEntry(entryNumber)}
        />
      </ScrollView>
    </Sheet>
  );
}
