import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SidePanel } from '@/components/ui/side-panel';
import { DocumentCard } from '@/features/attachments/components/document-card';
import type { DriveProviderId, Message } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { usePlugins } from '../../hooks/use-plugins.hook';
import { type TransferState, useTransfer } from '../../hooks/use-transfer.hook';
import { getParentPath } from '../../rules/drive-path.rules';
import { ArchiveNotice } from '../archive-notice';
import { TransferSubmit } from '../transfer-submit';
import { DirectoryView } from './directory-view';

interface Destination {
  /** Undefined until the user chooses a drive. */
  provider?: DriveProviderId;
  path: string;
  /** Defined once the file is saved. */
  fileName?: string;
}

interface DestinationPickerProps {
  message: Message;
  transfer: TransferState;
  destination: Destination;
  onChange: (destination: Destination) => void;
}

function DestinationPicker({
  message,
  transfer,
  destination,
  onChange,
}: DestinationPickerProps): ReactElement {
  const { t } = useTranslation();
  const closePanel = useCloseSheet();
  const plugins = usePlugins();
  if (plugins.data === undefined) return <QueryFallback query={plugins} />;

  const drives = plugins.data.flatMap(({ provider, ...plugin }) =>
    provider === 'mail' || !plugin.enabled ? [] : { ...plugin, provider },
  );
  const drive =
    drives.find(({ provider }) => provider === destination.provider) ??
    drives.find(({ link }) => link !== null) ??
    drives[0];
  if (drive === undefined)
    return <EmptyState icon="power-outline" tone="warning" title={t('errors.plugin_disabled')} />;

  const { provider, name } = drive;
  const { path } = destination;
  if (destination.fileName !== undefined) {
    return (
      <EmptyState
        icon="cloud-done-outline"
        tone="success"
        title={t('plugins.save.done', { name })}
        description={[...path.split('/'), destination.fileName].filter(Boolean).join(' / ')}
        action={<Button label={t('common.done')} onPress={() => closePanel()} className="min-w-40" />}
      />
    );
  }

  function saveFile(): void {
    transfer.start(
      { type: 'save_to_drive', messageId: message.id, provider, directoryPath: path },
      ({ fileName }) => onChange({ provider, path, fileName }),
    );
  }

  return (
    <>
      {drives.length > 1 && (
        <View className="pt-1.5">
          <ChipGroup
            options={drives.map((option) => ({ value: option.provider, label: option.name }))}
            selectedValue={provider}
            onSelect={(selectedProvider) => onChange({ provider: selectedProvider, path: '' })}
          />
        </View>
      )}
      <DirectoryView
        key={`${provider}/${path}`}
        provider={provider}
        path={path}
        onOpenDirectory={(openedPath) => onChange({ provider, path: openedPath })}
        footer={
          <View className="gap-2 border-t border-divider px-4 py-3">
            {message.attachment !== null && <DocumentCard file={message.attachment} />}
            <TransferSubmit
              transfer={transfer}
              label={t('plugins.save.submit')}
              progressLabel={t('plugins.save.progress')}
              onPress={saveFile}
            />
            <ArchiveNotice conversationId={message.conversationId} />
          </View>
        }
      />
    </>
  );
}

export function SaveToDrivePanel({
  message,
  onClosed,
}: {
  message: Message;
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const transfer = useTransfer();
  const [destination, setDestination] = useState<Destination>({ path: '' });
  const canGoBack = destination.path !== '' && destination.fileName === undefined && !transfer.isRunning;

  function openParentDirectory(): void {
    setDestination({ ...destination, path: getParentPath(destination.path) });
  }

  return (
    <SidePanel
      title={t('plugins.save.title')}
      hasUnsavedInput={transfer.isRunning}
      onBack={canGoBack ? openParentDirectory : undefined}
      onClosed={onClosed}
    >
      <DestinationPicker
        message={message}
        transfer={transfer}
        destination={destination}
        onChange={setDestination}
      />
    </SidePanel>
  );
}
