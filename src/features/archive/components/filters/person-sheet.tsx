import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { PressableRow } from '@/components/ui/pressable-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SheetList } from '@/components/ui/sheet/sheet-list';
import { useSession } from '@/domains/session/session.provider';
import type { ArchivePerson } from '@/infrastructure/api/api.generated';
import { usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { ARCHIVE_QUERY_KEY } from '../../archive.constants';

/** Anyone beyond these is found by searching. */
const MAX_LISTED_PERSON_COUNT = 200;

interface PersonRowProps {
  person: ArchivePerson;
  onSelect: (person: ArchivePerson) => void;
}

function PersonRow({ person, onSelect }: PersonRowProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <PressableRow onPress={() => closeSheet(() => onSelect(person))} className="min-h-[60px] py-2">
      <Avatar id={person.id} name={person.name} size={40} />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={1}>
          {person.name}
        </AppText>
        <AppText variant="secondary" color="foreground-muted" numberOfLines={1}>
          {person.email}
        </AppText>
      </View>
    </PressableRow>
  );
}

interface PersonSheetProps extends Pick<PersonRowProps, 'onSelect'> {
  title: string;
  folderId?: string;
  onClosed: () => void;
}

/** Picks someone who appears in the archive. Unlike the directory, it includes people who have left. */
export function PersonSheet({ title, folderId, onSelect, onClosed }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [query, setQuery] = useState('');
  const people = usePagedSearch({
    queryKey: [...ARCHIVE_QUERY_KEY, 'participants', folderId],
    query,
    staleTimeMs: 0,
    fetchPage: (debouncedQuery) =>
      api.get('/archive/participants', {
        query: { folderId, query: debouncedQuery, limit: MAX_LISTED_PERSON_COUNT },
      }),
  });
  const isSettled = !people.isLoading && people.error === null;

  return (
    <Sheet title={title} onClosed={onClosed}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('archive.filters.searchPeople')}
        className="mx-4 my-2"
      />
      <SheetList
        items={people.items}
        getKey={(person) => person.id}
        renderItem={(person) => <PersonRow person={person} onSelect={onSelect} />}
        fallback={
          isSettled ? (
            <EmptyState icon="people-outline" title={t('archive.filters.nobody')} />
          ) : (
            <QueryFallback query={people} />
          )
        }
        hasFixedHeight
      />
    </Sheet>
  );
}
