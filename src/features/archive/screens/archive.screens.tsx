import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { ArchiveHeader } from '../components/archive-header';
import { ArchiveWorkspace } from '../components/archive-workspace';
import { FolderView } from '../components/folder/folder-view';
import { FolderBrowser } from '../components/tree/folder-browser';

export function ArchiveScreen(): ReactElement {
  const navigation = useNavigation();
  const onBack = useBackAction();
  const isLarge = useBreakpoint('large');
  if (isLarge) return <ArchiveWorkspace />;
  return (
    <Screen hasBottomInset={onBack !== undefined}>
      <ArchiveHeader onBack={onBack} />
      <FolderBrowser onSelect={(selection) => navigation.navigate('ArchiveFolder', selection)} />
    </Screen>
  );
}

export function ArchiveFolderScreen(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<ReactNavigation.RootParamList, 'ArchiveFolder'>>();
  const isLarge = useBreakpoint('large');
  if (isLarge) return <ArchiveWorkspace />;
  return (
    <Screen>
      <FolderView selection={params} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
