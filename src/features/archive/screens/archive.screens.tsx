import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { useIsPageWide } from '@/components/ui/use-is-page-wide.hook';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { ArchiveHeader } from '../components/archive-header';
import { ArchiveWorkspace } from '../components/archive-workspace';
import { FolderView } from '../components/folder/folder-view';
import { FolderBrowser } from '../components/tree/folder-browser';

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onBack = useBackAction();
  const isWide = useIsPageWide();
  if (isWide) return <ArchiveWorkspace />;
  return (
    <Screen hasBottomInset={onBack !== undefined}>
      <ArchiveHeader onBack={onBack} />
      <FolderBrowser onSelect={(selection) => navigation.navigate('ArchiveFolder', selection)} />
      <ConnectionBanner offlineMessage={t('ui.offlineNotice')} />
    </Screen>
  );
}

export function ArchiveFolderScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<ReactNavigation.RootParamList, 'ArchiveFolder'>>();
  const isWide = useIsPageWide();
  if (isWide) return <ArchiveWorkspace />;
  return (
    <Screen>
      <FolderView selection={params} onBack={() => navigation.goBack()} />
      <ConnectionBanner offlineMessage={t('ui.offlineNotice')} />
    </Screen>
  );
}
