import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SidePanel } from '@/components/ui/side-panel';
import type { DriveEntry, DriveProviderId, RemoteFile } from '@/infrastructure/api/api.generated';
import { formatFileSize } from '@/infrastructure/i18n/format-file-size';

import { usePluginName } from '../../hooks/use-plugins.hook';
import { getParentPath } from '../../rules/drive-path.rules';
import { DirectoryView } from './directory-view';

interface DrivePickerProps {
  provider: DriveProviderId;
  path: string;
  onOpenDirectory: (path: string) => void;
  /** Returns the caption field and its send button, which calls `onSubmit`. */
  renderCaptionRow: (onSubmit: () => void) => ReactNode;
  onSend: (files: RemoteFile[]) => void;
}

/** The selection is kept across directories. */
function DrivePicker({
  provider,
  path,
  onOpenDirectory,
  renderCaptionRow,
  onSend,
}: DrivePickerProps): ReactElement {
  const { t } = useTranslation();
  const closePanel = useCloseSheet();
  const [entries, setEntries] = useState<DriveEntry[]>([]);
  const files = entries.flatMap(({ file }) => file ?? []);
  const totalSizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);

  return (
    <>
      <DirectoryView
        key={path}
        provider={provider}
        path={path}
        onOpenDirectory={onOpenDirectory}
        selection={{ entries, onChange: setEntries }}
      />
      {files.length > 0 && (
        <View className="border-t border-divider bg-background pb-1">
          <View className="-mb-2 flex-row items-center ps-4">
            <AppText aria-live="polite" variant="secondary" weight="medium" className="flex-1">
              {t('plugins.drive.selection', {
                count: files.length,
                size: formatFileSize(t, totalSizeBytes),
              })}
            </AppText>
            <Button
              label={t('plugins.drive.clearSelection')}
              variant="plain"
              size="compact"
              onPress={() => setEntries([])}
            />
          </View>
          {renderCaptionRow(() => closePanel(() => onSend(files)))}
        </View>
      )}
    </>
  );
}

export function AttachFromDrivePanel({
  onClosed,
  ...pickerProps
}: Omit<DrivePickerProps, 'path' | 'onOpenDirectory'> & { onClosed: () => void }): ReactElement {
  const getPluginName = usePluginName();
  const [path, setPath] = useState('');
  return (
    <SidePanel
      title={getPluginName(pickerProps.provider)}
      onBack={path === '' ? undefined : () => setPath(getParentPath(path))}
      onClosed={onClosed}
    >
      <DrivePicker {...pickerProps} path={path} onOpenDirectory={setPath} />
    </SidePanel>
  );
}
