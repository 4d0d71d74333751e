import { useSession } from '@/domains/session/session.provider';
import type {
  AdminConversationList,
  AdminUserList,
  AuditEntryList,
} from '@/infrastructure/api/api.generated';
import type { ApiPath, ApiRequest } from '@/infrastructure/api/api.types';
import { type PagedSearchState, usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';

import { ADMIN_QUERY_KEY } from '../admin.constants';

export interface AdminList<Item, Page = unknown> extends PagedSearchState {
  items: Item[];
  firstPage: Page | undefined;
  hasMore: boolean;
  /** Changes with the search text and the filters. */
  filterKey: string;
}

interface ListPage {
  items: unknown[];
  nextCursor: string | null;
}

type ListOf<Page extends ListPage> = AdminList<Page['items'][number], Page>;

type Filter<Path extends ApiPath<'get'>> =
  ApiRequest<'get', Path> extends { query?: infer Query } ? Query & { query: string } : never;

function useAdminList<Options extends { query: string }, Page extends ListPage>(
  listName: string,
  filter: Options,
  fetchPage: (query: Options & { cursor: string | undefined }) => Promise<Page>,
): ListOf<Page> {
  const { query, ...selections } = filter;
  const list = usePagedSearch<Page['items'][number], Page>({
    queryKey: [...ADMIN_QUERY_KEY, listName, selections],
    query,
    staleTimeMs: 0,
    fetchPage: (debouncedQuery, cursor) => fetchPage({ ...filter, query: debouncedQuery, cursor }),
  });
  return { ...list, filterKey: JSON.stringify(filter) };
}

export function useAccounts(filter: Filter<'/admin/users'>): ListOf<AdminUserList> {
  const { api } = useSession();
  return useAdminList('accounts', filter, (query) => api.get('/admin/users', { query }));
}

export function useAllConversations(filter: Filter<'/admin/conversations'>): ListOf<AdminConversationList> {
  const { api } = useSession();
  return useAdminList('conversations', filter, (query) => api.get('/admin/conversations', { query }));
}

export function useAuditEntries(filter: Filter<'/audit-log'>): ListOf<AuditEntryList> {
  const { api } = useSession();
  return useAdminList('audit-log', filter, (query) => api.get('/audit-log', { query }));
}
