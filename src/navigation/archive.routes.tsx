import type { PathConfigMap } from '@react-navigation/native';

import type { Role } from '@/infrastructure/api/api.generated';

import { createLazyScreen } from './components/lazy-screen';
import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const ARCHIVE_ROLES: Role[] = ['admin', 'auditor'];

// Both screens come from one module: the bundler would load code that two modules share with the app itself.
export const ArchiveScreen = createLazyScreen(
  'Archive',
  async () => (await import('@/features/archive/screens/archive.screens')).ArchiveScreen,
);

const ArchiveFolderScreen = createLazyScreen(
  'ArchiveFolder',
  async () => (await import('@/features/archive/screens/archive.screens')).ArchiveFolderScreen,
);

export const archivePaths: PathConfigMap<RootStackParamList> = {
  ArchiveFolder: 'archive/:folderId',
};

export const archiveScreens = <RootStack.Screen name="ArchiveFolder" component={ArchiveFolderScreen} />;
