import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/chip-group';
import { DetailHeader } from '@/components/ui/detail-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { FileCategory } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { DocumentList } from '../components/document-list';
import { MediaGrid, MediaGridSkeleton } from '../components/media-grid';
import { useFileMessages } from '../hooks/use-file-messages.hook';

const FILE_CATEGORIES: FileCategory[] = ['media', 'documents'];

export function SharedFilesScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const [category, setCategory] = useState<FileCategory>('media');
  const files = useFileMessages(route.params.conversationId, category);

  function renderList(): ReactElement {
    if (files.messages === undefined)
      return category === 'media' && files.error === null ? (
        <MediaGridSkeleton />
      ) : (
        <QueryFallback query={files} />
      );
    if (files.messages.length === 0) {
      return (
        <EmptyState
          icon={category === 'media' ? 'images-outline' : 'document-text-outline'}
          title={t(`attachments.shared.empty.${category}`)}
          description={t('attachments.shared.emptyHint')}
        />
      );
    }
    const List = category === 'media' ? MediaGrid : DocumentList;
    return <List messages={files.messages} onEndReached={files.loadMore} />;
  }

  return (
    <Screen>
      <DetailHeader title={t('attachments.shared.title')} onBack={goBack} />
      <View className="py-1.5">
        <ChipGroup
          options={FILE_CATEGORIES.map((value) => ({ value, label: t(`attachments.shared.${value}`) }))}
          selectedValue={category}
          onSelect={setCategory}
        />
      </View>
      {renderList()}
    </Screen>
  );
}
