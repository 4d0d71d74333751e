import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui/search-field';

import { FolderTree } from './folder-tree';
import { SearchResults } from './search-results';
import type { SelectionProps } from './tree.types';

export function FolderBrowser(selectionProps: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('archive.searchAll')}
        className="mx-4 mb-2 mt-3"
      />
      {query.trim() === '' ? (
        <FolderTree {...selectionProps} />
      ) : (
        <SearchResults query={query} {...selectionProps} />
      )}
    </>
  );
}
