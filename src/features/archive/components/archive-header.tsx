import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageAction } from '@/components/ui/page-action';
import { PageHeader } from '@/components/ui/page-header';
import type { ArchivePerson } from '@/infrastructure/api/api.generated';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { useArchiveOverview } from '../hooks/use-archive-overview.hook';
import { ExportSheet } from './export/export-sheet';
import { PublicKeySheet } from './export/public-key-sheet';
import { PersonSheet } from './filters/person-sheet';

export function ArchiveHeader({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const overview = useArchiveOverview().data;
  const [openSheet, setOpenSheet] = useState<'publicKey' | 'person' | null>(null);
  const [exportedPerson, setExportedPerson] = useState<ArchivePerson | null>(null);
  const counts = overview && [
    t('archive.folderCount', { count: overview.groupCount + overview.directCount }),
    t('archive.entryCount', { count: overview.entryCount }),
  ];

  return (
    <>
      <PageHeader
        icon="file-tray-full"
        title={t('archive.title')}
        subtitle={counts && joinDetails(counts)}
        onBack={onBack}
        actions={
          <>
            <PageAction
              icon="key-outline"
              variant="tonal"
              label={t('archive.publicKey.title')}
              onPress={() => setOpenSheet('publicKey')}
            />
            <PageAction
              icon="download-outline"
              variant="tonal"
              label={t('archive.export.byPerson')}
              onPress={() => setOpenSheet('person')}
            />
          </>
        }
      />
      {openSheet === 'publicKey' && (
        <PublicKeySheet fingerprint={overview?.publicKeyFingerprint} onClosed={() => setOpenSheet(null)} />
      )}
      {openSheet === 'person' && (
        <PersonSheet
          title={t('archive.export.choosePerson')}
          onSelect={setExportedPerson}
          onClosed={() => setOpenSheet(null)}
        />
      )}
      {exportedPerson !== null && (
        <ExportSheet scope="participant" subject={exportedPerson} onClosed={() => setExportedPerson(null)} />
      )}
    </>
  );
}
