import { useState } from 'react';

import { useSession } from '@/domains/session/session.provider';
import type { DriveEntry, DriveProviderId } from '@/infrastructure/api/api.generated';
import { type PagedSearchState, usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';

import { CONTENT_CACHE_TIMES, pluginQueryKeys } from '../plugins.constants';

interface DriveDirectory {
  list: PagedSearchState & { items: DriveEntry[]; hasMore: boolean };
  filterText: string;
  setFilterText: (text: string) => void;
}

/** Give the calling component a `key` for each directory, or the previous one's entries show while it loads. */
export function useDriveDirectory(provider: DriveProviderId, path: string): DriveDirectory {
  const { api } = useSession();
  const [filterText, setFilterText] = useState('');
  const list = usePagedSearch({
    ...CONTENT_CACHE_TIMES,
    queryKey: pluginQueryKeys.getContentKey(provider, path),
    query: filterText,
    fetchPage: (query, cursor) =>
      api.get('/plugins/drives/{provider}/entries', { path: { provider }, query: { path, query, cursor } }),
  });
  return { list, filterText, setFilterText };
}
