import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/domains/session/session.provider';
import type { Mailbox, MailSummary } from '@/infrastructure/api/api.generated';
import { usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';

import { CONTENT_CACHE_TIMES, pluginQueryKeys } from '../../plugins.constants';
import { ProviderFailure } from '../provider-failure';
import { ProviderList } from '../provider-list';
import { MailRow } from './mail-row';

const INBOX_PATH = 'INBOX';

interface MailboxBrowserProps {
  onOpenMail: (mail: MailSummary) => void;
}

function MailList({ path, role, onOpenMail }: MailboxBrowserProps & Omit<Mailbox, 'name'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [searchText, setSearchText] = useState('');
  const list = usePagedSearch({
    ...CONTENT_CACHE_TIMES,
    queryKey: pluginQueryKeys.getContentKey('mail', 'messages', path),
    query: searchText,
    fetchPage: (query, cursor) =>
      api.get('/plugins/mail/messages', { query: { mailbox: path, query, cursor } }),
  });

  return (
    <ProviderList
      provider="mail"
      list={list}
      search={{ value: searchText, onChangeText: setSearchText, placeholder: t('plugins.mail.search') }}
      getKey={({ uid }) => String(uid)}
      renderItem={(mail) => (
        <MailRow
          mail={mail}
          isOutgoing={role === 'sent' || role === 'drafts'}
          onPress={() => onOpenMail(mail)}
        />
      )}
      emptyState={
        <EmptyState
          icon="mail-open-outline"
          title={t('plugins.mail.empty')}
          description={t('plugins.mail.emptyHint')}
        />
      }
    />
  );
}

export function MailboxBrowser({ onOpenMail }: MailboxBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [selectedPath, setSelectedPath] = useState(INBOX_PATH);
  const mailboxes = useQuery({
    queryKey: pluginQueryKeys.getContentKey('mail', 'mailboxes'),
    queryFn: async ({ signal }) => (await api.get('/plugins/mail/mailboxes', { signal })).items,
    retry: false,
  });

  if (mailboxes.isPending) return <ListSkeleton />;
  if (mailboxes.isLoadingError)
    return (
      <ProviderFailure provider="mail" error={mailboxes.error} onRetry={() => void mailboxes.refetch()} />
    );
  return (
    <>
      <View className="pt-1.5">
        <ChipGroup
          options={mailboxes.data.map(({ path, name, role }) => ({
            value: path,
            label: role ? t(`plugins.mail.roles.${role}`) : name,
          }))}
          selectedValue={selectedPath}
          onSelect={setSelectedPath}
        />
      </View>
      <MailList
        key={selectedPath}
        path={selectedPath}
        role={mailboxes.data.find(({ path }) => path === selectedPath)?.role ?? null}
        onOpenMail={onOpenMail}
      />
    </>
  );
}
