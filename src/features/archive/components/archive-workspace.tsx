import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';

import type { FolderSelection } from '../archive.types';
import { useArchiveOverview } from '../hooks/use-archive-overview.hook';
import { ArchiveHeader } from './archive-header';
import { FolderView } from './folder/folder-view';
import { FolderBrowser } from './tree/folder-browser';

type WorkspaceParamList = Record<'Archive' | 'ArchiveFolder', Partial<FolderSelection> | undefined>;

/** The tree beside the open folder. Opening one changes only the route's parameters, so a search stays. */
export function ArchiveWorkspace(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<WorkspaceParamList>>();
  const { folderId, entryNumber } = useRoute<RouteProp<WorkspaceParamList>>().params ?? {};
  const overview = useArchiveOverview().data;
  const hasFolders = overview !== undefined && overview.groupCount + overview.directCount > 0;
  return (
    <Screen>
      <ArchiveHeader />
      <View className="mx-4 mb-4 mt-4 flex-1 flex-row overflow-hidden rounded-md border border-divider large:mx-8 large:mb-6">
        <View className="w-list-narrow border-divider large:w-list" style={{ borderEndWidth: 1 }}>
          <FolderBrowser
            selection={{ folderId, entryNumber }}
            onSelect={(selection) => navigation.setParams({ entryNumber: undefined, ...selection })}
          />
        </View>
        <View className="flex-1">
          {folderId === undefined && hasFolders && (
            <EmptyState
              icon="folder-open-outline"
              title={t('archive.selectFolder')}
              description={t('archive.selectFolderHint')}
            />
          )}
          {folderId !== undefined && (
            <FolderView key={`${folderId}:${entryNumber}`} selection={{ folderId, entryNumber }} />
          )}
        </View>
      </View>
      <ConnectionBanner offlineMessage={t('ui.offlineNotice')} />
    </Screen>
  );
}
