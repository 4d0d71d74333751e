import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SidePanel } from '@/components/ui/side-panel';
import { useToast } from '@/components/ui/toast.provider';
import { useSession } from '@/domains/session/session.provider';

import { IMPORT_TIMEOUT_MS } from '../../admin.constants';
import { useImportFile } from '../../hooks/use-import-file.hook';
import { PanelSubmit } from '../panel-submit';
import { ImportInstructions } from './import-instructions';
import { ImportPreviewList } from './import-preview-list';

export function ImportPanel({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const showToast = useToast();
  const { file, errorMessage, isLoading, chooseFile } = useImportFile();
  const canImport = !isLoading && file?.preview.invalidCount === 0 && file.preview.newCount > 0;

  const footer = (
    <>
      {errorMessage !== undefined && <InlineAlert message={errorMessage} />}
      {canImport && (
        <PanelSubmit
          label={t('admin.import.confirm', { count: file.preview.newCount })}
          applyChange={() =>
            api.post('/admin/users/import', { csvBytes: file.csvBytes, timeoutMs: IMPORT_TIMEOUT_MS })
          }
          onSaved={({ createdCount }) =>
            showToast(t('admin.import.done', { count: createdCount }), 'success')
          }
        />
      )}
      <Button
        label={file ? t('admin.import.chooseAnother') : t('admin.import.choose')}
        variant={canImport ? 'plain' : 'primary'}
        isLoading={isLoading}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <SidePanel title={t('admin.import.title')} footer={footer} onClosed={onClosed}>
      {file ? <ImportPreviewList fileName={file.fileName} preview={file.preview} /> : <ImportInstructions />}
    </SidePanel>
  );
}
