import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChip } from '@/components/ui/select/filter-chip';
import { DateRangeFilter } from '@/infrastructure/dates/date-range-filter';

import type { EntryFilter } from '../../rules/entry-filter.rules';
import { PersonSheet } from './person-sheet';

interface FilterBarProps {
  /** Limits the senders on offer to this folder's. */
  folderId?: string;
  filter: EntryFilter;
  /** Shows the search text too, where no search field does. */
  hasQueryChip?: boolean;
  onChange: (filter: EntryFilter) => void;
}

export function FilterBar({
  folderId,
  filter,
  hasQueryChip = false,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingSender, setIsPickingSender] = useState(false);
  const { query = '', dayRange, sender } = filter;
  const updateFilter = (update: EntryFilter): void => onChange({ ...filter, ...update });

  return (
    <View className="shrink flex-row flex-wrap gap-x-2">
      <DateRangeFilter range={dayRange} onChange={(range) => updateFilter({ dayRange: range })} />
      <FilterChip
        label={sender?.name ?? t('archive.filters.anySender')}
        onPress={() => setIsPickingSender(true)}
        onClear={sender && (() => updateFilter({ sender: undefined }))}
      />
      {hasQueryChip && query.trim() !== '' && (
        <FilterChip
          icon="search"
          label={query}
          onPress={() => updateFilter({ query: '' })}
          onClear={() => updateFilter({ query: '' })}
        />
      )}
      {isPickingSender && (
        <PersonSheet
          title={t('archive.entry.sender')}
          folderId={folderId}
          onSelect={(person) => updateFilter({ sender: person })}
          onClosed={() => setIsPickingSender(false)}
        />
      )}
    </View>
  );
}
