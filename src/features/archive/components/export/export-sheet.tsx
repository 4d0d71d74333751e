import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { InlineAlert } from '@/components/ui/inline-alert';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useSession } from '@/domains/session/session.provider';
import type { ExportFormat, ExportSummary } from '@/infrastructure/api/api.generated';
import { PageError } from '@/infrastructure/feedback/page-error';
import { formatFileSize } from '@/infrastructure/i18n/format-file-size';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { ARCHIVE_QUERY_KEY } from '../../archive.constants';
import type { ExportSelection } from '../../archive.types';
import { useExport } from '../../hooks/use-export.hook';
import { type EntryFilter, toFilterParameters } from '../../rules/entry-filter.rules';
import { FilterBar } from '../filters/filter-bar';
import { ExportStatus } from './export-status';

const FORMAT_OPTIONS: { format: ExportFormat; icon: IconName }[] = [
  { format: 'zip', icon: 'shield-checkmark' },
  { format: 'csv', icon: 'grid' },
  { format: 'rsmf', icon: 'briefcase' },
];

interface ExportSheetProps {
  scope: ExportSelection['scope'];
  /** The folder or the participant. */
  subject: { id: string; name: string };
  initialFilter?: EntryFilter;
  onClosed: () => void;
}

export function ExportSheet({
  scope,
  subject,
  initialFilter = {},
  onClosed,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [filter, setFilter] = useState(initialFilter);
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('zip');
  const exportState = useExport();
  const selection = { ...toFilterParameters(filter), scope, id: subject.id };
  const summary = useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'export-summary', selection],
    queryFn: () => api.get('/archive/export-summary', { query: selection }),
    staleTime: 0,
  });
  const file = summary.data?.files.find(({ format }) => format === selectedFormat);
  const title = t('archive.export.title', { name: subject.name });

  function describeSummary({ folderCount, entryCount, attachmentBytes }: ExportSummary): string {
    const hasFiles = attachmentBytes > 0 && selectedFormat !== 'csv';
    return joinDetails([
      scope === 'participant' && t('archive.folderCount', { count: folderCount }),
      t('archive.entryCount', { count: entryCount }),
      hasFiles && t('archive.export.fileSize', { size: formatFileSize(t, attachmentBytes) }),
    ]);
  }

  if (file !== undefined && (exportState.status === 'running' || exportState.status === 'complete')) {
    return (
      <Sheet title={title} onClosed={onClosed}>
        <ExportStatus fileName={file.fileName} state={exportState} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClosed={onClosed}>
      <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
        <View className="gap-1 px-4 pb-1">
          <AppText aria-live="polite" variant="secondary" color="foreground-muted">
            {summary.data ? describeSummary(summary.data) : t('archive.export.counting')}
          </AppText>
          <FilterBar
            folderId={scope === 'folder' ? subject.id : undefined}
            filter={filter}
            hasQueryChip
            onChange={setFilter}
          />
        </View>
        <View role="radiogroup" aria-label={t('archive.export.format')}>
          {FORMAT_OPTIONS.map(({ format, icon }) => (
            <ListRow
              key={format}
              icon={icon}
              label={t(`archive.export.formats.${format}`)}
              description={t(`archive.export.formatHints.${format}`)}
              isChecked={format === selectedFormat}
              onPress={() => setSelectedFormat(format)}
            />
          ))}
        </View>
      </ScrollView>
      <PageError list={summary} />
      <View className="gap-2 px-4 py-2">
        {summary.data?.hasFailedCheck && (
          <InlineAlert tone="warning" message={t('archive.export.failedCheck')} />
        )}
        {exportState.status === 'failed' && <InlineAlert message={t('archive.export.failed')} />}
        <Button
          icon="download-outline"
          label={t('archive.export.start')}
          isDisabled={file === undefined}
          onPress={() => file && exportState.startExport(selection, file)}
        />
        <AppText variant="caption" color="foreground-muted" className="text-center">
          {t('archive.export.auditNotice')}
        </AppText>
      </View>
    </Sheet>
  );
}
