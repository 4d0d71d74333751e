import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import type { DriveEntry, DriveProviderId } from '@/infrastructure/api/api.generated';

import { useDriveDirectory } from '../../hooks/use-drive-directory.hook';
import { findBlockingError } from '../../rules/list-error.rules';
import { ProviderList } from '../provider-list';
import { Breadcrumbs } from './breadcrumbs';
import { DirectoryRow } from './directory-row';
import { type EntrySelection, FileRow } from './file-row';

interface DirectoryViewProps {
  provider: DriveProviderId;
  path: string;
  onOpenDirectory: (path: string) => void;
  /** Without it, files cannot be selected. */
  selection?: EntrySelection;
  /** Shown below the entries, unless they failed to load. */
  footer?: ReactNode;
}

/** One directory of a drive. Its `key` must change with `provider` and `path`. */
export function DirectoryView({
  provider,
  path,
  onOpenDirectory,
  selection,
  footer,
}: DirectoryViewProps): ReactElement {
  const { t } = useTranslation();
  const { list, filterText, setFilterText } = useDriveDirectory(provider, path);
  const hasFailed = findBlockingError(list) !== null;

  function renderEntry(entry: DriveEntry): ReactElement {
    if (entry.file === null)
      return <DirectoryRow name={entry.name} onPress={() => onOpenDirectory(entry.path)} />;
    return <FileRow entry={entry} file={entry.file} selection={selection} />;
  }

  return (
    <>
      {(!hasFailed || path !== '') && <Breadcrumbs path={path} onOpenDirectory={onOpenDirectory} />}
      <View className="flex-1">
        <ProviderList
          provider={provider}
          list={list}
          search={{ value: filterText, onChangeText: setFilterText, placeholder: t('plugins.drive.filter') }}
          getKey={(entry) => (entry.file === null ? `${entry.path}/` : entry.path)}
          renderItem={renderEntry}
          emptyState={
            <EmptyState
              icon="folder-open-outline"
              title={t('plugins.drive.empty')}
              description={t(selection ? 'plugins.drive.emptyAttachHint' : 'plugins.drive.emptySaveHint')}
            />
          }
        />
      </View>
      {!hasFailed && footer}
    </>
  );
}
