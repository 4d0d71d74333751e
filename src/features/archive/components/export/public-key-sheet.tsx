import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useSession } from '@/domains/session/session.provider';
import { useDownload } from '@/infrastructure/files/use-download.hook';

import { formatFingerprint } from '../../rules/fingerprint.rules';
import { LabelledValue } from '../labelled-value';

const KEY_FILE = { fileName: 'sotto-archive-key.pem', mime: 'application/x-pem-file' };

interface PublicKeySheetProps {
  fingerprint?: string;
  onClosed: () => void;
}

export function PublicKeySheet({ fingerprint, onClosed }: PublicKeySheetProps): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useSession().organisation;
  const download = useDownload();
  return (
    <Sheet title={t('archive.publicKey.title')} onClosed={onClosed}>
      <ScrollView tabIndex={0} className="grow-0">
        <AppText variant="secondary" color="foreground-muted" className="px-4 pb-2">
          {t('archive.publicKey.hint')}
        </AppText>
        {fingerprint !== undefined && (
          <LabelledValue label={t('archive.fingerprint')} value={formatFingerprint(fingerprint)} />
        )}
      </ScrollView>
      <View className="gap-2 px-4 pb-2 pt-3">
        {download.hasFailed && <InlineAlert message={t('archive.publicKey.failed')} />}
        <Button
          icon="download-outline"
          label={t('archive.publicKey.download')}
          isLoading={download.progress !== null}
          onPress={() =>
            download.start({
              ...KEY_FILE,
              action: 'save',
              getUrl: async () => `${serverUrl}/archive/public-key`,
            })
          }
        />
      </View>
    </Sheet>
  );
}
